import { openAsync } from '@op-engineering/op-sqlite';
import { createDatabase, type Database, type SqlExecutor, type SqlValue } from '@snipstow/core';
import { applyLatency, type OptionsStore } from './options';

async function openConnection(): Promise<SqlExecutor> {
  const connection = await openAsync({ name: 'snipstow.db' });
  // Commits still survive a reload. Only a power failure could lose them.
  await connection.execute('PRAGMA synchronous = OFF');
  return {
    execute: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      (await connection.execute(sql, [...parameters])).rows as Row[],
  };
}

export function createPreviewDatabase(optionsStore: OptionsStore): Database {
  const database = createDatabase(openConnection);

  async function runInMode<Result>(operation: () => Promise<Result>): Promise<Result> {
    await applyLatency(optionsStore, 'database');
    if (optionsStore.getState().database === 'failing') {
      throw new Error('preview option database is failing');
    }
    return operation();
  }

  return {
    execute: (sql, parameters) => runInMode(() => database.execute(sql, parameters)),
    runTransaction: (body) => runInMode(() => database.runTransaction(body)),
  };
}
