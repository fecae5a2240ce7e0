import { isSyncActive, resolveImagePath, type Services } from '@snipstow/core';
import {
  listDraftImagePaths,
  listUnmergedImagePaths,
  visitItemImagePaths,
} from '@snipstow/database';
import { IMAGE_DIRECTORY } from '@snipstow/domain';

export type FileServices = Pick<Services, 'fileStore' | 'logger'>;

type FileCleanupServices = FileServices &
  Pick<Services, 'database' | 'entitlementStore' | 'launchedAt' | 'settingsStore'>;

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

async function listUnreferencedPaths(services: FileCleanupServices): Promise<string[]> {
  const { database, fileStore } = services;
  const directory = resolveImagePath(fileStore, IMAGE_DIRECTORY);
  const unreferencedNames = new Set(await fileStore.listNames(directory));

  function markReferenced(imagePath: string): void {
    unreferencedNames.delete(imagePath.slice(`${IMAGE_DIRECTORY}/`.length));
  }

  // Drafts come first, so that a draft that is saved meanwhile is read as a draft or as an item.
  (await listDraftImagePaths(database)).forEach(markReferenced);
  const isSyncing = isSyncActive(services);
  await visitItemImagePaths(database, { includesUnpushedTombstones: isSyncing }, markReferenced);
  if (isSyncing && unreferencedNames.size > 0) {
    (await listUnmergedImagePaths(database)).forEach(markReferenced);
  }
  return [...unreferencedNames].map((name) => `${directory}/${name}`);
}

/** Keeps files written since `launchedAt`, because their rows may not be committed yet. */
export async function deleteUnreferencedFiles(services: FileCleanupServices): Promise<void> {
  for (const path of await listUnreferencedPaths(services)) {
    const modifiedAt = await services.fileStore.findModifiedAt(path);
    if (modifiedAt !== null && modifiedAt < services.launchedAt)
      await deletePaths(services, [path]);
  }
}
