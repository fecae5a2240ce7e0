import { useAttentionCriteria, useSetting } from '@snipstow/core';
import { countActiveFilters, NO_FILTERS, type ItemSearch } from '@snipstow/domain';
import { useItemSearchQuery } from '@snipstow/feature-items';
import { Screen, SearchField, spacing, TextButton } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import { ItemGrid } from '../itemGrid/ItemGrid';
import { ItemTile } from '../itemGrid/ItemTile';
import type { TabScreenProps } from '../navigation/routes';
import { SelectionHeader } from '../selection/SelectionHeader';
import { useSelectionMode } from '../selection/selectionHooks';
import { FilterChips } from './FilterChips';
import { NoMatches } from './NoMatches';
import { ResultList } from './ResultList';
import { ResultToolbar } from './ResultToolbar';

export function SearchScreen({ navigation, route }: TabScreenProps<'Search'>): React.JSX.Element {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(route.params.filters);
  const sortOrder = useSetting('sortOrder');
  const search: ItemSearch = { ...useAttentionCriteria(), text: text.trim(), filters, sortOrder };
  const resultsQuery = useItemSearchQuery(search);
  const isSelecting = useSelectionMode();
  const isUnfiltered = search.text === '' && countActiveFilters(filters) === 0;

  function clearSearch(): void {
    Keyboard.dismiss();
    setText('');
    setFilters(NO_FILTERS);
  }

  return (
    <Screen>
      {isSelecting && <SelectionHeader scope={{ search }} />}
      {/* Collapsed instead of unmounted, so the field does not take the focus again afterward. */}
      <View
        collapsable={false}
        aria-hidden={isSelecting}
        style={isSelecting ? styles.collapsedHeader : styles.header}
      >
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchField
              value={text}
              placeholder={t('search.placeholder')}
              clearLabel={t('search.clear')}
              autoFocus={route.params.focusesInput}
              onChangeText={setText}
            />
          </View>
          <TextButton label={t('common.cancel')} onPress={() => navigation.goBack()} />
        </View>
        <FilterChips
          filters={filters}
          isShowingAllItems={isUnfiltered}
          onChange={setFilters}
          onShowAllItems={clearSearch}
        />
      </View>
      {!isSelecting && (
        <ResultToolbar search={search} hasResults={resultsQuery.data?.length !== 0} />
      )}
      <QueryBoundary query={resultsQuery}>
        {(items) => {
          if (items.length === 0) {
            return <NoMatches queryText={text} onShowAllItems={clearSearch} />;
          }
          return isUnfiltered ? (
            <ItemGrid query={resultsQuery} phoneColumnCount={3} Tile={ItemTile} />
          ) : (
            <ResultList query={resultsQuery} search={search} />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  collapsedHeader: { height: 0, overflow: 'hidden' },
  searchRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  searchField: { flex: 1 },
});
