import { hasErrorCode } from '@snipstow/domain';
import type { CloudKitModule, CloudKitResult } from '@snipstow/native/sync/cloudKit/cloudKitModule';
import { createNanoEvents } from 'nanoevents';
import { RETRY_AFTER_MS, type FakeSyncMode } from '../../../fakeSyncStore';
import type { MemoryFileStore } from '../../../memoryFileStore';
import type { DeviceState } from '../deviceState';
import {
  createFailure,
  createZones,
  eraseZones,
  fetchChanges,
  fetchEntries,
  saveEntries,
  type PrivateDatabase,
  type Zones,
} from './privateDatabase';

export interface CloudKitLimits {
  pageSize: number;
  /** A request with more records fails with `limitExceeded`. */
  maxBatchSize: number;
}

interface MockOptions extends CloudKitLimits {
  device: DeviceState;
  fileStore: MemoryFileStore;
  /** Returns the database of the device's current account. */
  getDatabase: () => PrivateDatabase;
}

type Outcome<Value> = CloudKitResult<Value> | Promise<CloudKitResult<Value>>;

const SUCCESS: CloudKitResult<true> = { value: true, errors: [] };
const SAVE_FUNCTION_NAMES = ['saveEntries', 'uploadImage'];

const FAILURES_BY_MODE: Partial<Record<FakeSyncMode, CloudKitResult<never>>> = {
  offline: createFailure('networkUnavailable'),
  refuse: createFailure('other'),
  rateLimited: createFailure('requestRateLimited', RETRY_AFTER_MS / 1000),
  signedOut: createFailure('notAuthenticated'),
};

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

/** Stands in for the Swift module of one device. */
export function createMockCloudKitModule(options: MockOptions): CloudKitModule {
  const { device, fileStore, getDatabase, pageSize, maxBatchSize } = options;
  const events = createNanoEvents<{
    onTransferProgress: (event: { recordName: string }) => void;
  }>();

  async function applyMode<Value>(
    name: string,
    execute: () => Outcome<Value>,
  ): Promise<CloudKitResult<Value>> {
    const { mode } = device;
    const isSave = SAVE_FUNCTION_NAMES.includes(name);
    if (mode === 'hang') return createPendingPromise();
    if (mode === 'quotaExceeded' && isSave) return createFailure('quotaExceeded');
    const result = FAILURES_BY_MODE[mode] ?? (await execute());
    return mode === 'hangAfterWrite' && (isSave || name === 'deleteImage')
      ? createPendingPromise()
      : result;
  }

  async function sendRequest<Value>(
    name: string,
    execute: () => Outcome<Value>,
  ): Promise<CloudKitResult<Value>> {
    try {
      return await device.interceptRequest(() => applyMode(name, execute), name);
    } catch (error) {
      const code = hasErrorCode(error, 'storageFull') ? 'fileWriteOutOfSpace' : 'networkFailure';
      return { errors: [{ code, message: String(error) }] };
    }
  }

  function sendZoneRequest<Value>(
    name: string,
    execute: (zones: Zones, database: PrivateDatabase) => Outcome<Value>,
  ): Promise<CloudKitResult<Value>> {
    const database = getDatabase();
    return sendRequest(name, () =>
      database.zones ? execute(database.zones, database) : createFailure(database.missingZoneCode),
    );
  }

  return {
    // The system answers both account functions from its cache, without a request.
    getAccountStatus: async () => ({
      value: device.mode === 'signedOut' ? 'noAccount' : 'available',
      errors: [],
    }),
    getAccountId: async () =>
      device.mode === 'signedOut'
        ? createFailure('notAuthenticated')
        : { value: device.accountId, errors: [] },
    createZones() {
      const database = getDatabase();
      return sendRequest('createZones', () => {
        // Saving an undecryptable zone again does not make it usable.
        if (database.missingZoneCode !== 'encryptedDataReset') createZones(database);
        return SUCCESS;
      });
    },
    deleteZones() {
      const database = getDatabase();
      return sendRequest('deleteZones', () => {
        eraseZones(database, 'zoneNotFound');
        return SUCCESS;
      });
    },
    fetchChanges: (changeToken) =>
      sendZoneRequest('fetchChanges', (zones, database) =>
        fetchChanges(database, zones, changeToken, pageSize),
      ),
    fetchEntries: (recordNames) =>
      sendZoneRequest('fetchEntries', (zones) =>
        recordNames.length > maxBatchSize
          ? createFailure('limitExceeded')
          : fetchEntries(zones, recordNames),
      ),
    saveEntries: (entries) =>
      sendZoneRequest('saveEntries', (zones, database) =>
        entries.length > maxBatchSize
          ? createFailure('limitExceeded')
          : saveEntries(database, zones, entries),
      ),
    findImage: (recordName) =>
      sendZoneRequest('findImage', ({ images }) =>
        images.has(recordName) ? SUCCESS : createFailure('unknownItem'),
      ),
    uploadImage: (recordName, sourcePath) =>
      sendZoneRequest('uploadImage', async ({ images }) => {
        if (!(await fileStore.hasPath(sourcePath))) return createFailure('other');
        const bytes = await fileStore.readFileBytes(sourcePath);
        events.emit('onTransferProgress', { recordName });
        if (images.has(recordName)) return createFailure('serverRecordChanged');
        images.set(recordName, bytes);
        return SUCCESS;
      }),
    downloadImage: (recordName, outputPath) =>
      sendZoneRequest('downloadImage', async ({ images }) => {
        const bytes = images.get(recordName);
        if (bytes === undefined) return createFailure('unknownItem');
        events.emit('onTransferProgress', { recordName });
        await fileStore.writeFileBytes(outputPath, bytes);
        return SUCCESS;
      }),
    deleteImage: (recordName) =>
      sendZoneRequest('deleteImage', ({ images }) =>
        images.delete(recordName) ? SUCCESS : createFailure('unknownItem'),
      ),
    addListener: (eventName, listener) => ({ remove: events.on(eventName, listener) }),
  };
}
