import { resolveImagePath, type Services } from '@snipstow/core';
import { createImagePath } from '@snipstow/domain';
import { deletePaths } from '@snipstow/feature-items';

/** Tracks the files of one operation, so that none is left behind. */
export interface FileScope {
  services: Services;
  /** Returns the absolute `path`, and deletes the file when the scope ends. */
  addTemporaryFile: (path: string) => string;
  /** Returns a new relative image path, whose file is deleted only if the scope fails. */
  allocateImagePath: (extension: 'jpg' | 'png') => string;
}

/** A database write that references the allocated files must be the last step of `body`. */
export async function runInFileScope<Result>(
  services: Services,
  body: (scope: FileScope) => Promise<Result>,
): Promise<Result> {
  const temporaryPaths = new Set<string>();
  const allocatedPaths: string[] = [];
  try {
    return await body({
      services,
      addTemporaryFile: (path) => {
        temporaryPaths.add(path);
        return path;
      },
      allocateImagePath: (extension) => {
        const imagePath = createImagePath(services.idGenerator.generateId(), extension);
        allocatedPaths.push(resolveImagePath(services.fileStore, imagePath));
        return imagePath;
      },
    });
  } catch (error) {
    await deletePaths(services, allocatedPaths);
    throw error;
  } finally {
    await deletePaths(services, [...temporaryPaths]);
  }
}

/** Moves a temporary photo into the image directory, and returns its relative path. */
export async function moveToImageDirectory(
  scope: FileScope,
  temporaryPath: string,
): Promise<string> {
  const { fileStore } = scope.services;
  const photoPath = scope.allocateImagePath('jpg');
  await fileStore.moveFile(
    scope.addTemporaryFile(temporaryPath),
    resolveImagePath(fileStore, photoPath),
  );
  return photoPath;
}
