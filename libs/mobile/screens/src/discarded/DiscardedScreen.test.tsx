import { countActiveItems, countDiscardedItems } from '@snipstow/database';
import { fillArchive, insertNestedItems, listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, insertItemWithImages } from '@snipstow/dev/testing';
import { pressButtons, renderSettings } from '@snipstow/dev/testing/screens';
import { discardItem, PAGE_SIZE } from '@snipstow/feature-items';
import { screen } from '@testing-library/react-native';

const MULTI_PAGE_ITEM_COUNT = 3 * PAGE_SIZE;

let services;
let user;

async function openDiscardedScreen() {
  user = await renderSettings(services);
  await pressButtons(user, /^Discarded/);
}

async function insertDiscardedItems(itemCount) {
  await discardItem(services, await fillArchive(services, itemCount), 'includeChildren');
}

beforeEach(async () => {
  services = await createTestServices();
});

it('points to the "Keep discarded items" setting when empty', async () => {
  await openDiscardedScreen();

  expect(screen.getByText(/^Turn on “Keep discarded items”/)).toBeOnTheScreen();
});

it('restores an item to its container', async () => {
  const [box, socks] = await insertNestedItems(services, ['Box', 'Socks']);
  await discardItem(services, socks.id, 'includeChildren');
  await openDiscardedScreen();

  await pressButtons(user, 'Restore Socks');

  expect(await listChildNames(services, box.id)).toEqual(['Socks']);
});

it("counts a container's contents in the restore message", async () => {
  await insertDiscardedItems(3);
  await openDiscardedScreen();

  await pressButtons(user, 'Restore Attic');

  expect(screen.getByText('Restored 3 items')).toBeOnTheScreen();
});

it.each([
  ['Delete', 0],
  ['Cancel', 2],
])('after "%s" in the delete confirmation has %i image files', async (choice, expectedCount) => {
  const mug = await insertItemWithImages(services, { name: 'Mug' });
  await discardItem(services, mug.id, 'includeChildren');
  await openDiscardedScreen();

  await pressButtons(user, 'Delete Mug', choice);

  expect(services.fileStore.listFilePaths('/data')).toHaveLength(expectedCount);
});

it('restores all items, including unloaded pages', async () => {
  await insertDiscardedItems(MULTI_PAGE_ITEM_COUNT);
  await openDiscardedScreen();

  await pressButtons(user, 'Restore all');

  expect(await countActiveItems(services.database)).toBe(MULTI_PAGE_ITEM_COUNT);
});

it('deletes all items, including unloaded pages', async () => {
  await insertDiscardedItems(MULTI_PAGE_ITEM_COUNT);
  await openDiscardedScreen();

  await pressButtons(user, 'Delete all', 'Delete');

  expect(screen.getByRole('heading', { name: 'Nothing discarded' })).toBeOnTheScreen();
});

it.each([
  [200, 'Restore Item 1', "You've reached 200 items"],
  [199, 'Restore all', 'That would pass 200 items'],
])(
  'at %i items answers "%s" with the upgrade prompt',
  async (itemCount, buttonName, expectedTitle) => {
    await insertDiscardedItems(2);
    await fillArchive(services, itemCount);
    await openDiscardedScreen();

    await pressButtons(user, buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(await countDiscardedItems(services.database)).toBe(2);
  },
);
