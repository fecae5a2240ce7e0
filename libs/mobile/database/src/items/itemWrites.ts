import type { SqlExecutor, SqlValue } from '@snipstow/core';
import {
  createSortName,
  isActiveItem,
  listIndexedWords,
  type ItemRecord,
  type Placement,
  type Timestamp,
} from '@snipstow/domain';
import { JSON_LIST } from '../sql';

export interface RowChange<Row> {
  previous: Row;
  next: Row;
}

export type ItemPlacement = Placement & { id: string };

type Column<Row> = [name: string, getValue: (row: Row) => SqlValue | boolean];

const ID_COLUMN: Column<{ id: string }> = ['id', (row) => row.id];

const PLACEMENT_COLUMNS: readonly Column<Placement>[] = [
  ['effective_parent_id', (placement) => placement.effectiveParentId],
  ['repair_reason', (placement) => placement.repairReason],
];

const RECORD_COLUMNS: readonly Column<ItemRecord>[] = [
  ['parent_id', (record) => record.parentId],
  ['name', (record) => record.name],
  ['note', (record) => record.note],
  ['tag_names', (record) => JSON.stringify(record.tagNames)],
  ['is_container', (record) => record.isContainer],
  ['thumb_path', (record) => record.thumbPath],
  ['photo_path', (record) => record.photoPath],
  ['cutout_used', (record) => record.cutoutUsed],
  ['expiry_date', (record) => record.expiryDate],
  ['reminder_lead_days', (record) => record.reminderLeadDays],
  ['created_at', (record) => record.createdAt],
  ['updated_at', (record) => record.updatedAt],
  ['last_seen_at', (record) => record.lastSeenAt],
  ['status', (record) => record.status],
  ['deleted_at', (record) => record.deletedAt],
  ['edit_id', (record) => record.editId],
  ['is_purged', (record) => record.isPurged],
  ['is_active', isActiveItem],
  ['sort_name', (record) => createSortName(record.name)],
];

// Without MATERIALIZED, SQLite would serialize a row's array again for each of its columns.
const WITH_GIVEN_ROWS =
  'WITH given (cells) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))';

function serializeRows<Row>(rows: readonly Row[], columns: readonly Column<Row>[]): string {
  return JSON.stringify(rows.map((row) => columns.map(([, getValue]) => getValue(row))));
}

/** The caller then updates the subtree sizes and the search and tag indexes. */
export async function insertItemRows(
  executor: SqlExecutor,
  records: readonly (ItemRecord & Placement)[],
  { marksDirty }: { marksDirty: boolean },
): Promise<void> {
  const columns = [ID_COLUMN, ...RECORD_COLUMNS, ...PLACEMENT_COLUMNS];
  await executor.execute(
    `${WITH_GIVEN_ROWS}
     INSERT INTO items (is_dirty, ${columns.map(([name]) => name).join(', ')})
     SELECT ?, ${columns.map((_column, index) => `cells ->> ${index}`).join(', ')} FROM given`,
    [serializeRows(records, columns), Number(marksDirty)],
  );
}

/** Sets only the columns that change, because SQLite rewrites every index on an assigned column. */
async function updateChangedColumns<Row extends { id: string }>(
  executor: SqlExecutor,
  columns: readonly Column<Row>[],
  changes: readonly RowChange<Row>[],
  constantAssignments: readonly string[] = [],
): Promise<void> {
  const changedColumns = columns.filter(([, getValue]) =>
    changes.some(({ previous, next }) => getValue(previous) !== getValue(next)),
  );
  if (changedColumns.length === 0) return;
  const assignments = changedColumns.map(([name], index) => `${name} = cells ->> ${index + 1}`);
  const rows = changes.map((change) => change.next);
  await executor.execute(
    `${WITH_GIVEN_ROWS}
     UPDATE items SET ${[...assignments, ...constantAssignments].join(', ')}
     FROM given WHERE items.id = cells ->> 0`,
    [serializeRows(rows, [ID_COLUMN, ...changedColumns])],
  );
}

/** Like `insertItemRows`, for rows that hold `previous`. It never clears the dirty flag. */
export function updateItemRows(
  executor: SqlExecutor,
  changes: readonly RowChange<ItemRecord>[],
  { marksDirty }: { marksDirty: boolean },
): Promise<void> {
  return updateChangedColumns(
    executor,
    RECORD_COLUMNS,
    changes,
    marksDirty ? ['is_dirty = 1'] : [],
  );
}

/** The caller then calls `updateSubtreeSizes`. */
export function updatePlacements(
  executor: SqlExecutor,
  changes: readonly RowChange<ItemPlacement>[],
): Promise<void> {
  return updateChangedColumns(executor, PLACEMENT_COLUMNS, changes);
}

export async function updateSearchIndex(
  executor: SqlExecutor,
  records: readonly ItemRecord[],
): Promise<void> {
  await executor.execute(
    `DELETE FROM item_words WHERE row_id IN (SELECT row_id FROM items WHERE id IN ${JSON_LIST})`,
    [JSON.stringify(records.map((record) => record.id))],
  );
  const documents = records.filter(isActiveItem).map((record) => ({
    id: record.id,
    nameWords: listIndexedWords(record.name).join(' '),
    otherWords: listIndexedWords([...record.tagNames, record.note].join(' ')).join(' '),
  }));
  await executor.execute(
    `INSERT INTO item_words (row_id, name_words, other_words)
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
