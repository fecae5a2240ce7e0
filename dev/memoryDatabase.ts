import { createDatabase, type Database, type SqlValue } from '@snipstow/core';
import type { Database as SqliteConnection } from '@sqlite.org/sqlite-wasm';
import { loadSqlite } from './wasm/loadSqlite';

/** Runs before a statement. It can record the statement, delay it, or throw to fail it. */
type StatementHook = (sql: string) => unknown;

export interface MemoryDatabase extends Database {
  setStatementHook: (hook: StatementHook | null) => void;
}

// Garbage collection does not free WebAssembly memory.
const connectionRegistry = new FinalizationRegistry<SqliteConnection>((connection) =>
  connection.close(),
);

/** Like op-sqlite on a phone, it runs only the first statement of `sql`. */
function executeStatement<Row>(
  connection: SqliteConnection,
  sql: string,
  parameters: readonly SqlValue[],
): Row[] {
  const statement = connection.prepare(sql);
  try {
    if (parameters.length > 0) statement.bind(parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.get({}) as Row);
    return rows;
  } finally {
    statement.finalize();
  }
}

/** Creates an empty, unmigrated SQLite database. */
export async function createMemoryDatabase(): Promise<MemoryDatabase> {
  const sqlite = await loadSqlite();
  // sqlite-wasm logs each failed statement before it throws the same error.
  sqlite.config.warn = () => {};
  const connection = new sqlite.oo1.DB(':memory:');
  let statementHook: StatementHook | null = null;

  async function execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    if (statementHook !== null) await statementHook(sql);
    try {
      return executeStatement(connection, sql, parameters);
    } catch (error) {
      // Under Jest, SQLite's errors come from another realm and fail `instanceof Error`.
      throw new Error(`${String(error)} in statement: ${sql}`, { cause: error });
    }
  }

  connectionRegistry.register(execute, connection);
  return {
    ...createDatabase(async () => ({ execute })),
    setStatementHook(hook) {
      statementHook = hook;
    },
  };
}
