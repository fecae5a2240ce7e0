import { getItemName, type ScheduledNotification } from '@snipstow/core';
import type { UpcomingReminder } from '@snipstow/database';
import { countDaysBetween } from '@snipstow/domain';
import type { TFunction } from 'i18next';

const MAX_LISTED_NAME_COUNT = 3;

type NotificationContent = Pick<ScheduledNotification, 'title' | 'body' | 'itemId'>;

function describeRemainingDays(t: TFunction, reminder: UpcomingReminder): string {
  const count = countDaysBetween(reminder.fireDate, reminder.expiryDate);
  if (count < 0) return t('reminders.notification.expired', { count: -count });
  return count === 0 ? t('items.expiry.expiresToday') : t('items.expiry.expiresIn', { count });
}

/** Describes the reminders of one day, as of the day on which they fire. */
export function getNotificationContent(
  t: TFunction,
  reminders: readonly UpcomingReminder[],
): NotificationContent {
  const names = reminders
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((reminder) => getItemName(t, { name: reminder.itemName }))
    .join(t('reminders.notification.nameSeparator'));

  const [reminder] = reminders;
  if (reminder !== undefined && reminders.length === 1) {
    return { title: names, body: describeRemainingDays(t, reminder), itemId: reminder.itemId };
  }

  const unlistedCount = reminders.length - MAX_LISTED_NAME_COUNT;
  return {
    title: t('reminders.notification.groupTitle', { count: reminders.length }),
    body:
      unlistedCount > 0
        ? `${names} ${t('reminders.notification.moreNames', { count: unlistedCount })}`
        : names,
    itemId: null,
  };
}
