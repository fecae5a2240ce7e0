import {
  createLevelNames,
  insertManyItems,
  insertNestedItems,
  listChildNames,
} from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { listMoveHistory, undoMoveBatch } from './moveHistory';
import { moveItems } from './moveItems';
import { deleteItems } from './removeItems';

let services, shelf, box, socks, bag, hat, batch;

beforeEach(async () => {
  services = await createTestServices();
  shelf = await insertItem(services, { name: 'Shelf' });
  [box, socks] = await insertNestedItems(services, ['Box', 'Socks']);
  [bag, hat] = await insertNestedItems(services, ['Bag', 'Hat']);
  batch = await moveItems(services, [socks.id, hat.id], shelf.id);
});

describe('undoMoveBatch', () => {
  it('returns each item to its own source', async () => {
    await undoMoveBatch(services, batch.id);

    expect(await listChildNames(services, box.id)).toEqual(['Socks']);
    expect(await listChildNames(services, bag.id)).toEqual(['Hat']);
  });

  it.each([
    ['whose source is deleted', () => deleteItems(services, [box.id], 'moveChildrenToParent')],
    ['whose item is deleted', () => deleteItems(services, [socks.id], 'moveChildrenToParent')],
    ['whose item was moved again', () => moveItems(services, [socks.id], null)],
    ['whose source is now inside the item', () => moveItems(services, [box.id], socks.id)],
  ])('skips an entry %s', async (_description, changeArchive) => {
    await changeArchive();

    expect(await undoMoveBatch(services, batch.id)).toEqual({ restoredCount: 1, totalCount: 2 });
  });

  it('skips an entry that would form a cycle with an earlier entry', async () => {
    await moveItems(services, [box.id], hat.id);
    await moveItems(services, [bag.id], socks.id);

    expect(await undoMoveBatch(services, batch.id)).toEqual({ restoredCount: 1, totalCount: 2 });
  });

  it('skips an entry that an earlier entry made too tall', async () => {
    const levels = await insertNestedItems(services, createLevelNames(9));
    await moveItems(services, [bag.id], levels.at(-1).id);
    await moveItems(services, [box.id], hat.id);

    expect(await undoMoveBatch(services, batch.id)).toEqual({ restoredCount: 1, totalCount: 2 });
  });

  it('skips a moved item when the destination has far more children than the batch', async () => {
    await insertManyItems(services, shelf, 100);
    await moveItems(services, [socks.id], null);

    expect(await undoMoveBatch(services, batch.id)).toEqual({ restoredCount: 1, totalCount: 2 });
  });

  it('rejects a batch that is already undone', async () => {
    await undoMoveBatch(services, batch.id);

    await expect(undoMoveBatch(services, batch.id)).rejects.toMatchObject({
      code: 'batchUnavailable',
    });
  });
});

describe('listMoveHistory', () => {
  it.each([
    ['available', () => deleteItems(services, [box.id], 'includeChildren')],
    ['undone', () => undoMoveBatch(services, batch.id)],
    ['itemsUnavailable', () => deleteItems(services, [shelf.id], 'includeChildren')],
    ['sourcesUnavailable', () => deleteItems(services, [box.id, bag.id], 'includeChildren')],
  ])('reports the undo state %s', async (undoState, changeArchive) => {
    await changeArchive();

    expect(await listMoveHistory(services.database)).toMatchObject([{ undoState }]);
  });

  it('reports the undo state of each batch that moved the same item', async () => {
    await moveItems(services, [socks.id], bag.id);
    await moveItems(services, [socks.id], shelf.id);
    await deleteItems(services, [bag.id], 'includeChildren');

    const history = await listMoveHistory(services.database);

    expect(history.map(({ undoState }) => undoState)).toEqual([
      'sourcesUnavailable',
      'itemsUnavailable',
      'available',
    ]);
  });

  it('keeps the last 20 batches, newest first', async () => {
    const expectedIds = [];
    for (let index = 0; index < 20; index++) {
      const { id } = await moveItems(services, [socks.id], index % 2 === 0 ? box.id : bag.id);
      expectedIds.unshift(id);
    }

    const history = await listMoveHistory(services.database);

    expect(history.map(({ id }) => id)).toEqual(expectedIds);
  });
});
