/** Part of migration 1. */
export const REMINDER_SCHEMA = [
  // A row exists only once the scheduler has accepted a notification that includes the reminder.
  `CREATE TABLE reminders (
    item_id TEXT NOT NULL REFERENCES items (id),
    expiry_date TEXT NOT NULL,
    lead_days INTEGER NOT NULL,
    fire_date TEXT NOT NULL,
    fire_at INTEGER NOT NULL,
    notification_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'delivered', 'cancelled')),
    PRIMARY KEY (item_id, expiry_date, lead_days)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX scheduled_reminders ON reminders (notification_id) WHERE state = 'scheduled'`,

  // Increases with every item change that can affect a notification.
  `CREATE TABLE reminder_revision (revision INTEGER NOT NULL) STRICT`,
  `INSERT INTO reminder_revision VALUES (0)`,
  `CREATE TRIGGER revise_reminders_after_insert AFTER INSERT ON items
  WHEN new.expiry_date IS NOT NULL BEGIN
    UPDATE reminder_revision SET revision = revision + 1;
  END`,
  `CREATE TRIGGER revise_reminders_after_update
  AFTER UPDATE OF name, expiry_date, reminder_lead_days, is_active ON items
  WHEN coalesce(old.expiry_date, new.expiry_date) IS NOT NULL
    AND (old.name, old.expiry_date, old.reminder_lead_days, old.is_active)
      IS NOT (new.name, new.expiry_date, new.reminder_lead_days, new.is_active)
  BEGIN
    UPDATE reminder_revision SET revision = revision + 1;
  END`,
];
