import {
  createFakeCloud,
  createFakeSyncStore,
  eraseFakeAccount,
  expireFakeCursors,
  getFakeAccount,
  putFakeRecord,
} from '../../fakeSyncStore';
import type { TestCloud } from './testCloud';

export function createFakeTestCloud({ pageSize }: { pageSize: number }): TestCloud {
  const cloud = createFakeCloud();
  const account = getFakeAccount(cloud);
  return {
    connectDevice({ fileStore }) {
      const syncStore = createFakeSyncStore(cloud, fileStore);
      syncStore.setPageSize(pageSize);
      return { syncStore, setMode: syncStore.setMode, setAccountId: syncStore.setAccountId };
    },
    putRawRecord: (id, record) => putFakeRecord(account, id, record),
    listRecords: () => Object.values(account.entriesById).map((entry) => entry.record),
    listImagePaths: () => Object.keys(account.files),
    eraseData: () => eraseFakeAccount(account),
    expireCursors: () => expireFakeCursors(account),
  };
}
