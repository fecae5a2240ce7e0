/** Part of migration 1. Both tables are derived from the `tag_names` of active items. */
export const TAG_SCHEMA = [
  `CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    color TEXT NOT NULL,
    item_count INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID`,

  `CREATE TABLE item_tags (
    tag_id TEXT NOT NULL REFERENCES tags (id),
    item_row_id INTEGER NOT NULL REFERENCES items (row_id),
    PRIMARY KEY (tag_id, item_row_id)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX item_tags_by_item ON item_tags (item_row_id)`,

  `CREATE TRIGGER count_inserted_item_tag AFTER INSERT ON item_tags BEGIN
    UPDATE tags SET item_count = item_count + 1 WHERE id = new.tag_id;
  END`,
  `CREATE TRIGGER count_deleted_item_tag AFTER DELETE ON item_tags BEGIN
    UPDATE tags SET item_count = item_count - 1 WHERE id = old.tag_id;
  END`,
];
