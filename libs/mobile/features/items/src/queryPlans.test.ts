import { countSubtreeItems, listChildContainers, listChildren } from '@snipstow/database';
import { insertNestedItems, searchNames } from '@snipstow/dev/testing/items';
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

/** The app never runs ANALYZE, so a plan does not depend on the size of the archive. */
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
  ['all items', () => searchNames(services, '')],
])('reads %s in index order', async (_description, runStatements) => {
  expect(await explainStatements(runStatements)).not.toMatch(/ORDER BY/);
});

it('scores only the candidates for the attention filter', async () => {
  const plan = await explainStatements(() => searchNames(services, '', { needsAttention: true }));

  expect(plan).toContain('SCAN items USING INDEX attention_candidates_by_name');
});
