import { insertNestedItems, listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import {
  advanceTimers,
  completeAnimations,
  pressButtons,
  pressControl,
  renderApp,
} from '@snipstow/dev/testing/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';

let services, user, shelf;

beforeEach(async () => {
  services = await createTestServices();
  [shelf] = await insertNestedItems(services, ['Shelf', 'Vase']);
  await insertItem(services, { name: 'Mug' });
  user = await renderApp(services);
  await pressButtons(user, 'Mug', 'Move');
});

async function moveToRecentShelf() {
  await user.press(await screen.findByRole('button', { name: 'Recent: Shelf' }));
  await screen.findByText('Moved 1 item');
}

it('moves with one tap on a recent destination', async () => {
  await moveToRecentShelf();

  expect(await listChildNames(services, shelf.id)).toEqual(['Mug', 'Vase']);
});

it('moves into a container that the picker creates', async () => {
  await pressButtons(user, 'New container');
  await user.paste(screen.getByLabelText('Container name'), 'Crate');

  await pressButtons(user, 'Create');

  expect(await screen.findByRole('link', { name: 'Go to Crate' })).toBeOnTheScreen();
});

it('undoes from the snackbar after the screen has closed', async () => {
  await moveToRecentShelf();
  await pressButtons(user, 'Back');

  await pressButtons(user, 'Undo');

  expect(await screen.findByText('1 of 1 restored')).toBeOnTheScreen();
});

it.each([
  [9_000, 1],
  [10_000, 0],
])('after %i ms shows %i Undo buttons', async (elapsedMs, expectedCount) => {
  await moveToRecentShelf();

  await advanceTimers(elapsedMs);

  expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedCount);
});

it('disables a batch in the history once it is undone', async () => {
  await moveToRecentShelf();
  await pressButtons(user, 'Undo', 'Back');

  await pressButtons(user, 'Move history');

  expect(await screen.findByRole('button', { name: 'Undo 1 item to Shelf' })).toBeDisabled();
});

it('creates a container inside the empty container that is selected', async () => {
  await act(() => insertItem(services, { name: 'Cellar' }));
  await pressControl(user, 'Cellar, Empty', 'radio');

  await pressButtons(user, 'New container');

  expect(screen.getByText('Goes inside Cellar')).toBeOnTheScreen();
});

it('undoes once on a double tap in the history', async () => {
  await moveToRecentShelf();
  await pressButtons(user, 'Back', 'Move history');
  const undoButton = screen.getByRole('button', { name: 'Undo 1 item to Shelf' });

  fireEvent.press(undoButton);
  fireEvent.press(undoButton);
  await completeAnimations();

  expect(screen.getByText('1 of 1 restored')).toBeOnTheScreen();
});
