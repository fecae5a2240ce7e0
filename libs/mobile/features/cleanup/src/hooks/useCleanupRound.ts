import { useAttentionCriteria, useServices } from '@snipstow/core';
import { hasErrorCode } from '@snipstow/domain';
import { ARCHIVE_QUERY_KEY } from '@snipstow/feature-items';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { listNextRoundCards, listRoundCards, type CleanupCard } from '../cleanupCards';
import { reviewItem, undoReview, type Decision, type Review } from '../reviews';

interface Visit {
  /** The items that the earlier rounds of this visit reviewed. */
  earlierIds: string[];
  /** The first review fixes the round's items. Until then, the round follows the archive. */
  roundIds: string[] | null;
  reviews: Review[];
}

export interface CleanupRound {
  /** The data is the cards that are left, top card first. */
  cardsQuery: Pick<UseQueryResult<CleanupCard[]>, 'data' | 'error' | 'refetch'>;
  /** The reviews of this round, oldest first. */
  reviews: Review[];
  /** The items that any round of this visit reviewed. */
  reviewedIds: string[];
  isSaving: boolean;
  reviewCard: (itemId: string, decision: Decision, onSettled: () => void) => void;
  undoLastReview: () => void;
  startNextRound: () => void;
  endVisit: () => void;
}

const NEW_VISIT: Visit = { earlierIds: [], roundIds: null, reviews: [] };

const HAPTIC_EFFECTS = {
  keep: 'success',
  move: 'success',
  discard: 'impact',
  skip: 'selection',
} as const;

function useRoundCardsQuery(
  { earlierIds, roundIds }: Visit,
  isVisible: boolean,
): UseQueryResult<CleanupCard[]> {
  const { database } = useServices();
  const criteria = useAttentionCriteria();
  return useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, 'cleanupCards', criteria, earlierIds, roundIds],
    queryFn: () =>
      roundIds === null
        ? listNextRoundCards(database, criteria, earlierIds)
        : listRoundCards(database, criteria, roundIds),
    placeholderData: keepPreviousData,
    enabled: isVisible,
  });
}

/** A started round survives while the screen is hidden. Leaving between rounds ends the visit. */
export function useCleanupRound(isVisible: boolean): CleanupRound {
  const services = useServices();
  const [visit, setVisit] = useState(NEW_VISIT);
  const { earlierIds, roundIds, reviews } = visit;
  const { data, error, isPlaceholderData, refetch } = useRoundCardsQuery(visit, isVisible);
  const reviewedIds = [...earlierIds, ...reviews.map((review) => review.item.id)];
  const cards = data?.filter((card) => !reviewedIds.includes(card.id));
  const isLoadingRound = isPlaceholderData && roundIds === null;

  if (reviews.length === 0 && visit !== NEW_VISIT) {
    if (!isVisible) setVisit(NEW_VISIT);
    // Every review was undone, and changes elsewhere have removed all of the round's cards.
    else if (roundIds !== null && cards?.length === 0) setVisit({ ...NEW_VISIT, earlierIds });
  }

  const reviewMutation = useMutation({
    mutationFn: (request: { itemId: string; decision: Decision; cardIds: string[] }) =>
      reviewItem(services, request.itemId, request.decision),
    onSuccess: (review, { cardIds }) => {
      services.haptics.playEffect(HAPTIC_EFFECTS[review.action]);
      setVisit({ earlierIds, roundIds: roundIds ?? cardIds, reviews: [...reviews, review] });
    },
  });

  const undoMutation = useMutation({
    mutationFn: (review: Review) => undoReview(services, review),
    onSuccess: () => services.haptics.playEffect('selection'),
    onSettled: async (_result, undoError, review) => {
      // A move that can never be undone must not block the reviews before it.
      if (undoError !== null && !hasErrorCode(undoError, 'batchUnavailable')) return;
      // The card must be loaded before it returns to the top of the stack.
      await refetch();
      setVisit({ ...visit, reviews: reviews.filter((candidate) => candidate !== review) });
    },
  });

  return {
    cardsQuery: { data: isLoadingRound ? undefined : cards, error, refetch },
    reviews,
    reviewedIds,
    isSaving: reviewMutation.isPending || undoMutation.isPending,
    reviewCard: (itemId, decision, onSettled) => {
      const cardIds = cards?.map((card) => card.id) ?? [];
      reviewMutation.mutate({ itemId, decision, cardIds }, { onSettled });
    },
    undoLastReview: () => {
      const review = reviews.at(-1);
      if (review !== undefined) undoMutation.mutate(review);
    },
    startNextRound: () => setVisit({ ...NEW_VISIT, earlierIds: reviewedIds }),
    endVisit: () => setVisit(NEW_VISIT),
  };
}
