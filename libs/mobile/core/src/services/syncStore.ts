import { CodedError, type SyncRecord } from '@snipstow/domain';

export type SyncErrorCode =
  | 'offline'
  | 'signedOut'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'refused'
  | 'accountChanged'
  | 'cloudDataErased'
  | 'newerFormat';

export class SyncError extends CodedError<SyncErrorCode> {
  /** The delay that the service requested before the next attempt. */
  readonly retryAfterMs: number | undefined;

  constructor(
    code: SyncErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterMs?: number } = {},
  ) {
    super(code, message, options);
    this.retryAfterMs = options.retryAfterMs;
  }
}

export interface PullPage {
  /**
   * Not validated. A page may be empty, repeat records, hold several versions of one item in any
   * order, or omit a version that this device pushed after its first pull.
   */
  records: unknown[];
  cursor: string;
  hasMore: boolean;
}

export interface SyncCallOptions {
  /** Aborted on timeout. A write may still succeed afterward. */
  signal: AbortSignal;
  /** Reports transferred bytes or a completed request, which restarts the inactivity timeout. */
  onActivity: () => void;
}

/**
 * The user's own cloud account. A run calls `signedIn`, `getAccountId` and `pull` before any other
 * member. Cloud failures reject with a `SyncError`. Every write is idempotent.
 */
export interface SyncStore {
  provider: 'iCloud' | 'googleDrive';
  signedIn: (options: SyncCallOptions) => Promise<boolean>;
  /** Opens the platform's consent or account screen, so only a user action may call it. */
  signIn: () => Promise<void>;
  /** Later calls reject with `accountChanged` instead of reaching any other account. */
  getAccountId: (options: SyncCallOptions) => Promise<string>;
  /**
   * `since` is the opaque cursor of the previous page. An expired cursor reads everything again.
   * Null reads everything, and creates the cloud storage if it is missing or was erased. A cursor
   * from before an erasure always rejects with `cloudDataErased`.
   */
  pull: (since: string | null, options: SyncCallOptions) => Promise<PullPage>;
  /** Never replaces a stored version that wins `mergeRecords`. */
  push: (changes: readonly SyncRecord[], options: SyncCallOptions) => Promise<void>;
  /** Streams the bytes of the file at `sourcePath` to the immutable cloud file `imagePath`. */
  putFile: (imagePath: string, sourcePath: string, options: SyncCallOptions) => Promise<void>;
  /**
   * Resolves false if the cloud has no such file. `outputPath` never holds a partial file, and a
   * file that already exists there is kept.
   */
  getFile: (imagePath: string, outputPath: string, options: SyncCallOptions) => Promise<boolean>;
  deleteFile: (imagePath: string, options: SyncCallOptions) => Promise<void>;
}
