/** Part of migration 1. Move history stays on the device. */
export const MOVE_SCHEMA = [
  `CREATE TABLE move_batches (
    sequence_number INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL,
    destination_id TEXT,
    item_count INTEGER NOT NULL,
    undone INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE TABLE move_entries (
    batch_id TEXT NOT NULL REFERENCES move_batches (id) ON DELETE CASCADE,
    item_row_id INTEGER NOT NULL,
    from_parent_id TEXT,
    to_parent_id TEXT,
    PRIMARY KEY (batch_id, item_row_id)
  ) STRICT, WITHOUT ROWID`,
];
