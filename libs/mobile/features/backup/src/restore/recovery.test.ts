import { findItem } from '@snipstow/database';
import {
  exportZip,
  listUndeletedItems,
  readDeviceState,
  readImageFiles,
  restoreZip,
} from '@snipstow/dev/backup/backupTesting';
import { changeFirstItem, removeEntries } from '@snipstow/dev/backup/zipEditing';
import { applyRemoteEdit, listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { deleteItems } from '@snipstow/feature-items';

/** Exports a box with socks inside, then deletes the box. */
async function exportThenDeleteBox(childPolicy = 'includeChildren') {
  const services = await createTestServices();
  const box = await insertItemWithImages(services, { name: 'Box' });
  const socks = await insertItem(services, { name: 'Socks', parentId: box.id });
  const imageFiles = readImageFiles(services);
  const zipBytes = await exportZip(services);
  await deleteItems(services, [box.id], childPolicy);
  return { services, box, socks, imageFiles, zipBytes };
}

function recoverItems(services, zipBytes) {
  return restoreZip(services, zipBytes, { recoversDeletedItems: true });
}

it('leaves deleted items deleted unless the user recovers them', async () => {
  const { services, zipBytes } = await exportThenDeleteBox();
  const expectedState = await readDeviceState(services);

  const result = await restoreZip(services, zipBytes);

  expect(await readDeviceState(services)).toEqual(expectedState);
  expect(result.recoveredCount).toBe(0);
});

it('recovers items under new ids, with their parents remapped', async () => {
  const { services, box, socks, zipBytes } = await exportThenDeleteBox();

  await recoverItems(services, zipBytes);

  expect(await listUndeletedItems(services)).toMatchObject([
    { name: 'Box', id: `${box.id}_r1`, childCount: 1 },
    { name: 'Socks', id: `${socks.id}_r1`, parentId: `${box.id}_r1` },
  ]);
});

it('gives the recovered images new file names', async () => {
  const { services, box, imageFiles, zipBytes } = await exportThenDeleteBox();

  await recoverItems(services, zipBytes);

  const [{ photoPath, thumbPath }] = await listUndeletedItems(services);
  expect(new Set([photoPath, thumbPath, box.photoPath, box.thumbPath]).size).toBe(4);
  expect(readImageFiles(services)).toEqual({
    [photoPath]: imageFiles[box.photoPath],
    [thumbPath]: imageFiles[box.thumbPath],
  });
});

it('changes nothing when the items are recovered twice', async () => {
  const { services, zipBytes } = await exportThenDeleteBox();
  await recoverItems(services, zipBytes);
  const expectedState = await readDeviceState(services);

  const result = await recoverItems(services, zipBytes);

  expect(await readDeviceState(services)).toEqual(expectedState);
  expect(result).toMatchObject({ recoveredCount: 0, unchangedCount: 2 });
});

it('recovers an item again after its recovered copy is deleted', async () => {
  const { services, zipBytes } = await exportThenDeleteBox();
  await recoverItems(services, zipBytes);
  const [recoveredBox, recoveredSocks] = await listUndeletedItems(services);
  await deleteItems(services, [recoveredSocks.id], 'includeChildren');

  await recoverItems(services, zipBytes);

  expect(await listChildNames(services, recoveredBox.id)).toEqual(['Socks']);
});

it('adds no duplicate to a new device that has the recovered copy but no tombstone', async () => {
  const { services, zipBytes } = await exportThenDeleteBox();
  await recoverItems(services, zipBytes);
  const newDevice = await createTestServices();
  await restoreZip(newDevice, await exportZip(services));

  await restoreZip(newDevice, zipBytes);

  expect(await listChildNames(newDevice, null)).toEqual(['Box']);
});

it('keeps a recovered item when the purge of its tombstone arrives', async () => {
  const { services, box, zipBytes } = await exportThenDeleteBox();
  await recoverItems(services, zipBytes);

  await applyRemoteEdit(services, await findItem(services.database, box.id), { isPurged: true });

  expect(await listChildNames(services, null)).toEqual(['Box']);
});

it('leaves the children that moved out of a deleted container where they are', async () => {
  const { services, zipBytes } = await exportThenDeleteBox('moveChildrenToParent');

  await recoverItems(services, zipBytes);

  expect(await listChildNames(services, null)).toEqual(['Box', 'Socks']);
});

it('moves a child that still references the deleted container into the recovered one', async () => {
  const { services, box, socks, zipBytes } = await exportThenDeleteBox();
  await applyRemoteEdit(services, socks, { name: 'Wool socks' });

  await recoverItems(services, zipBytes);

  expect(await listChildNames(services, `${box.id}_r1`)).toEqual(['Wool socks']);
});

it('restores an item under its own id when it was edited after the deletion', async () => {
  const { services, box, zipBytes } = await exportThenDeleteBox();
  const updatedAt = services.clock.getTime() + 1000;

  await restoreZip(services, changeFirstItem(zipBytes, { updatedAt }));

  expect(await listUndeletedItems(services)).toMatchObject([
    { id: box.id, photoPath: box.photoPath },
  ]);
});

it('counts a recovered item whose photo is missing', async () => {
  const { services, box, zipBytes } = await exportThenDeleteBox();

  const result = await recoverItems(services, removeEntries(zipBytes, [box.photoPath]));

  expect(result).toMatchObject({ recoveredCount: 2, missingImageCount: 1 });
});
