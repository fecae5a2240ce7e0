import { findUploadedPaths } from '@snipstow/database';
import type { ItemRecord } from '@snipstow/domain';
import { clearImagePaths } from '@snipstow/feature-items';
import {
  hasLocalImage,
  listLiveImagePaths,
  runImageTransfers,
  type ImageClient,
} from './imageTransfers';
import type { ProgressCounter, SyncRun } from './syncRun';

async function uploadItemImages(
  run: SyncRun,
  client: ImageClient,
  item: ItemRecord,
  uploadedPaths: ReadonlySet<string>,
): Promise<void> {
  const missingPaths: string[] = [];
  for (const imagePath of listLiveImagePaths(item)) {
    const file = { imagePath, itemId: item.id };
    if (await hasLocalImage(run, imagePath)) {
      if (!uploadedPaths.has(imagePath)) await client.uploadImage(file);
    } else if (!(await client.downloadImage(file))) {
      missingPaths.push(imagePath);
    }
  }
  if (missingPaths.length === 0) return;

  // Other devices would skip a record that names a file which exists nowhere.
  const { database, events } = run.services;
  await database.runTransaction((transaction) =>
    clearImagePaths(transaction, item.id, missingPaths),
  );
  events.emit('itemsChanged', { source: 'remote' });
}

export async function uploadImages(
  run: SyncRun,
  items: readonly ItemRecord[],
  progress: ProgressCounter,
): Promise<void> {
  const itemIds = items.map((item) => item.id);
  const uploadedPaths = await findUploadedPaths(run.services.database, itemIds);
  await runImageTransfers(run, items, async (item, client) => {
    await uploadItemImages(run, client, item, uploadedPaths);
    progress.completeItem();
  });
}
