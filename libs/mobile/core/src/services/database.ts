import { Mutex } from 'async-mutex';
import { StorageError } from './fileStore';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs exactly one statement with positional parameters and returns its rows. */
  execute: <Row = never>(sql: string, parameters?: readonly SqlValue[]) => Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `body` resolves and rolls back when it rejects. Every other statement waits for
   * the transaction, so `body` must use its argument and never the `Database` itself.
   */
  runTransaction: <Result>(body: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

const SQLITE_FULL_MESSAGE = 'database or disk is full';

async function rollBackTransaction(connection: SqlExecutor): Promise<void> {
  try {
    await connection.execute('ROLLBACK');
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    if (!String(error).includes('no transaction is active')) throw error;
  }
}

/**
 * Serializes access to one SQLite connection, so no reader sees uncommitted rows. The connection
 * opens with the first statement; if opening fails, the next statement tries again.
 */
export function createDatabase(openConnection: () => Promise<SqlExecutor>): Database {
  const mutex = new Mutex();
  let openedConnection: SqlExecutor | undefined;

  async function getConnection(): Promise<SqlExecutor> {
    if (openedConnection === undefined) {
      const connection = await openConnection();
      await connection.execute('PRAGMA foreign_keys = ON');
      openedConnection = connection;
    }
    return openedConnection;
  }

  async function runExclusive<Result>(
    operation: (connection: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await mutex.runExclusive(async () => operation(await getConnection()));
    } catch (error) {
      if (String(error).includes(SQLITE_FULL_MESSAGE)) {
        throw new StorageError('storageFull', SQLITE_FULL_MESSAGE, { cause: error });
      }
      throw error;
    }
  }

  return {
    execute: (sql, parameters) => runExclusive((connection) => connection.execute(sql, parameters)),
    runTransaction: (body) =>
      runExclusive(async (connection) => {
        await connection.execute('BEGIN');
        try {
          const result = await body(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          await rollBackTransaction(connection);
          throw error;
        }
      }),
  };
}
