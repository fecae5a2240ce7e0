import type { Services, SqlExecutor } from '@snipstow/core';
import { listItemsByIds } from '@snipstow/database';
import { deleteItems } from '@snipstow/feature-items';
import type { Review } from './reviews';

/** Includes the contents that were discarded with a container. */
export function getRoundDiscardIds(reviews: readonly Review[]): string[] {
  return reviews.flatMap((review) =>
    review.action === 'discard' ? review.removal.items.map((item) => item.id) : [],
  );
}

/** Omits the items that were restored or deleted elsewhere. */
export async function selectStillDiscardedIds(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<string[]> {
  const items = await listItemsByIds(executor, itemIds);
  return items
    .filter((item) => item.status === 'discarded' && item.deletedAt === null)
    .map((item) => item.id);
}

/** Deletes what the reviews discarded, and nothing else in Discarded. Returns the deleted count. */
export async function deleteRoundDiscards(
  services: Services,
  reviews: readonly Review[],
): Promise<number> {
  const itemIds = await selectStillDiscardedIds(services.database, getRoundDiscardIds(reviews));
  const removal = await deleteItems(services, itemIds, 'moveChildrenToParent');
  return removal.items.length;
}
