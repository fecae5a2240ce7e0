import { createMemoryDatabase } from './memoryDatabase';

it('runs only the first statement of a string', async () => {
  const database = await createMemoryDatabase();

  await database.execute('CREATE TABLE first (id); CREATE TABLE second (id)');

  expect(await database.execute('SELECT name FROM sqlite_schema')).toEqual([{ name: 'first' }]);
});
