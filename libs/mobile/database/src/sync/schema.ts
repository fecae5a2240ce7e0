/** Part of migration 1. */
export const SYNC_SCHEMA = [
  `CREATE TABLE sync_state (
    approved_account_id TEXT,
    current_account_id TEXT,
    cursor TEXT,
    last_sync_at INTEGER,
    is_cloud_erased INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `INSERT INTO sync_state DEFAULT VALUES`,

  // A row outlives a replaced photo, so that a purge deletes every file that the item ever had.
  `CREATE TABLE cloud_files (image_path TEXT PRIMARY KEY, item_id TEXT NOT NULL)
    STRICT, WITHOUT ROWID`,
  `CREATE INDEX cloud_files_by_item ON cloud_files (item_id)`,

  // Pulled records, as JSON, whose images the cloud did not have.
  `CREATE TABLE deferred_records (item_id TEXT PRIMARY KEY, record TEXT NOT NULL) STRICT`,
  `CREATE TABLE malformed_records (
    key TEXT PRIMARY KEY,
    name TEXT,
    is_dismissed INTEGER NOT NULL DEFAULT 0
  ) STRICT`,

  `CREATE INDEX dirty_items ON items (row_id) WHERE is_dirty = 1`,
  `CREATE INDEX unpurged_tombstones ON items (deleted_at)
    WHERE deleted_at IS NOT NULL AND is_purged = 0`,
  `CREATE INDEX purged_tombstones ON items (id) WHERE is_purged = 1`,
];

/** Part of migration 2. Random keys make each index costly to write, so the table has only one. */
export const CLOUD_FILES_BY_ITEM = [
  'ALTER TABLE cloud_files RENAME TO cloud_files_by_path',
  `CREATE TABLE cloud_files (
    item_id TEXT NOT NULL,
    image_path TEXT NOT NULL,
    PRIMARY KEY (item_id, image_path)
  ) STRICT, WITHOUT ROWID`,
  'INSERT INTO cloud_files SELECT item_id, image_path FROM cloud_files_by_path ORDER BY item_id',
  'DROP TABLE cloud_files_by_path',
];
