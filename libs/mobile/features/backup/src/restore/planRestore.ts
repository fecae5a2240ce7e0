import type { FileStore, ProgressOptions, SqlExecutor } from '@snipstow/core';
import { listItemsByIds } from '@snipstow/database';
import { listImagePaths, mergeRecords, type ItemRecord } from '@snipstow/domain';
import { readImageSizes } from '../backupStorage';
import { processInChunks } from '../progress';
import type { OpenedBackup } from './openBackup';
import { findRecoveredCopies, type RecoveredCopy } from './recoveredCopies';

/** Sorts below every generated edit id. */
const LOWEST_EDIT_ID = '-';

type Outcome = 'added' | 'updated' | 'unchanged' | 'recoverable' | 'alreadyRecovered';

/** What a restore does with one item of the backup. */
export interface PlannedItem {
  outcome: Outcome;
  /** The merged version, or the backup's version of an item that is deleted on this device. */
  record: ItemRecord;
  /** The id of the recovered copy, for an item that is deleted on this device. */
  recoveredId?: string;
  /** The images to take from the backup. */
  importedImagePaths: string[];
  /** The local images that the merged version no longer references. */
  replacedImagePaths: string[];
  hasMissingImage: boolean;
}

/**
 * Replaces the path of each missing image with null. The result loses a merge against the same
 * version with its images, so the cloud or an intact backup can still supply them.
 */
function dropMissingImages(record: ItemRecord, hasImage: (path: string) => boolean): ItemRecord {
  if (listImagePaths(record).every(hasImage)) return record;
  const { photoPath, thumbPath } = record;
  return {
    ...record,
    photoPath: photoPath !== null && hasImage(photoPath) ? photoPath : null,
    thumbPath: thumbPath !== null && hasImage(thumbPath) ? thumbPath : null,
    editId: LOWEST_EDIT_ID,
  };
}

function planRecovery(
  backupRecord: ItemRecord,
  copy: RecoveredCopy,
  backup: OpenedBackup,
): PlannedItem {
  const record = dropMissingImages(backupRecord, (path) => backup.imagePaths.has(path));
  return {
    outcome: copy.isStored ? 'alreadyRecovered' : 'recoverable',
    record,
    recoveredId: copy.id,
    importedImagePaths: [],
    replacedImagePaths: [],
    hasMissingImage: !copy.isStored && record !== backupRecord,
  };
}

function planMerge(
  backupRecord: ItemRecord,
  localRecord: ItemRecord | undefined,
  backup: OpenedBackup,
  localImageSizes: ReadonlyMap<string, number>,
): PlannedItem {
  const availableRecord = dropMissingImages(
    backupRecord,
    (path) => backup.imagePaths.has(path) || localImageSizes.has(path),
  );
  const record = mergeRecords(localRecord ?? availableRecord, availableRecord);
  const isBackupNewer =
    record.updatedAt !== localRecord?.updatedAt || record.editId !== localRecord.editId;
  const imagePaths = listImagePaths(record);
  const previousImagePaths = localRecord === undefined ? [] : listImagePaths(localRecord);
  const importedImagePaths = imagePaths.filter(
    (path) => backup.imagePaths.has(path) && !localImageSizes.has(path),
  );

  let outcome: Outcome = 'unchanged';
  if (localRecord === undefined || localRecord.deletedAt !== null) outcome = 'added';
  else if (isBackupNewer || importedImagePaths.length > 0) outcome = 'updated';

  return {
    outcome,
    record,
    importedImagePaths,
    replacedImagePaths: previousImagePaths.filter((path) => !imagePaths.includes(path)),
    hasMissingImage: isBackupNewer && availableRecord !== backupRecord,
  };
}

/** Compares each item of the backup with the archive, without writing. */
export async function planRestore(
  fileStore: FileStore,
  executor: SqlExecutor,
  backup: OpenedBackup,
  progress: ProgressOptions,
): Promise<PlannedItem[]> {
  const localImageSizes = await readImageSizes(fileStore, fileStore.dataDirectory);
  const plan: PlannedItem[] = [];

  await processInChunks(backup.records, progress, async (records) => {
    const itemIds = records.map(({ id }) => id);
    const localItems = await listItemsByIds(executor, itemIds);
    const localItemsById = new Map(localItems.map((item) => [item.id, item]));
    // An unknown id may be deleted too: a backup carries a recovered copy but not the tombstone.
    const absentIds = itemIds.filter((id) => localItemsById.get(id)?.deletedAt !== null);
    const copiesById = await findRecoveredCopies(executor, absentIds);

    for (const record of records) {
      const localItem = localItemsById.get(record.id);
      const copy = copiesById.get(record.id);
      const merge = planMerge(record, localItem, backup, localImageSizes);
      const isDeleted = localItem === undefined ? copy?.isStored : merge.record.deletedAt !== null;
      plan.push(isDeleted && copy !== undefined ? planRecovery(record, copy, backup) : merge);
    }
  });
  return plan;
}

export interface RestoreCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
  /** Items that were deleted on this device after the backup was made. */
  recoveredCount: number;
  /** Items that are restored without their photo, their thumbnail or both. */
  missingImageCount: number;
}

export function countPlannedItems(plan: readonly PlannedItem[]): RestoreCounts {
  const counts = { added: 0, updated: 0, unchanged: 0, recoverable: 0, alreadyRecovered: 0 };
  for (const { outcome } of plan) counts[outcome] += 1;
  return {
    addedCount: counts.added,
    updatedCount: counts.updated,
    unchangedCount: counts.unchanged + counts.alreadyRecovered,
    recoveredCount: counts.recoverable,
    missingImageCount: plan.filter((item) => item.hasMissingImage).length,
  };
}
