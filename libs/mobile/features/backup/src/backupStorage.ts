import type { FileStore, Services } from '@snipstow/core';
import { IMAGE_DIRECTORY } from '@snipstow/domain';
import { deletePaths, type FileServices } from '@snipstow/feature-items';
import { InsufficientSpaceError } from './backupErrors';

// On Android, the app that receives a shared file may read it long after the share sheet closes.
const SHARED_ZIP_RETENTION_MS = 24 * 60 * 60 * 1000;

export function getExportDirectory(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/backup-export`;
}

export function getRestoreDirectory(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}/backup-restore`;
}

/** Deletes what the exports and restores of earlier launches left in the cache. */
export async function deleteStaleBackupFiles(
  services: FileServices & Pick<Services, 'clock' | 'settingsStore'>,
): Promise<void> {
  const { clock, fileStore, settingsStore } = services;
  await deletePaths(services, [getRestoreDirectory(fileStore)]);
  const lastExportedAt = settingsStore.getState().lastExportedAt ?? 0;
  if (clock.getTime() - lastExportedAt > SHARED_ZIP_RETENTION_MS) {
    await deletePaths(services, [getExportDirectory(fileStore)]);
  }
}

/** Returns the byte count of each image under `rootDirectory`, by its relative image path. */
export async function readImageSizes(
  fileStore: FileStore,
  rootDirectory: string,
): Promise<Map<string, number>> {
  const directory = `${rootDirectory}/${IMAGE_DIRECTORY}`;
  // A zip may omit an empty directory.
  if (!(await fileStore.hasPath(directory))) return new Map();
  const files = (await fileStore.listDirectory(directory)).filter((entry) => !entry.isDirectory);
  return new Map(files.map((file) => [`${IMAGE_DIRECTORY}/${file.name}`, file.byteCount]));
}

export function sumByteCounts(byteCounts: Iterable<number>): number {
  return [...byteCounts].reduce((sum, byteCount) => sum + byteCount, 0);
}

export async function assertFreeSpace(
  fileStore: FileStore,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (requiredByteCount > freeByteCount) {
    throw new InsufficientSpaceError(requiredByteCount, freeByteCount);
  }
}
