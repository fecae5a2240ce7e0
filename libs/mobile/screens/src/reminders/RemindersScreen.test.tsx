import { insertDatedItems, listPendingNotifications } from '@snipstow/dev/testing/expiry';
import { createTestServices, insertItem, type TestServices } from '@snipstow/dev/testing';
import {
  completeAnimations,
  openTab,
  pressButtons,
  renderApp,
} from '@snipstow/dev/testing/screens';
import { act, screen } from '@testing-library/react-native';

const BANNER_TEXT = 'Notifications are off, so dates only show here.';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderReminders() {
  const user = await renderApp(services);
  await openTab(user, 'Reminders');
  return user;
}

it('lists the dates under expired, expiring soon and later', async () => {
  await insertDatedItems(services, '2026-06-13', 4);

  await renderReminders();

  expect(screen.getAllByText(/ · |^Jun /).map((text) => text.props.children)).toEqual([
    'Expired · 2',
    'Jun 13',
    'Jun 14',
    'Expiring soon · 1',
    'Jun 15',
    'Later · 1',
    'Jun 16',
  ]);
});

it('counts the items beyond the loaded page', async () => {
  await insertDatedItems(services, '2026-07-01', 300);

  await renderReminders();

  expect(screen.getByRole('heading', { name: 'Later · 300' })).toBeOnTheScreen();
});

it('opens the item of a row', async () => {
  await insertDatedItems(services, '2026-06-15', 1);
  const user = await renderReminders();

  await pressButtons(user, 'Item 1, Expires today, Cabinet');

  expect(screen.getByRole('heading', { name: 'Item 1' })).toBeOnTheScreen();
});

it('shows the empty state while no item has a date', async () => {
  await insertItem(services, { name: 'Undated' });

  await renderReminders();

  expect(screen.getByRole('heading', { name: 'No expiry dates yet' })).toBeOnTheScreen();
});

describe('the permission banner', () => {
  beforeEach(() => insertItem(services, { name: 'Aspirin', expiryDate: '2026-06-25' }));

  it('asks for the permission, then schedules the reminders', async () => {
    services.notificationScheduler.setPermission('notDetermined');
    const user = await renderReminders();

    await pressButtons(user, 'Turn on');

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
    expect(listPendingNotifications(services)).toEqual(['2026-06-18 09:00 Aspirin']);
  });

  it('opens the system settings after a denial', async () => {
    services.notificationScheduler.setPermission('denied');
    const user = await renderReminders();

    await pressButtons(user, 'Turn on');

    expect(services.systemSettings.countOpenRequests()).toBe(1);
  });

  it('appears when the permission was revoked in the background', async () => {
    await renderReminders();

    services.notificationScheduler.setPermission('denied');
    await act(async () => services.appLifecycle.enterForeground());
    await completeAnimations();

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});
