import { useIsFocused } from '@react-navigation/native';
import { useCleanupRound } from '@snipstow/feature-cleanup';
import { EmptyState, HeaderBar, IconButton, radii, Screen, Skeleton, spacing } from '@snipstow/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import { SkeletonGroup } from '../components/skeletons';
import { CardStack } from './CardStack';
import { CleanupHeader } from './CleanupHeader';
import { RoundSummary } from './RoundSummary';
import { useCardExit } from './useCardExit';

export function CleanupScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const round = useCleanupRound(useIsFocused());
  const cardExit = useCardExit(round);
  const { cardsQuery, reviews } = round;
  const [topCard, ...lowerCards] = cardsQuery.data ?? [];

  const undoButton = (
    <IconButton
      icon={Undo}
      label={t('common.undo')}
      isDisabled={reviews.length === 0}
      onPress={() => {
        if (!cardExit.isBusy) round.undoLastReview();
      }}
    />
  );

  if (topCard !== undefined) {
    const position = reviews.length + 1;
    return (
      <Screen>
        <CleanupHeader
          progress={{ position, cardCount: position + lowerCards.length }}
          undoButton={undoButton}
        />
        <CardStack topCard={topCard} lowerCards={lowerCards} {...cardExit} />
      </Screen>
    );
  }

  const hasReviews = reviews.length > 0;
  return (
    <Screen>
      {hasReviews ? <HeaderBar trailing={undoButton} /> : <CleanupHeader />}
      <QueryBoundary query={cardsQuery} skeleton={<CardStackSkeleton />}>
        {() =>
          hasReviews ? (
            <RoundSummary round={round} />
          ) : (
            <EmptyState
              icon={Sparkles}
              tone="success"
              title={t('cleanup.emptyTitle')}
              message={t('cleanup.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

function CardStackSkeleton(): React.JSX.Element {
  return (
    <SkeletonGroup>
      <Skeleton style={styles.cardSkeleton} />
      <Skeleton style={styles.buttonsSkeleton} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cardSkeleton: { flex: 1, borderRadius: radii.sheet },
  buttonsSkeleton: { height: 72, marginVertical: spacing.lg },
});
