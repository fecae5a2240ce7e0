import { findItem } from '@snipstow/database';
import {
  CodedError,
  isActiveItem,
  type Item,
  type MoveBatch,
  type Timestamp,
} from '@snipstow/domain';
import {
  discardItem,
  getActiveItem,
  markItemSeen,
  moveItems,
  restoreLastSeenAt,
  runItemTransaction,
  saveItemEdits,
  undoDiscard,
  undoMoveBatch,
  type CapacityServices,
  type ChildPolicy,
  type ItemServices,
  type Removal,
} from '@snipstow/feature-items';

/** What the user chose for a card. */
export type Decision =
  | { action: 'keep' | 'skip' }
  | { action: 'move'; destinationId: string | null }
  | { action: 'discard'; childPolicy: ChildPolicy };

export type CleanupAction = Decision['action'];

/** An applied decision, with what `undoReview` needs. `item` is the item as it was before. */
export type Review = { item: Item } & (
  | { action: 'skip' }
  | { action: 'keep'; seenAt: Timestamp }
  | { action: 'move'; batch: MoveBatch }
  | { action: 'discard'; removal: Removal }
);

/**
 * Writes the stored parent of an item that hierarchy repair put at the top level. Null accepts the
 * repair, and the previous parent flags the item again. An item that has moved since stays there.
 */
async function setRepairedParent(
  services: ItemServices,
  { id, repairReason }: Item,
  parentId: string | null,
): Promise<void> {
  if (repairReason === null) return;
  await runItemTransaction(services, async (transaction) => {
    const item = await findItem(transaction, id);
    if (item === undefined || !isActiveItem(item) || item.effectiveParentId !== null) return;
    await saveItemEdits(services, transaction, [{ item, changes: { parentId } }]);
  });
}

export async function reviewItem(
  services: ItemServices,
  itemId: string,
  decision: Decision,
): Promise<Review> {
  const item = await getActiveItem(services.database, itemId);

  switch (decision.action) {
    case 'skip':
      return { item, action: 'skip' };
    case 'keep':
      await setRepairedParent(services, item, null);
      await markItemSeen(services, itemId);
      return { item, action: 'keep', seenAt: services.clock.getTime() };
    case 'move': {
      const batch = await moveItems(services, [itemId], decision.destinationId);
      return { item, action: 'move', batch };
    }
    case 'discard': {
      const removal = await discardItem(services, itemId, decision.childPolicy);
      return { item, action: 'discard', removal };
    }
  }
}

async function undoKeep(services: ItemServices, item: Item, seenAt: Timestamp): Promise<void> {
  const currentItem = await findItem(services.database, item.id);
  const isSeenAgain = currentItem !== undefined && currentItem.lastSeenAt > seenAt;
  if (!isSeenAgain) await restoreLastSeenAt(services, item.id, item.lastSeenAt);
}

async function undoMove(services: ItemServices, batch: MoveBatch): Promise<void> {
  if (batch.itemCount === 0) return;
  const { restoredCount } = await undoMoveBatch(services, batch.id);
  if (restoredCount === 0) {
    throw new CodedError('batchUnavailable', `move batch ${batch.id} has no restorable entry`);
  }
}

/** Throws `batchUnavailable` for a move that can no longer be undone. */
export async function undoReview(
  services: ItemServices & CapacityServices,
  review: Review,
): Promise<void> {
  if (review.action === 'skip') return;
  if (review.action === 'keep') await undoKeep(services, review.item, review.seenAt);
  if (review.action === 'move') await undoMove(services, review.batch);
  if (review.action === 'discard') await undoDiscard(services, review.removal);
  await setRepairedParent(services, review.item, review.item.parentId);
}
