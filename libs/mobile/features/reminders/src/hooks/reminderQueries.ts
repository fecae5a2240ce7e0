import { useAttentionCriteria, useServices } from '@snipstow/core';
import {
  attachPaths,
  countDatedItems,
  listDatedItems,
  listPastReminders,
  type ExpiryCounts,
  type PastReminder,
} from '@snipstow/database';
import type { LocatedItem } from '@snipstow/domain';
import { useArchiveQuery, usePagedArchiveQuery, type PagedQuery } from '@snipstow/feature-items';
import type { UseQueryResult } from '@tanstack/react-query';

export function useDatedItemsQuery(): PagedQuery<LocatedItem> {
  const criteria = useAttentionCriteria();
  return usePagedArchiveQuery(['datedItems', criteria], async (database, page) =>
    attachPaths(database, await listDatedItems(database, criteria, page)),
  );
}

export function useExpiryCountsQuery(): UseQueryResult<ExpiryCounts> {
  const criteria = useAttentionCriteria();
  return useArchiveQuery(['expiryCounts', criteria], (database) =>
    countDatedItems(database, criteria),
  );
}

/** `itemId` is undefined for an item that is not saved yet. */
export function usePastRemindersQuery(itemId: string | undefined): UseQueryResult<PastReminder[]> {
  const { clock } = useServices();
  return useArchiveQuery(['pastReminders', itemId], async (database) =>
    itemId === undefined ? [] : listPastReminders(database, itemId, clock.getTime()),
  );
}
