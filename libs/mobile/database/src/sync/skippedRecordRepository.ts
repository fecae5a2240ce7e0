import type { SqlExecutor } from '@snipstow/core';
import type { ItemRecord } from '@snipstow/domain';
import { JSON_LIST, selectNumber, selectValues } from '../sql';

export interface MalformedRecord {
  /** Equal for repeated pulls of one record. */
  key: string;
  /** Null if the record has no readable name. */
  name: string | null;
}

export interface SkippedRecord extends MalformedRecord {
  reason: 'malformed' | 'missingImage';
}

const SKIPPED_RECORDS = `(
  SELECT key, name, 'malformed' AS reason FROM malformed_records WHERE is_dismissed = 0
  UNION ALL
  SELECT item_id, record ->> 'name', 'missingImage' FROM deferred_records
)`;

export function countSkippedRecords(executor: SqlExecutor): Promise<number> {
  return selectNumber(executor, `SELECT count(*) FROM ${SKIPPED_RECORDS}`);
}

export function listSkippedRecords(executor: SqlExecutor, limit: number): Promise<SkippedRecord[]> {
  return executor.execute(`SELECT * FROM ${SKIPPED_RECORDS} LIMIT ?`, [limit]);
}

export async function insertMalformedRecords(
  executor: SqlExecutor,
  records: readonly MalformedRecord[],
): Promise<void> {
  await executor.execute(
    `INSERT OR IGNORE INTO malformed_records (key, name)
     SELECT value ->> 'key', value ->> 'name' FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}

/** The rows stay, so that pulling the same record again does not report it again. */
export async function dismissMalformedRecords(executor: SqlExecutor): Promise<void> {
  await executor.execute('UPDATE malformed_records SET is_dismissed = 1, name = NULL');
}

export function listDeferredItemIds(executor: SqlExecutor): Promise<string[]> {
  return selectValues(executor, 'SELECT item_id FROM deferred_records');
}

export async function listDeferredRecords(
  executor: SqlExecutor,
  itemIds: readonly string[],
): Promise<ItemRecord[]> {
  const sql = `SELECT record FROM deferred_records WHERE item_id IN ${JSON_LIST}`;
  const values = await selectValues<string>(executor, sql, [JSON.stringify(itemIds)]);
  return values.map((json) => JSON.parse(json) as ItemRecord);
}

/** Afterward, `records` are the only deferred records among `itemIds`. */
export async function replaceDeferredRecords(
  transaction: SqlExecutor,
  itemIds: readonly string[],
  records: readonly ItemRecord[],
): Promise<void> {
  await transaction.execute(`DELETE FROM deferred_records WHERE item_id IN ${JSON_LIST}`, [
    JSON.stringify(itemIds),
  ]);
  await transaction.execute(
    `INSERT INTO deferred_records (item_id, record) SELECT value ->> 'id', value FROM json_each(?)`,
    [JSON.stringify(records)],
  );
}
