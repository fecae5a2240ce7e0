import { isSyncActive, resolveImagePath, type Services } from '@snipstow/core';
import { listDraftImagePaths, listItemImagePaths } from '@snipstow/database';
import { IMAGE_DIRECTORY } from '@snipstow/domain';

export type FileServices = Pick<Services, 'fileStore' | 'logger'>;

/** Never rejects, so that a failed cleanup cannot replace the outcome of the operation before it. */
export async function deletePaths(
  { fileStore, logger }: FileServices,
  paths: readonly string[],
): Promise<void> {
  for (const path of paths) {
    try {
      await fileStore.deletePath(path);
    } catch (error) {
      logger.logError(`Failed to delete path ${path}`, error);
    }
  }
}

/** The next launch deletes any file that this fails to delete. */
export function deleteImageFiles(
  services: FileServices,
  imagePaths: readonly string[],
): Promise<void> {
  const paths = imagePaths.map((imagePath) => resolveImagePath(services.fileStore, imagePath));
  return deletePaths(services, paths);
}

/** Keeps files written since `launchedAt`, because their rows may not be committed yet. */
export async function deleteUnreferencedFiles(
  services: FileServices &
    Pick<Services, 'database' | 'entitlementStore' | 'launchedAt' | 'settingsStore'>,
): Promise<void> {
  const { database, fileStore, launchedAt } = services;
  const files = await fileStore.listDirectory(resolveImagePath(fileStore, IMAGE_DIRECTORY));
  const includesUnpushedTombstones = isSyncActive(services);
  const referencedPaths = await database.runTransaction(async (transaction) => {
    const draftPaths = await listDraftImagePaths(transaction);
    const itemPaths = await listItemImagePaths(transaction, { includesUnpushedTombstones });
    return new Set([...draftPaths, ...itemPaths]);
  });

  const unreferencedPaths = files
    .filter((file) => file.modifiedAt < launchedAt)
    .map((file) => `${IMAGE_DIRECTORY}/${file.name}`)
    .filter((imagePath) => !referencedPaths.has(imagePath));
  await deleteImageFiles(services, unreferencedPaths);
}
