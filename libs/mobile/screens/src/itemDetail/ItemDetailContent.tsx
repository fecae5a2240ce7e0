import { formatShortPath, useSetting } from '@snipstow/core';
import { useChildrenQuery, type ItemDetail } from '@snipstow/feature-items';
import { Screen, SectionHeader, spacing, Text } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BackHeader } from '../components/BackHeader';
import { QueryBoundary } from '../components/QueryBoundary';
import { SortButton } from '../components/SortButton';
import { ItemGrid } from '../itemGrid/ItemGrid';
import { ItemTile } from '../itemGrid/ItemTile';
import { SelectButton } from '../selection/SelectButton';
import { SelectionHeader } from '../selection/SelectionHeader';
import { useSelectionMode } from '../selection/selectionHooks';
import { EmptyContainer } from './EmptyContainer';
import { ItemActions } from './ItemActions';
import { ItemDetailSkeleton } from './ItemDetailSkeleton';
import { ItemSummary } from './ItemSummary';
import { RepairBanner } from './RepairBanner';
import { useLastSeen } from './useLastSeen';

export interface ItemDetailContentProps {
  item: ItemDetail;
}

export function ItemDetailContent({ item }: ItemDetailContentProps): React.JSX.Element {
  const { t } = useTranslation();
  const childrenQuery = useChildrenQuery(item.id, useSetting('sortOrder'));
  const isSelecting = useSelectionMode();
  const lastSeen = useLastSeen(item);
  const hasChildren = item.childCount > 0;

  const headerButtons = hasChildren && (
    <>
      <SortButton />
      <SelectButton />
    </>
  );
  const gridHeader = isSelecting ? (
    <Text variant="label" weight="semibold" color="secondaryText" style={styles.selectionPath}>
      {formatShortPath(t, [...item.path, item])}
    </Text>
  ) : (
    <>
      <View style={styles.details}>
        <ItemSummary item={item} lastSeenText={lastSeen.text} />
        <RepairBanner item={item} />
        <ItemActions item={item} lastSeen={lastSeen} />
        {item.isContainer && !hasChildren && <EmptyContainer container={item} />}
      </View>
      {hasChildren && (
        <SectionHeader title={t('items.detail.inside', { count: item.childCount })} />
      )}
    </>
  );

  return (
    <Screen>
      {isSelecting ? (
        <SelectionHeader scope={{ parentId: item.id }} />
      ) : (
        <BackHeader trailing={headerButtons} />
      )}
      <QueryBoundary query={childrenQuery} skeleton={<ItemDetailSkeleton />}>
        {() => (
          <ItemGrid
            query={childrenQuery}
            phoneColumnCount={3}
            Tile={ItemTile}
            header={gridHeader}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  selectionPath: { paddingBottom: spacing.md },
});
