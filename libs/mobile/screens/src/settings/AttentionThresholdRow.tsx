import { useSetting, useUpdateSettings } from '@snipstow/core';
import { useAttentionCountQuery } from '@snipstow/feature-cleanup';
import { Card, spacing, Stepper, Text } from '@snipstow/ui';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SettingRow } from './SettingRow';

const THRESHOLD_RANGE = { min: 0, max: 100, step: 5 };
const SCORE_TERMS = ['unseen', 'expired', 'expiringSoon', 'unlabeled', 'emptyContainer'] as const;

export function AttentionThresholdRow(): React.JSX.Element {
  const { t } = useTranslation();
  const threshold = useSetting('attentionThreshold');
  const updateSettings = useUpdateSettings();

  return (
    <SettingRow
      icon={Sparkles}
      title={t('settings.attention.title')}
      value={String(threshold)}
      explanation={t('settings.attention.explanation')}
    >
      <Stepper
        {...THRESHOLD_RANGE}
        value={threshold}
        valueLabel={t('settings.attention.score', { threshold })}
        decrementLabel={t('settings.attention.decrement')}
        incrementLabel={t('settings.attention.increment')}
        onChange={(attentionThreshold) => updateSettings({ attentionThreshold })}
      />
      <AttentionCount />
      <ScoreTerms />
    </SettingRow>
  );
}

function AttentionCount(): React.JSX.Element {
  const { t } = useTranslation();
  const { data: count } = useAttentionCountQuery(true);

  // The line keeps its height while the count loads, so the stepper stays under the finger.
  return (
    <Text variant="caption" color="secondaryText" isCentered numberOfLines={1}>
      {count === undefined ? '…' : t('settings.attention.count', { count })}
    </Text>
  );
}

function ScoreTerms(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <Card style={styles.terms}>
      <Text role="heading" variant="overline" color="secondaryText">
        {t('settings.attention.termsTitle')}
      </Text>
      {SCORE_TERMS.map((term) => (
        <View key={term} style={styles.term}>
          <Text variant="label">{t(`settings.attention.terms.${term}.title`)}</Text>
          <Text variant="label" weight="semibold">
            {t(`settings.attention.terms.${term}.points`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm, padding: spacing.lg },
  term: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
