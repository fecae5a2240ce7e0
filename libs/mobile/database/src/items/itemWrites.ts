import type { SqlExecutor } from '@snipstow/core';
import { isActiveItem, type ItemRecord, type Placement, type Timestamp } from '@snipstow/domain';
import { JSON_LIST } from '../sql';
import { PLACEMENT_COLUMNS, RECORD_COLUMNS, WITH_GIVEN_ROWS, type Column } from './itemColumns';
import { formatStoredWords } from './textMatching';

const ID_COLUMN: Column<ItemRecord> = { name: 'id', getValue: (record) => record.id };

/** The caller then updates the subtree sizes and the search and tag indexes. */
export async function insertItemRows(
  executor: SqlExecutor,
  records: readonly (ItemRecord & Placement)[],
  { marksDirty }: { marksDirty: boolean },
): Promise<void> {
  const columns = [ID_COLUMN, ...RECORD_COLUMNS, ...PLACEMENT_COLUMNS];
  const rows = records.map((record) => columns.map(({ getValue }) => getValue(record)));
  await executor.execute(
    `${WITH_GIVEN_ROWS}
     INSERT INTO items (is_dirty, ${columns.map(({ name }) => name).join(', ')})
     SELECT ?, ${columns.map((_column, index) => `cells ->> ${index}`).join(', ')} FROM given`,
    [JSON.stringify(rows), Number(marksDirty)],
  );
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
    nameWords: formatStoredWords(record.name),
    otherWords: formatStoredWords([...record.tagNames, record.note].join(' ')),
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
