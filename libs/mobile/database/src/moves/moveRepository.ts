import type { SqlExecutor } from '@snipstow/core';
import { MAX_MOVE_BATCH_COUNT, type Item, type MoveBatch, type MoveEntry } from '@snipstow/domain';
import { selectItems } from '../items/itemRows';
import type { Page } from '../page';
import { buildIntersection, buildSql, type SqlFragment } from '../sql';

const RECENT_DESTINATION_COUNT = 6;
const RECENT_ITEM_COUNT = 20;

// With more children, reading them all costs more than looking up each entry.
const MAX_MERGED_CHILDREN_PER_ENTRY = 4;

export interface StoredMoveBatch extends MoveBatch {
  isUndone: boolean;
  /** Null for the top level and for a deleted container. */
  destinationName: string | null;
  /** Null for the top level. */
  destinationChildCount: number | null;
  /** The thumbnail of one moved item. */
  thumbPath: string | null;
}

/** `items` were read before the move. Also deletes the batches beyond MAX_MOVE_BATCH_COUNT. */
export async function insertMoveBatch(
  executor: SqlExecutor,
  batch: MoveBatch,
  items: readonly Item[],
): Promise<void> {
  await executor.execute(
    'INSERT INTO move_batches (id, created_at, destination_id, item_count) VALUES (?, ?, ?, ?)',
    [batch.id, batch.createdAt, batch.destinationId, batch.itemCount],
  );
  await executor.execute(
    `INSERT INTO move_entries (batch_id, item_row_id, from_parent_id, to_parent_id)
     SELECT ?, items.row_id, value ->> 1, ?
     FROM json_each(?) CROSS JOIN items ON items.id = value ->> 0 ORDER BY items.row_id`,
    [
      batch.id,
      batch.destinationId,
      JSON.stringify(items.map((item) => [item.id, item.effectiveParentId])),
    ],
  );
  await executor.execute(
    `DELETE FROM move_batches
     WHERE sequence_number <= (SELECT max(sequence_number) FROM move_batches) - ?`,
    [MAX_MOVE_BATCH_COUNT],
  );
}

/** The newest batch comes first. */
export async function listMoveBatches(executor: SqlExecutor): Promise<StoredMoveBatch[]> {
  const rows = await executor.execute<Omit<StoredMoveBatch, 'isUndone'> & { isUndone: number }>(
    `SELECT batch.id, batch.created_at AS createdAt, batch.destination_id AS destinationId,
       batch.item_count AS itemCount, batch.undone AS isUndone, destination.name AS destinationName,
       (SELECT child_count FROM items WHERE id = batch.destination_id) AS destinationChildCount,
       (SELECT items.thumb_path FROM move_entries CROSS JOIN items ON items.row_id = item_row_id
        WHERE batch_id = batch.id AND items.thumb_path IS NOT NULL AND items.deleted_at IS NULL
        LIMIT 1) AS thumbPath
     FROM move_batches AS batch
     LEFT JOIN items AS destination
       ON destination.id = batch.destination_id AND destination.deleted_at IS NULL
     ORDER BY batch.sequence_number DESC`,
  );
  return rows.map((row) => ({ ...row, isUndone: row.isUndone === 1 }));
}

/** Selects, from indexes alone, the `row_id` of the entries whose parent is still the destination. */
function buildAtDestinationQuery(batch: StoredMoveBatch): SqlFragment {
  const entryQuery = {
    sql: 'SELECT item_row_id AS row_id FROM move_entries WHERE batch_id = ?',
    parameters: [batch.id],
  };
  const childQuery = {
    sql: 'SELECT row_id FROM items INDEXED BY items_by_parent_id WHERE parent_id IS ?',
    parameters: [batch.destinationId],
  };
  const childCount = batch.destinationChildCount ?? Infinity;
  return childCount <= MAX_MERGED_CHILDREN_PER_ENTRY * batch.itemCount
    ? buildIntersection([entryQuery, childQuery])
    : buildSql`SELECT row_id FROM (${entryQuery}) CROSS JOIN (${childQuery}) USING (row_id)`;
}

/** Returns the entries whose item is active and still where the batch put it. */
export function listEntriesAtDestination(
  executor: SqlExecutor,
  batch: StoredMoveBatch,
  page: Page,
): Promise<MoveEntry[]> {
  const rowIdQuery = buildAtDestinationQuery(batch);
  return executor.execute(
    `SELECT items.id AS itemId, from_parent_id AS fromParentId, to_parent_id AS toParentId
     FROM (${rowIdQuery.sql}) CROSS JOIN items USING (row_id)
     CROSS JOIN move_entries ON batch_id = ? AND item_row_id = row_id
     WHERE items.is_active = 1 AND items.effective_parent_id IS to_parent_id
     LIMIT ? OFFSET ?`,
    [...rowIdQuery.parameters, batch.id, page.limit, page.offset],
  );
}

export async function markBatchUndone(executor: SqlExecutor, batchId: string): Promise<void> {
  await executor.execute('UPDATE move_batches SET undone = 1 WHERE id = ?', [batchId]);
}

/** Returns the containers that most recently received a moved or a new item. */
export function listRecentDestinations(executor: SqlExecutor): Promise<Item[]> {
  return selectItems(
    executor,
    `FROM (
       SELECT destination_id AS id, created_at FROM move_batches
       UNION ALL
       SELECT * FROM (
         SELECT effective_parent_id, created_at FROM items WHERE is_active = 1
         ORDER BY created_at DESC LIMIT ${RECENT_ITEM_COUNT}
       )
     ) AS usage
     CROSS JOIN items ON items.id = usage.id
     WHERE items.is_active = 1 AND items.is_container = 1
     GROUP BY items.id ORDER BY max(usage.created_at) DESC LIMIT ${RECENT_DESTINATION_COUNT}`,
  );
}
