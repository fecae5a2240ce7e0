import { createDatabase, type Database, type SqlValue } from '@snipstow/core';
import { migrateDatabase } from '@snipstow/database';
import { createMemoryDatabase } from '../../memoryDatabase';

export interface PooledDatabase extends Database {
  /** Discards everything written since `acquireDatabase`. */
  release: () => Promise<void>;
}

const NESTED_STATEMENTS: Record<string, string> = {
  BEGIN: 'SAVEPOINT nested',
  COMMIT: 'RELEASE nested',
  ROLLBACK: 'ROLLBACK TO nested',
};

const idleConnections: Database[] = [];

/**
 * Returns an empty, migrated database. Migrating and compiling statements would dominate a history,
 * so each history runs inside one outer transaction on a reused connection.
 */
export async function acquireDatabase(): Promise<PooledDatabase> {
  const connection = idleConnections.pop() ?? (await createMemoryDatabase());
  await migrateDatabase(connection);
  await connection.execute('BEGIN');

  function execute<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return connection.execute(NESTED_STATEMENTS[sql] ?? sql, parameters);
  }

  return {
    ...createDatabase(async () => ({ execute })),
    async release() {
      await connection.execute('ROLLBACK');
      idleConnections.push(connection);
    },
  };
}
