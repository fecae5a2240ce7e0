import { listPendingNotifications } from '@snipstow/dev/testing/expiry';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import {
  completeAnimations,
  openTab,
  pressButtons,
  renderApp,
} from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

/** Opens the sheet for "Cabinet", which holds "Aspirin", "Plasters" and a full "Pouch". */
async function renderDateEntry() {
  const services = await createTestServices();
  const { id: parentId } = await insertItem(services, { name: 'Cabinet' });
  const pouch = await insertItem(services, { name: 'Pouch', parentId });
  await insertItem(services, { name: 'Tweezers', parentId: pouch.id });
  await insertItem(services, { name: 'Aspirin', parentId, reminderLeadDays: 0 });
  await insertItem(services, { name: 'Plasters', parentId, reminderLeadDays: 0 });
  const user = await renderApp(services);
  await openTab(user, 'Reminders');
  await pressButtons(user, 'Add dates');
  await user.press(screen.getByRole('radio', { name: /^Cabinet/ }));
  await pressButtons(user, 'Choose Cabinet');

  async function pickMonth(monthName: string, year: string) {
    await user.press(screen.getByRole('radio', { name: monthName }));
    await user.press(screen.getByRole('radio', { name: year }));
    await completeAnimations();
  }
  return { services, user, pickMonth };
}

it('dates one item after another with two taps each', async () => {
  const { services, pickMonth } = await renderDateEntry();

  await pickMonth('February', '2028');
  await pickMonth('April', '2029');

  expect(listPendingNotifications(services)).toEqual([
    '2028-02-29 09:00 Aspirin',
    '2029-04-30 09:00 Plasters',
  ]);
});

it('finishes when every item is dated or skipped', async () => {
  const { user, pickMonth } = await renderDateEntry();

  await pressButtons(user, 'Skip');
  await pickMonth('April', '2029');

  expect(screen.getByRole('heading', { name: "That's everything in here" })).toBeOnTheScreen();
});

it('removes the last date on Undo, and offers that item again', async () => {
  const { services, user, pickMonth } = await renderDateEntry();
  await pickMonth('February', '2028');

  await pressButtons(user, 'Undo');

  expect(listPendingNotifications(services)).toEqual([]);
  expect(screen.getByRole('heading', { name: 'Aspirin' })).toBeOnTheScreen();
});

it('stays on the item and says why when saving fails', async () => {
  const { services, pickMonth } = await renderDateEntry();
  services.database.setStatementHook((sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  });

  await pickMonth('February', '2028');

  expect(screen.getByText(/^Your phone is out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Aspirin' })).toBeOnTheScreen();
});
