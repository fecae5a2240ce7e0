import type { SqlExecutor } from '@snipstow/core';
import { listItemsByIds } from '@snipstow/database';

/** A deleted item returns under a new id, because no edit can restore a purged tombstone. */
export interface RecoveredCopy {
  id: string;
  /** True if an earlier restore, on any synced device, already created the copy. */
  isStored: boolean;
}

/** Maps `X` to `X_r1` and `X_r1` to `X_r2`. A derived id makes recovery idempotent. */
function getSuccessorId(itemId: string): string {
  const [, baseId = itemId, generation = '0'] = /^(.+)_r(\d{1,9})$/.exec(itemId) ?? [];
  return `${baseId}_r${Number(generation) + 1}`;
}

/** Finds each item's first successor that is not a tombstone, with one query per generation. */
export async function findRecoveredCopies(
  executor: SqlExecutor,
  deletedIds: readonly string[],
): Promise<Map<string, RecoveredCopy>> {
  const copiesByDeletedId = new Map<string, RecoveredCopy>();
  let candidates = deletedIds.map((deletedId) => ({ deletedId, id: getSuccessorId(deletedId) }));

  while (candidates.length > 0) {
    const candidateIds = candidates.map(({ id }) => id);
    const storedItems = await listItemsByIds(executor, candidateIds);
    const storedItemsById = new Map(storedItems.map((item) => [item.id, item]));
    const nextCandidates: typeof candidates = [];
    for (const { deletedId, id } of candidates) {
      const storedItem = storedItemsById.get(id);
      if (storedItem === undefined || storedItem.deletedAt === null) {
        copiesByDeletedId.set(deletedId, { id, isStored: storedItem !== undefined });
      } else {
        nextCandidates.push({ deletedId, id: getSuccessorId(id) });
      }
    }
    candidates = nextCandidates;
  }
  return copiesByDeletedId;
}
