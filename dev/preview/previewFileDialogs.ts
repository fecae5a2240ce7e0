import type { Adapters } from '@snipstow/core';
import { readSharedFile } from '../readSharedFile';
import { writeTemporaryFile, type TemporaryFileServices } from '../temporaryFile';

function chooseFiles(accept: string, maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1, hidden: true });
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []).slice(0, maxCount));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

/** The pickers open the browser's file chooser, and the share sheet downloads the file. */
export function createPreviewFileDialogs(
  services: TemporaryFileServices,
): Pick<Adapters, 'documentPicker' | 'photoLibrary' | 'shareSheet'> {
  async function copyFile(file: File, extension: string): Promise<string> {
    return writeTemporaryFile(services, new Uint8Array(await file.arrayBuffer()), extension);
  }

  return {
    documentPicker: {
      async pickZip() {
        const [file] = await chooseFiles('.zip', 1);
        return file === undefined ? null : copyFile(file, 'zip');
      },
    },
    photoLibrary: {
      async pickPhotos(maxCount) {
        const files = await chooseFiles('image/*', maxCount);
        return Promise.all(files.map((file) => copyFile(file, 'jpg')));
      },
    },
    shareSheet: {
      async shareZip(zipPath) {
        const bytes = await readSharedFile(services.fileStore, zipPath);
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/zip' }));
        link.download = zipPath.slice(zipPath.lastIndexOf('/') + 1);
        link.click();
        URL.revokeObjectURL(link.href);
        return 'shared';
      },
    },
  };
}
