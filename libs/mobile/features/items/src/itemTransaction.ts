import type { Services, SqlExecutor } from '@snipstow/core';
import { applyEdit, type ItemChanges, type ItemRecord } from '@snipstow/domain';
import { saveItemVersions } from './saveItemVersions';

export type ItemServices = Pick<Services, 'clock' | 'database' | 'events' | 'idGenerator'>;

export interface ItemEdit {
  item: ItemRecord;
  changes: ItemChanges;
}

/** Runs a local change in one transaction, and announces it after the commit. */
export async function runItemTransaction<Result>(
  services: ItemServices,
  body: (transaction: SqlExecutor) => Promise<Result>,
  eventDetails?: { isLastSeenOnly: boolean },
): Promise<Result> {
  const result = await services.database.runTransaction(body);
  services.events.emit('itemsChanged', { source: 'local', ...eventDetails });
  return result;
}

/** Stores validated edits. Each `item` must have been read in `transaction`, after its last write. */
export async function saveItemEdits(
  services: ItemServices,
  transaction: SqlExecutor,
  edits: readonly ItemEdit[],
): Promise<void> {
  const now = services.clock.getTime();
  // Edit ids are compared only between versions of one item, so the batch can share one.
  const editId = services.idGenerator.generateId();
  const versionChanges = edits.map(({ item, changes }) => ({
    previous: item,
    next: applyEdit(item, changes, now, editId),
  }));
  await saveItemVersions(transaction, versionChanges, { marksDirty: true });
}
