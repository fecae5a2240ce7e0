import { StorageError, SyncError, type SqlExecutor, type SyncErrorCode } from '@snipstow/core';
import {
  countDirtyItems,
  countSkippedRecords,
  getLastSyncAt,
  isCloudErased,
  listSkippedRecords,
  type SkippedRecord,
} from '@snipstow/database';
import type { Timestamp } from '@snipstow/domain';
import type { SyncProgress } from '../run/syncRun';

const MAX_LISTED_SKIPPED_COUNT = 20;

export type SyncFailure = SyncErrorCode | 'storageFull' | 'unknown';

/** The part of the state that the database holds. */
interface SyncSummary {
  lastSyncAt: Timestamp | null;
  pendingChanges: number;
  isCloudErased: boolean;
  skippedCount: number;
  /** The first few of `skippedCount` records. */
  skippedRecords: SkippedRecord[];
}

export interface SyncState extends SyncSummary {
  status: 'off' | 'idle' | 'syncing' | 'offline' | 'error';
  /** Why the last run failed. It stays until the next run makes progress. */
  failure: SyncFailure | null;
  progress: SyncProgress | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  status: 'off',
  failure: null,
  progress: null,
  lastSyncAt: null,
  pendingChanges: 0,
  isCloudErased: false,
  skippedCount: 0,
  skippedRecords: [],
};

export async function readSyncSummary(executor: SqlExecutor): Promise<SyncSummary> {
  return {
    lastSyncAt: await getLastSyncAt(executor),
    pendingChanges: await countDirtyItems(executor),
    isCloudErased: await isCloudErased(executor),
    skippedCount: await countSkippedRecords(executor),
    skippedRecords: await listSkippedRecords(executor, MAX_LISTED_SKIPPED_COUNT),
  };
}

export function classifyFailure(error: unknown): SyncFailure {
  return error instanceof SyncError || error instanceof StorageError ? error.code : 'unknown';
}

export function getStatusAfterRun(failure: SyncFailure | null): SyncState['status'] {
  if (failure === null) return 'idle';
  return failure === 'offline' ? 'offline' : 'error';
}

export type SyncPrompt = 'accountChanged' | 'cloudDataErased';

/** Returns the question that the user must answer before anything more is uploaded. */
export function getPendingPrompt(state: SyncState): SyncPrompt | null {
  if (state.isCloudErased) return 'cloudDataErased';
  return state.failure === 'accountChanged' ? 'accountChanged' : null;
}
