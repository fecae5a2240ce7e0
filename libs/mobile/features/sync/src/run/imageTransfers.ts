import { resolveImagePath } from '@snipstow/core';
import { insertCloudFiles, type CloudFile } from '@snipstow/database';
import { listImagePaths, type ItemRecord } from '@snipstow/domain';
import { runTransfers } from './batches';
import { callStore } from './callStore';
import type { SyncRun } from './syncRun';

/** A tombstone needs no image. A discarded item does, because the user can restore it. */
export function listLiveImagePaths(record: ItemRecord | undefined): string[] {
  return record?.deletedAt === null ? listImagePaths(record) : [];
}

export function hasLocalImage({ services }: SyncRun, imagePath: string): Promise<boolean> {
  return services.fileStore.hasPath(resolveImagePath(services.fileStore, imagePath));
}

export interface ImageClient {
  uploadImage: (file: CloudFile) => Promise<void>;
  /** Resolves false if the cloud has no such file. */
  downloadImage: (file: CloudFile) => Promise<boolean>;
}

/** Records the transferred files with one statement, also after a failure. */
export async function runImageTransfers<Value>(
  run: SyncRun,
  values: readonly Value[],
  transferImages: (value: Value, client: ImageClient) => Promise<void>,
): Promise<void> {
  const { database, fileStore } = run.services;
  const transferredFiles: CloudFile[] = [];
  const client: ImageClient = {
    async uploadImage(file) {
      const sourcePath = resolveImagePath(fileStore, file.imagePath);
      await callStore(run, (store, options) => store.putFile(file.imagePath, sourcePath, options));
      transferredFiles.push(file);
    },
    async downloadImage(file) {
      const outputPath = resolveImagePath(fileStore, file.imagePath);
      const isFound = await callStore(run, (store, options) =>
        store.getFile(file.imagePath, outputPath, options),
      );
      if (isFound) transferredFiles.push(file);
      return isFound;
    },
  };

  try {
    await runTransfers(values, (value) => transferImages(value, client));
  } finally {
    if (transferredFiles.length > 0) await insertCloudFiles(database, transferredFiles);
  }
}
