import type { ProgressOptions, SqlExecutor } from '@snipstow/core';
import { applyEdit, type ItemRecord } from '@snipstow/domain';
import { calculateMergeSize, mergeItemRecords } from '@snipstow/feature-items';
import { assertNotAborted, processInChunks } from '../progress';
import type { ImageImporter } from './imageImporter';
import type { PlannedItem } from './planRestore';

/** Imports the images and merges the records of `plan`. `editId` marks the records it alters. */
export async function applyPlan(
  transaction: SqlExecutor,
  plan: readonly PlannedItem[],
  importer: ImageImporter,
  editId: string,
  progress: ProgressOptions,
): Promise<void> {
  const recoveredIdsByDeletedId = new Map<string | null, string>();
  for (const { record, recoveredId } of plan) {
    if (recoveredId !== undefined) recoveredIdsByDeletedId.set(record.id, recoveredId);
  }

  async function importItem(item: PlannedItem): Promise<ItemRecord> {
    const { record, recoveredId } = item;
    for (const imagePath of item.importedImagePaths) await importer.moveImage(imagePath);
    if (recoveredId === undefined) return record;
    return {
      ...record,
      id: recoveredId,
      editId,
      photoPath: record.photoPath && (await importer.copyImage(record.photoPath)),
      thumbPath: record.thumbPath && (await importer.copyImage(record.thumbPath)),
    };
  }

  function remapParent(record: ItemRecord): ItemRecord {
    const parentId = recoveredIdsByDeletedId.get(record.parentId);
    if (parentId === undefined) return record;
    // `updatedAt` advances by only 1 ms, so a later edit from another device still wins.
    return applyEdit(record, { parentId }, record.updatedAt, editId);
  }

  const mergedItems = plan.filter((item) => item.outcome !== 'alreadyRecovered');
  const mergeSize = calculateMergeSize(mergedItems.length);
  let records: ItemRecord[] = [];
  await processInChunks(mergedItems, progress, async (items, startIndex) => {
    for (const item of items) {
      assertNotAborted(progress.signal);
      records.push(remapParent(await importItem(item)));
    }
    const isLastChunk = startIndex + items.length === mergedItems.length;
    if (records.length < mergeSize && !isLastChunk) return;
    await mergeItemRecords(transaction, records, 'backup');
    records = [];
  });
}
