import type { Review } from '@snipstow/feature-cleanup';
import { Card, spacing, Text, useFontScale } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const ACTIONS = ['keep', 'move', 'discard', 'skip'] as const;

export interface ReviewCountsProps {
  reviews: readonly Review[];
}

export function ReviewCounts({ reviews }: ReviewCountsProps): React.JSX.Element {
  const { t } = useTranslation();
  const flexBasis = useFontScale() > 1 ? '40%' : '20%';

  return (
    <View style={styles.grid}>
      {ACTIONS.map((action) => {
        const count = reviews.filter((review) => review.action === action).length;
        const label = t(`cleanup.summary.counts.${action}`);
        return (
          <Card
            key={action}
            accessible
            aria-label={`${count} ${label}`}
            style={[styles.tile, { flexBasis }]}
          >
            <Text variant="title">{count}</Text>
            <Text variant="small" weight="regular" color="secondaryText">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.md },
});
