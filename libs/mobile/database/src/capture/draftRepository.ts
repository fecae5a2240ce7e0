import type { SqlExecutor } from '@snipstow/core';
import { selectNumber, selectValues } from '../sql';

/** Queued photos will become items, so they count toward the free limit. */
export function countQueuedDrafts(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, 'SELECT count(*) FROM capture_drafts WHERE is_queued = 1');
}

export function listDraftImagePaths(executor: SqlExecutor): Promise<string[]> {
  return selectValues(executor, 'SELECT photo_path FROM capture_drafts');
}
