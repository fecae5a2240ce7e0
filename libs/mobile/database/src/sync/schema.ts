/** Part of migration 1. */
export const SYNC_SCHEMA = [
  `CREATE TABLE sync_state (account_id TEXT, cursor TEXT, last_sync_at INTEGER) STRICT`,
  `INSERT INTO sync_state VALUES (NULL, NULL, NULL)`,
  `CREATE TABLE uploaded_files (image_path TEXT PRIMARY KEY) STRICT, WITHOUT ROWID`,
  `CREATE INDEX dirty_items ON items (row_id) WHERE is_dirty = 1`,
  `CREATE INDEX unpurged_tombstones ON items (deleted_at)
    WHERE deleted_at IS NOT NULL AND is_purged = 0`,
];
