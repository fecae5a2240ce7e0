import {
  insertDatedItems,
  listDeliveredTitles,
  listPendingNotifications,
} from '@snipstow/dev/testing/expiry';
import { createFakeNotificationScheduler } from '@snipstow/dev/fakeNotificationScheduler';
import { createTestServices, insertItem, type TestServices } from '@snipstow/dev/testing';
import { setTimeZone } from '@snipstow/dev/testing/timeZone';
import type { Item } from '@snipstow/domain';
import { deleteItems, updateItem } from '@snipstow/feature-items';
import { millisecondsInHour } from 'date-fns/constants';
import { createReminderReconciler } from './reconcileReminders';

let services: TestServices;
let reconcileReminders: () => Promise<void>;
let item: Item;
let alarmDelayHours: number;

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  alarmDelayHours = 0;
  const notificationScheduler = createFakeNotificationScheduler({
    getTime: () => services.clock.getTime() - alarmDelayHours * millisecondsInHour,
  });
  services = await createTestServices({ notificationScheduler });
  reconcileReminders = createReminderReconciler(services);
  item = await insertItem(services, { name: 'Aspirin', expiryDate: '2026-06-25' });
});

function reconcileAt(localTime: string) {
  services.clock.setTime(new Date(localTime));
  return reconcileReminders();
}

describe('an alarm that runs late', () => {
  beforeEach(async () => {
    await reconcileReminders();
    alarmDelayHours = 1;
  });

  it('is left to fire, and fires once', async () => {
    await reconcileAt('2026-06-18T09:30');
    await reconcileAt('2026-06-18T10:30');

    expect(listDeliveredTitles(services)).toEqual(['Aspirin']);
    expect(listPendingNotifications(services)).toEqual([]);
  });

  it('is cancelled when its only item is deleted', async () => {
    await reconcileAt('2026-06-18T09:30');

    await deleteItems(services, [item.id], 'includeChildren');
    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual([]);
  });

  it('counts toward the 50 pending notifications', async () => {
    await insertDatedItems(services, '2026-07-01', 60);

    await reconcileAt('2026-06-18T09:30');

    expect(listPendingNotifications(services)).toHaveLength(50);
  });

  it('is scheduled anew when it has not fired a day later', async () => {
    alarmDelayHours = 1000;

    await reconcileAt('2026-06-18T09:30');
    await reconcileAt('2026-06-19T09:30');

    expect(listPendingNotifications(services)).toEqual(['2026-06-20 09:00 Aspirin']);
  });
});

describe('the permission', () => {
  it.each(['denied', 'notDetermined'] as const)('schedules nothing while %s', async (status) => {
    services.notificationScheduler.setPermission(status);

    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual([]);
  });

  it('once granted again, sends a reminder that was due while it was revoked', async () => {
    await reconcileReminders();
    services.notificationScheduler.setPermission('denied');
    await reconcileAt('2026-06-20T12:00');

    services.notificationScheduler.setPermission('granted');
    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual(['2026-06-21 09:00 Aspirin']);
  });
});

describe('a scheduler error', () => {
  const error = new Error('scheduler unavailable');

  it('is logged instead of thrown', async () => {
    jest.spyOn(services.notificationScheduler, 'scheduleNotification').mockRejectedValue(error);

    await reconcileReminders();

    expect(services.logger.loggedErrors).toMatchObject([{ error }]);
  });

  it('does not make the reminder count as delivered', async () => {
    jest.spyOn(services.notificationScheduler, 'scheduleNotification').mockRejectedValueOnce(error);
    await reconcileReminders();

    await reconcileAt('2026-06-20T12:00');

    expect(listPendingNotifications(services)).toEqual(['2026-06-21 09:00 Aspirin']);
  });

  it.each([
    'getPermission',
    'listPendingIds',
    'cancelNotification',
    'scheduleNotification',
  ] as const)('in %s is repaired by the next call', async (method) => {
    await reconcileReminders();
    await updateItem(services, item.id, { reminderLeadDays: 0 });
    jest.spyOn(services.notificationScheduler, method).mockRejectedValueOnce(error);
    await reconcileReminders();

    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual(['2026-06-25 09:00 Aspirin']);
  });
});

describe('a lost alarm', () => {
  beforeEach(() => reconcileReminders());

  it('is restored when its id is no longer pending', async () => {
    const [id] = await services.notificationScheduler.listPendingIds();
    await services.notificationScheduler.cancelNotification(id!);

    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual(['2026-06-18 09:00 Aspirin']);
  });

  it('is restored at launch even if its id is still pending', async () => {
    const scheduleSpy = jest.spyOn(services.notificationScheduler, 'scheduleNotification');

    await createReminderReconciler(services)();

    expect(scheduleSpy.mock.calls).toMatchObject([[{ title: 'Aspirin' }]]);
  });
});

describe('after travel from Berlin', () => {
  beforeEach(() => reconcileReminders());

  it.each([
    ['Pacific/Honolulu', '2026-06-18T09:00-10:00'],
    ['Pacific/Auckland', '2026-06-18T09:00+12:00'],
  ])('moves the reminder to 09:00 in %s', async (timeZone, expectedTime) => {
    setTimeZone(timeZone);

    await reconcileReminders();

    const fireAt = Date.parse(expectedTime);
    expect(services.notificationScheduler.listPending()).toMatchObject([{ fireAt }]);
  });

  it('does not repeat a reminder that iOS fired at the earlier 09:00 of Auckland', async () => {
    setTimeZone('Pacific/Auckland');
    alarmDelayHours = -10;

    await reconcileAt('2026-06-18T10:00');

    expect(listPendingNotifications(services)).toEqual([]);
  });
});
