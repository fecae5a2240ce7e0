import {
  countSubtreeItems,
  listChildContainers,
  listChildIds,
  listChildren,
  listMatchingContainers,
  listTopCleanupCandidates,
} from '@snipstow/database';
import { getCriteria } from '@snipstow/dev/testing/expiry';
import { insertManyItems, insertNestedItems, searchNames } from '@snipstow/dev/testing/items';
import { createTestServices } from '@snipstow/dev/testing';
import { createItem } from './createItem';
import { listMoveHistory, undoMoveBatch } from './moveHistory';
import { moveItems } from './moveItems';
import { findItemDetail } from './readItems';
import { deleteItems } from './removeItems';
import { updateItem } from './updateItem';

const FIRST_PAGE = { offset: 0, limit: 60 };

let services, closet, box, batch;

beforeEach(async () => {
  services = await createTestServices();
  const items = await insertNestedItems(services, ['Closet', 'Box', 'Socks']);
  [closet, box] = items;
  await updateItem(services, box.id, { tagNames: ['winter'] });
  batch = await moveItems(services, [items[2].id], closet.id);
});

/** The app never runs ANALYZE, so a statement's plan does not depend on the size of the archive. */
async function explainStatements(runStatements) {
  const statements = [];
  services.database.setStatementHook((sql) => statements.push(sql));
  await runStatements();
  services.database.setStatementHook(null);
  const plans = await Promise.all(
    statements.map((sql) => services.database.execute(`EXPLAIN QUERY PLAN ${sql}`)),
  );
  return plans.flatMap((steps) => steps.map((step) => step.detail)).join('\n');
}

it.each([
  ['opening an item', () => findItemDetail(services.database, box.id)],
  ['a text search', () => searchNames(services, 'box', { tagIds: ['winter'] })],
  ['a tag filter', () => searchNames(services, '', { tagIds: ['winter'] })],
  ['the expired filter', () => searchNames(services, '', { expiry: 'expired' })],
  [
    'an attention filter with few matches',
    () => searchNames(services, '', { needsAttention: true }),
  ],
  [
    'a Cleanup round',
    () =>
      listTopCleanupCandidates(services.database, getCriteria(services), {
        excludedIds: [],
        limit: 10,
      }),
  ],
  ['creating an item', () => createItem(services, { parentId: box.id, tagNames: ['winter'] })],
  ['editing an item', () => updateItem(services, box.id, { name: 'Crate' })],
  ['moving an item', () => moveItems(services, [box.id], null)],
  ['undoing a move', () => undoMoveBatch(services, batch.id)],
  ['the move history', () => listMoveHistory(services.database)],
  ['counting a subtree', () => countSubtreeItems(services.database, [closet.id])],
  ['deleting a subtree', () => deleteItems(services, [closet.id], 'includeChildren')],
])('does not scan the archive for %s', async (_description, runStatements) => {
  expect(await explainStatements(runStatements)).not.toMatch(/SCAN (items|child|item_tags)\b/);
});

it.each([
  ['the newest children', () => listChildren(services.database, null, 'newest', FIRST_PAGE)],
  ['children by name', () => listChildren(services.database, null, 'name', FIRST_PAGE)],
  ['the picker', () => listChildContainers(services.database, null, FIRST_PAGE)],
  ["the picker's search", () => listMatchingContainers(services.database, 'b', FIRST_PAGE)],
  ['all items', () => searchNames(services, '')],
])('reads %s in index order', async (_description, runStatements) => {
  expect(await explainStatements(runStatements)).not.toMatch(/ORDER BY/);
});

it('reads only an index for an attention filter that matches thousands of items', async () => {
  await insertManyItems(services, { ...box, expiryDate: '2020-01-31', lastSeenAt: 0 }, 2000);

  const plan = await explainStatements(() => searchNames(services, '', { needsAttention: true }));

  expect(plan).toContain('SCAN items USING COVERING INDEX attention_candidates_by_name');
});

describe('a text with a tag filter', () => {
  beforeEach(() => insertManyItems(services, { ...box, tagNames: ['stock'] }, 2000));

  it('starts from the tag if the text has thousands of matches', async () => {
    const plan = await explainStatements(() =>
      searchNames(services, 'item', { tagIds: ['winter'] }),
    );

    expect(plan).not.toContain('item_search');
  });

  it('starts from the text if the tag has thousands of items', async () => {
    const plan = await explainStatements(() => searchNames(services, 'box', { tagIds: ['stock'] }));

    expect(plan).toContain('item_search');
  });
});

it('merges the items of two tags instead of collecting them', async () => {
  const plan = await explainStatements(() =>
    searchNames(services, '', { tagIds: ['winter', 'wool'] }),
  );

  expect(plan).toContain('MERGE (INTERSECT)');
});

it('reads the items of a common tag in index order', async () => {
  await insertManyItems(services, { ...box, tagNames: ['stock'] }, 2000);

  const plan = await explainStatements(() => searchNames(services, '', { tagIds: ['stock'] }));

  expect(plan).not.toMatch(/ORDER BY/);
});

it("skips the search index if the first containers fill the picker's page", async () => {
  await insertManyItems(services, box, FIRST_PAGE.limit);

  const plan = await explainStatements(() =>
    listMatchingContainers(services.database, 'i', FIRST_PAGE),
  );

  expect(plan).not.toContain('item_search');
});

it('reads only an index to select all children', async () => {
  const plan = await explainStatements(() => listChildIds(services.database, closet.id));

  expect(plan).toContain('SEARCH items USING COVERING INDEX');
});
