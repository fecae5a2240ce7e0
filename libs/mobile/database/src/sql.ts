import type { SqlExecutor, SqlValue } from '@snipstow/core';

export interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

/** A template tag that joins fragments. A string is inserted as SQL, so it must not be user input. */
export function buildSql(
  literals: TemplateStringsArray,
  ...parts: readonly (SqlFragment | string | number)[]
): SqlFragment {
  const fragments = parts.map((part) =>
    typeof part === 'object' ? part : { sql: String(part), parameters: [] },
  );
  return {
    sql: String.raw(literals, ...fragments.map((fragment) => fragment.sql)),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

export function joinSql(fragments: readonly SqlFragment[], separator: string): SqlFragment {
  return {
    sql: fragments.map((fragment) => fragment.sql).join(separator),
    parameters: fragments.flatMap((fragment) => fragment.parameters),
  };
}

/** Each query reads one column in index order. ORDER BY with LIMIT makes SQLite merge them. */
export function buildIntersection(queries: readonly SqlFragment[]): SqlFragment {
  return buildSql`${joinSql(queries, ' INTERSECT ')} ORDER BY 1 LIMIT -1`;
}

/** Follows `IN` and takes a JSON array, so a list of any length is a single parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Converts a column that holds 0 or 1 to a boolean inside `json_object`. */
export function toJsonBoolean(column: string): string {
  return `json(iif(${column}, 'true', 'false'))`;
}

/** Returns the only column of each row. */
export async function selectValues<Value extends SqlValue>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Value[]> {
  const rows = await executor.execute<Record<string, Value>>(sql, parameters);
  return rows.map((row) => Object.values(row)[0] as Value);
}

/** Parses the only column of each row. Reading a row costs time per column, so wide rows use JSON. */
export async function selectJsonRows<Row>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Row[]> {
  const values = await selectValues<string>(executor, sql, parameters);
  return values.map((json) => JSON.parse(json) as Row);
}

/** Parses the result of `json_group_array`, which saves the cost per row of a long list. */
export async function selectJsonArray<Element>(
  executor: SqlExecutor,
  sql: string,
  parameters?: readonly SqlValue[],
): Promise<Element[]> {
  const [elements = []] = await selectJsonRows<Element[]>(executor, sql, parameters);
  return elements;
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
