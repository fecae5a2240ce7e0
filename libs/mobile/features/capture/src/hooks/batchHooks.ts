import type { ThumbnailStyle } from '@snipstow/core';
import type { CutoutFallbackReason } from '@snipstow/database';
import { useArchiveQuery } from '@snipstow/feature-items';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { BatchEntry } from '../batch/batchStore';
import {
  removeEntry,
  saveBatchDetails,
  setEntryStyle,
  type BatchDetails,
  type SavedEntry,
} from '../batch/editBatch';
import { suggestNextContainer, type ContainerSuggestion } from '../batch/suggestNextContainer';
import { useCaptureServices } from '../CaptureProvider';

export function useBatchEntries(): BatchEntry[] {
  return useStore(useCaptureServices().batchStore, (state) => state.entries);
}

export function useNextContainerQuery(
  containerId: string | null,
): UseQueryResult<ContainerSuggestion | null> {
  return useArchiveQuery(['nextContainer', containerId], (database) =>
    suggestNextContainer(database, containerId),
  );
}

export function useRemoveEntryMutation(): UseMutationResult<void, Error, string> {
  const services = useCaptureServices();
  return useMutation({ mutationFn: (entryId) => removeEntry(services, entryId) });
}

export function useSetEntryStyleMutation(): UseMutationResult<
  CutoutFallbackReason | null,
  Error,
  { entry: SavedEntry; style: ThumbnailStyle }
> {
  const services = useCaptureServices();
  return useMutation({ mutationFn: ({ entry, style }) => setEntryStyle(services, entry, style) });
}

export function useSaveBatchDetailsMutation(): UseMutationResult<void, Error, BatchDetails> {
  const services = useCaptureServices();
  return useMutation({
    mutationFn: (details) => saveBatchDetails(services, details),
    meta: { showsErrorInline: true },
  });
}
