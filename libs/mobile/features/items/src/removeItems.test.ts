import { countActiveItems, findItem } from '@snipstow/database';
import { insertManyItems, insertNestedItems, listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, grantPremium, insertItemWithImages } from '@snipstow/dev/testing';
import { deleteItems, discardItem } from './removeItems';
import { restoreDiscardedItems, undoDiscard } from './restoreItems';

let services, closet, drawer, box;

beforeEach(async () => {
  services = await createTestServices();
  [closet, drawer, box] = await insertNestedItems(services, ['Closet', 'Drawer', 'Box', 'Socks']);
});

describe('deleteItems', () => {
  it('leaves a tombstone without the name', async () => {
    await deleteItems(services, [box.id], 'includeChildren');

    expect(await findItem(services.database, box.id)).toMatchObject({
      name: '',
      deletedAt: services.clock.getTime(),
    });
  });

  it('deletes all descendants with includeChildren', async () => {
    await deleteItems(services, [drawer.id], 'includeChildren');

    expect(await countActiveItems(services.database)).toBe(1);
  });

  it('moves children to the nearest ancestor that remains', async () => {
    await deleteItems(services, [drawer.id, box.id], 'moveChildrenToParent');

    expect(await listChildNames(services, closet.id)).toEqual(['Socks']);
  });

  it.each([
    [false, 0],
    [true, 2],
  ])('with isSyncEnabled %s leaves %i image files', async (isSyncEnabled, expectedFileCount) => {
    grantPremium(services);
    services.settingsStore.setState({ isSyncEnabled });
    const item = await insertItemWithImages(services);

    await deleteItems(services, [item.id], 'includeChildren');

    expect(services.fileStore.listFilePaths('/data')).toHaveLength(expectedFileCount);
  });
});

describe('restoreDiscardedItems', () => {
  it('restores a container with its contents to its old parent', async () => {
    await discardItem(services, box.id, 'includeChildren');

    await restoreDiscardedItems(services, [box.id]);

    expect(await findItem(services.database, box.id)).toMatchObject({
      effectiveParentId: drawer.id,
      childCount: 1,
    });
  });

  it('restores an item to the top level when its parent is still discarded', async () => {
    await discardItem(services, drawer.id, 'includeChildren');

    await restoreDiscardedItems(services, [box.id]);

    expect(await findItem(services.database, box.id)).toMatchObject({
      status: 'active',
      parentId: null,
      repairReason: null,
    });
  });

  it('refuses to exceed the free limit', async () => {
    await discardItem(services, box.id, 'includeChildren');
    await insertManyItems(services, closet, 197);

    await expect(restoreDiscardedItems(services, [box.id])).rejects.toMatchObject({
      code: 'itemLimitReached',
    });
  });
});

describe('undoDiscard', () => {
  it('works above the free limit', async () => {
    await insertManyItems(services, closet, 200);
    const removal = await discardItem(services, box.id, 'includeChildren');

    await services.database.runTransaction((transaction) =>
      undoDiscard(services, transaction, removal),
    );

    expect(await listChildNames(services, drawer.id)).toEqual(['Box']);
  });

  it.each(['includeChildren', 'moveChildrenToParent'])(
    'restores the hierarchy after %s',
    async (childPolicy) => {
      const removal = await discardItem(services, drawer.id, childPolicy);

      await services.database.runTransaction((transaction) =>
        undoDiscard(services, transaction, removal),
      );

      expect(await listChildNames(services, closet.id)).toEqual(['Drawer']);
      expect(await listChildNames(services, drawer.id)).toEqual(['Box']);
    },
  );
});
