import { findItem } from '@snipstow/database';
import { insertRepairedItem, insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { applyRemoteEdit, listChildNames } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem, type TestServices } from '@snipstow/dev/testing';
import {
  completeAnimations,
  openTab,
  pressButtons,
  renderApp,
} from '@snipstow/dev/testing/screens';
import type { Item } from '@snipstow/domain';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

let services: TestServices;
let shelf: Item;
let sunscreen: Item;
let lamp: Item;

beforeEach(async () => {
  services = await createTestServices();
  shelf = await insertItem(services, { name: 'Shelf' });
  sunscreen = await insertUnseenItem(services, 90, {
    name: 'Sunscreen',
    parentId: shelf.id,
    expiryDate: '2026-05-31',
  });
  lamp = await insertUnseenItem(services, 60, { name: 'Lamp' });
  await insertUnseenItem(services, 30, { name: 'Tent' });
});

async function renderCleanup() {
  const user = await renderApp(services);
  await openTab(user, 'Cleanup');
  return user;
}

/** Returns the top card's name and position, as in "Lamp, 2 of 3". */
function describeTopCard() {
  const texts = [screen.getAllByRole('heading').at(-1), screen.getByText(/^\d+ of \d+$/)];
  return texts.map((text) => text?.props.children).join(', ');
}

async function editRemotely(item: Item, changes: Partial<Item>) {
  services.clock.advanceTime(1000);
  await act(() => applyRemoteEdit(services, item, changes));
  await completeAnimations();
}

it('opens from the badge on Home', async () => {
  const user = await renderApp(services);

  await pressButtons(user, '1 needs attention');

  expect(describeTopCard()).toBe('Sunscreen, 1 of 3');
});

it('removes the badge once nothing needs attention', async () => {
  const user = await renderCleanup();

  await pressButtons(user, 'Keep');
  await openTab(user, 'Archive');

  expect(screen.queryByText(/^\d+ needs? attention$/)).toBeNull();
});

describe('a card', () => {
  it('shows the path, the expiry and the last-seen date', async () => {
    await renderCleanup();

    expect(screen.getByText('Shelf')).toBeOnTheScreen();
    expect(screen.getByText('Expired May 31, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Last seen Mar 17, 2026')).toBeOnTheScreen();
  });

  it('names the other reasons for its score', async () => {
    await insertUnseenItem(services, 120, { name: '', isContainer: true });

    await renderCleanup();

    expect(screen.getByText('No name or tags')).toBeOnTheScreen();
    expect(screen.getByText('Nothing inside')).toBeOnTheScreen();
  });

  it('explains a hierarchy repair', async () => {
    await insertRepairedItem(services);

    await renderCleanup();

    expect(screen.getByText(/^Moved to the top level because its container/)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it.each([
    ['keeps after a swipe to the right', 150, 0, 'Lamp, 2 of 3', 'active'],
    ['discards after a swipe to the left', -150, 0, 'Lamp, 2 of 3', 'discarded'],
    ['discards after a short fling to the left', -40, -900, 'Lamp, 2 of 3', 'discarded'],
    ['ignores a short drag', -60, 0, 'Sunscreen, 1 of 3', 'active'],
    ['ignores a fling back toward the center', -150, 3000, 'Sunscreen, 1 of 3', 'active'],
  ])('%s', async (_title, translationX, velocityX, expectedCard, status) => {
    await renderCleanup();

    await act(async () =>
      fireGestureHandler(getByGestureTestId('card-pan-0'), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX },
        { state: State.END, translationX, velocityX },
      ]),
    );
    await completeAnimations();

    expect(describeTopCard()).toBe(expectedCard);
    expect(await findItem(services.database, sunscreen.id)).toMatchObject({ status });
  });

  it('commits a double tap once, with one haptic', async () => {
    const user = await renderCleanup();

    await user.press(screen.getByRole('button', { name: 'Discard' }));
    await pressButtons(user, 'Discard');

    expect(describeTopCard()).toBe('Lamp, 2 of 3');
    expect(services.haptics.playedEffects).toEqual(['impact']);
  });

  it('moves the item to the picked container', async () => {
    const user = await renderCleanup();

    await pressButtons(user, 'Skip', 'Move');
    await user.press(screen.getByRole('radio', { name: /^Shelf/ }));
    await pressButtons(user, 'Move to Shelf');

    expect(await listChildNames(services, shelf.id)).toEqual(['Lamp', 'Sunscreen']);
  });

  it.each([
    ['Move it to the top level', ['Lamp', 'Shelf', 'Socks', 'Tent']],
    ['Discard all 2 items', ['Lamp', 'Shelf', 'Tent']],
    ['Cancel', ['Box', 'Lamp', 'Shelf', 'Tent']],
  ])('asks before discarding a container: %s', async (buttonName, expectedNames) => {
    const box = await insertUnseenItem(services, 120, {
      name: 'Box',
      isContainer: true,
      expiryDate: '2026-01-31',
    });
    await insertItem(services, { name: 'Socks', parentId: box.id });
    const user = await renderCleanup();

    await pressButtons(user, 'Discard', buttonName);

    expect(await listChildNames(services, null)).toEqual(expectedNames);
  });

  it('keeps the card and says why when saving fails', async () => {
    const user = await renderCleanup();
    services.database.setStatementHook((sql) => {
      if (sql === 'COMMIT') throw new Error('database or disk is full');
    });

    await pressButtons(user, 'Discard');

    expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
    expect(describeTopCard()).toBe('Sunscreen, 1 of 3');
  });
});

describe('undo', () => {
  it.each(['Keep', 'Discard', 'Skip'])('brings back the card after %s', async (actionName) => {
    const user = await renderCleanup();
    await pressButtons(user, 'Skip', actionName);

    await pressButtons(user, 'Undo');

    expect(describeTopCard()).toBe('Lamp, 2 of 3');
  });

  it('continues past a move that can no longer be undone', async () => {
    const user = await renderCleanup();
    await pressButtons(user, 'Discard', 'Move');
    await user.press(screen.getByRole('radio', { name: /^Shelf/ }));
    await pressButtons(user, 'Move to Shelf');
    await editRemotely(lamp, { parentId: null });

    await pressButtons(user, 'Undo', 'Undo');

    expect(describeTopCard()).toBe('Sunscreen, 1 of 3');
  });
});

describe('a change elsewhere', () => {
  it.each([
    ['updates a renamed card', { name: 'Desk lamp' }, 'Desk lamp, 2 of 3'],
    ['removes a deleted card', { deletedAt: 1 }, 'Tent, 2 of 2'],
  ])('%s', async (_title, changes, expectedCard) => {
    const user = await renderCleanup();
    await pressButtons(user, 'Skip');

    await editRemotely(lamp, changes);

    expect(describeTopCard()).toBe(expectedCard);
  });

  it('removes a card whose item was seen in another tab', async () => {
    const user = await renderCleanup();
    await pressButtons(user, 'Skip');

    await openTab(user, 'Archive');
    await pressButtons(user, 'Lamp');
    await openTab(user, 'Cleanup');

    expect(describeTopCard()).toBe('Tent, 2 of 2');
  });

  it('closes the picker of a deleted card', async () => {
    const user = await renderCleanup();
    await pressButtons(user, 'Move');

    await editRemotely(sunscreen, { deletedAt: 1 });

    expect(describeTopCard()).toBe('Lamp, 1 of 2');
  });
});
