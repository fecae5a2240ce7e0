import { readArchiveState } from '@snipstow/dev/faults/archiveState';
import { failEachStepAndRetry } from '@snipstow/dev/faults/failEachStep';
import { insertItem } from '@snipstow/dev/testing';
import { updateItem } from '@snipstow/feature-items';
import { createReminderReconciler } from './reconcileReminders';

function insertDatedItem(services, name, expiryDate) {
  return insertItem(services, { name, expiryDate, reminderLeadDays: 0 });
}

async function readRemindersAndNotifications({ clock, database, notificationScheduler }) {
  const rows = await database.execute('SELECT * FROM reminders');
  const notifications = notificationScheduler.listPending();
  return {
    ...Object.fromEntries(rows.map((row) => [`row ${row.item_id} ${row.expiry_date}`, row])),
    ...Object.fromEntries(notifications.map((notification) => [notification.id, notification])),
    // Empty before and after a run. Such a row would count as delivered once it is due.
    upcomingRowsWithoutNotification: rows
      .filter((row) => row.state === 'scheduled' && row.fire_at > clock.getTime())
      .filter((row) => !notifications.some(({ id }) => id === row.notification_id)),
  };
}

async function readArchiveAndNotifications(services) {
  const notifications = services.notificationScheduler.listPending();
  return { archive: await readArchiveState(services), notifications };
}

const CHANGES = {
  'new dates': async (services) => {
    await insertDatedItem(services, 'Rice', '2026-07-01');
    await insertDatedItem(services, 'Flour', '2026-07-02');
  },
  'a second reminder on one day': (services, milk) =>
    insertDatedItem(services, 'Eggs', milk.expiryDate),
  'a changed date': (services, milk) => updateItem(services, milk.id, { expiryDate: '2026-07-01' }),
  'a changed name': (services, milk) => updateItem(services, milk.id, { name: 'Oat milk' }),
  'a delivery': (services) => services.clock.advanceDays(10),
  'a revoked permission': (services) => services.notificationScheduler.setPermission('denied'),
};

it.each(Object.entries(CHANGES))(
  'reconciling %s resumes after any one step fails',
  async (_name, applyChange) => {
    async function arrangeReconciliation(services) {
      const reconcileReminders = createReminderReconciler(services);
      const milk = await insertDatedItem(services, 'Milk', '2026-06-20');
      await reconcileReminders();
      await applyChange(services, milk);
      return reconcileReminders;
    }

    const violations = await failEachStepAndRetry(arrangeReconciliation, {
      readUnits: readRemindersAndNotifications,
      readFinalState: readArchiveAndNotifications,
    });

    expect(violations).toEqual([]);
  },
);
