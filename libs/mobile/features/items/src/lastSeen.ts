import { findItem, updateLastSeenAt } from '@snipstow/database';
import type { Timestamp } from '@snipstow/domain';
import { runItemTransaction, type ItemServices } from './itemTransaction';

const EVENT_DETAILS = { isLastSeenOnly: true };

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
    EVENT_DETAILS,
  );
}

/** Reverts `markItemSeen`. If the later value was already pushed, other devices keep it. */
export function restoreLastSeenAt(
  services: ItemServices,
  itemId: string,
  lastSeenAt: Timestamp,
): Promise<void> {
  return runItemTransaction(
    services,
    (transaction) => updateLastSeenAt(transaction, itemId, lastSeenAt),
    EVENT_DETAILS,
  );
}
