import type { PullPage } from '@snipstow/core';
import {
  getSyncCursor,
  insertMalformedRecords,
  listDeferredItemIds,
  listDeferredRecords,
  setSyncCursor,
} from '@snipstow/database';
import { splitIntoBatches } from './batches';
import { callStore } from './callStore';
import { mergeBatch } from './mergeBatch';
import { parsePulledRecords } from './parsePulledRecords';
import { createProgressCounter, type ProgressCounter, type SyncRun } from './syncRun';

async function mergePage(run: SyncRun, page: PullPage, progress: ProgressCounter): Promise<void> {
  const { database, logger } = run.services;
  const { records, malformedRecords } = parsePulledRecords(page.records, logger);
  if (malformedRecords.length > 0) await insertMalformedRecords(database, malformedRecords);
  if (records.length === 0) return setSyncCursor(database, page.cursor);

  // The last batch commits the cursor, so an interrupted page is pulled again.
  const batches = splitIntoBatches(records);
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
  const progress = createProgressCounter(run, 'download');
  let cursor = await getSyncCursor(run.services.database);
  let hasMore = true;
  while (hasMore) {
    const page = await callStore(run, (store, options) => store.pull(cursor, options));
    await mergePage(run, page, progress);
    ({ cursor, hasMore } = page);
  }
  await retryDeferredRecords(run, progress);
}
