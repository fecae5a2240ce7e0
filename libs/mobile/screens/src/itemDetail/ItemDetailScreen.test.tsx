import { findItem } from '@snipstow/database';
import { applyRemoteEdit, insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices } from '@snipstow/dev/testing';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { act, screen } from '@testing-library/react-native';

let services, user, closet, box;

beforeEach(async () => {
  services = await createTestServices();
  [closet, box] = await insertNestedItems(services, ['Closet', 'Box']);
  services.clock.advanceDays(21);
  user = await renderApp(services);
  await pressButtons(user, /^Closet/, 'Box');
});

it('invites adding to an empty container', () => {
  expect(screen.getByText("Empty — add what's inside.")).toBeOnTheScreen();
});

it('stores the time of opening as lastSeenAt', async () => {
  expect(await findItem(services.database, box.id)).toMatchObject({
    lastSeenAt: services.clock.getTime(),
  });
});

it('shows the last-seen date from before it was opened', () => {
  expect(screen.getByText('Last seen 3 weeks ago')).toBeOnTheScreen();
});

it('updates the last-seen text on Mark seen', async () => {
  await pressButtons(user, 'Mark seen');

  expect(await screen.findByText('Seen just now')).toBeOnTheScreen();
});

it.each(['Closet', 'Archive'])('opens %s from the breadcrumb', async (name) => {
  await user.press(screen.getByRole('link', { name: `Go to ${name}` }));

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('updates the path when an ancestor is renamed', async () => {
  await act(() => applyRemoteEdit(services, closet, { name: 'Wardrobe' }));

  expect(await screen.findByRole('link', { name: 'Go to Wardrobe' })).toBeOnTheScreen();
});

it('closes when its item is deleted elsewhere', async () => {
  await act(() => applyRemoteEdit(services, box, { deletedAt: 1 }));

  expect(await screen.findByRole('heading', { name: 'Closet' })).toBeOnTheScreen();
});

it('explains why hierarchy repair moved the item', async () => {
  await act(() => applyRemoteEdit(services, closet, { deletedAt: 1 }));

  expect(await screen.findByText(/because its container was removed/)).toBeOnTheScreen();
});
