import type { SqlExecutor } from '@snipstow/core';
import {
  ALL_ROWS,
  listEntriesAtDestination,
  listMoveBatches,
  markBatchUndone,
  type Page,
  type StoredMoveBatch,
} from '@snipstow/database';
import { CodedError } from '@snipstow/domain';
import { runItemTransaction, type ItemServices } from './itemTransaction';
import { listRevertingEdits, revertMoveEntries } from './revertMoveEntries';

const FIRST_ROW: Page = { offset: 0, limit: 1 };

export type UndoState = 'available' | 'undone' | 'itemsUnavailable' | 'sourcesUnavailable';

export interface HistoryBatch extends StoredMoveBatch {
  undoState: UndoState;
}

export interface UndoResult {
  restoredCount: number;
  totalCount: number;
}

async function getUndoState(executor: SqlExecutor, batch: StoredMoveBatch): Promise<UndoState> {
  if (batch.isUndone) return 'undone';
  // The first entry is usually restorable, which avoids loading a batch of thousands.
  for (const page of [FIRST_ROW, ALL_ROWS]) {
    const entries = await listEntriesAtDestination(executor, batch.id, page);
    if (entries.length === 0) return 'itemsUnavailable';
    if ((await listRevertingEdits(executor, entries)).length > 0) return 'available';
  }
  return 'sourcesUnavailable';
}

export async function listMoveHistory(executor: SqlExecutor): Promise<HistoryBatch[]> {
  const history: HistoryBatch[] = [];
  for (const batch of await listMoveBatches(executor)) {
    history.push({ ...batch, undoState: await getUndoState(executor, batch) });
  }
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
  const entries = await listEntriesAtDestination(transaction, batchId, ALL_ROWS);
  const restoredCount = await revertMoveEntries(services, transaction, entries);
  if (restoredCount > 0) await markBatchUndone(transaction, batchId);
  return { restoredCount, totalCount: batch.itemCount };
}

export function undoMoveBatch(services: ItemServices, batchId: string): Promise<UndoResult> {
  return runItemTransaction(services, (transaction) =>
    undoMoveBatchInTransaction(services, transaction, batchId),
  );
}
