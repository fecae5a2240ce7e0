import type { Services, SqlExecutor } from '@snipstow/core';
import { countActiveItems, countQueuedDrafts } from '@snipstow/database';
import { countRemainingItems } from '@snipstow/domain';

export type CapacityServices = Pick<Services, 'entitlementStore'>;

/** Returns how many more items fit, counting queued photos. Infinity with Premium. */
export async function getRemainingItemCount(
  services: CapacityServices,
  executor: SqlExecutor,
): Promise<number> {
  const usedCount = (await countQueuedDrafts(executor)) + (await countActiveItems(executor));
  return countRemainingItems(usedCount, services.entitlementStore.getState().premium);
}
