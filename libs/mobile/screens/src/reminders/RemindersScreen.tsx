import { useDatedItemsQuery } from '@snipstow/feature-reminders';
import { Button, EmptyState, HeaderBar, LargeTitle, Screen, spacing } from '@snipstow/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import { useOpenItem } from '../navigation/navigationHooks';
import { DatedItemList } from './DatedItemList';
import { PermissionBanner } from './PermissionBanner';

export function RemindersScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const itemsQuery = useDatedItemsQuery();
  const openItem = useOpenItem();
  const hasItems = itemsQuery.data !== undefined && itemsQuery.data.length > 0;

  const header = (
    <View style={styles.header}>
      <LargeTitle title={t('common.tabs.reminders')} />
      <PermissionBanner />
    </View>
  );

  return (
    <Screen>
      <HeaderBar />
      {!hasItems && <View style={styles.fixedHeader}>{header}</View>}
      <QueryBoundary query={itemsQuery}>
        {() =>
          hasItems ? (
            <DatedItemList query={itemsQuery} header={header} />
          ) : (
            <EmptyState
              icon={CalendarClock}
              tone="accent"
              title={t('reminders.emptyTitle')}
              message={t('reminders.emptyMessage')}
            >
              <Button label={t('reminders.browse')} onPress={() => openItem(null)} />
            </EmptyState>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  fixedHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
