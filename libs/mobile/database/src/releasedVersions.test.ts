import { readTables } from '@snipstow/dev/faults/archiveState';
import { createMemoryDatabase, createTestServices } from '@snipstow/dev/testing';
import { searchNames } from '@snipstow/dev/testing/items';
import { undoMoveBatch } from '@snipstow/feature-items';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listChildren } from './items/itemQueries';
import { selectItems } from './items/itemRows';
import { updateSearchIndex } from './items/itemWrites';
import { listMoveBatches } from './moves/moveRepository';
import { ALL_ROWS } from './page';

async function readItemWords(database) {
  const rows = await database.execute('SELECT * FROM item_words');
  return rows.map((row) => ({
    rowId: row.row_id,
    nameWords: new Set(row.name_words.split(' ')),
    otherWords: new Set(row.other_words.split(' ')),
  }));
}

// Never edit a fixture: add a file that the release with that version wrote. Each holds
// Closet › Box › Aspirin and Socks, where Socks has the tag Winter and was moved from Closet.
// In version 2, Aspirin was renamed, and Box also holds an item without any word.
describe.each([1, 2])('a database of version %i', (version) => {
  let database;

  beforeEach(async () => {
    const fileBytes = readFileSync(join(__dirname, `fixtures/version${version}.db`));
    database = await createMemoryDatabase(fileBytes);
  });

  it('keeps every row', async () => {
    const expectedTables = await readTables({ database });

    const services = await createTestServices({ database });

    expect(await readTables(services)).toEqual(expect.objectContaining(expectedTables));
  });

  it('gets the words that saving its items would store', async () => {
    await createTestServices({ database });
    const migratedWords = await readItemWords(database);

    await updateSearchIndex(database, await selectItems(database, 'FROM items'));

    expect(migratedWords).toEqual(await readItemWords(database));
  });

  it('is searchable', async () => {
    const services = await createTestServices({ database });

    expect(await searchNames(services, 'wint')).toEqual(['Socks']);
  });

  it('counts children after a stored move is undone', async () => {
    const services = await createTestServices({ database });
    const [batch] = await listMoveBatches(database);

    await undoMoveBatch(services, batch.id);

    expect(await listChildren(database, null, 'name', ALL_ROWS)).toMatchObject([
      { name: 'Closet', childCount: 2 },
    ]);
  });
});
