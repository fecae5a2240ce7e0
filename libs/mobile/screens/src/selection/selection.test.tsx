import {
  applyRemoteEdit,
  insertManyItems,
  insertNestedItems,
  listChildNames,
  searchNames,
} from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { completeAnimations, pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { act, screen } from '@testing-library/react-native';

let services, box;

beforeEach(async () => {
  services = await createTestServices();
  [box] = await insertNestedItems(services, ['Box', 'Bag', 'Socks']);
  await insertItem(services, { name: 'Mug', tagNames: ['kitchen'] });
});

async function selectOnHome(name) {
  const user = await renderApp(services);
  await user.longPress(await screen.findByRole('button', { name }));
  return user;
}

it('counts the tiles that are toggled', async () => {
  const user = await selectOnHome('Mug');

  await user.press(screen.getByRole('checkbox', { name: /^Box/ }));

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('includes items that are not loaded in Select all', async () => {
  await insertManyItems(services, box, 149);
  const user = await renderApp(services);
  await pressButtons(user, /^Box/, 'Select');

  await pressButtons(user, 'Select all');

  expect(await screen.findByText('150 selected')).toBeOnTheScreen();
});

it('adds a tag to the selection', async () => {
  const user = await selectOnHome(/^Box/);
  await pressButtons(user, 'Add tag');

  await user.paste(await screen.findByLabelText('Tag'), 'attic');
  await pressButtons(user, 'Create “attic”');

  await screen.findByText('1 item is tagged “attic”');
  expect(await searchNames(services, 'attic')).toEqual(['Box']);
});

it('removes a tag from the selection', async () => {
  const user = await selectOnHome('Mug');
  await pressButtons(user, 'Remove tag');

  await pressButtons(user, 'Remove tag kitchen');

  await screen.findByText('Removed “kitchen” from 1 item');
  expect(await searchNames(services, 'kitchen')).toEqual([]);
});

it.each([
  ['Move them to the top level', ['Bag', 'Mug']],
  ['Delete all 3 items', ['Mug']],
  ['Cancel', ['Box', 'Mug']],
])('answering "%s" when deleting a container leaves %j', async (answer, expectedNames) => {
  const user = await selectOnHome(/^Box/);
  await pressButtons(user, 'Delete');
  await screen.findByText('There are 2 items inside. What should happen to them?');

  await user.press(screen.getAllByRole('button', { name: answer }).at(-1));
  await completeAnimations();

  expect(await listChildNames(services, null)).toEqual(expectedNames);
});

it('deselects an item that leaves the list', async () => {
  await selectOnHome(/^Box/);

  await act(() => applyRemoteEdit(services, box, { status: 'discarded' }));

  expect(await screen.findByText('0 selected')).toBeOnTheScreen();
});

it('adds comma-separated text as separate tags', async () => {
  const user = await selectOnHome(/^Box/);
  await pressButtons(user, 'Add tag');

  await user.paste(screen.getByLabelText('Tag'), 'winter, wool');
  await pressButtons(user, 'Create “winter, wool”');

  expect(await searchNames(services, '', { tagIds: ['winter', 'wool'] })).toEqual(['Box']);
});
