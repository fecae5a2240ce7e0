import { open } from '@op-engineering/op-sqlite';
import { createDatabase, type Database, type SqlExecutor, type SqlValue } from '@snipstow/core';
import { mkdir } from 'react-native-fs';
import { runFileWrite } from './runFileWrite';

async function openConnection(dataDirectory: string): Promise<SqlExecutor> {
  // iOS can reset the exclusion, so every launch sets it. Android's is in the manifest.
  await runFileWrite(() => mkdir(dataDirectory, { NSURLIsExcludedFromBackupKey: true }));

  const connection = open({ name: 'snipstow.db', location: dataDirectory });
  try {
    await connection.execute('PRAGMA journal_mode = WAL');
    // Android gives SQLite no writable directory for temporary files.
    await connection.execute('PRAGMA temp_store = MEMORY');
    // In KiB. One filtered search of a large archive reads more pages than the default 2 MB hold.
    await connection.execute('PRAGMA cache_size = -16384');
  } catch (error) {
    connection.close();
    throw error;
  }

  return {
    async execute<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const { rows } = await connection.execute(sql, [...parameters]);
      return rows as Row[];
    },
  };
}

export function createPhoneDatabase(dataDirectory: string): Database {
  return createDatabase(() => openConnection(dataDirectory));
}
