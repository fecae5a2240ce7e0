import type { ProgressOptions, Services } from '@snipstow/core';
import { toLocalDate } from '@snipstow/domain';
import { deletePaths } from '@snipstow/feature-items';
import { getExportDirectory } from '../backupStorage';
import { assertNotAborted, scaleProgress } from '../progress';
import { writeSnapshot, type SnapshotServices } from './writeSnapshot';

export interface ExportedBackup {
  zipPath: string;
  fileName: string;
  byteCount: number;
  itemCount: number;
}

/** Writes a backup zip to the cache directory, where it replaces the previous one. */
export async function exportBackup(
  services: SnapshotServices & Pick<Services, 'database' | 'logger' | 'zipArchiver'>,
  progress: ProgressOptions,
): Promise<ExportedBackup> {
  const { clock, database, fileStore, zipArchiver } = services;
  const exportDirectory = getExportDirectory(fileStore);
  const snapshotDirectory = `${exportDirectory}/snapshot`;
  const fileName = `Snipstow-${toLocalDate(clock.getTime())}.zip`;
  const zipPath = `${exportDirectory}/${fileName}`;

  try {
    await fileStore.deletePath(exportDirectory);
    const itemCount = await database.runTransaction((transaction) =>
      writeSnapshot(services, transaction, snapshotDirectory, scaleProgress(progress, 0, 0.5)),
    );
    await zipArchiver.createZip(snapshotDirectory, zipPath, scaleProgress(progress, 0.5, 1));
    await deletePaths(services, [snapshotDirectory]);
    const byteCount = await fileStore.getByteCount(zipPath);
    assertNotAborted(progress.signal);
    return { zipPath, fileName, byteCount, itemCount };
  } catch (error) {
    await deletePaths(services, [exportDirectory]);
    throw error;
  }
}

/** Returns whether the user chose a target. Only then does the backup count as exported. */
export async function shareBackup(
  { clock, settingsStore, shareSheet }: Pick<Services, 'clock' | 'settingsStore' | 'shareSheet'>,
  backup: ExportedBackup,
): Promise<boolean> {
  const isShared = (await shareSheet.shareZip(backup.zipPath)) === 'shared';
  if (isShared) settingsStore.setState({ lastExportedAt: clock.getTime() });
  return isShared;
}
