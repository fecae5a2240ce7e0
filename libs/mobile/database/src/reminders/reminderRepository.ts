import type { SqlExecutor } from '@snipstow/core';
import type { LocalDate, Timestamp } from '@snipstow/domain';
import { JSON_LIST, selectNumber } from '../sql';

/** An item is reminded of once for each combination of these values. */
interface ReminderKey {
  itemId: string;
  expiryDate: LocalDate;
  leadDays: number;
}

export interface UpcomingReminder extends ReminderKey {
  itemName: string;
  fireDate: LocalDate;
}

export interface PastReminder extends ReminderKey {
  fireDate: LocalDate;
}

/** `fireAt` is 09:00 on `fireDate` in the time zone where the notification was scheduled. */
export interface NotificationTrigger {
  id: string;
  fireDate: LocalDate;
  fireAt: Timestamp;
}

interface StoredTrigger extends NotificationTrigger {
  /** The number of its reminders whose item is still active, with the same date and lead days. */
  validReminderCount: number;
}

const REMINDER_MATCHES_ITEM = `
  reminders.item_id = items.id AND reminders.expiry_date = items.expiry_date
  AND reminders.lead_days = items.reminder_lead_days`;

export function getReminderRevision(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, 'SELECT revision FROM reminder_revision');
}

export function listScheduledTriggers(executor: SqlExecutor): Promise<StoredTrigger[]> {
  return executor.execute(
    `SELECT notification_id AS id, fire_date AS fireDate, fire_at AS fireAt,
       count(items.id) AS validReminderCount
     FROM reminders LEFT JOIN items ON items.is_active = 1 AND ${REMINDER_MATCHES_ITEM}
     WHERE state = 'scheduled' GROUP BY notification_id`,
  );
}

/**
 * Lists the reminders of the nearest `dateCount` days that have any, in order. It omits those that
 * are delivered or belong to one of `overdueIds`.
 */
export function listUpcomingReminders(
  executor: SqlExecutor,
  range: { nextFireDate: LocalDate; dateCount: number; overdueIds: readonly string[] },
): Promise<UpcomingReminder[]> {
  return executor.execute(
    `WITH upcoming AS MATERIALIZED (
       SELECT row_id, max(?, date(expiry_date, -reminder_lead_days || ' days')) AS fire_date
       FROM items WHERE is_active = 1 AND expiry_date IS NOT NULL AND NOT EXISTS (
         SELECT 1 FROM reminders WHERE ${REMINDER_MATCHES_ITEM}
           AND (state = 'delivered' OR (state = 'scheduled' AND notification_id IN ${JSON_LIST}))
       )
     )
     SELECT id AS itemId, name AS itemName, expiry_date AS expiryDate,
       reminder_lead_days AS leadDays, fire_date AS fireDate
     FROM upcoming CROSS JOIN items USING (row_id)
     WHERE fire_date IN (SELECT DISTINCT fire_date FROM upcoming ORDER BY fire_date LIMIT ?)
     ORDER BY fire_date, expiry_date, sort_name, row_id`,
    [range.nextFireDate, JSON.stringify(range.overdueIds), range.dateCount],
  );
}

/** Lists the item's reminders that will not fire again. */
export function listPastReminders(
  executor: SqlExecutor,
  itemId: string,
  now: Timestamp,
): Promise<PastReminder[]> {
  return executor.execute(
    `SELECT item_id AS itemId, expiry_date AS expiryDate, lead_days AS leadDays, fire_date AS fireDate
     FROM reminders
     WHERE item_id = ? AND (state = 'delivered' OR (state = 'scheduled' AND fire_at <= ?))`,
    [itemId, now],
  );
}

/** Moves the scheduled reminders of the notifications to a final state. */
export async function closeReminders(
  executor: SqlExecutor,
  notificationIds: readonly string[],
  state: 'delivered' | 'cancelled',
): Promise<void> {
  await executor.execute(
    `UPDATE reminders SET state = ? WHERE state = 'scheduled' AND notification_id IN ${JSON_LIST}`,
    [state, JSON.stringify(notificationIds)],
  );
}

/** Makes `reminders` the only scheduled reminders of the notification. */
export async function replaceScheduledReminders(
  transaction: SqlExecutor,
  trigger: NotificationTrigger,
  reminders: readonly ReminderKey[],
): Promise<void> {
  await closeReminders(transaction, [trigger.id], 'cancelled');
  await transaction.execute(
    `INSERT OR REPLACE INTO reminders
       (item_id, expiry_date, lead_days, fire_date, fire_at, notification_id, state)
     SELECT value ->> 'itemId', value ->> 'expiryDate', value ->> 'leadDays', ?, ?, ?, 'scheduled'
     FROM json_each(?)`,
    [trigger.fireDate, trigger.fireAt, trigger.id, JSON.stringify(reminders)],
  );
}
