import { useServices, type SqlExecutor } from '@snipstow/core';
import type { Page } from '@snipstow/database';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

/** The `itemsChanged` event invalidates every query whose key starts with this. */
export const ARCHIVE_QUERY_KEY = ['archive'];

export const PAGE_SIZE = 60;

export type PagedQuery<Row> = UseInfiniteQueryResult<Row[]>;

type ArchiveQueryMeta = {
  /** The list neither shows nor selects by `lastSeenAt`, so opening an item does not reload it. */
  ignoresLastSeen?: boolean;
};

/** Reads from the database, and again whenever items change. `key` must hold every input. */
export function useArchiveQuery<Data>(
  key: QueryKey,
  readData: (database: SqlExecutor) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, ...key],
    queryFn: () => readData(database),
  });
}

function flattenPages<Row>(data: InfiniteData<Row[]>): Row[] {
  return data.pages.flat();
}

/** The paged form of `useArchiveQuery`. The previous rows stay while a changed `key` loads. */
export function usePagedArchiveQuery<Row>(
  key: QueryKey,
  readPage: (database: SqlExecutor, page: Page) => Promise<Row[]>,
  meta?: ArchiveQueryMeta,
): PagedQuery<Row> {
  const { database } = useServices();
  return useInfiniteQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, ...key],
    queryFn: ({ pageParam }) => readPage(database, { offset: pageParam, limit: PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < PAGE_SIZE ? undefined : pages.length * PAGE_SIZE,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
    meta,
  });
}
