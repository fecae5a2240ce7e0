import type { SqlExecutor } from '@snipstow/core';
import {
  deleteCloudFiles,
  insertCloudFiles,
  listPurgedFiles,
  listUnpurgedTombstones,
} from '@snipstow/database';
import { listImagePaths, type ItemChanges } from '@snipstow/domain';
import { saveItemEdits } from '@snipstow/feature-items';
import { millisecondsInDay } from 'date-fns/constants';
import { BATCH_SIZE, runTransfers, splitIntoBatches } from './batches';
import { callStore } from './callStore';
import type { RunServices, SyncRun } from './syncRun';

const TOMBSTONE_RETENTION_MS = 30 * millisecondsInDay;

const PURGE_CHANGES: ItemChanges = { isPurged: true, photoPath: null, thumbPath: null };

/** Returns the number of purged tombstones. */
async function purgeBatch(services: RunServices, transaction: SqlExecutor): Promise<number> {
  const deletedBefore = services.clock.getTime() - TOMBSTONE_RETENTION_MS;
  const tombstones = await listUnpurgedTombstones(transaction, deletedBefore, BATCH_SIZE);
  if (tombstones.length === 0) return 0;

  // This device may have pulled only the tombstone, and so never transferred its files.
  const files = tombstones.flatMap((item) =>
    listImagePaths(item).map((imagePath) => ({ imagePath, itemId: item.id })),
  );
  await insertCloudFiles(transaction, files);
  const edits = tombstones.map((item) => ({ item, changes: PURGE_CHANGES }));
  await saveItemEdits(services, transaction, edits);
  return tombstones.length;
}

/** Must follow a complete pull, which delivers any edit that restores a deleted item. */
export async function purgeTombstones({ services }: SyncRun): Promise<void> {
  let purgedCount: number;
  do {
    purgedCount = await services.database.runTransaction((transaction) =>
      purgeBatch(services, transaction),
    );
  } while (purgedCount === BATCH_SIZE);
}

export async function deletePurgedImages(run: SyncRun): Promise<void> {
  const { database } = run.services;
  for (const files of splitIntoBatches(await listPurgedFiles(database))) {
    await runTransfers(files, ({ imagePath }) =>
      callStore(run, (store, options) => store.deleteFile(imagePath, options)),
    );
    await deleteCloudFiles(database, files);
  }
}
