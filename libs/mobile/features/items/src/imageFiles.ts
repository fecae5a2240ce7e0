import { isSyncActive, resolveImagePath, type Services } from '@snipstow/core';
import { listDraftImagePaths, listItemImagePaths } from '@snipstow/database';
import { IMAGE_DIRECTORY } from '@snipstow/domain';

export type FileServices = Pick<Services, 'fileStore' | 'logger'>;

/** Never rejects: the rows are already committed, and the next launch deletes what remains. */
export async function deleteImageFiles(
  { fileStore, logger }: FileServices,
  imagePaths: readonly string[],
): Promise<void> {
  for (const imagePath of imagePaths) {
    try {
      await fileStore.deletePath(resolveImagePath(fileStore, imagePath));
    } catch (error) {
      logger.logError(`Failed to delete imagePath ${imagePath}`, error);
    }
  }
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
