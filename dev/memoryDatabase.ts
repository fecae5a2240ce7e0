import { createDatabase, type Database, type SqlValue } from '@snipstow/core';
import type {
  Database as SqliteConnection,
  PreparedStatement,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import { loadSqlite } from './wasm/loadSqlite';

/** Runs before a statement. It can record the statement, delay it, or throw to fail it. */
type StatementHook = (sql: string) => unknown;

export interface MemoryDatabase extends Database {
  setStatementHook: (hook: StatementHook | null) => void;
  /** Frees the memory at once, for a test that creates thousands of databases. */
  close: () => void;
}

// Garbage collection does not free WebAssembly memory.
const connectionRegistry = new FinalizationRegistry<SqliteConnection>((connection) =>
  connection.close(),
);

function readRows<Row>(statement: PreparedStatement, parameters: readonly SqlValue[]): Row[] {
  if (parameters.length > 0) statement.bind(parameters);
  const rows: Row[] = [];
  let columnNames: string[] | undefined;
  while (statement.step()) {
    columnNames ??= statement.getColumnNames();
    const entries = columnNames.map((name, index) => [name, statement.get(index)]);
    rows.push(Object.fromEntries(entries) as Row);
  }
  statement.reset(true);
  return rows;
}

function loadFile(
  { capi, wasm }: Sqlite3Static,
  connection: SqliteConnection,
  bytes: Uint8Array,
): void {
  const pointer = wasm.alloc(bytes.length);
  wasm.heap8u().set(bytes, pointer);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  connection.checkRc(
    capi.sqlite3_deserialize(connection, 'main', pointer, bytes.length, bytes.length, flags),
  );
}

/** Creates an unmigrated SQLite database: an empty one, or a copy of a database file. */
export async function createMemoryDatabase(fileBytes?: Uint8Array): Promise<MemoryDatabase> {
  const sqlite = await loadSqlite();
  // sqlite-wasm logs each failed statement before it throws the same error.
  sqlite.config.warn = () => {};
  const connection = new sqlite.oo1.DB(':memory:');
  // The default is 8192 in this build of SQLite, and 4096 on the phone.
  connection.exec('PRAGMA page_size = 4096');
  if (fileBytes !== undefined) loadFile(sqlite, connection, fileBytes);
  const statementsBySql = new Map<string, PreparedStatement>();
  let statementHook: StatementHook | null = null;

  async function execute<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    if (statementHook !== null) await statementHook(sql);
    try {
      // `prepare` compiles only the first statement of `sql`, which is all that SqlExecutor allows.
      const statement = statementsBySql.get(sql) ?? connection.prepare(sql);
      statementsBySql.set(sql, statement);
      return readRows(statement, parameters);
    } catch (error) {
      statementsBySql.get(sql)?.finalize();
      statementsBySql.delete(sql);
      // Under Jest, SQLite's errors come from another realm and fail `instanceof Error`.
      throw new Error(`${String(error)} in statement: ${sql}`, { cause: error });
    }
  }

  connectionRegistry.register(execute, connection);
  return {
    ...createDatabase(async () => ({ execute })),
    close: () => connection.close(),
    setStatementHook(hook) {
      statementHook = hook;
    },
  };
}
