import type { SqlExecutor } from '@snipstow/core';
import {
  attachPaths,
  insertMoveBatch,
  listItemsByIds,
  listRepairedItems,
} from '@snipstow/database';
import { assertValidMove, isActiveItem, type Item, type MoveBatch } from '@snipstow/domain';
import { loadDestination, loadMovedSubtrees } from './destinations';
import { runItemTransaction, saveItemEdits, type ItemServices } from './itemTransaction';

/**
 * Makes the top level the stored parent of items that repair put there for a cycle or for depth.
 * Otherwise the user's next move could make their old parent valid and relocate them unasked.
 */
export async function detachRepairedItems(
  services: ItemServices,
  transaction: SqlExecutor,
): Promise<void> {
  const edits = (await listRepairedItems(transaction))
    .filter((item) => item.repairReason !== 'invalidParent')
    .map((item) => ({ item, changes: { parentId: null } }));
  await saveItemEdits(services, transaction, edits);
}

function listNonemptyIds(items: readonly Item[]): string[] {
  return items.filter((item) => item.childCount > 0).map((item) => item.id);
}

/** Omits each item that is inside another of the given items. */
async function listTopmostItems(executor: SqlExecutor, items: Item[]): Promise<Item[]> {
  const containerIds = new Set(listNonemptyIds(items));
  if (containerIds.size === 0) return items;
  const locatedItems = await attachPaths(executor, items);
  return locatedItems.filter(({ path }) => !path.some((ancestor) => containerIds.has(ancestor.id)));
}

export async function moveItemsInTransaction(
  services: ItemServices,
  transaction: SqlExecutor,
  itemIds: readonly string[],
  destinationId: string | null,
): Promise<MoveBatch> {
  await detachRepairedItems(services, transaction);
  const selectedItems = (await listItemsByIds(transaction, itemIds)).filter(isActiveItem);
  const { height } = await loadMovedSubtrees(transaction, listNonemptyIds(selectedItems));
  assertValidMove(
    { rootIds: new Set(itemIds), height },
    await loadDestination(transaction, destinationId),
  );

  const items = await listTopmostItems(transaction, selectedItems);
  const edits = items
    .filter((item) => item.parentId !== destinationId)
    .map((item) => ({ item, changes: { parentId: destinationId } }));
  await saveItemEdits(services, transaction, edits);

  const relocatedItems = items.filter((item) => item.effectiveParentId !== destinationId);
  const batch: MoveBatch = {
    id: services.idGenerator.generateId(),
    createdAt: services.clock.getTime(),
    destinationId,
    itemCount: relocatedItems.length,
  };
  if (relocatedItems.length > 0) await insertMoveBatch(transaction, batch, relocatedItems);
  return batch;
}

/** Moves all items or none. A batch with `itemCount` 0 is not kept in the history. */
export function moveItems(
  services: ItemServices,
  itemIds: readonly string[],
  destinationId: string | null,
): Promise<MoveBatch> {
  return runItemTransaction(services, (transaction) =>
    moveItemsInTransaction(services, transaction, itemIds, destinationId),
  );
}
