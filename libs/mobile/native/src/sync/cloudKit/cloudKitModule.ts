export interface CloudKitError {
  /** The case name of a `CKError.Code`, `encryptedDataReset`, `fileWriteOutOfSpace` or `other`. */
  code: string;
  message: string;
  retryAfterSeconds?: number;
}

export interface CloudKitResult<Value> {
  /** Absent if the whole request failed. */
  value?: Value;
  /** The failure of the request, or those of individual records. */
  errors: CloudKitError[];
}

export interface CloudKitEntry {
  recordName: string;
  payload: string;
  /** Archived metadata with the change tag. Absent for a record that was never saved. */
  systemFields?: string;
}

export interface CloudKitChanges {
  entries: CloudKitEntry[];
  changeToken: string;
  moreComing: boolean;
}

type AccountStatus =
  'available' | 'noAccount' | 'restricted' | 'temporarilyUnavailable' | 'couldNotDetermine';

type NativeCall<Value> = Promise<CloudKitResult<Value>>;

/** The interface of apps/mobile/modules/cloudkit. */
export interface CloudKitModule {
  getAccountStatus: () => NativeCall<AccountStatus>;
  getAccountId: () => NativeCall<string>;
  createZones: () => NativeCall<true>;
  deleteZones: () => NativeCall<true>;
  fetchChanges: (changeToken: string | null) => NativeCall<CloudKitChanges>;
  /** Reports `unknownItem` for each missing record. */
  fetchEntries: (recordNames: string[]) => NativeCall<CloudKitEntry[]>;
  /** Reports `serverRecordChanged` for each stale entry, and saves the others. */
  saveEntries: (entries: CloudKitEntry[]) => NativeCall<true>;
  /** Reports `unknownItem` for a missing image, without downloading an existing one. */
  findImage: (recordName: string) => NativeCall<true>;
  uploadImage: (recordName: string, sourcePath: string) => NativeCall<true>;
  downloadImage: (recordName: string, outputPath: string) => NativeCall<true>;
  deleteImage: (recordName: string) => NativeCall<true>;
  addListener: (
    eventName: 'onTransferProgress',
    listener: (event: { recordName: string }) => void,
  ) => { remove: () => void };
}
