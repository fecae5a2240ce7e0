import type { SqlExecutor, SqlValue } from '@snipstow/core';

/** Follows `IN` and takes a JSON array, so a list of any length is a single parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Returns the only column of each row. */
export async function selectValues<Value extends SqlValue>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await executor.execute<Record<string, Value>>(sql, parameters);
  return rows.flatMap((row) => Object.values(row));
}

/** Returns the result of an aggregate, or 0 if it is NULL. */
export async function selectNumber(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<number> {
  const [value] = await selectValues<number | null>(executor, sql, parameters);
  return value ?? 0;
}
