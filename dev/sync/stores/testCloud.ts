import type { IdGenerator, Logger, SyncStore } from '@snipstow/core';
import type { FakeSyncMode } from '../../fakeSyncStore';
import type { MemoryFileStore } from '../../memoryFileStore';

export interface DeviceServices {
  fileStore: MemoryFileStore;
  idGenerator: IdGenerator;
  logger: Logger;
}

/** One device's store, with the controls of that device's network and account. */
export interface TestConnection {
  syncStore: SyncStore;
  setMode: (mode: FakeSyncMode) => void;
  setAccountId: (accountId: string) => void;
}

/**
 * Wraps each request to the service. It may delay `sendRequest`. Throwing before or after it is a
 * network failure. `name` is a native function's name, or an HTTP method and path.
 */
export type RequestInterceptor = <Response>(
  sendRequest: () => Promise<Response>,
  name: string,
) => Promise<Response>;

/** A phone's store on a stand-in of its service. */
export interface AdapterConnection extends TestConnection {
  requestNames: string[];
  setInterceptor: (interceptor: RequestInterceptor) => void;
}

/** One service behind a common interface. The controls apply to `DEFAULT_ACCOUNT_ID`. */
export interface TestCloud<Connection extends TestConnection = TestConnection> {
  connectDevice: (services: DeviceServices) => Connection;
  /** Stores `record` without merging or validation. */
  putRawRecord: (id: string, record: unknown) => void;
  /** Every stored version. */
  listRecords: () => unknown[];
  listImagePaths: () => string[];
  eraseData: () => void;
  expireCursors: () => void;
}
