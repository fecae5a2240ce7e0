import { FlashList } from '@shopify/flash-list';
import type { Item } from '@snipstow/domain';
import { useListDiscardedIdsMutation, type PagedQuery } from '@snipstow/feature-items';
import { Button, ListGroup, spacing, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../components/ButtonRow';
import { getPagedListProps } from '../components/pagedListProps';
import { DiscardedRow } from './DiscardedRow';

export interface DiscardedListProps {
  query: PagedQuery<Item>;
  onRestore: (itemIds: readonly string[]) => void;
  onDelete: (itemIds: readonly string[]) => void;
}

export function DiscardedList({
  query,
  onRestore,
  onDelete,
}: DiscardedListProps): React.JSX.Element {
  const { t } = useTranslation();
  const listIdsMutation = useListDiscardedIdsMutation();
  const rowCount = query.data?.length ?? 0;

  function applyToAll(action: (itemIds: readonly string[]) => void): void {
    listIdsMutation.mutate(undefined, { onSuccess: (itemIds) => action(itemIds) });
  }

  return (
    <FlashList
      {...getPagedListProps(query)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text variant="label" color="secondaryText">
            {t('settings.discarded.explanation')}
          </Text>
          {rowCount > 1 && (
            <ButtonRow>
              <Button
                label={t('settings.discarded.restoreAll')}
                variant="secondary"
                onPress={() => applyToAll(onRestore)}
              />
              <Button
                label={t('settings.discarded.deleteAll')}
                variant="danger"
                onPress={() => applyToAll(onDelete)}
              />
            </ButtonRow>
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <ListGroup isFirst={index === 0} isLast={index === rowCount - 1}>
          <DiscardedRow
            item={item}
            onRestore={() => onRestore([item.id])}
            onDelete={() => onDelete([item.id])}
          />
        </ListGroup>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingTop: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
