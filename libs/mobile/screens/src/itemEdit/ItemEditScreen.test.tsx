import { findItem } from '@snipstow/database';
import { applyRemoteEdit, insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { act, screen } from '@testing-library/react-native';

let services, user, socks;

beforeEach(async () => {
  services = await createTestServices();
  [, socks] = await insertNestedItems(services, ['Box', 'Socks']);
  await insertItem(services, { name: 'Shelf', tagNames: ['Été'] });
  user = await renderApp(services);
  await pressButtons(user, /^Box/, 'Socks', 'Edit');
});

async function saveAndReadItem() {
  await pressButtons(user, 'Save');
  return findItem(services.database, socks.id);
}

it("returns to the parent's view with the change", async () => {
  await user.paste(screen.getByLabelText('Name'), 'Wool socks');

  await saveAndReadItem();

  expect(screen.getByRole('heading', { name: 'Box' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wool socks' })).toBeOnTheScreen();
});

it('completes an existing tag from text without accents', async () => {
  await user.paste(screen.getByLabelText('Tags'), 'ete');

  await pressButtons(user, 'Add tag Été');

  expect(await saveAndReadItem()).toMatchObject({ tagNames: ['Été'] });
});

it('saves pasted tags, including the last one that is still text', async () => {
  await user.paste(screen.getByLabelText('Tags'), 'wool, winter,, Wool, kids');

  expect(await saveAndReadItem()).toMatchObject({ tagNames: ['wool', 'winter', 'kids'] });
});

it('offers Undo after a change of location', async () => {
  await pressButtons(user, 'Location, Box');
  await user.press(await screen.findByRole('link', { name: 'Go to Archive' }));
  await pressButtons(user, 'Choose the top level');

  await saveAndReadItem();

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('refuses a name over the limit and gives the count', async () => {
  await user.paste(screen.getByLabelText('Name'), 'x'.repeat(81));

  expect(await saveAndReadItem()).toMatchObject({ name: 'Socks' });
  expect(screen.getByText('Too long: 81 of 80 characters')).toBeOnTheScreen();
});

it('keeps the input and names the cause when the disk is full', async () => {
  await user.paste(screen.getByLabelText('Name'), 'Wool socks');
  services.database.setStatementHook((sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  });

  await saveAndReadItem();

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wool socks');
});

it('keeps a field that another device changed during editing', async () => {
  await user.paste(screen.getByLabelText('Name'), 'Wool socks');

  await act(() => applyRemoteEdit(services, socks, { note: 'Size 42' }));

  expect(await saveAndReadItem()).toMatchObject({ name: 'Wool socks', note: 'Size 42' });
});

it('leaves an unchanged form without a question', async () => {
  await pressButtons(user, 'Cancel');

  expect(await screen.findByRole('heading', { name: 'Socks' })).toBeOnTheScreen();
});

it.each([
  ['Keep editing', 'Edit item'],
  ['Leave', 'Socks'],
])('answering "%s" when leaving a changed form shows %s', async (answer, expectedHeading) => {
  await user.paste(screen.getByLabelText('Name'), 'Wool socks');
  await pressButtons(user, 'Cancel');

  await pressButtons(user, answer);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
