import { useServices } from '@snipstow/core';
import { attachPaths, listRecentDestinations } from '@snipstow/database';
import type { LocatedItem, MoveBatch } from '@snipstow/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { loadMoveSource, type MoveSource } from '../destinations';
import { listMoveHistory, undoMoveBatch, type HistoryBatch, type UndoResult } from '../moveHistory';
import { moveItems } from '../moveItems';
import { useArchiveQuery } from './useArchiveQuery';

export function useMoveHistoryQuery(): UseQueryResult<HistoryBatch[]> {
  return useArchiveQuery(['moveHistory'], listMoveHistory);
}

export function useRecentDestinationsQuery(): UseQueryResult<LocatedItem[]> {
  return useArchiveQuery(['recentDestinations'], async (database) =>
    attachPaths(database, await listRecentDestinations(database)),
  );
}

export function useMoveSourceQuery(itemIds: readonly string[]): UseQueryResult<MoveSource> {
  return useArchiveQuery(['moveSource', itemIds], (database) => loadMoveSource(database, itemIds));
}

export function useMoveItemsMutation(): UseMutationResult<
  MoveBatch,
  Error,
  { itemIds: readonly string[]; destinationId: string | null }
> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ itemIds, destinationId }) => moveItems(services, itemIds, destinationId),
  });
}

/** `onSuccess` also runs after the calling component has unmounted. */
export function useUndoMoveMutation(
  onSuccess: (result: UndoResult) => void,
): UseMutationResult<UndoResult, Error, string> {
  const services = useServices();
  return useMutation({ mutationFn: (batchId) => undoMoveBatch(services, batchId), onSuccess });
}
