import { resolveImagePath, type Services } from '@snipstow/core';
import { createImagePath } from '@snipstow/domain';
import { deleteImageFiles, type FileServices } from '@snipstow/feature-items';

/** Transfers images from an extracted backup to the data directory. */
export interface ImageImporter {
  moveImage: (imagePath: string) => Promise<void>;
  /** Returns the path of the copy, which has a new file name. */
  copyImage: (imagePath: string) => Promise<string>;
  deleteImportedImages: () => Promise<void>;
}

export function createImageImporter(
  services: FileServices & Pick<Services, 'idGenerator'>,
  rootDirectory: string,
): ImageImporter {
  const { fileStore, idGenerator } = services;
  const importedPaths = new Set<string>();

  return {
    async moveImage(imagePath) {
      if (importedPaths.has(imagePath)) return;
      const destinationPath = resolveImagePath(fileStore, imagePath);
      await fileStore.moveFile(`${rootDirectory}/${imagePath}`, destinationPath);
      importedPaths.add(imagePath);
    },

    async copyImage(imagePath) {
      const extension = imagePath.endsWith('.png') ? 'png' : 'jpg';
      const copyPath = createImagePath(idGenerator.generateId(), extension);
      // Registered first, because a failed copy can leave a partial file.
      importedPaths.add(copyPath);
      const destinationPath = resolveImagePath(fileStore, copyPath);
      await fileStore.copyFile(`${rootDirectory}/${imagePath}`, destinationPath);
      return copyPath;
    },

    deleteImportedImages: () => deleteImageFiles(services, [...importedPaths]),
  };
}
