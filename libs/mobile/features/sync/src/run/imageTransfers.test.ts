import { findItem } from '@snipstow/database';
import { getFakeAccount } from '@snipstow/dev/fakeSyncStore';
import {
  createDevicePair,
  listCalledMethods,
  listLocalImagePaths,
  replaceImages,
  runDuringNextCall,
  syncDevices,
} from '@snipstow/dev/sync/syncTesting';
import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { listImagePaths } from '@snipstow/domain';
import { deleteImageFiles, discardItem, updateItem } from '@snipstow/feature-items';

describe('rule 9', () => {
  it('uploads the images before their record', async () => {
    const services = await createTestServices();
    await insertItemWithImages(services);

    await syncDevices(services);

    expect(listCalledMethods(services).slice(-3)).toEqual(['putFile', 'putFile', 'push']);
  });

  it('does not push a record whose photo was replaced during the upload', async () => {
    const services = await createTestServices();
    const item = await insertItem(services);
    const otherItem = await insertItemWithImages(services);
    runDuringNextCall(services, 'putFile', () => replaceImages(services, item.id));

    await syncDevices(services);

    expect(Object.keys(getFakeAccount(services.cloud).entriesById)).toEqual([otherItem.id]);
  });

  it('does not apply a record until its images are downloaded', async () => {
    const [first, second] = await createDevicePair();
    const item = await insertItemWithImages(first);
    runDuringNextCall(second, 'getFile', () => second.syncStore.setMode('offline'));

    await expect(syncDevices(first, second)).rejects.toMatchObject({ code: 'offline' });

    expect(await findItem(second.database, item.id)).toBeUndefined();
  });

  it('downloads the images of a discarded item', async () => {
    const [first, second] = await createDevicePair();
    const item = await insertItemWithImages(first);
    await discardItem(first, item.id, 'includeChildren');

    await syncDevices(first, second);

    expect(listLocalImagePaths(second, item)).toHaveLength(2);
  });

  it('does not upload an image again after a failed push', async () => {
    const services = await createTestServices();
    await insertItemWithImages(services);
    runDuringNextCall(services, 'push', () => services.syncStore.setMode('offline'));
    await expect(syncDevices(services)).rejects.toMatchObject({ code: 'offline' });
    services.syncStore.setMode('succeed');

    await syncDevices(services);

    expect(listCalledMethods(services).filter((method) => method === 'putFile')).toHaveLength(2);
  });
});

describe('a replaced photo', () => {
  async function createSharedItem() {
    const [first, second] = await createDevicePair();
    const item = await insertItemWithImages(first);
    await syncDevices(first, second);
    return { first, second, item };
  }

  it('replaces the files on the other device', async () => {
    const { first, second, item } = await createSharedItem();
    const newImages = await replaceImages(first, item.id);

    await syncDevices(first, second);

    expect(listLocalImagePaths(second, newImages)).toHaveLength(2);
    expect(listLocalImagePaths(second, item)).toEqual([]);
  });

  it('returns from the cloud when a concurrent edit that references it wins', async () => {
    const { first, second, item } = await createSharedItem();
    await replaceImages(first, item.id);
    second.clock.advanceTime(1000);
    await updateItem(second, item.id, { name: 'Later' });

    await syncDevices(first, second, first);

    expect(listLocalImagePaths(first, item)).toEqual(listImagePaths(item));
  });

  it('returns when it was replaced while the winning edit waited for other downloads', async () => {
    const { first, second, item } = await createSharedItem();
    second.clock.advanceTime(1000);
    await updateItem(second, item.id, { name: 'Later' });
    await insertItemWithImages(second);
    runDuringNextCall(first, 'getFile', () => replaceImages(first, item.id));

    await syncDevices(second, first);

    expect(listLocalImagePaths(first, item)).toEqual(listImagePaths(item));
  });
});

describe('a missing image', () => {
  it('needs no transfer when its path is null', async () => {
    const [first, second] = await createDevicePair();
    const item = await insertItem(first);

    await syncDevices(first, second);

    expect(listCalledMethods(first)).not.toContain('putFile');
    expect(listCalledMethods(second)).not.toContain('getFile');
    expect(await findItem(second.database, item.id)).toEqual(item);
  });

  it('gets a null path before its first upload, so the item still syncs', async () => {
    const [first, second] = await createDevicePair();
    const item = await insertItemWithImages(first, { photoPath: 'images/missing.jpg' });

    await syncDevices(first, second);

    expect(await findItem(first.database, item.id)).toEqual({ ...item, photoPath: null });
    expect(await findItem(second.database, item.id)).toEqual({ ...item, photoPath: null });
  });

  it('is downloaded again with the next push if the cloud has it', async () => {
    const services = await createTestServices();
    const item = await insertItemWithImages(services);
    await syncDevices(services);
    await deleteImageFiles(services, listImagePaths(item));
    await updateItem(services, item.id, { name: 'Crate' });

    await syncDevices(services);

    expect(listLocalImagePaths(services, item)).toHaveLength(2);
  });
});
