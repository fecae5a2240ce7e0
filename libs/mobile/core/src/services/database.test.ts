import { createMemoryDatabase } from '@snipstow/dev/testing';
import { createDatabase } from './database';

async function createNotesDatabase() {
  const database = await createMemoryDatabase();
  await database.execute('CREATE TABLE notes (body TEXT)');
  return database;
}

async function insertThenFail(transaction) {
  await transaction.execute("INSERT INTO notes VALUES ('draft')");
  throw new Error('body failed');
}

it('rolls back a transaction whose body rejects', async () => {
  const database = await createNotesDatabase();

  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('body failed');

  expect(await database.execute('SELECT * FROM notes')).toEqual([]);
});

it('hides uncommitted rows from a concurrent read', async () => {
  const database = await createNotesDatabase();
  let concurrentRead;

  await database.runTransaction(async (transaction) => {
    await transaction.execute("INSERT INTO notes VALUES ('draft')");
    concurrentRead = database.execute('SELECT * FROM notes');
    await transaction.execute("UPDATE notes SET body = 'final'");
  });

  expect(await concurrentRead).toEqual([{ body: 'final' }]);
});

it('reports a full disk as storageFull', async () => {
  const database = await createNotesDatabase();
  await database.execute('PRAGMA max_page_count = 3');

  const write = database.runTransaction((transaction) =>
    transaction.execute('INSERT INTO notes VALUES (?)', ['x'.repeat(100_000)]),
  );

  await expect(write).rejects.toMatchObject({ code: 'storageFull' });
});

it('opens the connection again after a failure', async () => {
  const openConnection = jest
    .fn()
    .mockRejectedValueOnce(new Error('locked'))
    .mockResolvedValue(await createNotesDatabase());
  const database = createDatabase(openConnection);
  await expect(database.execute('SELECT 1')).rejects.toThrow('locked');

  expect(await database.execute('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});
