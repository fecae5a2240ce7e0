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

function isDiscardedItem(item: Item): boolean {
  return item.status === 'discarded' && item.deletedAt === null;
}

/** Each subtree returns at the top level, then moves to its old parent if that move is valid. */
async function reactivateItems(
  services: ItemServices,
  transaction: SqlExecutor,
  items: readonly Item[],
): Promise<void> {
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
}

/** Restores discarded items with their discarded contents, and returns the restored count. */
export function restoreDiscardedItems(
  services: ItemServices & CapacityServices,
  itemIds: readonly string[],
): Promise<number> {
  return runItemTransaction(services, async (transaction) => {
    const items = (await listSubtreeItems(transaction, itemIds)).filter(isDiscardedItem);
    assertCapacity(await getRemainingItemCount(services, transaction), items.length);
    await reactivateItems(services, transaction, items);
    return items.length;
  });
}

/** Reverts `discardItem`, including the moves of its children. The item limit does not apply. */
export async function undoDiscard(
  services: ItemServices,
  transaction: SqlExecutor,
  removal: Removal,
): Promise<void> {
  const itemIds = removal.items.map((item) => item.id);
  const items = (await listItemsByIds(transaction, itemIds)).filter(isDiscardedItem);
  await reactivateItems(services, transaction, items);
  await revertMoveEntries(services, transaction, removal.childMoves);
}
