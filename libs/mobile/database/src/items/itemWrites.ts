import type { SqlExecutor } from '@snipstow/core';
import {
  createSortName,
  isActiveItem,
  listIndexedWords,
  type ItemRecord,
  type Placement,
  type Timestamp,
} from '@snipstow/domain';
import { JSON_LIST } from '../sql';

const UPSERTED_FIELDS_BY_COLUMN = {
  parent_id: 'parentId',
  name: 'name',
  note: 'note',
  tag_names: 'tagNames',
  is_container: 'isContainer',
  thumb_path: 'thumbPath',
  photo_path: 'photoPath',
  cutout_used: 'cutoutUsed',
  expiry_date: 'expiryDate',
  reminder_lead_days: 'reminderLeadDays',
  created_at: 'createdAt',
  updated_at: 'updatedAt',
  last_seen_at: 'lastSeenAt',
  status: 'status',
  deleted_at: 'deletedAt',
  edit_id: 'editId',
  is_purged: 'isPurged',
  is_active: 'isActive',
  sort_name: 'sortName',
};
const UPSERTED_COLUMNS = Object.keys(UPSERTED_FIELDS_BY_COLUMN);
const UPSERTED_FIELDS = Object.values(UPSERTED_FIELDS_BY_COLUMN);

// SQLite requires a WHERE clause to parse ON CONFLICT after a SELECT.
const UPSERT_STATEMENT = `
  INSERT INTO items (id, is_dirty, ${UPSERTED_COLUMNS.join(', ')})
  SELECT value ->> 'id', ?, ${UPSERTED_FIELDS.map((field) => `value ->> '${field}'`).join(', ')}
  FROM json_each(?) WHERE true
  ON CONFLICT (id) DO UPDATE SET
    is_dirty = max(is_dirty, excluded.is_dirty),
    ${UPSERTED_COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}`;

/** Never clears the dirty flag. The caller then updates placements and the search and tag indexes. */
export async function upsertItemRows(
  executor: SqlExecutor,
  records: readonly ItemRecord[],
  { marksDirty }: { marksDirty: boolean },
): Promise<void> {
  const rows = records.map((record) => ({
    ...record,
    isActive: isActiveItem(record),
    sortName: createSortName(record.name),
  }));
  await executor.execute(UPSERT_STATEMENT, [Number(marksDirty), JSON.stringify(rows)]);
}

export async function updatePlacements(
  executor: SqlExecutor,
  placements: readonly (Placement & { id: string })[],
): Promise<void> {
  await executor.execute(
    `UPDATE items SET
       effective_parent_id = placement.value ->> 'effectiveParentId',
       repair_reason = placement.value ->> 'repairReason'
     FROM json_each(?) AS placement WHERE items.id = placement.value ->> 'id'`,
    [JSON.stringify(placements)],
  );
}

export async function updateSearchIndex(
  executor: SqlExecutor,
  records: readonly ItemRecord[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM item_search WHERE rowid IN (SELECT row_id FROM items WHERE id IN ${JSON_LIST})`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  const documents = records.filter(isActiveItem).map((record) => ({
    id: record.id,
    nameWords: listIndexedWords(record.name).join(' '),
    otherWords: listIndexedWords([...record.tagNames, record.note].join(' ')).join(' '),
  }));
  await executor.execute(
    `INSERT INTO item_search (rowid, name_words, other_words)
     SELECT items.row_id, value ->> 'nameWords', value ->> 'otherWords'
     FROM json_each(?) CROSS JOIN items ON items.id = value ->> 'id' ORDER BY items.row_id`,
    [JSON.stringify(documents)],
  );
}

/** Seeing an item is not an edit, so `updated_at` stays. */
export async function updateLastSeenAt(
  executor: SqlExecutor,
  itemId: string,
  lastSeenAt: Timestamp,
): Promise<void> {
  await executor.execute(
    'UPDATE items SET last_seen_at = ?, is_dirty = 1 WHERE id = ? AND deleted_at IS NULL',
    [lastSeenAt, itemId],
  );
}
