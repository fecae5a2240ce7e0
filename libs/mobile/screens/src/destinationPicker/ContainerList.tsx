import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import {
  isQueryTooLong,
  MAX_QUERY_LENGTH,
  type LocatedItem,
  type MovedSubtrees,
} from '@snipstow/domain';
import { useContainersQuery, type ContainerScope } from '@snipstow/feature-items';
import { ListGroup, spacing, Text } from '@snipstow/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPagedListProps } from '../components/pagedListProps';
import { QueryBoundary } from '../components/QueryBoundary';
import { ContainerRow, TopLevelRow } from './ContainerRow';

export interface ContainerListProps {
  scope: ContainerScope;
  header: ReactNode;
  subtrees: MovedSubtrees;
  selectedId: string | null;
  /** Receives null for the top level. */
  onPress: (container: LocatedItem | null) => void;
}

export function ContainerList({
  scope,
  header,
  subtrees,
  selectedId,
  onPress,
}: ContainerListProps): React.JSX.Element {
  const { t } = useTranslation();
  const containersQuery = useContainersQuery(scope);
  const SheetScrollView = useBottomSheetScrollableCreator();
  const isSearch = 'text' in scope;
  const isTopLevel = !isSearch && scope.parentId === null;

  function getEmptyMessage(): string {
    if (!isSearch) return t('organize.picker.noContainers');
    return isQueryTooLong(scope.text)
      ? t('search.tooLong', { maxLength: MAX_QUERY_LENGTH })
      : t('organize.picker.noMatches');
  }

  return (
    <QueryBoundary query={containersQuery}>
      {(containers) => (
        <FlashList
          key={isSearch ? 'search' : scope.parentId}
          {...getPagedListProps(containersQuery)}
          renderScrollComponent={SheetScrollView}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <>
              <View style={styles.header}>{header}</View>
              {isTopLevel && (
                <ListGroup isLast={containers.length === 0}>
                  <TopLevelRow isSelected={selectedId === null} onPress={() => onPress(null)} />
                </ListGroup>
              )}
            </>
          }
          ListEmptyComponent={
            <Text variant="label" color="secondaryText" isCentered style={styles.emptyMessage}>
              {getEmptyMessage()}
            </Text>
          }
          renderItem={({ item, index }) => (
            <ListGroup
              isFirst={index === 0 && !isTopLevel}
              isLast={index === containers.length - 1}
            >
              <ContainerRow
                container={item}
                subtrees={subtrees}
                showsPath={isSearch}
                isSelected={item.id === selectedId}
                onPress={() => onPress(item)}
              />
            </ListGroup>
          )}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.xs },
  emptyMessage: { paddingVertical: spacing.xxl },
});
