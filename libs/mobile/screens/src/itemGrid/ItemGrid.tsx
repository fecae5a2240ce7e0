import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useSetting } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import type { PagedQuery } from '@snipstow/feature-items';
import { spacing } from '@snipstow/ui';
import { useCallback, useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { getPagedListProps } from '../components/pagedListProps';
import { useGridLayout } from './useGridLayout';

export interface TileProps<Row> {
  item: Row;
  width: number;
}

export interface ItemGridProps<Row> {
  query: PagedQuery<Row>;
  phoneColumnCount: 2 | 3;
  Tile: ComponentType<TileProps<Row>>;
  /** Scrolls with the tiles. */
  header?: ReactElement | null;
  bottomPadding?: number;
}

export function ItemGrid<Row extends Item>({
  query,
  phoneColumnCount,
  Tile,
  header,
  bottomPadding = spacing.lg,
}: ItemGridProps<Row>): React.JSX.Element {
  const { columnCount, tileWidth, gap } = useGridLayout(phoneColumnCount);
  const listRef = useRef<FlashListRef<Row>>(null);
  const headerHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const sortOrder = useSetting('sortOrder');

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sortOrder]);

  const renderTile = useCallback(
    ({ item }: { item: Row }) => (
      <View style={{ flex: 1, paddingHorizontal: gap / 2, paddingBottom: gap }}>
        <Tile item={item} width={tileWidth} />
      </View>
    ),
    [Tile, tileWidth, gap],
  );

  // Selection mode replaces the header. This keeps a scrolled grid's tiles under the finger.
  function compensateHeaderResize(event: LayoutChangeEvent): void {
    const heightChange = event.nativeEvent.layout.height - headerHeightRef.current;
    headerHeightRef.current += heightChange;
    const offset = scrollOffsetRef.current;
    if (offset > 0 && heightChange !== 0) {
      listRef.current?.scrollToOffset({
        offset: Math.max(0, offset + heightChange),
        animated: false,
      });
    }
  }

  return (
    <FlashList
      {...getPagedListProps(query)}
      ref={listRef}
      numColumns={columnCount}
      renderItem={renderTile}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - gap / 2,
        paddingBottom: bottomPadding,
      }}
      ListHeaderComponent={
        <View style={{ paddingHorizontal: gap / 2 }} onLayout={compensateHeaderResize}>
          {header}
        </View>
      }
    />
  );
}
