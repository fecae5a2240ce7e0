import type { DocumentPicker, PhotoLibrary, ShareSheet } from '@snipstow/core';
import type { MemoryFileStore } from '../memoryFileStore';
import { readSharedFile } from '../readSharedFile';
import { writeTemporaryFile, type TemporaryFileServices } from '../temporaryFile';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** Queues the selection of one `pickPhotos` call. With an empty queue, the user cancels. */
  enqueueSelection: (photos: Uint8Array[]) => void;
}

export function createFakePhotoLibrary(services: TemporaryFileServices): FakePhotoLibrary {
  const selections: Uint8Array[][] = [];
  return {
    enqueueSelection: (photos) => selections.push(photos),
    pickPhotos(maxCount) {
      const photos = (selections.shift() ?? []).slice(0, maxCount);
      return Promise.all(photos.map((bytes) => writeTemporaryFile(services, bytes, 'jpg')));
    },
  };
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Queues the file of one `pickZip` call. With an empty queue, the user cancels. */
  enqueueFile: (bytes: Uint8Array) => void;
}

export function createFakeDocumentPicker(services: TemporaryFileServices): FakeDocumentPicker {
  const files: Uint8Array[] = [];
  return {
    enqueueFile: (bytes) => files.push(bytes),
    async pickZip() {
      const bytes = files.shift();
      return bytes === undefined ? null : writeTemporaryFile(services, bytes, 'zip');
    },
  };
}

type ShareResult = Awaited<ReturnType<ShareSheet['shareZip']>>;

export interface FakeShareSheet extends ShareSheet {
  /** The files that the user sent to another app. A dismissed sheet adds none. */
  sharedFiles: { path: string; bytes: Uint8Array }[];
  setResult: (result: ShareResult) => void;
}

export function createFakeShareSheet(fileStore: MemoryFileStore): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  let result: ShareResult = 'shared';
  return {
    sharedFiles,
    setResult(nextResult) {
      result = nextResult;
    },
    async shareZip(path) {
      const bytes = await readSharedFile(fileStore, path);
      if (result === 'shared') sharedFiles.push({ path, bytes });
      return result;
    },
  };
}
