import { resolveImagePath } from '@snipstow/core';
import { findItem } from '@snipstow/database';
import { insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { markItemSeen } from './lastSeen';
import { updateItem } from './updateItem';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('updateItem', () => {
  it('keeps the fields that the update omits', async () => {
    const item = await insertItem(services, { name: 'Mug', note: 'Blue' });

    await updateItem(services, item.id, { name: 'Cup' });

    expect(await findItem(services.database, item.id)).toMatchObject({ name: 'Cup', note: 'Blue' });
  });

  it('counts as seeing the item', async () => {
    const item = await insertItem(services);
    services.clock.advanceDays(3);

    await updateItem(services, item.id, { name: 'Cup' });

    expect((await findItem(services.database, item.id)).lastSeenAt).toBe(services.clock.getTime());
  });

  it('writes no edit for an empty update', async () => {
    const item = await insertItem(services);

    await updateItem(services, item.id, {});

    expect(await findItem(services.database, item.id)).toEqual(item);
  });

  it('records a parent change as a move batch', async () => {
    const box = await insertItem(services);
    const item = await insertItem(services);

    const { moveBatch } = await updateItem(services, item.id, { parentId: box.id });

    expect(moveBatch).toMatchObject({ destinationId: box.id, itemCount: 1 });
  });

  it('keeps the old name when the new parent is rejected', async () => {
    const [drawer, box] = await insertNestedItems(services, ['Drawer', 'Box']);

    const update = updateItem(services, drawer.id, { name: 'Chest', parentId: box.id });

    await expect(update).rejects.toMatchObject({ code: 'cycle' });
    expect(await findItem(services.database, drawer.id)).toMatchObject({ name: 'Drawer' });
  });

  it('refuses to turn off isContainer while the item has children', async () => {
    const [box] = await insertNestedItems(services, ['Box', 'Socks']);

    await expect(updateItem(services, box.id, { isContainer: false })).rejects.toMatchObject({
      code: 'containerNotEmpty',
    });
  });

  it('deletes only the image file that was replaced', async () => {
    const { id, photoPath } = await insertItemWithImages(services);

    await updateItem(services, id, { images: { photoPath, thumbPath: null, cutoutUsed: false } });

    expect(services.fileStore.listFilePaths('/data')).toEqual([
      resolveImagePath(services.fileStore, photoPath),
    ]);
  });
});

describe('markItemSeen', () => {
  it('changes only lastSeenAt', async () => {
    const item = await insertItem(services);
    services.clock.advanceDays(1);

    await markItemSeen(services, item.id);

    expect(await findItem(services.database, item.id)).toEqual({
      ...item,
      lastSeenAt: services.clock.getTime(),
    });
  });

  it('ignores a clock that was set backward', async () => {
    const item = await insertItem(services);
    services.clock.advanceDays(-1);

    await markItemSeen(services, item.id);

    expect(await findItem(services.database, item.id)).toEqual(item);
  });
});
