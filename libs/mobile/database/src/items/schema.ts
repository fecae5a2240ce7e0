/** Part of migration 1. */
export const ITEM_SCHEMA = [
  `CREATE TABLE items (
    row_id INTEGER PRIMARY KEY,

    -- The synced record. parent_id has no foreign key: a child can arrive before its parent.
    id TEXT NOT NULL UNIQUE,
    parent_id TEXT,
    name TEXT NOT NULL,
    note TEXT NOT NULL,
    tag_names TEXT NOT NULL,
    is_container INTEGER NOT NULL,
    thumb_path TEXT,
    photo_path TEXT,
    cutout_used INTEGER NOT NULL,
    expiry_date TEXT,
    reminder_lead_days INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    last_seen_at INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'discarded')),
    deleted_at INTEGER,
    edit_id TEXT NOT NULL,
    is_purged INTEGER NOT NULL,

    -- Local columns. is_active is not a generated column, which would defeat covering indexes.
    is_dirty INTEGER NOT NULL,
    is_active INTEGER NOT NULL CHECK (is_active = (status = 'active' AND deleted_at IS NULL)),
    sort_name TEXT NOT NULL,
    effective_parent_id TEXT,
    repair_reason TEXT,
    child_count INTEGER NOT NULL DEFAULT 0,
    is_empty INTEGER NOT NULL DEFAULT 1,
    descendant_count INTEGER NOT NULL DEFAULT 0,
    subtree_height INTEGER NOT NULL DEFAULT 1
  ) STRICT`,

  `CREATE INDEX items_by_parent_id ON items (parent_id)`,
  `CREATE INDEX children_by_created_at ON items (effective_parent_id, created_at) WHERE is_active = 1`,
  `CREATE INDEX children_by_name ON items (effective_parent_id, sort_name) WHERE is_active = 1`,
  `CREATE INDEX child_containers ON items (effective_parent_id, is_empty, sort_name)
    WHERE is_active = 1 AND is_container = 1`,
  `CREATE INDEX items_by_created_at ON items (created_at) WHERE is_active = 1`,
  `CREATE INDEX items_by_name ON items (sort_name) WHERE is_active = 1`,
  `CREATE INDEX items_by_expiry_date ON items (expiry_date, reminder_lead_days)
    WHERE is_active = 1 AND expiry_date IS NOT NULL`,
  `CREATE INDEX attention_candidates_by_name ON items (sort_name)
    WHERE expiry_date IS NOT NULL OR (name = '' AND tag_names = '[]') OR repair_reason IS NOT NULL`,
  `CREATE INDEX attention_candidates_by_created_at ON items (created_at)
    WHERE expiry_date IS NOT NULL OR (name = '' AND tag_names = '[]') OR repair_reason IS NOT NULL`,
  `CREATE INDEX repaired_items ON items (repair_reason) WHERE repair_reason IS NOT NULL`,
  `CREATE INDEX discarded_items ON items (updated_at)
    WHERE status = 'discarded' AND deleted_at IS NULL`,

  `CREATE TRIGGER update_child_counts AFTER UPDATE OF effective_parent_id ON items BEGIN
    UPDATE items SET child_count = child_count - 1 WHERE id = old.effective_parent_id;
    UPDATE items SET child_count = child_count + 1 WHERE id = new.effective_parent_id;
  END`,
  // Indexes contain is_empty instead of child_count, so most moves leave the parents' entries alone.
  `CREATE TRIGGER update_is_empty AFTER UPDATE OF child_count ON items
  WHEN new.is_empty <> (new.child_count = 0) BEGIN
    UPDATE items SET is_empty = (child_count = 0) WHERE row_id = new.row_id;
  END`,

  `CREATE TABLE item_totals (active_count INTEGER NOT NULL) STRICT`,
  `INSERT INTO item_totals VALUES (0)`,
  `CREATE TRIGGER count_inserted_item AFTER INSERT ON items BEGIN
    UPDATE item_totals SET active_count = active_count + new.is_active;
  END`,
  `CREATE TRIGGER count_updated_item AFTER UPDATE OF is_active ON items
  WHEN new.is_active <> old.is_active BEGIN
    UPDATE item_totals SET active_count = active_count + new.is_active - old.is_active;
  END`,

  // Holds the normalized words of active items. Its rowid is items.row_id.
  `CREATE VIRTUAL TABLE item_search USING fts5(
    name_words, other_words,
    tokenize = 'ascii', prefix = '1 2 3', detail = column, content = '', contentless_delete = 1
  )`,
];

/** Part of migration 2. `updateSubtreeSizes` maintains `child_count`, with one write per parent. */
export const CHILD_COUNTS_WITHOUT_TRIGGER = ['DROP TRIGGER update_child_counts'];
