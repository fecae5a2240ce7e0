import type { FlashListProps } from '@shopify/flash-list';
import type { PagedQuery } from '@snipstow/feature-items';

type PagedListProps<Row> = Pick<
  FlashListProps<Row>,
  | 'data'
  | 'keyExtractor'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'maintainVisibleContentPosition'
  | 'onEndReached'
  | 'onEndReachedThreshold'
>;

// Otherwise a new first row would be inserted above the visible area.
const UNANCHORED_CONTENT = { disabled: true };

function getRowId(row: { id: string }): string {
  return row.id;
}

/** Connects a `FlashList` to a paged query. */
export function getPagedListProps<Row extends { id: string }>(
  query: PagedQuery<Row>,
): PagedListProps<Row> {
  return {
    data: query.data,
    keyExtractor: getRowId,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    maintainVisibleContentPosition: UNANCHORED_CONTENT,
    onEndReachedThreshold: 2,
    onEndReached: () => {
      if (query.hasNextPage) void fetchNextPage(query);
    },
  };
}

async function fetchNextPage<Row>(query: PagedQuery<Row>): Promise<void> {
  // Fetching a page would cancel a running refetch and leave stale rows, so this joins it first.
  if (query.isRefetching) await query.refetch({ cancelRefetch: false });
  await query.fetchNextPage({ cancelRefetch: false });
}
