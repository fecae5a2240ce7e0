import { useAttentionCriteria, useServices } from '@snipstow/core';
import { countItemsNeedingAttention } from '@snipstow/database';
import { ARCHIVE_QUERY_KEY } from '@snipstow/feature-items';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { listNextRoundCards } from '../cleanupCards';
import type { Review } from '../reviews';
import { deleteRoundDiscards, getRoundDiscardIds, selectStillDiscardedIds } from '../roundDiscards';
import type { CleanupRound } from './useCleanupRound';

export interface RoundOutcome {
  /** The items that the round discarded and that are still in Discarded. */
  discardedCount: number;
  nextRoundCardCount: number;
}

/** The count scores every item, so it is read only while `isVisible`. */
export function useAttentionCountQuery(isVisible: boolean): UseQueryResult<number> {
  const { database } = useServices();
  const criteria = useAttentionCriteria();
  return useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'attentionCount', criteria],
    queryFn: () => countItemsNeedingAttention(database, criteria),
    enabled: isVisible,
  });
}

export function useRoundOutcomeQuery(
  { reviews, reviewedIds }: CleanupRound,
  isVisible: boolean,
): UseQueryResult<RoundOutcome> {
  const { database } = useServices();
  const criteria = useAttentionCriteria();
  const discardedIds = getRoundDiscardIds(reviews);
  return useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'roundOutcome', criteria, discardedIds, reviewedIds],
    queryFn: async () => ({
      discardedCount: (await selectStillDiscardedIds(database, discardedIds)).length,
      nextRoundCardCount: (await listNextRoundCards(database, criteria, reviewedIds)).length,
    }),
    enabled: isVisible,
  });
}

export function useDeleteDiscardsMutation(): UseMutationResult<number, Error, readonly Review[]> {
  const services = useServices();
  return useMutation({ mutationFn: (reviews) => deleteRoundDiscards(services, reviews) });
}
