import { useIsPremium } from '@snipstow/core';
import { FREE_ITEM_LIMIT } from '@snipstow/domain';
import { useItemCountQuery } from '@snipstow/feature-items';
import { Card, ProgressBar, Screen, spacing, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BackHeader } from '../components/BackHeader';
import { PremiumOverview } from './PremiumOverview';
import { PurchaseControls } from './PurchaseControls';

export function PremiumScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const isPremium = useIsPremium();

  return (
    <Screen>
      <BackHeader title={t('premium.name')} />
      <ScrollView contentContainerStyle={styles.content}>
        <PremiumOverview heading={isPremium ? 'active' : 'offer'} />
        {!isPremium && <UsageCard />}
        <PurchaseControls />
      </ScrollView>
    </Screen>
  );
}

function UsageCard(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { data: count } = useItemCountQuery();
  if (count === undefined) return null;

  const label = t('premium.usage', { count });
  return (
    <Card style={styles.usage}>
      <Text aria-hidden variant="label" weight="medium">
        {label}
      </Text>
      <ProgressBar fraction={Math.min(1, count / FREE_ITEM_LIMIT)} label={label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  usage: { gap: spacing.sm, padding: spacing.md },
});
