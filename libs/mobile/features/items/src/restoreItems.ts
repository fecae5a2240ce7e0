import type { SqlExecutor } from '@snipstow/core';
import { listItemsByIds, listSubtreeItems } from '@snipstow/database';
import { assertCapacity, type Item } from '@snipstow/domain';
import { getRemainingItemCount, type CapacityServices } from './capacity';
import {
  runItemTransaction,
  saveItemEdits,
  type ItemEdit,
  type ItemServices,
} from './itemTransaction';
import type { Removal } from './removeItems';
import { revertMoveEntries } from './revertMoveEntries';

type RestoreServices = ItemServices & CapacityServices;

/** Each subtree returns at the top level, then moves to its old parent if that move is valid. */
async function reactivateItems(
  services: RestoreServices,
  transaction: SqlExecutor,
  candidateItems: readonly Item[],
): Promise<number> {
  const items = candidateItems.filter(
    (item) => item.status === 'discarded' && item.deletedAt === null,
  );
  assertCapacity(await getRemainingItemCount(services, transaction), items.length);

  const itemIds = new Set<string | null>(items.map((item) => item.id));
  const edits = items.map((item): ItemEdit => ({
    item,
    changes: { status: 'active', parentId: itemIds.has(item.parentId) ? item.parentId : null },
  }));
  await saveItemEdits(services, transaction, edits);

  const rootEntries = items
    .filter((item) => item.parentId !== null && !itemIds.has(item.parentId))
    .map((item) => ({ itemId: item.id, fromParentId: item.parentId, toParentId: null }));
  await revertMoveEntries(services, transaction, rootEntries);
  return items.length;
}

/** Restores discarded items with their discarded contents, and returns the restored count. */
export function restoreDiscardedItems(
  services: RestoreServices,
  itemIds: readonly string[],
): Promise<number> {
  return runItemTransaction(services, async (transaction) =>
    reactivateItems(services, transaction, await listSubtreeItems(transaction, itemIds)),
  );
}

/** Reverts `discardItem`, including the moves of its children. */
export function undoDiscard(services: RestoreServices, removal: Removal): Promise<void> {
  return runItemTransaction(services, async (transaction) => {
    const itemIds = removal.items.map((item) => item.id);
    await reactivateItems(services, transaction, await listItemsByIds(transaction, itemIds));
    await revertMoveEntries(services, transaction, removal.childMoves);
  });
}
