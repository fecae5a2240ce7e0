import type { ThumbnailStyle } from '@snipstow/core';
import type { CutoutFallbackReason } from '@snipstow/database';
import type { Item } from '@snipstow/domain';
import { addTagsToItems, deleteItems, updateItem } from '@snipstow/feature-items';
import type { CaptureServices } from '../captureServices';
import { discardDraft } from '../drafts/reviewDraft';
import { createItemImages } from '../editImages';
import { runInFileScope } from '../pipeline/fileScope';
import { retryFailedDrafts, waitForQueue } from './batchQueue';
import { deleteEntry, findEntry, setEntry, waitForOutcome, type BatchEntry } from './batchStore';

export type SavedEntry = Extract<BatchEntry, { status: 'saved' }>;

export interface BatchDetails {
  namesByEntryId: Record<string, string>;
  /** Added to every item of the batch. */
  tagNames: string[];
}

/** Reads nothing from the database, so it cannot fail after the commit that stored `changes`. */
function updateEntryItem(
  { batchStore }: CaptureServices,
  entryId: string,
  changes: Partial<Item>,
): void {
  const entry = findEntry(batchStore, entryId);
  if (entry?.status === 'saved') {
    setEntry(batchStore, { ...entry, item: { ...entry.item, ...changes } });
  }
}

/** Removes a photo in any state, also one that the queue saves while this waits. */
export async function removeEntry(services: CaptureServices, entryId: string): Promise<void> {
  await discardDraft(services, entryId);
  const entry = findEntry(services.batchStore, entryId);
  if (entry?.status === 'saved') {
    await deleteItems(services, [entry.item.id], 'moveChildrenToParent');
  }
  deleteEntry(services.batchStore, entryId);
}

/** Returns why the item keeps the full photo although `style` is `cutout`, or null. */
export async function setEntryStyle(
  services: CaptureServices,
  entry: SavedEntry,
  style: ThumbnailStyle,
): Promise<CutoutFallbackReason | null> {
  const { images, fallbackReason } = await services.imageMutex.runExclusive(() =>
    runInFileScope(services, async (scope) => {
      const result = await createItemImages(scope, entry.item.photoPath, style);
      await updateItem(services, entry.item.id, { images: result.images });
      return result;
    }),
  );
  updateEntryItem(services, entry.id, images);
  return fallbackReason;
}

/** Waits for the photos that are still queued, and rejects if a detail cannot reach its photo. */
export async function saveBatchDetails(
  services: CaptureServices,
  { namesByEntryId, tagNames }: BatchDetails,
): Promise<void> {
  retryFailedDrafts(services);
  for (const [entryId, name] of Object.entries(namesByEntryId)) {
    const entry = await waitForOutcome(services.batchStore, entryId);
    if (entry?.status === 'failed') throw entry.error;
    if (entry?.status === 'saved' && entry.item.name !== name.trim()) {
      await updateItem(services, entry.item.id, { name });
      updateEntryItem(services, entryId, { name: name.trim() });
    }
  }
  if (tagNames.length === 0) return;

  await waitForQueue(services);
  const { entries } = services.batchStore.getState();
  const itemIds = entries.flatMap((entry) => (entry.status === 'saved' ? entry.item.id : []));
  await addTagsToItems(services, itemIds, tagNames);
  for (const entry of entries) {
    if (entry.status === 'failed') throw entry.error;
  }
}
