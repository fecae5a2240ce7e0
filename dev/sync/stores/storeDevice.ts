import type { PullPage, SyncCallOptions } from '@snipstow/core';
import {
  mergeRecords,
  SYNC_FORMAT_VERSION,
  syncRecordSchema,
  type SyncRecord,
} from '@snipstow/domain';
import { randomUUID } from 'node:crypto';
import { createFakeLogger, type FakeLogger } from '../../fakeDevice';
import { createMemoryFileStore, type MemoryFileStore } from '../../memoryFileStore';
import { writeTemporaryFile } from '../../temporaryFile';
import type { AdapterConnection, TestCloud, TestConnection } from './testCloud';

export const IMAGE_PATH = 'images/photo.jpg';
export const IMAGE_BYTES = Uint8Array.of(0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9);
export const OUTPUT_PATH = '/data/photo.jpg';

/** Calls a store the way a sync run does, and keeps the cursor. */
interface StoreDriver {
  fileStore: MemoryFileStore;
  logger: FakeLogger;
  pullPage: () => Promise<PullPage>;
  /** Starts a run, and returns the records of every remaining page. */
  pullAll: () => Promise<unknown[]>;
  resetCursor: () => void;
  pushRecords: (records: SyncRecord[], options?: SyncCallOptions) => Promise<void>;
  uploadImage: (bytes?: Uint8Array, options?: SyncCallOptions) => Promise<void>;
  /** Returns the bytes at `OUTPUT_PATH`, or null if the cloud has no such image. */
  downloadImage: (options?: SyncCallOptions) => Promise<Uint8Array | null>;
  deleteImage: () => Promise<void>;
}

export function createCallOptions(overrides: Partial<SyncCallOptions> = {}): SyncCallOptions {
  return { signal: new AbortController().signal, onActivity: () => {}, ...overrides };
}

export function createRecord(fields: Partial<SyncRecord> = {}): SyncRecord {
  return {
    formatVersion: SYNC_FORMAT_VERSION,
    id: 'item',
    editId: 'edit',
    parentId: null,
    name: 'Box',
    note: '',
    tagNames: [],
    isContainer: true,
    thumbPath: null,
    photoPath: null,
    cutoutUsed: false,
    expiryDate: null,
    reminderLeadDays: 7,
    createdAt: 1,
    updatedAt: 1,
    lastSeenAt: 1,
    status: 'active',
    deletedAt: null,
    isPurged: false,
    ...fields,
  };
}

/** The records are sorted by ID. */
export function createRecords(count: number): SyncRecord[] {
  return Array.from({ length: count }, (_, index) =>
    createRecord({ id: `item-${String(index).padStart(5, '0')}` }),
  );
}

/** Returns the archive that a reader derives from `values`, sorted by ID. */
export function mergeAll(values: unknown[]): SyncRecord[] {
  const recordsById: Record<string, SyncRecord> = {};
  for (const record of values.map((value) => syncRecordSchema.parse(value))) {
    recordsById[record.id] = mergeRecords(recordsById[record.id] ?? record, record);
  }
  return Object.values(recordsById).sort((first, second) => first.id.localeCompare(second.id));
}

/** Creates a device that has not called its store yet. */
export function createDevice<Connection extends TestConnection>(
  cloud: TestCloud<Connection>,
): Connection & StoreDriver {
  const fileStore = createMemoryFileStore();
  const logger = createFakeLogger();
  const services = { fileStore, logger, idGenerator: { generateId: randomUUID } };
  const connection = cloud.connectDevice(services);
  const { syncStore } = connection;
  let cursor: string | null = null;

  async function pullPage(): Promise<PullPage> {
    const page = await syncStore.pull(cursor, createCallOptions());
    cursor = page.cursor;
    return page;
  }

  async function pullRemainingPages(): Promise<unknown[]> {
    const { records, hasMore } = await pullPage();
    return hasMore ? [...records, ...(await pullRemainingPages())] : records;
  }

  const driver: StoreDriver = {
    fileStore,
    logger,
    pullPage,
    async pullAll() {
      await syncStore.signedIn(createCallOptions());
      await syncStore.getAccountId(createCallOptions());
      return pullRemainingPages();
    },
    resetCursor() {
      cursor = null;
    },
    pushRecords: (records, options = createCallOptions()) => syncStore.push(records, options),
    async uploadImage(bytes = IMAGE_BYTES, options = createCallOptions()) {
      const sourcePath = await writeTemporaryFile(services, bytes, 'jpg');
      await syncStore.putFile(IMAGE_PATH, sourcePath, options);
    },
    async downloadImage(options = createCallOptions()) {
      const isFound = await syncStore.getFile(IMAGE_PATH, OUTPUT_PATH, options);
      return isFound ? fileStore.readFileBytes(OUTPUT_PATH) : null;
    },
    deleteImage: () => syncStore.deleteFile(IMAGE_PATH, createCallOptions()),
  };
  return { ...connection, ...driver };
}

/** Creates a device that has completed its first pull. */
export async function createSyncedDevice<Connection extends TestConnection>(
  cloud: TestCloud<Connection>,
): Promise<Connection & StoreDriver> {
  const device = createDevice(cloud);
  await device.pullAll();
  return device;
}

/** Runs `action` once, just before the first request whose name starts with `namePrefix`. */
export function runBeforeRequest(
  device: AdapterConnection,
  namePrefix: string,
  action: () => unknown,
): void {
  let hasRun = false;
  device.setInterceptor(async (sendRequest, name) => {
    if (!hasRun && name.startsWith(namePrefix)) {
      hasRun = true;
      await action();
    }
    return sendRequest();
  });
}
