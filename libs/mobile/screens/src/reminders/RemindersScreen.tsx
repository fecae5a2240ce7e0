import { useDatedItemsQuery } from '@snipstow/feature-reminders';
import {
  Button,
  EmptyState,
  HeaderBar,
  LargeTitle,
  Screen,
  spacing,
  TextButton,
} from '@snipstow/ui';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import { DatedItemList } from './DatedItemList';
import { PermissionBanner } from './PermissionBanner';
import { useDateEntryFlow } from './useDateEntryFlow';

export function RemindersScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const itemsQuery = useDatedItemsQuery();
  const { startEntry, sheets } = useDateEntryFlow();
  const entryButtonProps = { label: t('reminders.entry.start'), onPress: startEntry };
  const hasItems = itemsQuery.data !== undefined && itemsQuery.data.length > 0;

  const header = (
    <View style={styles.header}>
      <LargeTitle title={t('common.tabs.reminders')} />
      <PermissionBanner />
    </View>
  );

  return (
    <Screen>
      <HeaderBar
        trailing={hasItems && <TextButton {...entryButtonProps} weight="semibold" color="link" />}
      />
      {hasItems ? (
        <DatedItemList query={itemsQuery} header={header} />
      ) : (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.emptyContent}>
          <View style={styles.emptyHeader}>{header}</View>
          <QueryBoundary query={itemsQuery}>
            {() => (
              <EmptyState
                icon={CalendarClock}
                tone="accent"
                title={t('reminders.emptyTitle')}
                message={t('reminders.emptyMessage')}
              >
                <Button {...entryButtonProps} />
              </EmptyState>
            )}
          </QueryBoundary>
        </ScrollView>
      )}
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  emptyContent: { flexGrow: 1 },
  emptyHeader: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
