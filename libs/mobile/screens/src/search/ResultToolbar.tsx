import type { ItemSearch, Tag } from '@snipstow/domain';
import { useTagsQuery } from '@snipstow/feature-items';
import { spacing, Text, TOUCH_TARGET_SIZE } from '@snipstow/ui';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SortButton } from '../components/SortButton';
import { SelectButton } from '../selection/SelectButton';

export interface ResultToolbarProps {
  search: ItemSearch;
  hasResults: boolean;
}

/** Names the active filters, which can be scrolled out of the chip row. */
export function ResultToolbar({ search, hasResults }: ResultToolbarProps): React.JSX.Element {
  const { t } = useTranslation();
  const { data: tags = [] } = useTagsQuery();

  return (
    <View style={styles.toolbar}>
      <Text
        role="heading"
        variant="overline"
        color="secondaryText"
        numberOfLines={2}
        style={styles.title}
      >
        {describeSearch(t, search, tags)}
      </Text>
      {hasResults && search.text === '' && <SortButton />}
      {hasResults && <SelectButton />}
    </View>
  );
}

function describeSearch(t: TFunction, { text, filters }: ItemSearch, tags: readonly Tag[]): string {
  const filterNames = filters.tagIds.map((id) => tags.find((tag) => tag.id === id)?.name ?? id);
  if (filters.expiry !== null) filterNames.push(t(`search.filters.expiry.${filters.expiry}`));
  if (filters.containersOnly) filterNames.push(t('search.filters.containers'));
  if (filters.needsAttention) filterNames.push(t('search.filters.needsAttention'));
  if (filterNames.length > 0) return filterNames.join(' · ');
  return t(text === '' ? 'search.allItems' : 'search.results');
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
});
