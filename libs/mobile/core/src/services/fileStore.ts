import { CodedError, type Timestamp } from '@snipstow/domain';

export class StorageError extends CodedError<'storageFull'> {}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteCount: number;
}

/**
 * Paths are absolute and have no `file://` scheme, here and in every other service. A write to a
 * full disk rejects with a `StorageError`, and a write into a missing directory rejects.
 */
export interface FileStore {
  /** Private, and excluded from system backups. Its location can change between launches. */
  dataDirectory: string;
  /** The system may empty this directory while the app is not running. */
  cacheDirectory: string;
  /** Returns a source URI for an `Image`. */
  getUri: (path: string) => string;
  hasPath: (path: string) => Promise<boolean>;
  getByteCount: (path: string) => Promise<number>;
  getFreeByteCount: () => Promise<number>;
  /** Returns null if the time cannot be read. */
  findModifiedAt: (path: string) => Promise<Timestamp | null>;
  listNames: (directory: string) => Promise<string[]>;
  /** Reads the attributes of every entry, so it is much slower than `listNames`. */
  listDirectory: (path: string) => Promise<DirectoryEntry[]>;
  /** Creates missing ancestors too, and accepts an existing directory. */
  createDirectory: (path: string) => Promise<void>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes: (path: string, offset: number, byteCount: number) => Promise<Uint8Array>;
  readText: (path: string) => Promise<string>;
  /** Appends UTF-8 text, and creates a missing file. */
  appendText: (path: string, text: string) => Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file or a whole directory, and accepts a missing path. */
  deletePath: (path: string) => Promise<void>;
}

/** Converts a `photoPath` or `thumbPath` to an absolute path. */
export function resolveImagePath(fileStore: FileStore, imagePath: string): string {
  return `${fileStore.dataDirectory}/${imagePath}`;
}
