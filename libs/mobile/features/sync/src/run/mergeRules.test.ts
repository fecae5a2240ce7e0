import { countDirtyItems, findItem, listTags } from '@snipstow/database';
import { createDevicePair, runDuringNextCall, syncDevices } from '@snipstow/dev/sync/syncTesting';
import { insertItem, type TestServices } from '@snipstow/dev/testing';
import {
  addTagsToItems,
  deleteItems,
  markItemSeen,
  mergeItemRecords,
  moveItems,
  updateItem,
} from '@snipstow/feature-items';

async function createSharedItem() {
  const [first, second] = await createDevicePair();
  const item = await insertItem(first, { name: 'Box' });
  await syncDevices(first, second);
  return { first, second, item };
}

async function createCycle() {
  const [first, second] = await createDevicePair();
  const box = await insertItem(first, { name: 'Box' });
  const drawer = await insertItem(first, { name: 'Drawer' });
  await syncDevices(first, second);
  await moveItems(first, [box.id], drawer.id);
  await moveItems(second, [drawer.id], box.id);
  await syncDevices(first, second, first);
  return { first, second, box, drawer };
}

describe('rule 1', () => {
  it('keeps the later edit although the earlier one syncs last', async () => {
    const { first, second, item } = await createSharedItem();
    await updateItem(second, item.id, { name: 'Earlier' });
    first.clock.advanceTime(1000);
    await updateItem(first, item.id, { name: 'Later' });

    await syncDevices(first, second, first);

    expect(await findItem(first.database, item.id)).toMatchObject({ name: 'Later' });
    expect(await findItem(second.database, item.id)).toMatchObject({ name: 'Later' });
  });

  it('breaks a tie of updatedAt by the higher editId', async () => {
    const { first, second, item } = await createSharedItem();
    const fixEditId = (services: TestServices, editId: string) => ({
      ...services,
      idGenerator: { generateId: () => editId },
    });
    await updateItem(fixEditId(first, 'b'), item.id, { name: 'Higher' });
    await updateItem(fixEditId(second, 'a'), item.id, { name: 'Lower' });

    await syncDevices(first, second, first);

    expect(await findItem(first.database, item.id)).toMatchObject({ name: 'Higher' });
    expect(await findItem(second.database, item.id)).toMatchObject({ name: 'Higher' });
  });
});

describe('rule 2', () => {
  it('keeps an edit from a device whose clock is behind', async () => {
    const { first, second, item } = await createSharedItem();
    second.clock.advanceDays(-10);
    await updateItem(second, item.id, { name: 'Crate' });

    await syncDevices(second, first);

    expect(await findItem(first.database, item.id)).toMatchObject({ name: 'Crate' });
  });
});

describe('rule 3', () => {
  it('keeps both an edit and a later sighting from another device', async () => {
    const { first, second, item } = await createSharedItem();
    await updateItem(first, item.id, { name: 'Crate' });
    second.clock.advanceDays(1);
    await markItemSeen(second, item.id);

    await syncDevices(second, first, second);

    const expectedFields = { name: 'Crate', lastSeenAt: second.clock.getTime() };
    expect(await findItem(first.database, item.id)).toMatchObject(expectedFields);
    expect(await findItem(second.database, item.id)).toMatchObject(expectedFields);
  });
});

describe('rule 4', () => {
  it('creates a tag on the other device', async () => {
    const { first, second, item } = await createSharedItem();
    await addTagsToItems(first, [item.id], ['Été']);

    await syncDevices(first, second);

    expect(await listTags(second.database)).toMatchObject([{ name: 'Été', itemCount: 1 }]);
  });
});

describe('rule 6', () => {
  it('keeps a later edit that reaches the cloud between pull and push', async () => {
    const { first, second, item } = await createSharedItem();
    await updateItem(first, item.id, { name: 'Earlier' });
    second.clock.advanceTime(1000);
    await updateItem(second, item.id, { name: 'Later' });
    runDuringNextCall(first, 'push', () => syncDevices(second));

    await syncDevices(first, first);

    expect(await findItem(first.database, item.id)).toMatchObject({ name: 'Later' });
  });
});

describe('rule 8', () => {
  it('moves the lowest id of a cycle to the top level on both devices', async () => {
    const { first, second, box } = await createCycle();

    const expectedPlacement = { effectiveParentId: null, repairReason: 'cycle' };
    expect(await findItem(first.database, box.id)).toMatchObject(expectedPlacement);
    expect(await findItem(second.database, box.id)).toMatchObject(expectedPlacement);
  });

  it('does not push a repair', async () => {
    const { first, box, drawer } = await createCycle();

    expect(await findItem(first.database, box.id)).toMatchObject({ parentId: drawer.id });
    expect(first.syncStore.calls.at(-1)).toEqual({ method: 'pull' });
    expect(await countDirtyItems(first.database)).toBe(0);
  });

  it('leaves a repaired item at the top level when a move ends the cycle', async () => {
    const { first, second, box, drawer } = await createCycle();
    await moveItems(first, [drawer.id], null);

    await syncDevices(first, second);

    expect(await findItem(second.database, box.id)).toMatchObject({
      effectiveParentId: null,
      repairReason: null,
    });
  });

  it('flags an item whose parent another device deleted', async () => {
    const { first, second, item: box } = await createSharedItem();
    await deleteItems(first, [box.id], 'includeChildren');
    const socks = await insertItem(second, { parentId: box.id });

    await syncDevices(first, second, first);

    expect(await findItem(first.database, socks.id)).toMatchObject({
      deletedAt: null,
      effectiveParentId: null,
      repairReason: 'invalidParent',
    });
  });

  it('places a child that arrives a page before its parent', async () => {
    const [first, second] = await createDevicePair();
    const socks = await insertItem(first);
    const box = await insertItem(first);
    await moveItems(first, [socks.id], box.id);
    second.syncStore.setPageSize(1);

    await syncDevices(first, second);

    expect(await findItem(second.database, socks.id)).toMatchObject({
      effectiveParentId: box.id,
      repairReason: null,
    });
  });
});

describe('rule 14', () => {
  it('pushes a restored record with its original timestamp', async () => {
    const [first, second] = await createDevicePair();
    const [exporter] = await createDevicePair();
    const item = await insertItem(exporter, { name: 'Box' });
    first.clock.advanceDays(5);
    await first.database.runTransaction((transaction) =>
      mergeItemRecords(transaction, [item], 'backup'),
    );

    await syncDevices(first, second);

    expect(await findItem(second.database, item.id)).toEqual(item);
  });
});

it('keeps a pulled field when an open form then saves another field', async () => {
  const { first, second, item } = await createSharedItem();
  await updateItem(second, item.id, { note: 'Top shelf' });
  await syncDevices(second, first);
  await updateItem(first, item.id, { name: 'Crate' });

  await syncDevices(first, second);

  expect(await findItem(second.database, item.id)).toMatchObject({
    name: 'Crate',
    note: 'Top shelf',
  });
});
