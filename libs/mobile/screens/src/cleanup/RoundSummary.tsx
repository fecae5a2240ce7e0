import { useIsFocused } from '@react-navigation/native';
import { useSetting } from '@snipstow/core';
import {
  useRoundOutcomeQuery,
  type CleanupRound,
  type RoundOutcome,
} from '@snipstow/feature-cleanup';
import {
  Banner,
  Illustration,
  spacing,
  Text,
  useIsLargeText,
  useIsShortScreen,
} from '@snipstow/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import { ReviewCounts } from './ReviewCounts';
import { SummaryActions } from './SummaryActions';

export interface RoundSummaryProps {
  round: CleanupRound;
}

export function RoundSummary({ round }: RoundSummaryProps): React.JSX.Element {
  const outcomeQuery = useRoundOutcomeQuery(round, useIsFocused());

  return (
    <QueryBoundary query={outcomeQuery} skeleton={null}>
      {(outcome) => (
        <>
          <SummaryContent round={round} {...outcome} />
          <SummaryActions round={round} {...outcome} />
        </>
      )}
    </QueryBoundary>
  );
}

function SummaryContent({
  round,
  discardedCount: count,
}: RoundSummaryProps & RoundOutcome): React.JSX.Element {
  const { t } = useTranslation();
  const keepDiscarded = useSetting('keepDiscarded');
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  // The banner takes the place of the illustration where both would not fit.
  const hasIllustration = count === 0 || !(isShortScreen || isLargeText);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      {hasIllustration && <Illustration icon={Sparkles} tone="success" />}
      <Text role="heading" variant="title" isCentered style={styles.title}>
        {t('cleanup.summary.title', { count: round.reviews.length })}
      </Text>
      <ReviewCounts reviews={round.reviews} />
      {count > 0 && (
        <Banner
          icon={Trash}
          tone={keepDiscarded ? 'neutral' : 'danger'}
          message={t(`cleanup.summary.${keepDiscarded ? 'willKeep' : 'willDelete'}`, { count })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  title: { marginVertical: spacing.xs },
});
