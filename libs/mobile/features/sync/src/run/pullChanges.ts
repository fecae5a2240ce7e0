import type { PullPage } from '@snipstow/core';
import {
  countActiveItems,
  getSyncCursor,
  insertMalformedRecords,
  listDeferredItemIds,
  listDeferredRecords,
  setSyncCursor,
} from '@snipstow/database';
import { calculateMergeSize } from '@snipstow/feature-items';
import { BATCH_SIZE, splitIntoBatches } from './batches';
import { callStore } from './callStore';
import { mergeBatch } from './mergeBatch';
import { parsePulledRecords } from './parsePulledRecords';
import { createProgressCounter, type ProgressCounter, type SyncRun } from './syncRun';

/** Joins consecutive pages until they have `minRecordCount` records or none is left. */
async function pullPages(
  run: SyncRun,
  since: string | null,
  minRecordCount: number,
): Promise<PullPage> {
  let page = await callStore(run, (store, options) => store.pull(since, options));
  while (page.hasMore && page.records.length < minRecordCount) {
    const { cursor, records } = page;
    const nextPage = await callStore(run, (store, options) => store.pull(cursor, options));
    page = { ...nextPage, records: [...records, ...nextPage.records] };
  }
  return page;
}

async function mergePage(
  run: SyncRun,
  page: PullPage,
  batchSize: number,
  progress: ProgressCounter,
): Promise<void> {
  const { database, logger } = run.services;
  const { records, malformedRecords } = parsePulledRecords(page.records, logger);
  if (malformedRecords.length > 0) await insertMalformedRecords(database, malformedRecords);
  if (records.length === 0) return setSyncCursor(database, page.cursor);

  // The last batch commits the cursor, so an interrupted page is pulled again.
  const batches = splitIntoBatches(records, batchSize);
  for (const batch of batches) {
    const cursor = batch === batches.at(-1) ? page.cursor : undefined;
    await mergeBatch(run, { records: batch, cursor }, progress);
  }
}

/** The cursor has passed these records, and their images may have reached the cloud since. */
async function retryDeferredRecords(run: SyncRun, progress: ProgressCounter): Promise<void> {
  const { database } = run.services;
  for (const itemIds of splitIntoBatches(await listDeferredItemIds(database))) {
    await mergeBatch(run, { records: await listDeferredRecords(database, itemIds) }, progress);
  }
}

export async function pullChanges(run: SyncRun): Promise<void> {
  const { database } = run.services;
  const progress = createProgressCounter(run, 'download');
  let cursor = await getSyncCursor(database);
  let hasMore = true;
  while (hasMore) {
    const mergeSize = calculateMergeSize(await countActiveItems(database));
    const page = await pullPages(run, cursor, mergeSize);
    // The margin keeps a joined page that slightly exceeds `mergeSize` in one batch.
    await mergePage(run, page, mergeSize + BATCH_SIZE, progress);
    ({ cursor, hasMore } = page);
  }
  await retryDeferredRecords(run, progress);
}
