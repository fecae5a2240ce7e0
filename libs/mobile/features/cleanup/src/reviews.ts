import type { SqlExecutor } from '@snipstow/core';
import { findItem, updateLastSeenAt } from '@snipstow/database';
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
  moveItems,
  runItemTransaction,
  saveItemEdits,
  undoDiscard,
  undoMoveBatchInTransaction,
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
  transaction: SqlExecutor,
  { id, repairReason }: Item,
  parentId: string | null,
): Promise<void> {
  if (repairReason === null) return;
  const item = await findItem(transaction, id);
  if (item === undefined || !isActiveItem(item) || item.effectiveParentId !== null) return;
  await saveItemEdits(services, transaction, [{ item, changes: { parentId } }]);
}

function keepItem(services: ItemServices, item: Item, seenAt: Timestamp): Promise<void> {
  return runItemTransaction(
    services,
    async (transaction) => {
      const { lastSeenAt } = await getActiveItem(transaction, item.id);
      if (seenAt > lastSeenAt) await updateLastSeenAt(transaction, item.id, seenAt);
      await setRepairedParent(services, transaction, item, null);
    },
    { isLastSeenOnly: item.repairReason === null },
  );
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
    case 'keep': {
      const seenAt = services.clock.getTime();
      await keepItem(services, item, seenAt);
      return { item, action: 'keep', seenAt };
    }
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

/** If `seenAt` was already pushed, other devices keep it. */
async function undoKeep(transaction: SqlExecutor, item: Item, seenAt: Timestamp): Promise<void> {
  const currentItem = await findItem(transaction, item.id);
  const isSeenAgain = currentItem !== undefined && currentItem.lastSeenAt > seenAt;
  if (!isSeenAgain) await updateLastSeenAt(transaction, item.id, item.lastSeenAt);
}

async function undoMove(
  services: ItemServices,
  transaction: SqlExecutor,
  batch: MoveBatch,
): Promise<void> {
  if (batch.itemCount === 0) return;
  const { restoredCount } = await undoMoveBatchInTransaction(services, transaction, batch.id);
  if (restoredCount === 0) {
    throw new CodedError('batchUnavailable', `move batch ${batch.id} has no restorable entry`);
  }
}

/** Throws `batchUnavailable` for a move that can no longer be undone. */
export async function undoReview(services: ItemServices, review: Review): Promise<void> {
  if (review.action === 'skip') return;
  const { item } = review;
  await runItemTransaction(
    services,
    async (transaction) => {
      if (review.action === 'keep') await undoKeep(transaction, item, review.seenAt);
      if (review.action === 'move') await undoMove(services, transaction, review.batch);
      if (review.action === 'discard') await undoDiscard(services, transaction, review.removal);
      await setRepairedParent(services, transaction, item, item.parentId);
    },
    { isLastSeenOnly: review.action === 'keep' && item.repairReason === null },
  );
}
