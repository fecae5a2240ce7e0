const SCORE_COLUMNS = `expiry_date, reminder_lead_days, last_seen_at,
  is_container, is_empty, repair_reason, name, tag_names`;

const CAN_EXCEED_ORDINARY_SCORE = `is_active = 1 AND (
  expiry_date IS NOT NULL OR (name = '' AND tag_names = '[]') OR repair_reason IS NOT NULL
)`;

/**
 * Part of migration 2. With these indexes, a query that visits thousands of items reads few rows.
 * `row_id` follows each sort column, because it breaks ties in the sort clauses.
 */
export const LARGE_ARCHIVE_INDEXES = [
  'DROP INDEX children_by_created_at',
  `CREATE INDEX children_by_created_at ON items (effective_parent_id, created_at, row_id, id)
    WHERE is_active = 1`,

  `CREATE INDEX containers_in_picker_order ON items (is_empty, sort_name)
    WHERE is_active = 1 AND is_container = 1`,

  'DROP INDEX attention_candidates_by_created_at',
  `CREATE INDEX attention_candidates_by_created_at ON items (created_at, row_id, ${SCORE_COLUMNS})
    WHERE ${CAN_EXCEED_ORDINARY_SCORE}`,

  'DROP INDEX attention_candidates_by_name',
  `CREATE INDEX attention_candidates_by_name ON items (sort_name, row_id, ${SCORE_COLUMNS})
    WHERE ${CAN_EXCEED_ORDINARY_SCORE}`,

  'DROP INDEX items_by_expiry_date',
  `CREATE INDEX items_by_expiry_date ON items (${SCORE_COLUMNS})
    WHERE is_active = 1 AND expiry_date IS NOT NULL`,

  // SQLite uses this index only while its expression equals STATIC_POINTS in attentionScore.ts.
  `CREATE INDEX items_by_static_points ON items (
    iif(name = '' AND tag_names = '[]', 15, 0) + iif(is_container AND is_empty, 15, 0),
    last_seen_at, row_id, expiry_date, reminder_lead_days, repair_reason
  ) WHERE is_active = 1`,
];

/** Part of migration 3. Most items are empty containers, so their own index would slow a move. */
export const CHILD_CONTAINER_INDEXES = [
  'DROP INDEX child_containers',
  `CREATE INDEX nonempty_child_containers ON items (effective_parent_id, sort_name)
    WHERE is_active = 1 AND is_container = 1 AND is_empty = 0`,

  'DROP INDEX children_by_name',
  `CREATE INDEX children_by_name ON items (effective_parent_id, sort_name, row_id, is_container)
    WHERE is_active = 1`,
];
