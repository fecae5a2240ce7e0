import { useIsPremium, useServices } from '@snipstow/core';
import {
  attachPaths,
  countActiveItems,
  countDiscardedItems,
  countSubtreeItems,
  listChildContainers,
  listChildIds,
  listChildren,
  listDiscardedIds,
  listDiscardedItems,
  listItemsByIds,
  listMatchingContainers,
  listMatchingItemIds,
} from '@snipstow/database';
import type { Item, ItemSearch, ItemWithPreview, LocatedItem, SortOrder } from '@snipstow/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { getRemainingItemCount } from '../capacity';
import { findItemDetail, searchItems, type ItemDetail } from '../readItems';
import { useArchiveQuery, usePagedArchiveQuery, type PagedQuery } from './useArchiveQuery';

/** The items of one list: a container's children, or the results of a search. */
export type ItemScope = { parentId: string | null } | { search: ItemSearch };

export interface RemovalSummary {
  /** Null when several items are removed. */
  singleItem: LocatedItem | null;
  selectedCount: number;
  /** The items inside the selected ones that are not selected themselves. */
  descendantCount: number;
}

/** The data is null for the top level, and for an item that is deleted or discarded. */
export function useItemDetailQuery(itemId: string | null): UseQueryResult<ItemDetail | null> {
  return useArchiveQuery(['detail', itemId], async (database) =>
    itemId === null ? null : findItemDetail(database, itemId),
  );
}

export function useChildrenQuery(
  parentId: string | null,
  sortOrder: SortOrder,
): PagedQuery<ItemWithPreview> {
  return usePagedArchiveQuery(
    ['children', parentId, sortOrder],
    (database, page) => listChildren(database, parentId, sortOrder, page),
    { ignoresLastSeen: true },
  );
}

export function useItemSearchQuery(search: ItemSearch): PagedQuery<LocatedItem> {
  return usePagedArchiveQuery(
    ['search', search],
    (database, page) => searchItems(database, search, page),
    { ignoresLastSeen: !search.filters.needsAttention },
  );
}

export type ContainerScope = { parentId: string | null } | { text: string };

export function useContainersQuery(scope: ContainerScope): PagedQuery<LocatedItem> {
  return usePagedArchiveQuery(['containers', scope], async (database, page) => {
    const containers =
      'text' in scope
        ? await listMatchingContainers(database, scope.text, page)
        : await listChildContainers(database, scope.parentId, page);
    return attachPaths(database, containers);
  });
}

export function useItemCountQuery(): UseQueryResult<number> {
  return useArchiveQuery(['itemCount'], countActiveItems);
}

export function useRemainingItemCountQuery(): UseQueryResult<number> {
  const services = useServices();
  const isPremium = useIsPremium();
  return useArchiveQuery(['remainingItemCount', isPremium], (database) =>
    getRemainingItemCount(services, database),
  );
}

export function useDiscardedItemsQuery(): PagedQuery<Item> {
  return usePagedArchiveQuery(['discarded'], listDiscardedItems);
}

export function useDiscardedCountQuery(): UseQueryResult<number> {
  return useArchiveQuery(['discardedCount'], countDiscardedItems);
}

export function useListDiscardedIdsMutation(): UseMutationResult<string[], Error, void> {
  const { database } = useServices();
  return useMutation({ mutationFn: () => listDiscardedIds(database) });
}

/** Every id of a list, including the pages that are not loaded. */
export function useItemIdsQuery(scope: ItemScope): UseQueryResult<string[]> {
  return useArchiveQuery(['itemIds', scope], (database) =>
    'search' in scope
      ? listMatchingItemIds(database, scope.search)
      : listChildIds(database, scope.parentId),
  );
}

/** Reads once, on demand, so a confirmation keeps its text while the items are being removed. */
export function useRemovalSummaryMutation(): UseMutationResult<
  RemovalSummary,
  Error,
  readonly string[]
> {
  const { database } = useServices();
  return useMutation({
    mutationFn: async (itemIds) => {
      const selectedCount = itemIds.length;
      const singleItems = selectedCount === 1 ? await listItemsByIds(database, itemIds) : [];
      const [singleItem = null] = await attachPaths(database, singleItems);
      const totalCount = await countSubtreeItems(database, itemIds);
      return {
        singleItem,
        selectedCount,
        descendantCount: Math.max(0, totalCount - selectedCount),
      };
    },
  });
}
