import { FlashList } from '@shopify/flash-list';
import { createSortName, type Tag } from '@snipstow/domain';
import { ListGroup, ListRow, radii, spacing } from '@snipstow/ui';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export interface TagListProps {
  tags: readonly Tag[];
  onSelect: (tag: Tag) => void;
}

/** Name order puts near duplicates, such as "cable" and "cables", next to each other. */
function sortTagsByName(tags: readonly Tag[]): Tag[] {
  return tags
    .map((tag) => ({ tag, sortName: createSortName(tag.name) }))
    .sort((first, second) => (first.sortName < second.sortName ? -1 : 1))
    .map(({ tag }) => tag);
}

export function TagList({ tags, onSelect }: TagListProps): React.JSX.Element {
  const { t } = useTranslation();
  const sortedTags = useMemo(() => sortTagsByName(tags), [tags]);

  return (
    <FlashList
      data={sortedTags}
      keyExtractor={(tag) => tag.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item: tag, index }) => (
        <ListGroup isFirst={index === 0} isLast={index === tags.length - 1}>
          <ListRow
            leading={<View style={[styles.dot, { backgroundColor: tag.color }]} />}
            title={tag.name}
            value={t('items.count', { count: tag.itemCount })}
            hasChevron
            onPress={() => onSelect(tag)}
          />
        </ListGroup>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  dot: { width: 12, height: 12, marginLeft: spacing.xs, borderRadius: radii.full },
});
