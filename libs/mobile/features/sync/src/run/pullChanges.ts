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

// Every read of a screen waits for the transaction of a merge.
const MAX_MERGE_SIZE = 2000;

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

/** Joins pages until they have `mergeSize` records or none is left, and merges them together. */
async function pullAndMergePages(
  run: SyncRun,
  since: string | null,
  mergeSize: number,
  progress: ProgressCounter,
): Promise<PullPage> {
  // The margin keeps a joined page that slightly exceeds `mergeSize` in one batch.
  const batchSize = mergeSize + BATCH_SIZE;
  let page = await callStore(run, (store, options) => store.pull(since, options));
  try {
    while (page.hasMore && page.records.length < mergeSize) {
      const { cursor, records } = page;
      const nextPage = await callStore(run, (store, options) => store.pull(cursor, options));
      page = { ...nextPage, records: [...records, ...nextPage.records] };
    }
  } finally {
    // Also after a failed pull, so that a run on an unreliable connection makes progress.
    await mergePage(run, page, batchSize, progress);
  }
  return page;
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
    const itemCount = await countActiveItems(database);
    const mergeSize = Math.min(calculateMergeSize(itemCount), MAX_MERGE_SIZE);
    ({ cursor, hasMore } = await pullAndMergePages(run, cursor, mergeSize, progress));
  }
  await retryDeferredRecords(run, progress);
}
