import type { BatchEntry } from '@snipstow/feature-capture';
import { Card, ProgressBar, spacing, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export interface BatchProgressProps {
  entries: readonly BatchEntry[];
}

/** Appears only for a backlog. A single queued photo has its own spinner. */
export function BatchProgress({ entries }: BatchProgressProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const queuedCount = entries.filter((entry) => entry.status === 'queued').length;
  if (queuedCount < 2) return null;

  const finishedCount = entries.length - queuedCount;
  const label = t('capture.batch.progress', { number: finishedCount + 1, count: entries.length });
  return (
    <Card style={styles.card}>
      <Text aria-hidden variant="label" weight="medium" isCentered>
        {label}
      </Text>
      <ProgressBar fraction={finishedCount / entries.length} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, minWidth: 200, padding: spacing.md },
});
