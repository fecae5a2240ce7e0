import type { ProgressOptions, Services } from '@snipstow/core';
import { deletePaths, type FileServices } from '@snipstow/feature-items';
import {
  assertFreeSpace,
  getRestoreDirectory,
  readImageSizes,
  sumByteCounts,
} from '../backupStorage';
import { scaleProgress } from '../progress';
import { parseManifest, type Manifest } from './parseManifest';
import { assertValidEntryPaths, findManifestEntry } from './zipEntries';

// Covers the rows, their indexes, and a second copy of both in the write-ahead log.
const DATABASE_BYTES_PER_MANIFEST_BYTE = 4;

/** A validated backup whose files stay in the cache directory until `closeBackup`. */
export interface OpenedBackup extends Manifest {
  /** The absolute path that the backup's image paths are relative to. */
  rootDirectory: string;
  /** The images that the backup really contains. */
  imagePaths: ReadonlySet<string>;
}

export function closeBackup(services: FileServices): Promise<void> {
  return deletePaths(services, [getRestoreDirectory(services.fileStore)]);
}

/** Extracts and validates a backup without changing the archive. Always deletes `zipPath`. */
export async function openBackup(
  services: FileServices & Pick<Services, 'zipArchiver'>,
  zipPath: string,
  progress: ProgressOptions,
): Promise<OpenedBackup> {
  const { fileStore, zipArchiver } = services;
  const outputDirectory = getRestoreDirectory(fileStore);

  try {
    await fileStore.deletePath(outputDirectory);
    const entries = await zipArchiver.listEntries(zipPath);
    assertValidEntryPaths(entries);
    const manifestEntry = findManifestEntry(entries);
    const extractedByteCount = sumByteCounts(entries.map((entry) => entry.byteCount));
    const databaseByteCount = manifestEntry.byteCount * DATABASE_BYTES_PER_MANIFEST_BYTE;
    await assertFreeSpace(fileStore, extractedByteCount + databaseByteCount);
    await zipArchiver.extractZip(zipPath, outputDirectory, scaleProgress(progress, 0, 0.8));

    const manifestPath = `${outputDirectory}/${manifestEntry.path}`;
    const manifestText = await fileStore.readText(manifestPath);
    const manifest = await parseManifest(manifestText, scaleProgress(progress, 0.8, 1));
    const rootDirectory = manifestPath.slice(0, manifestPath.lastIndexOf('/'));
    const imageSizes = await readImageSizes(fileStore, rootDirectory);
    return { ...manifest, rootDirectory, imagePaths: new Set(imageSizes.keys()) };
  } catch (error) {
    await closeBackup(services);
    throw error;
  } finally {
    await deletePaths(services, [zipPath]);
  }
}
