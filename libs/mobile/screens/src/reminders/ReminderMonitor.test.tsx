import { insertDatedItems, listPendingNotifications } from '@snipstow/dev/testing/expiry';
import { applyRemoteEdit } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem, type TestServices } from '@snipstow/dev/testing';
import {
  advanceTimers,
  completeAnimations,
  pressButtons,
  renderApp,
} from '@snipstow/dev/testing/screens';
import type { Item } from '@snipstow/domain';
import { updateItem } from '@snipstow/feature-items';
import { act, screen } from '@testing-library/react-native';

let services: TestServices;
let item: Item;

beforeEach(async () => {
  services = await createTestServices();
  item = await insertItem(services, { name: 'Aspirin' });
});

async function runInApp(operation: () => unknown) {
  await act(async () => operation());
  await completeAnimations();
}

describe('reconciling', () => {
  it('runs after a remote change', async () => {
    await renderApp(services);

    await runInApp(() => applyRemoteEdit(services, item, { expiryDate: '2026-06-25' }));

    expect(listPendingNotifications(services)).toEqual(['2026-06-18 09:00 Aspirin']);
  });

  it.each([
    ['on foreground', () => runInApp(services.appLifecycle.enterForeground), '2026-06-16T10:00'],
    ['at midnight', () => advanceTimers(16 * 3_600_000), '2026-06-17T00:00'],
  ])('schedules the next reminder %s', async (_title, triggerReconcile, time) => {
    await insertDatedItems(services, '2026-06-16', 51);
    services.clock.setTime(new Date('2026-06-16T08:00'));
    await renderApp(services);
    expect(listPendingNotifications(services).at(-1)).toMatch(/Item 50$/);

    services.clock.setTime(new Date(time));
    await triggerReconcile();

    expect(listPendingNotifications(services).at(-1)).toMatch(/Item 51$/);
  });
});

describe('the permission prompt', () => {
  beforeEach(async () => {
    services.notificationScheduler.setPermission('notDetermined');
    await renderApp(services);
  });

  it('does not show before an expiry date is saved', async () => {
    await runInApp(() => updateItem(services, item.id, { name: 'Ibuprofen' }));

    expect(services.notificationScheduler.countPermissionRequests()).toBe(0);
  });

  it('shows for the first expiry date, whose reminder is then scheduled', async () => {
    await runInApp(() => updateItem(services, item.id, { expiryDate: '2026-06-25' }));

    expect(listPendingNotifications(services)).toEqual(['2026-06-18 09:00 Aspirin']);
  });

  it('shows once, even if more dates are saved before it is answered', async () => {
    const requestSpy = jest
      .spyOn(services.notificationScheduler, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));

    for (const expiryDate of ['2026-06-25', '2026-06-26']) {
      await runInApp(() => updateItem(services, item.id, { expiryDate }));
    }

    expect(requestSpy).toHaveBeenCalledTimes(1);
  });
});

describe('a press', () => {
  function pressNotification(itemId: string | null) {
    return runInApp(() => services.notificationScheduler.pressNotification({ itemId }));
  }

  it('opens the item from a cold start', async () => {
    services.notificationScheduler.pressNotification({ itemId: item.id });

    await renderApp(services);

    expect(screen.getByRole('heading', { name: 'Aspirin' })).toBeOnTheScreen();
  });

  it('opens the item above the Reminders list', async () => {
    const user = await renderApp(services);

    await pressNotification(item.id);
    await pressButtons(user, 'Back');

    expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });

  it('opens the Reminders list for several items, even if that tab shows an item', async () => {
    await renderApp(services);
    await pressNotification(item.id);

    await pressNotification(null);

    expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
  });

  it('says when the item no longer exists', async () => {
    await renderApp(services);

    await pressNotification(services.idGenerator.generateId());

    expect(screen.getByRole('heading', { name: 'This item is gone' })).toBeOnTheScreen();
  });

  it.each([
    ['a full-screen route', 'Edit', 'Cancel'],
    ['a sheet', 'Move', 'Close'],
  ])('waits until %s closes', async (_title, openButtonName, closeButtonName) => {
    const user = await renderApp(services);
    await pressButtons(user, 'Aspirin', openButtonName);

    await pressNotification(null);
    expect(screen.queryByText('No expiry dates yet', { includeHiddenElements: true })).toBeNull();
    await pressButtons(user, closeButtonName);

    expect(screen.getByText('No expiry dates yet')).toBeOnTheScreen();
  });
});
