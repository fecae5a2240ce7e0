import { getItemName } from '@snipstow/core';
import { getTagColor, getTagId, NO_FILTERS } from '@snipstow/domain';
import type { ItemDetail } from '@snipstow/feature-items';
import { Chip, ChipGroup, spacing, Text, useIsLargeText } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Breadcrumb } from '../components/Breadcrumb';
import { ExpiryPill } from '../components/ExpiryPill';
import { useAppNavigation, useOpenItem } from '../navigation/navigationHooks';
import { ItemPhotoCard } from './ItemPhotoCard';

const MAX_TITLE_LENGTH = 24;
const MAX_SIDE_BY_SIDE_PATH_LENGTH = 3;

export interface ItemSummaryProps {
  item: ItemDetail;
  lastSeenText: string;
}

/** The thumbnail is large, unless the item has children, which then need the space. */
export function ItemSummary({ item, lastSeenText }: ItemSummaryProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openItem = useOpenItem();
  const isLargeText = useIsLargeText();
  const hasLongName = item.name.length > MAX_TITLE_LENGTH;
  const isCompact = item.childCount > 0;
  const isSideBySide =
    isCompact && !isLargeText && item.path.length <= MAX_SIDE_BY_SIDE_PATH_LENGTH;

  function findItemsWithTag(tagName: string): void {
    const filters = { ...NO_FILTERS, tagIds: [getTagId(tagName)] };
    navigation.navigate('Search', { filters, focusesInput: false });
  }

  return (
    <>
      <View style={isSideBySide ? styles.sideBySide : styles.stacked}>
        <ItemPhotoCard item={item} isCompact={isCompact} />
        <View style={isSideBySide && styles.sideText}>
          <Breadcrumb path={item.path} onPress={openItem} />
          <Text role="heading" variant={hasLongName ? 'heading' : 'title'}>
            {getItemName(t, item)}
          </Text>
          <View style={styles.facts}>
            {item.descendantCount > item.childCount && (
              <Text variant="label" color="secondaryText">
                {t('items.detail.descendantCount', { count: item.descendantCount })}
              </Text>
            )}
            <Text variant="label" color="secondaryText">
              {lastSeenText}
            </Text>
            <ExpiryPill item={item} />
          </View>
        </View>
      </View>
      {item.note !== '' && (
        <Text variant="label" selectable>
          {item.note}
        </Text>
      )}
      {item.tagNames.length > 0 && (
        <ChipGroup>
          {item.tagNames.map((name) => (
            <Chip
              key={name}
              label={name}
              accessibilityLabel={t('items.detail.findByTag', { name })}
              dotColor={getTagColor(name)}
              onPress={() => findItemsWithTag(name)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stacked: { gap: spacing.sm },
  sideText: { flex: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: 2,
    paddingTop: spacing.xs,
  },
});
