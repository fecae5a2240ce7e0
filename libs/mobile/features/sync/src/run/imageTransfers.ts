import { resolveImagePath } from '@snipstow/core';
import { insertCloudFiles } from '@snipstow/database';
import { listImagePaths, type ItemRecord } from '@snipstow/domain';
import { callStore } from './callStore';
import type { SyncRun } from './syncRun';

/** A tombstone needs no image. A discarded item does, because the user can restore it. */
export function listLiveImagePaths(record: ItemRecord | undefined): string[] {
  return record?.deletedAt === null ? listImagePaths(record) : [];
}

export function hasLocalImage({ services }: SyncRun, imagePath: string): Promise<boolean> {
  return services.fileStore.hasPath(resolveImagePath(services.fileStore, imagePath));
}

export async function uploadImage(run: SyncRun, itemId: string, imagePath: string): Promise<void> {
  const sourcePath = resolveImagePath(run.services.fileStore, imagePath);
  await callStore(run, (store, options) => store.putFile(imagePath, sourcePath, options));
  await insertCloudFiles(run.services.database, [{ imagePath, itemId }]);
}

/** Resolves false if the cloud has no such file. */
export async function downloadImage(
  run: SyncRun,
  itemId: string,
  imagePath: string,
): Promise<boolean> {
  const outputPath = resolveImagePath(run.services.fileStore, imagePath);
  const isFound = await callStore(run, (store, options) =>
    store.getFile(imagePath, outputPath, options),
  );
  if (isFound) await insertCloudFiles(run.services.database, [{ imagePath, itemId }]);
  return isFound;
}
