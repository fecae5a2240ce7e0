import type { SqlExecutor } from '@snipstow/core';
import { listItemsByIds, listSubtreeSizes } from '@snipstow/database';
import {
  isActiveItem,
  selectValidMoves,
  type CandidateMove,
  type MoveEntry,
} from '@snipstow/domain';
import { loadDestinations } from './destinations';
import { saveItemEdits, type ItemEdit, type ItemServices } from './itemTransaction';
import { detachRepairedItems } from './moveItems';

interface RevertingMove extends CandidateMove {
  entry: MoveEntry;
  edit: ItemEdit;
}

/** Returns an unvalidated move to `fromParentId` for each item that is still at `toParentId`. */
async function loadRevertingMoves(
  executor: SqlExecutor,
  entries: readonly MoveEntry[],
): Promise<RevertingMove[]> {
  const itemIds = entries.map((entry) => entry.itemId);
  const sourceIds = entries.map((entry) => entry.fromParentId);
  const items = await listItemsByIds(executor, itemIds);
  const sizes = await listSubtreeSizes(executor, itemIds);
  const getDestination = await loadDestinations(executor, sourceIds);
  const itemsById = new Map(items.filter(isActiveItem).map((item) => [item.id, item]));
  const heightsById = new Map(sizes.map((size) => [size.rootId, size.height]));

  return entries.flatMap((entry) => {
    const { itemId, fromParentId, toParentId } = entry;
    const item = itemsById.get(itemId);
    if (item === undefined || item.effectiveParentId !== toParentId) return [];
    return {
      itemId,
      subtreeHeight: heightsById.get(itemId) ?? 1,
      destination: getDestination(fromParentId),
      entry,
      edit: { item, changes: { parentId: fromParentId } },
    };
  });
}

/** Filters `entries`, of any batches, to the same objects that could each be reverted alone. */
export async function listRevertibleEntries(
  executor: SqlExecutor,
  entries: readonly MoveEntry[],
): Promise<MoveEntry[]> {
  const moves = await loadRevertingMoves(executor, entries);
  return moves.flatMap((move) => selectValidMoves([move])).map((move) => move.entry);
}

/** Returns the number of items that moved back. The others stay where they are. */
export async function revertMoveEntries(
  services: ItemServices,
  transaction: SqlExecutor,
  entries: readonly MoveEntry[],
): Promise<number> {
  await detachRepairedItems(services, transaction);
  const moves = await loadRevertingMoves(transaction, entries);
  const edits = selectValidMoves(moves).map((move) => move.edit);
  await saveItemEdits(services, transaction, edits);
  return edits.length;
}
