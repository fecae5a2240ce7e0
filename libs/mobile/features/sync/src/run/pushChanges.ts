import type { SqlExecutor } from '@snipstow/core';
import {
  clearDirtyFlags,
  findUploadedPaths,
  listDirtyItemIds,
  listItemsByIds,
} from '@snipstow/database';
import {
  isSameVersion,
  listImagePaths,
  SYNC_FORMAT_VERSION,
  toItemRecord,
  type Item,
  type SyncRecord,
} from '@snipstow/domain';
import { deleteImageFiles } from '@snipstow/feature-items';
import { splitIntoBatches } from './batches';
import { callStore } from './callStore';
import { listLiveImagePaths } from './imageTransfers';
import { createProgressCounter, type SyncRun } from './syncRun';
import { uploadImages } from './uploadImages';

/** Omits an item whose photo was replaced during the upload. That change starts another run. */
async function listPushableRecords(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<SyncRecord[]> {
  const items = await listItemsByIds(executor, itemIds);
  const uploadedPaths = await findUploadedPaths(executor, itemIds);
  return items
    .filter((item) => listLiveImagePaths(item).every((imagePath) => uploadedPaths.has(imagePath)))
    .map((item) => ({ ...toItemRecord(item), formatVersion: SYNC_FORMAT_VERSION }));
}

/** Clears the dirty flag of each row that still equals its pushed record, and returns those rows. */
async function acknowledgePush(
  transaction: SqlExecutor,
  records: readonly SyncRecord[],
): Promise<Item[]> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const items = await listItemsByIds(transaction, [...recordsById.keys()]);
  const unchangedItems = items.filter((item) => {
    const record = recordsById.get(item.id);
    return record !== undefined && isSameVersion(item, record);
  });
  const unchangedIds = unchangedItems.map((item) => item.id);
  await clearDirtyFlags(transaction, unchangedIds);
  return unchangedItems;
}

async function pushRecords(run: SyncRun, records: readonly SyncRecord[]): Promise<void> {
  if (records.length === 0) return;
  await callStore(run, (store, options) => store.push(records, options));
  const pushedItems = await run.services.database.runTransaction((transaction) =>
    acknowledgePush(transaction, records),
  );
  const tombstones = pushedItems.filter((item) => item.deletedAt !== null);
  await deleteImageFiles(run.services, tombstones.flatMap(listImagePaths));
}

export async function pushChanges(run: SyncRun): Promise<void> {
  const { database } = run.services;
  const dirtyIds = await listDirtyItemIds(database);
  const progress = createProgressCounter(run, 'upload');
  progress.addToTotal(dirtyIds.length);
  for (const itemIds of splitIntoBatches(dirtyIds)) {
    await uploadImages(run, await listItemsByIds(database, itemIds), progress);
    await pushRecords(run, await listPushableRecords(database, itemIds));
  }
}
