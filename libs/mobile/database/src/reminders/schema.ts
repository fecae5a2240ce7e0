/** Part of migration 1. */
export const REMINDER_SCHEMA = [
  `CREATE TABLE reminders (
    item_id TEXT PRIMARY KEY REFERENCES items (id),
    expiry_date TEXT NOT NULL,
    lead_days INTEGER NOT NULL,
    fire_at INTEGER NOT NULL,
    notification_id TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('scheduled', 'delivered', 'cancelled'))
  ) STRICT, WITHOUT ROWID`,
];
