import type { SqlExecutor } from '@snipstow/core';
import {
  closeReminders,
  listScheduledTriggers,
  listUpcomingReminders,
  type NotificationTrigger,
  type UpcomingReminder,
} from '@snipstow/database';
import {
  countDaysBetween,
  getFireTime,
  getNextFireDate,
  type LocalDate,
  type Timestamp,
} from '@snipstow/domain';

// iOS retains at most 64 pending notifications per app, and Notifee documents 50 for Android.
const MAX_PENDING_NOTIFICATION_COUNT = 50;

export interface PlannedNotification extends NotificationTrigger {
  reminders: UpcomingReminder[];
}

export interface NotificationPlan {
  /** Due, but not shown yet, because an inexact alarm runs late. They stay as they are. */
  overdueIds: string[];
  /** Nearest first. */
  upcomingNotifications: PlannedNotification[];
}

/** Records the due notifications that the system has shown, and returns the overdue ones. */
async function recordDeliveries(
  executor: SqlExecutor,
  pendingIds: readonly string[],
  now: Timestamp,
): Promise<{ overdueIds: string[] }> {
  const nextFireDate = getNextFireDate(now);
  const deliveredIds: string[] = [];
  const overdueIds: string[] = [];

  for (const trigger of await listScheduledTriggers(executor)) {
    // After a time zone change, Android fires at `fireAt`, and iOS at the new 09:00 of `fireDate`.
    const isDue = trigger.fireAt <= now || trigger.fireDate < nextFireDate;
    if (!isDue) continue;

    // A force stop on Android removes an alarm but leaves its id pending.
    const hasTimedOut = countDaysBetween(trigger.fireDate, nextFireDate) > 1;
    if (!pendingIds.includes(trigger.id)) deliveredIds.push(trigger.id);
    else if (!hasTimedOut && trigger.validReminderCount > 0) overdueIds.push(trigger.id);
  }

  await closeReminders(executor, deliveredIds, 'delivered');
  return { overdueIds };
}

function groupByFireDate(reminders: readonly UpcomingReminder[]): PlannedNotification[] {
  const fireDates = new Set<LocalDate>(reminders.map((reminder) => reminder.fireDate));
  return [...fireDates].map((fireDate) => {
    const fireAt = getFireTime(fireDate);
    return {
      id: `reminder-${fireAt}`,
      fireDate,
      fireAt,
      reminders: reminders.filter((reminder) => reminder.fireDate === fireDate),
    };
  });
}

/** Records past deliveries, then returns the notifications that should be pending. */
export async function planNotifications(
  executor: SqlExecutor,
  pendingIds: readonly string[],
  now: Timestamp,
): Promise<NotificationPlan> {
  const { overdueIds } = await recordDeliveries(executor, pendingIds, now);
  const reminders = await listUpcomingReminders(executor, {
    nextFireDate: getNextFireDate(now),
    dateCount: MAX_PENDING_NOTIFICATION_COUNT - overdueIds.length,
    overdueIds,
  });
  return { overdueIds, upcomingNotifications: groupByFireDate(reminders) };
}
