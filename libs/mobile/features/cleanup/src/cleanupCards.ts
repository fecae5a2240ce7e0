import type { SqlExecutor } from '@snipstow/core';
import {
  attachPaths,
  listCleanupCandidatesByIds,
  listTopCleanupCandidates,
  type ScoredItem,
} from '@snipstow/database';
import type { AttentionCriteria, LocatedItem } from '@snipstow/domain';

const ROUND_CARD_COUNT = 10;

export type CleanupCard = ScoredItem & LocatedItem;

export async function listNextRoundCards(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  excludedIds: readonly string[],
): Promise<CleanupCard[]> {
  const selection = { excludedIds, limit: ROUND_CARD_COUNT };
  return attachPaths(executor, await listTopCleanupCandidates(executor, criteria, selection));
}

/** Reads the cards of a started round again. An item that needs no review any more has no card. */
export async function listRoundCards(
  executor: SqlExecutor,
  criteria: AttentionCriteria,
  itemIds: readonly string[],
): Promise<CleanupCard[]> {
  return attachPaths(executor, await listCleanupCandidatesByIds(executor, criteria, itemIds));
}
