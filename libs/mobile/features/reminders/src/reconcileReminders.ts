import type { Services } from '@snipstow/core';
import {
  closeReminders,
  getReminderRevision,
  listScheduledTriggers,
  replaceScheduledReminders,
} from '@snipstow/database';
import { getFireTime, getNextFireDate } from '@snipstow/domain';
import { Mutex } from 'async-mutex';
import { getNotificationContent } from './notificationContent';
import {
  planNotifications,
  type NotificationPlan,
  type PlannedNotification,
} from './notificationPlan';

type ReminderServices = Pick<
  Services,
  'clock' | 'database' | 'i18n' | 'logger' | 'notificationScheduler'
>;

const EMPTY_PLAN: NotificationPlan = { overdueIds: [], upcomingNotifications: [] };

/** The database changes first, so an interruption cannot make a cancellation look like a delivery. */
async function cancelUnplannedNotifications(
  { database, notificationScheduler }: ReminderServices,
  pendingIds: readonly string[],
  plannedIds: readonly string[],
): Promise<void> {
  const isUnplanned = (id: string): boolean => !plannedIds.includes(id);
  const storedIds = (await listScheduledTriggers(database)).map((trigger) => trigger.id);
  await closeReminders(database, storedIds.filter(isUnplanned), 'cancelled');
  for (const id of pendingIds.filter(isUnplanned)) {
    await notificationScheduler.cancelNotification(id);
  }
}

/** The database changes last, so it never lists a notification that the scheduler refused. */
async function scheduleNotification(
  { database, i18n, notificationScheduler }: ReminderServices,
  notification: PlannedNotification,
): Promise<void> {
  await notificationScheduler.scheduleNotification({
    id: notification.id,
    fireAt: notification.fireAt,
    channelName: i18n.t('reminders.notification.channelName'),
    ...getNotificationContent(i18n.t, notification.reminders),
  });
  await database.runTransaction((transaction) =>
    replaceScheduledReminders(transaction, notification, notification.reminders),
  );
}

/**
 * Returns the function that makes the pending notifications match the database. Its calls run one
 * at a time and never reject: a failure is logged, and the next call tries again.
 */
export function createReminderReconciler(services: ReminderServices): () => Promise<void> {
  const { clock, database, logger, notificationScheduler } = services;
  const mutex = new Mutex();
  // Neither is persisted, so each launch restores the alarms that a force stop removed.
  const scheduledJsonById = new Map<string, string>();
  let reconciledStateJson: string | null = null;

  async function reconcileReminders(): Promise<void> {
    const revision = await getReminderRevision(database);
    const permission = await notificationScheduler.getPermission();
    const pendingIds = await notificationScheduler.listPendingIds();
    const now = clock.getTime();
    const serializeState = (ids: readonly string[]): string =>
      JSON.stringify([revision, permission, getFireTime(getNextFireDate(now)), [...ids].sort()]);

    if (serializeState(pendingIds) === reconciledStateJson) return;

    // A blocked notification leaves the pending ids as a shown one does, so without the permission
    // no delivery is recorded. That can repeat a reminder, but never loses one.
    const { overdueIds, upcomingNotifications } =
      permission === 'granted' ? await planNotifications(database, pendingIds, now) : EMPTY_PLAN;
    const plannedIds = [...overdueIds, ...upcomingNotifications.map(({ id }) => id)];
    await cancelUnplannedNotifications(services, pendingIds, plannedIds);

    for (const notification of upcomingNotifications) {
      const { id } = notification;
      const json = JSON.stringify(notification);
      if (pendingIds.includes(id) && scheduledJsonById.get(id) === json) continue;
      await scheduleNotification(services, notification);
      scheduledJsonById.set(id, json);
    }
    reconciledStateJson = serializeState(plannedIds);
  }

  function handleFailure(error: unknown): void {
    logger.logError('Reconciling reminders failed', error);
    scheduledJsonById.clear();
    reconciledStateJson = null;
  }

  return () => mutex.runExclusive(() => reconcileReminders().catch(handleFailure));
}
