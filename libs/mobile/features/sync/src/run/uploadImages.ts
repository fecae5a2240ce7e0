import { findUploadedPaths } from '@snipstow/database';
import type { ItemRecord } from '@snipstow/domain';
import { clearImagePaths } from '@snipstow/feature-items';
import { runTransfers } from './batches';
import { downloadImage, hasLocalImage, listLiveImagePaths, uploadImage } from './imageTransfers';
import type { ProgressCounter, SyncRun } from './syncRun';

async function uploadItemImages(
  run: SyncRun,
  item: ItemRecord,
  uploadedPaths: ReadonlySet<string>,
): Promise<void> {
  const missingPaths: string[] = [];
  for (const imagePath of listLiveImagePaths(item)) {
    if (await hasLocalImage(run, imagePath)) {
      if (!uploadedPaths.has(imagePath)) await uploadImage(run, item.id, imagePath);
    } else if (!(await downloadImage(run, item.id, imagePath))) {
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
  const imagePaths = items.flatMap(listLiveImagePaths);
  const uploadedPaths = await findUploadedPaths(run.services.database, imagePaths);
  await runTransfers(items, async (item) => {
    await uploadItemImages(run, item, uploadedPaths);
    progress.completeItem();
  });
}
