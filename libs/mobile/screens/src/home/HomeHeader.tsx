import { NO_FILTERS } from '@snipstow/domain';
import { useItemCountQuery } from '@snipstow/feature-items';
import { LargeTitle, SearchButton, spacing } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../navigation/navigationHooks';
import { CapacityNotice } from '../premium/CapacityNotice';
import { FilterChips } from '../search/FilterChips';

export function HomeHeader(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: count } = useItemCountQuery();

  return (
    <View style={styles.header}>
      <LargeTitle title={t('common.tabs.archive')} />
      <SearchButton
        label={count === undefined ? t('search.placeholder') : t('items.home.search', { count })}
        onPress={() => navigation.navigate('Search', { filters: NO_FILTERS, focusesInput: true })}
      />
      <FilterChips
        filters={NO_FILTERS}
        isShowingAllItems={false}
        onChange={(filters) => navigation.navigate('Search', { filters, focusesInput: false })}
        onShowAllItems={() =>
          navigation.navigate('Search', { filters: NO_FILTERS, focusesInput: false })
        }
      />
      <CapacityNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
