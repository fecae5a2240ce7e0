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
