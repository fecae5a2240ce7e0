import {
  insertDatedItems,
  listDeliveredTitles,
  listPendingNotifications,
} from '@snipstow/dev/testing/expiry';
import { createTestServices, insertItem, type TestServices } from '@snipstow/dev/testing';
import { getReminderTime, type Item } from '@snipstow/domain';
import {
  deleteItems,
  discardItem,
  markItemSeen,
  restoreDiscardedItems,
  updateItem,
} from '@snipstow/feature-items';
import { createReminderReconciler } from './reconcileReminders';

let services: TestServices;
let reconcileReminders: () => Promise<void>;

beforeEach(async () => {
  services = await createTestServices();
  reconcileReminders = createReminderReconciler(services);
});

it.each([
  ['2026-06-25', 7],
  ['2026-06-25', 0],
  ['2026-06-22', 7],
  ['2028-02-29', 90],
  ['2020-01-31', 7],
])(
  'schedules %s with %i lead days at the time that the form shows',
  async (expiryDate, leadDays) => {
    await insertItem(services, { expiryDate, reminderLeadDays: leadDays });

    await reconcileReminders();

    const fireAt = getReminderTime(expiryDate, leadDays, services.clock.getTime());
    expect(services.notificationScheduler.listPending()).toMatchObject([{ fireAt }]);
  },
);

it('notifies once for an expired item that is edited daily for 30 days', async () => {
  const item = await insertItem(services, { expiryDate: '2026-01-31' });

  for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
    await updateItem(services, item.id, { name: `Edit ${dayIndex}` });
    await reconcileReminders();
    services.clock.advanceDays(1);
  }

  expect(listDeliveredTitles(services)).toEqual(['Edit 0']);
});

describe('with a reminder for June 18', () => {
  let item: Item;

  beforeEach(async () => {
    item = await insertItem(services, { name: 'Aspirin', expiryDate: '2026-06-25' });
    await reconcileReminders();
  });

  it.each([
    [{ expiryDate: '2026-07-08' }, ['2026-07-01 09:00 Aspirin']],
    [{ reminderLeadDays: 1 }, ['2026-06-24 09:00 Aspirin']],
    [{ name: 'Ibuprofen' }, ['2026-06-18 09:00 Ibuprofen']],
    [{ expiryDate: null }, []],
  ])('follows the edit %j', async (update, expectedNotifications) => {
    await updateItem(services, item.id, update);

    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual(expectedNotifications);
  });

  it.each([
    ['deleted', () => deleteItems(services, [item.id], 'includeChildren')],
    ['discarded', () => discardItem(services, item.id, 'includeChildren')],
  ])('cancels it when the item is %s', async (_title, removeItem) => {
    await removeItem();

    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual([]);
  });

  it('reminds of an item that is restored after its cancelled reminder was due', async () => {
    await discardItem(services, item.id, 'includeChildren');
    await reconcileReminders();
    services.clock.advanceDays(5);

    await restoreDiscardedItems(services, [item.id]);
    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual(['2026-06-21 09:00 Aspirin']);
  });

  it('shares the notification with another reminder of that day', async () => {
    await insertItem(services, { expiryDate: '2026-06-18', reminderLeadDays: 0 });

    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual([
      '2026-06-18 09:00 Check the dates on 2 items',
    ]);
  });

  it('reminds again after delivery when the lead days change', async () => {
    services.clock.advanceDays(3);

    await updateItem(services, item.id, { reminderLeadDays: 1 });
    await reconcileReminders();

    expect(listPendingNotifications(services)).toEqual(['2026-06-24 09:00 Aspirin']);
  });

  it('does not repeat a delivered reminder when the lead days change back', async () => {
    services.clock.advanceDays(3);

    for (const reminderLeadDays of [1, 7]) {
      await updateItem(services, item.id, { reminderLeadDays });
      await reconcileReminders();
    }

    expect(listPendingNotifications(services)).toEqual([]);
  });

  it('schedules only the new notification, once, for concurrent calls', async () => {
    const scheduleSpy = jest.spyOn(services.notificationScheduler, 'scheduleNotification');
    await insertItem(services, { name: 'Honey', expiryDate: '2027-01-31' });

    await Promise.all([reconcileReminders(), reconcileReminders(), reconcileReminders()]);

    expect(scheduleSpy.mock.calls).toMatchObject([[{ title: 'Honey' }]]);
  });

  it('reads only the revision after changes that affect no reminder', async () => {
    await markItemSeen(services, item.id);
    await updateItem(services, item.id, { note: '500 mg' });
    await insertItem(services, { name: 'Undated' });
    const statementHook = jest.fn();
    services.database.setStatementHook(statementHook);

    await reconcileReminders();

    expect(statementHook).toHaveBeenCalledTimes(1);
  });
});

describe('with 300 items on 300 dates', () => {
  beforeEach(async () => {
    await insertDatedItems(services, '2026-06-16', 300);
    await reconcileReminders();
  });

  it('keeps the nearest 50 notifications pending', () => {
    const notifications = listPendingNotifications(services);

    expect(notifications).toHaveLength(50);
    expect(notifications.at(-1)).toBe('2026-08-04 09:00 Item 50');
  });

  it('delivers each reminder once as the clock advances, with at most 50 pending', async () => {
    const pendingCounts = [];
    for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
      services.clock.advanceDays(30);
      await reconcileReminders();
      pendingCounts.push(listPendingNotifications(services).length);
    }

    const expectedTitles = Array.from({ length: 300 }, (_, index) => `Item ${index + 1}`);
    expect(listDeliveredTitles(services)).toEqual(expectedTitles);
    expect(Math.max(...pendingCounts)).toBe(50);
  });

  it('sends the reminders that were never scheduled on the morning after a long absence', async () => {
    services.clock.advanceDays(60);

    await reconcileReminders();

    expect(services.notificationScheduler.listPending()[0]).toMatchObject({
      fireAt: new Date('2026-08-15T09:00').getTime(),
      body: 'Item 51, Item 52, Item 53 and 8 more',
    });
  });
});
