import type { ThumbnailStyle } from '@snipstow/core';
import type { CutoutFallbackReason } from '@snipstow/database';
import { addTagToItems, deleteItems, getActiveItem, updateItem } from '@snipstow/feature-items';
import type { CaptureServices } from '../captureServices';
import { discardDraft } from '../drafts/reviewDraft';
import { createItemImages } from '../editImages';
import { runInFileScope } from '../pipeline/fileScope';
import { waitForQueue } from './batchQueue';
import { deleteEntry, setEntry, type BatchEntry } from './batchStore';

export type SavedEntry = Extract<BatchEntry, { status: 'saved' }>;

async function refreshEntry(services: CaptureServices, entry: SavedEntry): Promise<void> {
  const item = await getActiveItem(services.database, entry.item.id);
  setEntry(services.batchStore, { ...entry, item });
}

/** Removes a photo in any state, also one that the queue saves while this waits. */
export async function removeEntry(services: CaptureServices, entryId: string): Promise<void> {
  await discardDraft(services, entryId);
  const entry = services.batchStore.getState().entries.find(({ id }) => id === entryId);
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
  const fallbackReason = await services.imageMutex.runExclusive(() =>
    runInFileScope(services, async (scope) => {
      const result = await createItemImages(scope, entry.item.photoPath, style);
      await updateItem(services, entry.item.id, { images: result.images });
      return result.fallbackReason;
    }),
  );
  await refreshEntry(services, entry);
  return fallbackReason;
}

export async function renameEntry(
  services: CaptureServices,
  entry: SavedEntry,
  name: string,
): Promise<void> {
  await updateItem(services, entry.item.id, { name });
  await refreshEntry(services, entry);
}

/** Includes the photos that are still queued. */
export async function tagBatch(
  services: CaptureServices,
  tagNames: readonly string[],
): Promise<void> {
  await waitForQueue(services);
  const { entries } = services.batchStore.getState();
  const itemIds = entries.flatMap((entry) => (entry.status === 'saved' ? entry.item.id : []));
  for (const tagName of tagNames) await addTagToItems(services, itemIds, tagName);
}
