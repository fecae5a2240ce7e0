import type { SqlExecutor } from '@snipstow/core';
import {
  findUploadedPaths,
  listDeferredRecords,
  replaceDeferredRecords,
  setSyncCursor,
} from '@snipstow/database';
import { listImagePaths, type ItemRecord } from '@snipstow/domain';
import {
  deleteImageFiles,
  listMergeChanges,
  mergeItemRecords,
  type VersionChange,
} from '@snipstow/feature-items';
import { splitIntoBatches } from './batches';
import {
  hasLocalImage,
  listLiveImagePaths,
  runImageTransfers,
  type ImageClient,
} from './imageTransfers';
import type { ProgressCounter, SyncRun } from './syncRun';

interface PulledBatch {
  records: readonly ItemRecord[];
  /** Committed in the same transaction as `records`. */
  cursor?: string;
}

/** A merged record, and the images that this device lacks for it. */
interface Candidate {
  record: ItemRecord;
  missingPaths: string[];
}

type MergeAttempt = { changes: VersionChange[] } | { downloads: Candidate[] };

/** A local file outside `knownPaths` is requested again, so that `cloud_files` records it. */
async function createCandidate(
  run: SyncRun,
  change: VersionChange,
  knownPaths: ReadonlySet<string>,
): Promise<Candidate> {
  const previousPaths = listLiveImagePaths(change.previous);
  const missingPaths: string[] = [];
  for (const imagePath of listLiveImagePaths(change.next)) {
    const isPresent =
      previousPaths.includes(imagePath) ||
      (knownPaths.has(imagePath) && (await hasLocalImage(run, imagePath)));
    if (!isPresent) missingPaths.push(imagePath);
  }
  return { record: change.next, missingPaths };
}

/**
 * Writes nothing if downloads must come first. The files are checked inside the transaction,
 * because a local edit during a download can change which files the merge needs.
 */
async function attemptMerge(
  run: SyncRun,
  transaction: SqlExecutor,
  { records, cursor }: PulledBatch,
  unavailablePaths: ReadonlySet<string>,
): Promise<MergeAttempt> {
  const itemIds = records.map((record) => record.id);
  const versions = [...records, ...(await listDeferredRecords(transaction, itemIds))];
  const plannedChanges = await listMergeChanges(transaction, versions);
  const recordedPaths = await findUploadedPaths(transaction, itemIds);
  const knownPaths = new Set([...recordedPaths, ...unavailablePaths]);
  const candidates = await Promise.all(
    plannedChanges.map((change) => createCandidate(run, change, knownPaths)),
  );
  const incompleteCandidates = candidates.filter(({ missingPaths }) => missingPaths.length > 0);
  const downloads = incompleteCandidates.filter(
    ({ missingPaths }) => !missingPaths.some((imagePath) => unavailablePaths.has(imagePath)),
  );
  if (downloads.length > 0) return { downloads };

  const deferredRecords = incompleteCandidates.map(({ record }) => record);
  const completeRecords = candidates
    .filter(({ missingPaths }) => missingPaths.length === 0)
    .map(({ record }) => record);
  const changes = await mergeItemRecords(transaction, completeRecords, 'cloud');
  await replaceDeferredRecords(transaction, itemIds, deferredRecords);
  if (cursor !== undefined) await setSyncCursor(transaction, cursor);
  return { changes };
}

function listReleasedPaths({ previous, next }: VersionChange): string[] {
  const previousPaths = previous === undefined ? [] : listImagePaths(previous);
  return previousPaths.filter((imagePath) => !listLiveImagePaths(next).includes(imagePath));
}

/**
 * Downloads the images of the winning records, then merges the records and repairs the hierarchy.
 * A record whose images the cloud does not have is deferred.
 */
export async function mergeBatch(
  run: SyncRun,
  batch: PulledBatch,
  progress: ProgressCounter,
): Promise<void> {
  const { database, events } = run.services;
  const unavailablePaths = new Set<string>();

  function runAttempt(): Promise<MergeAttempt> {
    return database.runTransaction((transaction) =>
      attemptMerge(run, transaction, batch, unavailablePaths),
    );
  }

  async function downloadImages(
    { record, missingPaths }: Candidate,
    client: ImageClient,
  ): Promise<void> {
    for (const imagePath of missingPaths) {
      const isFound = await client.downloadImage({ imagePath, itemId: record.id });
      if (!isFound) unavailablePaths.add(imagePath);
    }
    progress.completeItem();
  }

  let attempt = await runAttempt();
  while ('downloads' in attempt) {
    progress.addToTotal(attempt.downloads.length);
    for (const downloads of splitIntoBatches(attempt.downloads)) {
      await runImageTransfers(run, downloads, downloadImages);
    }
    attempt = await runAttempt();
  }
  if (attempt.changes.length > 0) events.emit('itemsChanged', { source: 'remote' });
  await deleteImageFiles(run.services, attempt.changes.flatMap(listReleasedPaths));
}
