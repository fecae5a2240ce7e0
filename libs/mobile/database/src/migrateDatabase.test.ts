import { createMemoryDatabase } from '@snipstow/dev/testing';
import { createHash } from 'node:crypto';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';
import { selectNumber, selectValues } from './sql';

const FIRST_MIGRATION = ['CREATE TABLE first (value)'];
const SECOND_MIGRATION = ['CREATE TABLE second (value)'];

async function readSchema(database) {
  return {
    userVersion: await selectNumber(database, 'PRAGMA user_version'),
    tableNames: await selectValues(database, 'SELECT name FROM sqlite_schema ORDER BY name'),
  };
}

it('runs only the migrations that the database lacks', async () => {
  const database = await createMemoryDatabase();
  await migrateDatabase(database, [FIRST_MIGRATION]);

  await migrateDatabase(database, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await readSchema(database)).toEqual({ userVersion: 2, tableNames: ['first', 'second'] });
});

it('rolls back a migration that fails', async () => {
  const database = await createMemoryDatabase();
  const migrations = [FIRST_MIGRATION, [...SECOND_MIGRATION, 'INVALID']];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow('syntax error');

  expect(await readSchema(database)).toEqual({ userVersion: 1, tableNames: ['first'] });
});

it('refuses a database from a newer release', async () => {
  const database = await createMemoryDatabase();
  await database.execute('PRAGMA user_version = 999');

  await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'newerDatabase' });
});

// An installed app never runs a migration again. To change the schema, append a migration.
it.each([
  [1, '0937233bde9dbd41f56068399396228395f2aebb'],
  [2, 'bec50eacfa1178219ebb6bc2e49c228a1e0ebea6'],
  [3, '82dd0159ea857d4c9a0cd6c7122308133ea7b84e'],
])('keeps the statements of migration %i', (version, expectedDigest) => {
  const sql = MIGRATIONS[version - 1].join(';').replace(/\s+/g, ' ');

  expect(createHash('sha1').update(sql).digest('hex')).toBe(expectedDigest);
});
