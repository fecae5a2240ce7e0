import { findItem, listRecentDestinations } from '@snipstow/database';
import {
  applyRemoteEdit,
  createLevelNames,
  insertManyItems,
  insertNestedItems,
  listChildNames,
} from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { moveItems } from './moveItems';
import { deleteItems } from './removeItems';

let services, shelf, box, socks;

beforeEach(async () => {
  services = await createTestServices();
  shelf = await insertItem(services, { name: 'Shelf' });
  [box, socks] = await insertNestedItems(services, ['Box', 'Socks']);
});

it('keeps a selected descendant inside its selected container', async () => {
  await moveItems(services, [socks.id, box.id], shelf.id);

  expect(await listChildNames(services, shelf.id)).toEqual(['Box']);
  expect(await listChildNames(services, box.id)).toEqual(['Socks']);
});

it('writes no entry for an item that is already at the destination', async () => {
  expect(await moveItems(services, [socks.id, shelf.id], box.id)).toMatchObject({ itemCount: 1 });
});

it('moves nothing when one item would create a cycle', async () => {
  await expect(moveItems(services, [shelf.id, box.id], socks.id)).rejects.toMatchObject({
    code: 'cycle',
  });

  expect(await listChildNames(services, null)).toEqual(['Box', 'Shelf']);
});

it("counts a container's contents toward the maximum depth", async () => {
  const levels = await insertNestedItems(services, createLevelNames(11));

  await expect(moveItems(services, [box.id], levels.at(-1).id)).rejects.toMatchObject({
    code: 'maxDepthExceeded',
  });
});

it('rejects a deleted destination', async () => {
  await deleteItems(services, [shelf.id], 'includeChildren');

  await expect(moveItems(services, [box.id], shelf.id)).rejects.toMatchObject({
    code: 'destinationUnavailable',
  });
});

it('moves 5,000 items in one batch', async () => {
  const itemIds = await insertManyItems(services, box, 5000);

  await moveItems(services, itemIds, shelf.id);

  expect(await findItem(services.database, shelf.id)).toMatchObject({ childCount: 5000 });
});

it('makes the destination the most recent one', async () => {
  await moveItems(services, [box.id], shelf.id);

  const [firstDestination] = await listRecentDestinations(services.database);

  expect(firstDestination.name).toBe('Shelf');
});

it('clears the repair flag of an item that is kept at the top level', async () => {
  await applyRemoteEdit(services, box, { deletedAt: 1 });

  await moveItems(services, [socks.id], null);

  expect(await findItem(services.database, socks.id)).toMatchObject({
    parentId: null,
    repairReason: null,
  });
});

it('leaves a repaired item at the top level when another move breaks its cycle', async () => {
  await applyRemoteEdit(services, box, { parentId: socks.id });

  await moveItems(services, [socks.id], shelf.id);

  expect(await listChildNames(services, null)).toEqual(['Box', 'Shelf']);
});
