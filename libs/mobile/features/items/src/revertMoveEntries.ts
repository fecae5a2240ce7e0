import type { SqlExecutor } from '@snipstow/core';
import { listItemsByIds, listSubtreeSizes } from '@snipstow/database';
import { isActiveItem, selectValidMoves, type MoveEntry } from '@snipstow/domain';
import { loadDestinations } from './destinations';
import { saveItemEdits, type ItemEdit, type ItemServices } from './itemTransaction';
import { detachRepairedItems } from './moveItems';

/** Returns an edit for each item that is still at `toParentId` and may return to `fromParentId`. */
export async function listRevertingEdits(
  executor: SqlExecutor,
  entries: readonly MoveEntry[],
): Promise<ItemEdit[]> {
  const itemIds = entries.map((entry) => entry.itemId);
  const sourceIds = entries.map((entry) => entry.fromParentId);
  const items = await listItemsByIds(executor, itemIds);
  const sizes = await listSubtreeSizes(executor, itemIds);
  const getDestination = await loadDestinations(executor, sourceIds);
  const itemsById = new Map(items.filter(isActiveItem).map((item) => [item.id, item]));
  const heightsById = new Map(sizes.map((size) => [size.rootId, size.height]));

  const candidateMoves = entries.flatMap(({ itemId, fromParentId, toParentId }) => {
    const item = itemsById.get(itemId);
    if (item === undefined || item.effectiveParentId !== toParentId) return [];
    return {
      itemId,
      subtreeHeight: heightsById.get(itemId) ?? 1,
      destination: getDestination(fromParentId),
      edit: { item, changes: { parentId: fromParentId } },
    };
  });
  return selectValidMoves(candidateMoves).map((move) => move.edit);
}

/** Returns the number of items that moved back. The others stay where they are. */
export async function revertMoveEntries(
  services: ItemServices,
  transaction: SqlExecutor,
  entries: readonly MoveEntry[],
): Promise<number> {
  await detachRepairedItems(services, transaction);
  const edits = await listRevertingEdits(transaction, entries);
  await saveItemEdits(services, transaction, edits);
  return edits.length;
}
