import { findItem } from '@snipstow/database';
import { getFakeAccount } from '@snipstow/dev/fakeSyncStore';
import {
  activateSync,
  createDevicePair,
  listLocalImagePaths,
  replaceImages,
  runDuringNextCall,
  syncDevices,
} from '@snipstow/dev/sync/syncTesting';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { listImagePaths } from '@snipstow/domain';
import { deleteItems, updateItem } from '@snipstow/feature-items';

/** Both devices have synced the item, and the first has since deleted it. */
async function createDeletedItem() {
  const [first, second] = await createDevicePair();
  activateSync(first);
  const fields = { name: 'Insulin', note: 'Fridge', tagNames: ['Mom'], expiryDate: '2027-01-31' };
  const item = await insertItemWithImages(first, fields);
  await syncDevices(first, second);
  await deleteItems(first, [item.id], 'includeChildren');
  return { first, second, item, account: getFakeAccount(first.cloud) };
}

describe('rule 10', () => {
  it('keeps the local images while the push fails', async () => {
    const { first, item } = await createDeletedItem();
    first.syncStore.setMode('quotaExceeded');

    await expect(syncDevices(first)).rejects.toMatchObject({ code: 'quotaExceeded' });

    expect(listLocalImagePaths(first, item)).toHaveLength(2);
  });

  it('removes the images from both devices and keeps them in the cloud', async () => {
    const { first, second, item, account } = await createDeletedItem();

    await syncDevices(first, second);

    expect(listLocalImagePaths(first, item)).toEqual([]);
    expect(listLocalImagePaths(second, item)).toEqual([]);
    expect(Object.keys(account.files)).toEqual(listImagePaths(item));
  });

  it('restores the item and its images after a later edit', async () => {
    const { first, second, item } = await createDeletedItem();
    second.clock.advanceTime(1000);
    await updateItem(second, item.id, { name: 'Later' });

    await syncDevices(first, second, first);

    expect(await findItem(first.database, item.id)).toMatchObject({ deletedAt: null });
    expect(listLocalImagePaths(first, item)).toHaveLength(2);
  });
});

describe('rule 11', () => {
  it.each([
    [30, false],
    [31, true],
  ])('gives a tombstone of %i days isPurged %s', async (dayCount, isPurged) => {
    const { first, second, item } = await createDeletedItem();
    first.clock.advanceDays(dayCount);

    await syncDevices(first, second);

    expect(await findItem(second.database, item.id)).toMatchObject({ isPurged });
  });

  it('keeps no user text in a purged tombstone', async () => {
    const { first, second, item, account } = await createDeletedItem();
    first.clock.advanceDays(31);

    await syncDevices(first, second);

    const emptyFields = { name: '', note: '', tagNames: [], expiryDate: null };
    expect(account.entriesById[item.id]?.record).toMatchObject(emptyFields);
    expect(await findItem(first.database, item.id)).toMatchObject(emptyFields);
    expect(await findItem(second.database, item.id)).toMatchObject(emptyFields);
  });

  it('keeps the cloud images until the purge is pushed', async () => {
    const { first, account } = await createDeletedItem();
    first.clock.advanceDays(31);
    first.syncStore.setMode('quotaExceeded');

    await expect(syncDevices(first)).rejects.toMatchObject({ code: 'quotaExceeded' });

    expect(Object.keys(account.files)).toHaveLength(2);
  });

  it('completes an interrupted deletion of the cloud images', async () => {
    const { first, account } = await createDeletedItem();
    first.clock.advanceDays(31);
    runDuringNextCall(first, 'deleteFile', () => first.syncStore.setMode('offline'));
    await expect(syncDevices(first)).rejects.toMatchObject({ code: 'offline' });
    first.syncStore.setMode('succeed');

    await syncDevices(first);

    expect(account.files).toEqual({});
  });

  it('deletes the cloud images from a device that pulled only the tombstone', async () => {
    const { first, account } = await createDeletedItem();
    const newDevice = await createTestServices({ cloud: first.cloud });
    newDevice.clock.advanceDays(31);

    await syncDevices(first, newDevice);

    expect(account.files).toEqual({});
  });

  it('deletes the cloud files of replaced photos too', async () => {
    const services = await createTestServices();
    const item = await insertItemWithImages(services);
    await syncDevices(services);
    await replaceImages(services, item.id);
    await deleteItems(services, [item.id], 'includeChildren');
    services.clock.advanceDays(31);

    await syncDevices(services);

    expect(getFakeAccount(services.cloud).files).toEqual({});
  });

  it('does not purge an item that the same pull restores', async () => {
    const { first, second, item } = await createDeletedItem();
    second.clock.advanceDays(1);
    await updateItem(second, item.id, { name: 'Later' });
    first.clock.advanceDays(31);

    await syncDevices(second, first);

    expect(await findItem(first.database, item.id)).toMatchObject({ deletedAt: null });
  });

  it('prefers a purge to a later edit', async () => {
    const { first, second, item } = await createDeletedItem();
    first.clock.advanceDays(31);
    second.clock.advanceDays(40);
    await updateItem(second, item.id, { name: 'Later' });

    await syncDevices(first, second);

    expect(await findItem(second.database, item.id)).toMatchObject({ isPurged: true });
  });
});
