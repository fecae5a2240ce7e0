import {
  resolveImagePath,
  type ProgressOptions,
  type Services,
  type SqlExecutor,
} from '@snipstow/core';
import { attachPaths, listExportedRowIds, listItemsInOrder, listTags } from '@snipstow/database';
import { IMAGE_DIRECTORY, listImagePaths } from '@snipstow/domain';
import { assertItemCount, backupSettingsSchema, MANIFEST_FILE_NAME } from '../backupFormat';
import { assertFreeSpace, readImageSizes, sumByteCounts } from '../backupStorage';
import { assertNotAborted, processInChunks } from '../progress';
import { formatCsvHeader, formatCsvRows } from './itemsCsv';
import { formatManifestItems, formatManifestStart, MANIFEST_END } from './manifestText';

const ESTIMATED_TEXT_BYTES_PER_ITEM = 1000;

export type SnapshotServices = Pick<
  Services,
  'appVersion' | 'clock' | 'fileStore' | 'i18n' | 'settingsStore'
>;

/**
 * Writes the files of a backup and returns its item count. An image is deleted only after a commit,
 * so `transaction` keeps the images consistent with the rows too.
 */
export async function writeSnapshot(
  { appVersion, clock, fileStore, i18n, settingsStore }: SnapshotServices,
  transaction: SqlExecutor,
  outputDirectory: string,
  progress: ProgressOptions,
): Promise<number> {
  const rowIds = await listExportedRowIds(transaction);
  assertItemCount(rowIds.length);
  const imageSizes = await readImageSizes(fileStore, fileStore.dataDirectory);
  const snapshotByteCount =
    sumByteCounts(imageSizes.values()) + rowIds.length * ESTIMATED_TEXT_BYTES_PER_ITEM;
  // The snapshot and its zip exist at the same time.
  await assertFreeSpace(fileStore, 2 * snapshotByteCount);

  const manifestPath = `${outputDirectory}/${MANIFEST_FILE_NAME}`;
  const csvPath = `${outputDirectory}/items.csv`;
  const manifestStart = formatManifestStart({
    appVersion,
    exportedAt: clock.getTime(),
    settings: backupSettingsSchema.parse(settingsStore.getState()),
    tags: await listTags(transaction),
  });
  await fileStore.createDirectory(`${outputDirectory}/${IMAGE_DIRECTORY}`);
  await fileStore.appendText(manifestPath, manifestStart);
  await fileStore.appendText(csvPath, formatCsvHeader(i18n.t));

  const uncopiedImagePaths = new Set(imageSizes.keys());
  await processInChunks(rowIds, progress, async (chunkRowIds, startIndex) => {
    const items = await attachPaths(transaction, await listItemsInOrder(transaction, chunkRowIds));
    await fileStore.appendText(manifestPath, formatManifestItems(items, startIndex));
    await fileStore.appendText(csvPath, formatCsvRows(i18n.t, items));
    for (const imagePath of items.flatMap(listImagePaths)) {
      if (!uncopiedImagePaths.has(imagePath)) continue;
      assertNotAborted(progress.signal);
      const sourcePath = resolveImagePath(fileStore, imagePath);
      await fileStore.copyFile(sourcePath, `${outputDirectory}/${imagePath}`);
      uncopiedImagePaths.delete(imagePath);
    }
  });
  await fileStore.appendText(manifestPath, MANIFEST_END);
  return rowIds.length;
}
