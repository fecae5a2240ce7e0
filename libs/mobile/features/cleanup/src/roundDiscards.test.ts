import { ALL_ROWS, listDiscardedItems } from '@snipstow/database';
import { insertNestedItems, listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, type TestServices } from '@snipstow/dev/testing';
import type { Item } from '@snipstow/domain';
import { discardItem, restoreDiscardedItems } from '@snipstow/feature-items';
import { reviewItem } from './reviews';
import { deleteRoundDiscards } from './roundDiscards';

let services: TestServices;
let box: Item;
let socks: Item;

beforeEach(async () => {
  services = await createTestServices();
  [box, socks] = (await insertNestedItems(services, ['Box', 'Socks'])) as [Item, Item];
});

function discardBox() {
  return reviewItem(services, box.id, { action: 'discard', childPolicy: 'includeChildren' });
}

it('deletes a discarded container with its discarded contents', async () => {
  const review = await discardBox();

  const deletedCount = await deleteRoundDiscards(services, [review]);

  expect(deletedCount).toBe(2);
  expect(await listDiscardedItems(services.database, ALL_ROWS)).toEqual([]);
});

it('keeps a child that was discarded before the round', async () => {
  await discardItem(services, socks.id, 'includeChildren');
  const review = await discardBox();

  await deleteRoundDiscards(services, [review]);

  expect(await listDiscardedItems(services.database, ALL_ROWS)).toMatchObject([{ name: 'Socks' }]);
});

it('keeps an item that was restored during the round', async () => {
  const review = await discardBox();
  await restoreDiscardedItems(services, [socks.id]);

  await deleteRoundDiscards(services, [review]);

  expect(await listChildNames(services, null)).toEqual(['Socks']);
});
