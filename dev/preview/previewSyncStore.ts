import { get, set } from 'idb-keyval';
import {
  createFakeCloud,
  createFakeSyncStore,
  eraseFakeAccount,
  type FakeCloud,
  type FakeSyncStore,
} from '../fakeSyncStore';
import type { MemoryFileStore } from '../memoryFileStore';
import { valueStore } from './browserStorage';

export interface PreviewSyncStore extends FakeSyncStore {
  eraseCloud: () => Promise<void>;
}

const CLOUD_KEY = 'cloud';

export async function createPreviewSyncStore(
  fileStore: MemoryFileStore,
): Promise<PreviewSyncStore> {
  const cloud = (await get<FakeCloud>(CLOUD_KEY, valueStore)) ?? createFakeCloud();
  const syncStore = createFakeSyncStore(cloud, fileStore);

  function saveCloud(): Promise<void> {
    return set(CLOUD_KEY, cloud, valueStore);
  }

  // A save copies the whole cloud, so uploaded files are saved by the push that follows them.
  return {
    ...syncStore,
    push: (changes, options) => syncStore.push(changes, options).then(saveCloud),
    deleteFile: (imagePath, options) => syncStore.deleteFile(imagePath, options).then(saveCloud),
    eraseCloud() {
      Object.values(cloud.accountsById).forEach(eraseFakeAccount);
      return saveCloud();
    },
  };
}
