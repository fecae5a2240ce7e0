import { CodedError } from '@snipstow/domain';

export class ZipError extends CodedError<'zipCorrupt' | 'zipUnsafePath' | 'cancelled'> {}

export interface ZipEntry {
  /** The entry's name as stored in the archive. */
  path: string;
  isDirectory: boolean;
  /** The uncompressed size that the archive declares. */
  byteCount: number;
}

export interface ProgressOptions {
  signal: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Failures reject with a `ZipError` or a `StorageError`. */
export interface ZipArchiver {
  /** Archives the contents of `sourceDirectory`, without the directory's own name. */
  createZip: (sourceDirectory: string, zipPath: string, options: ProgressOptions) => Promise<void>;
  listEntries: (zipPath: string) => Promise<ZipEntry[]>;
  extractZip: (zipPath: string, outputDirectory: string, options: ProgressOptions) => Promise<void>;
}

export interface ShareSheet {
  /**
   * `zipPath` must be in the cache directory. On Android, `shared` means only that a target app
   * was chosen, and that app may read the file later.
   */
  shareZip: (zipPath: string) => Promise<'shared' | 'dismissed'>;
}

export interface DocumentPicker {
  /** Returns the path of a temporary copy, which the caller deletes. Null on cancel. */
  pickZip: () => Promise<string | null>;
}
