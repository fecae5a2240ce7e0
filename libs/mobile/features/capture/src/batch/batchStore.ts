import type { Unsubscribe } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** `id` is the draft's id. A `failed` photo keeps its draft for a retry; a `rejected` one is gone. */
export type BatchEntry = { id: string } & (
  | { status: 'queued' }
  | { status: 'saved'; item: Item }
  | { status: 'failed' | 'rejected'; error: unknown }
);

/** The photos of the current batch, oldest first. The queue itself is the drafts table. */
export type BatchStore = StoreApi<{ entries: BatchEntry[] }>;

export function createBatchStore(): BatchStore {
  return createStore(() => ({ entries: [] as BatchEntry[] }));
}

export function findEntry(batchStore: BatchStore, entryId: string): BatchEntry | undefined {
  return batchStore.getState().entries.find(({ id }) => id === entryId);
}

/** Resolves with the entry once it is no longer queued, or with undefined if it is removed. */
export function waitForOutcome(
  batchStore: BatchStore,
  entryId: string,
): Promise<BatchEntry | undefined> {
  return new Promise((resolve) => {
    function checkEntry(): void {
      const entry = findEntry(batchStore, entryId);
      if (entry?.status === 'queued') return;
      unsubscribe();
      resolve(entry);
    }
    const unsubscribe = batchStore.subscribe(checkEntry);
    checkEntry();
  });
}

/** Calls `listener` each time that a photo fails or is rejected. */
export function subscribeToErrors(
  batchStore: BatchStore,
  listener: (error: unknown) => void,
): Unsubscribe {
  return batchStore.subscribe(({ entries }, previousState) => {
    for (const entry of entries) {
      if ('error' in entry && !previousState.entries.includes(entry)) listener(entry.error);
    }
  });
}

/** Replaces the entry that has the same id, or appends it. */
export function setEntry(batchStore: BatchStore, entry: BatchEntry): void {
  batchStore.setState(({ entries }) => ({
    entries: entries.some(({ id }) => id === entry.id)
      ? entries.map((existingEntry) => (existingEntry.id === entry.id ? entry : existingEntry))
      : [...entries, entry],
  }));
}

export function deleteEntry(batchStore: BatchStore, entryId: string): void {
  batchStore.setState(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
}

/** Starts a new batch. Photos that still have a draft carry over. */
export function clearFinishedEntries(batchStore: BatchStore): void {
  batchStore.setState(({ entries }) => ({
    entries: entries.filter(({ status }) => status === 'queued' || status === 'failed'),
  }));
}
