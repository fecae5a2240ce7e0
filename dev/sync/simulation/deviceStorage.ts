import {
  createEntitlementStore,
  createSettingsStore,
  resolveImagePath,
  type Clock,
  type Database,
  type IdGenerator,
  type Services,
} from '@snipstow/core';
import { listItemsByIds } from '@snipstow/database';
import { createImagePath, IMAGE_DIRECTORY, type Item, type ItemImages } from '@snipstow/domain';
import type { FileServices, ItemServices } from '@snipstow/feature-items';
import { createNanoEvents } from 'nanoevents';
import { createFakeLogger, createMemoryKeyValueStore } from '../../fakeDevice';
import { createMemoryFileStore, type MemoryFileStore } from '../../memoryFileStore';

/** The storage of one phone, which survives a crash. */
export type DeviceStorage = ItemServices &
  FileServices &
  Pick<Services, 'entitlementStore' | 'settingsStore'> & { fileStore: MemoryFileStore };

export async function createDeviceStorage(
  clock: Clock,
  database: Database,
  idGenerator: IdGenerator,
): Promise<DeviceStorage> {
  const keyValueStore = createMemoryKeyValueStore();
  const storage: DeviceStorage = {
    clock,
    idGenerator,
    database,
    entitlementStore: createEntitlementStore(keyValueStore),
    events: createNanoEvents(),
    fileStore: createMemoryFileStore({ clock }),
    logger: createFakeLogger(),
    settingsStore: createSettingsStore(keyValueStore),
  };
  storage.entitlementStore.setState({ premium: true });
  storage.settingsStore.setState({ isSyncEnabled: true });
  await storage.fileStore.createDirectory(resolveImagePath(storage.fileStore, IMAGE_DIRECTORY));
  return storage;
}

/** Includes tombstones, and sorts by id. */
export async function listAllItems({ database }: Pick<Services, 'database'>): Promise<Item[]> {
  const rows = await database.execute<{ id: string }>('SELECT id FROM items');
  const itemIds = rows.map((row) => row.id);
  const items = await listItemsByIds(database, itemIds);
  return items.sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** The content of a simulated image is its own path. */
export function writeImage({ fileStore }: DeviceStorage, imagePath: string): Promise<void> {
  const bytes = new TextEncoder().encode(imagePath);
  return fileStore.writeFileBytes(resolveImagePath(fileStore, imagePath), bytes);
}

export async function createImages(storage: DeviceStorage): Promise<ItemImages> {
  const photoPath = createImagePath(storage.idGenerator.generateId(), 'jpg');
  const thumbPath = createImagePath(storage.idGenerator.generateId(), 'png');
  await writeImage(storage, photoPath);
  await writeImage(storage, thumbPath);
  return { photoPath, thumbPath, cutoutUsed: true };
}
