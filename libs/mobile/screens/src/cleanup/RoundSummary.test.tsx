import { countDiscardedItems } from '@snipstow/database';
import { insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { createTestServices, type TestServices } from '@snipstow/dev/testing';
import { openTab, pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

/** Opens Cleanup with the cards "Item 1" to "Item N", in that order. */
async function renderCleanup(itemCount: number) {
  for (let index = 0; index < itemCount; index++) {
    await insertUnseenItem(services, 300 - index, { name: `Item ${index + 1}` });
  }
  const user = await renderApp(services);
  await openTab(user, 'Cleanup');
  return user;
}

it('says when there is nothing to review', async () => {
  await insertUnseenItem(services, 29);

  await renderCleanup(0);

  expect(screen.getByRole('heading', { name: 'Nothing to review' })).toBeOnTheScreen();
});

it('counts each action', async () => {
  const user = await renderCleanup(4);

  await pressButtons(user, 'Keep', 'Discard', 'Skip', 'Keep');

  expect(screen.getByRole('heading', { name: '4 items reviewed' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^(2 Kept|0 Moved|1 Discarded|1 Skipped)$/)).toHaveLength(4);
});

it('still offers to undo the last card', async () => {
  const user = await renderCleanup(1);

  await pressButtons(user, 'Discard', 'Undo');

  expect(screen.getByRole('heading', { name: 'Item 1' })).toBeOnTheScreen();
});

it('offers a next round after ten cards, without the skipped ones', async () => {
  const user = await renderCleanup(11);
  await pressButtons(user, ...Array(10).fill('Skip'));

  await pressButtons(user, 'Review 1 more');

  expect(screen.getByRole('heading', { name: 'Item 11' })).toBeOnTheScreen();
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

it('offers a skipped item again on the next visit', async () => {
  const user = await renderCleanup(1);
  await pressButtons(user, 'Skip', 'Done');

  await openTab(user, 'Cleanup');

  expect(screen.getByRole('heading', { name: 'Item 1' })).toBeOnTheScreen();
});

describe('with keepDiscarded off', () => {
  it('states that the discarded items will be deleted', async () => {
    const user = await renderCleanup(2);

    await pressButtons(user, 'Discard', 'Discard');

    expect(screen.getByText(/^2 discarded items will be deleted/)).toBeOnTheScreen();
  });

  it.each([
    ['Delete', 0, 'Archive'],
    ['Keep it in Discarded', 1, 'Archive'],
    ['Cancel', 1, 'Cleanup'],
  ])(
    'after "%s", Discarded holds %i and %s is open',
    async (buttonName, expectedCount, tabName) => {
      const user = await renderCleanup(1);

      await pressButtons(user, 'Discard', 'Done', buttonName);

      expect(await countDiscardedItems(services.database)).toBe(expectedCount);
      expect(screen.getByRole('tab', { name: tabName })).toBeSelected();
    },
  );
});

it('with keepDiscarded on, ends without deleting or asking', async () => {
  services.settingsStore.setState({ keepDiscarded: true });
  const user = await renderCleanup(1);

  await pressButtons(user, 'Discard', 'Done');

  expect(await countDiscardedItems(services.database)).toBe(1);
  expect(screen.getByRole('tab', { name: 'Archive' })).toBeSelected();
});
