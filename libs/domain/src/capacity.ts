import { CodedError } from './codedError';

export const FREE_ITEM_LIMIT = 200;

/** The item count from which the app shows how many free items remain. */
const CAPACITY_NOTICE_ITEM_COUNT = 150;

class CapacityError extends CodedError<'itemLimitReached'> {}

export function countRemainingItems(usedCount: number, isPremium: boolean): number {
  return isPremium ? Infinity : Math.max(0, FREE_ITEM_LIMIT - usedCount);
}

export function isNearItemLimit(remainingCount: number): boolean {
  return remainingCount <= FREE_ITEM_LIMIT - CAPACITY_NOTICE_ITEM_COUNT;
}

export function assertCapacity(remainingCount: number, addedCount: number): void {
  if (addedCount > remainingCount) {
    throw new CapacityError(
      'itemLimitReached',
      `addedCount ${addedCount} exceeds remainingCount ${remainingCount}`,
    );
  }
}
