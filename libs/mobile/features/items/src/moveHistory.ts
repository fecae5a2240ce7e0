import type { SqlExecutor } from '@snipstow/core';
import {
  ALL_ROWS,
  listEntriesAtDestination,
  listMoveBatches,
  markBatchUndone,
  type Page,
  type StoredMoveBatch,
} from '@snipstow/database';
import { CodedError, type MoveEntry } from '@snipstow/domain';
import { runItemTransaction, type ItemServices } from './itemTransaction';
import { listRevertibleEntries, revertMoveEntries } from './revertMoveEntries';

const FIRST_ROW: Page = { offset: 0, limit: 1 };

export type UndoState = 'available' | 'undone' | 'itemsUnavailable' | 'sourcesUnavailable';

export interface HistoryBatch extends StoredMoveBatch {
  undoState: UndoState;
}

export interface UndoResult {
  restoredCount: number;
  totalCount: number;
}

/** Omits the batches that are undone or have no item left at their destination. */
async function loadFirstEntriesByBatchId(
  executor: SqlExecutor,
  batches: readonly StoredMoveBatch[],
): Promise<Map<string, MoveEntry>> {
  const entriesByBatchId = new Map<string, MoveEntry>();
  for (const batch of batches.filter(({ isUndone }) => !isUndone)) {
    const [entry] = await listEntriesAtDestination(executor, batch, FIRST_ROW);
    if (entry !== undefined) entriesByBatchId.set(batch.id, entry);
  }
  return entriesByBatchId;
}

export async function listMoveHistory(executor: SqlExecutor): Promise<HistoryBatch[]> {
  const batches = await listMoveBatches(executor);
  // The first entry is usually revertible, which avoids loading a batch of thousands.
  const firstEntriesByBatchId = await loadFirstEntriesByBatchId(executor, batches);
  const revertibleFirstEntries = await listRevertibleEntries(executor, [
    ...firstEntriesByBatchId.values(),
  ]);

  async function getUndoState(batch: StoredMoveBatch): Promise<UndoState> {
    if (batch.isUndone) return 'undone';
    const firstEntry = firstEntriesByBatchId.get(batch.id);
    if (firstEntry === undefined) return 'itemsUnavailable';
    if (revertibleFirstEntries.includes(firstEntry)) return 'available';
    const entries = await listEntriesAtDestination(executor, batch, ALL_ROWS);
    const revertibleEntries = await listRevertibleEntries(executor, entries);
    return revertibleEntries.length > 0 ? 'available' : 'sourcesUnavailable';
  }

  const history: HistoryBatch[] = [];
  for (const batch of batches) history.push({ ...batch, undoState: await getUndoState(batch) });
  return history;
}

/** A batch counts as undone once it restored an item. Until then, the user can try again. */
export async function undoMoveBatchInTransaction(
  services: ItemServices,
  transaction: SqlExecutor,
  batchId: string,
): Promise<UndoResult> {
  const batch = (await listMoveBatches(transaction)).find(({ id }) => id === batchId);
  if (batch === undefined || batch.isUndone) {
    throw new CodedError('batchUnavailable', `move batch ${batchId} is missing or undone`);
  }
  const entries = await listEntriesAtDestination(transaction, batch, ALL_ROWS);
  const restoredCount = await revertMoveEntries(services, transaction, entries);
  if (restoredCount > 0) await markBatchUndone(transaction, batchId);
  return { restoredCount, totalCount: batch.itemCount };
}

export function undoMoveBatch(services: ItemServices, batchId: string): Promise<UndoResult> {
  return runItemTransaction(services, (transaction) =>
    undoMoveBatchInTransaction(services, transaction, batchId),
  );
}
