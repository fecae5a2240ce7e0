import {
  exportZip,
  listUndeletedItems,
  readImageFiles,
  restoreZip,
} from '@snipstow/dev/backup/backupTesting';
import { removeEntries } from '@snipstow/dev/backup/zipEditing';
import { syncDevices } from '@snipstow/dev/sync/syncTesting';
import { listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { deleteItems, updateItem } from '@snipstow/feature-items';

let first;
let second;
let mug;
let zipBytes;

beforeEach(async () => {
  first = await createTestServices();
  second = await createTestServices({ cloud: first.cloud, clock: first.clock });
  mug = await insertItemWithImages(first, { name: 'Mug' });
  zipBytes = await exportZip(first);
});

it('uploads restored items and their images', async () => {
  const third = await createTestServices({ cloud: first.cloud });
  await syncDevices(second);

  await restoreZip(second, zipBytes);
  await syncDevices(second, third);

  expect(await listUndeletedItems(third)).toEqual([mug]);
  expect(readImageFiles(third)).toEqual(readImageFiles(first));
});

it('does not revert a newer edit in the cloud', async () => {
  await updateItem(first, mug.id, { name: 'Cup' });
  await syncDevices(first);
  first.clock.advanceDays(1);

  await restoreZip(second, zipBytes);
  await syncDevices(second);

  expect(await listChildNames(second, null)).toEqual(['Cup']);
});

it('downloads a photo that the backup lacks', async () => {
  await syncDevices(first);

  await restoreZip(second, removeEntries(zipBytes, [mug.photoPath]));
  await syncDevices(second);

  expect(await listUndeletedItems(second)).toEqual([mug]);
  expect(readImageFiles(second)).toEqual(readImageFiles(first));
});

it('keeps one copy of an item that two devices recover', async () => {
  await deleteItems(first, [mug.id], 'includeChildren');
  await syncDevices(first, second);

  await restoreZip(first, zipBytes, { recoversDeletedItems: true });
  await restoreZip(second, zipBytes, { recoversDeletedItems: true });
  await syncDevices(first, second, first);

  expect(await listChildNames(first, null)).toEqual(['Mug']);
  expect(await listUndeletedItems(second)).toEqual(await listUndeletedItems(first));
});
