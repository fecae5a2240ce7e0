import { findItem, updateLastSeenAt } from '@snipstow/database';
import { runItemTransaction, type ItemServices } from './itemTransaction';

/** `lastSeenAt` merges by maximum, so it does not follow a clock that was set backward. */
export function markItemSeen(services: ItemServices, itemId: string): Promise<void> {
  return runItemTransaction(
    services,
    async (transaction) => {
      const item = await findItem(transaction, itemId);
      const now = services.clock.getTime();
      if (item !== undefined && now > item.lastSeenAt) {
        await updateLastSeenAt(transaction, itemId, now);
      }
    },
    { isLastSeenOnly: true },
  );
}
