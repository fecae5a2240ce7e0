import { isSyncActive, type Services, type SqlExecutor } from '@snipstow/core';
import { listSubtreeItems } from '@snipstow/database';
import { listImagePaths, type Item, type ItemChanges, type MoveEntry } from '@snipstow/domain';
import { deleteImageFiles, type FileServices } from './imageFiles';
import { runItemTransaction, saveItemEdits, type ItemServices } from './itemTransaction';
import { detachRepairedItems } from './moveItems';

/** What happens to the contents of a deleted or discarded container. */
export type ChildPolicy = 'moveChildrenToParent' | 'includeChildren';

export interface Removal {
  /** The removed items, as they were before. */
  items: Item[];
  /** The children that moved up, under `moveChildrenToParent`. */
  childMoves: MoveEntry[];
}

type DeleteServices = ItemServices &
  FileServices &
  Pick<Services, 'entitlementStore' | 'settingsStore'>;

/** A tombstone keeps nothing that the user typed. */
const ERASED_FIELDS: ItemChanges = { name: '', note: '', tagNames: [], expiryDate: null };

function findRemainingAncestorId(
  item: Item,
  removedItemsById: ReadonlyMap<string | null, Item>,
): string | null {
  // Discarded items are not repaired, so their parent ids can form a cycle.
  const visitedIds = new Set<string>();
  let current = item;
  while (current.repairReason === null && !visitedIds.has(current.id)) {
    visitedIds.add(current.id);
    const removedParent = removedItemsById.get(current.parentId);
    if (removedParent === undefined) return current.parentId;
    current = removedParent;
  }
  return null;
}

async function removeItems(
  services: ItemServices,
  transaction: SqlExecutor,
  itemIds: readonly string[],
  childPolicy: ChildPolicy,
  changes: ItemChanges,
): Promise<Removal> {
  await detachRepairedItems(services, transaction);
  const selectedIds = new Set(itemIds);
  const subtreeItems = await listSubtreeItems(transaction, itemIds);
  const items = subtreeItems.filter(
    (item) => childPolicy === 'includeChildren' || selectedIds.has(item.id),
  );
  const removedItemsById = new Map<string | null, Item>(items.map((item) => [item.id, item]));
  const childEdits = subtreeItems
    .filter((item) => !removedItemsById.has(item.id) && removedItemsById.has(item.parentId))
    .map((item) => ({
      item,
      changes: { parentId: findRemainingAncestorId(item, removedItemsById) },
    }));

  const removalEdits = items.map((item) => ({ item, changes }));
  await saveItemEdits(services, transaction, [...childEdits, ...removalEdits]);

  const childMoves = childEdits.map((edit) => ({
    itemId: edit.item.id,
    fromParentId: edit.item.parentId,
    toParentId: edit.changes.parentId,
  }));
  return { items, childMoves };
}

/** Writes tombstones. While sync is active, the images stay until the tombstones are pushed. */
export async function deleteItems(
  services: DeleteServices,
  itemIds: readonly string[],
  childPolicy: ChildPolicy,
): Promise<Removal> {
  const changes = { ...ERASED_FIELDS, deletedAt: services.clock.getTime() };
  const removal = await runItemTransaction(services, (transaction) =>
    removeItems(services, transaction, itemIds, childPolicy, changes),
  );
  if (!isSyncActive(services)) {
    await deleteImageFiles(services, removal.items.flatMap(listImagePaths));
  }
  return removal;
}

export function discardItem(
  services: ItemServices,
  itemId: string,
  childPolicy: ChildPolicy,
): Promise<Removal> {
  return runItemTransaction(services, (transaction) =>
    removeItems(services, transaction, [itemId], childPolicy, { status: 'discarded' }),
  );
}
