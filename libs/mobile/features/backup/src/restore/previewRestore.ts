import type { ProgressOptions, Services } from '@snipstow/core';
import { countActiveItems } from '@snipstow/database';
import { getTagId, isActiveItem, type ItemRecord, type Timestamp } from '@snipstow/domain';
import { shallow } from 'zustand/vanilla/shallow';
import { backupSettingsSchema } from '../backupFormat';
import type { OpenedBackup } from './openBackup';
import { countPlannedItems, planRestore, type RestoreCounts } from './planRestore';

const SAMPLE_THUMBNAIL_COUNT = 4;
const SAMPLE_DELETED_ITEM_COUNT = 2;

/** What a backup holds. The counts assume that deleted items are recovered. */
export interface RestorePreview extends RestoreCounts {
  exportedAt: Timestamp;
  itemCount: number;
  photoCount: number;
  tagCount: number;
  /** The absolute paths of a few thumbnails. */
  sampleThumbPaths: string[];
  /** A few of the items that can be recovered. */
  sampleDeletedItems: ItemRecord[];
  hasDifferentSettings: boolean;
  isArchiveEmpty: boolean;
}

function countTags(records: readonly ItemRecord[]): number {
  const tagNames = new Set(records.filter(isActiveItem).flatMap((record) => record.tagNames));
  return new Set([...tagNames].map(getTagId)).size;
}

export async function previewRestore(
  services: Pick<Services, 'database' | 'fileStore' | 'settingsStore'>,
  backup: OpenedBackup,
  progress: ProgressOptions,
): Promise<RestorePreview> {
  const { database, fileStore, settingsStore } = services;
  const { exportedAt, imagePaths, records, rootDirectory, settings } = backup;
  const plan = await planRestore(fileStore, database, backup, progress);

  function hasImage(imagePath: string | null): boolean {
    return imagePath !== null && imagePaths.has(imagePath);
  }

  return {
    ...countPlannedItems(plan),
    exportedAt,
    itemCount: records.length,
    photoCount: records.filter((record) => hasImage(record.photoPath)).length,
    tagCount: countTags(records),
    sampleThumbPaths: records
      .filter((record) => hasImage(record.thumbPath))
      .slice(0, SAMPLE_THUMBNAIL_COUNT)
      .map((record) => `${rootDirectory}/${record.thumbPath}`),
    sampleDeletedItems: plan
      .filter((item) => item.outcome === 'recoverable')
      .slice(0, SAMPLE_DELETED_ITEM_COUNT)
      .map((item) => item.record),
    hasDifferentSettings: !shallow(settings, backupSettingsSchema.parse(settingsStore.getState())),
    isArchiveEmpty: (await countActiveItems(database)) === 0,
  };
}
