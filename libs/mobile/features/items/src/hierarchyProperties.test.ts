import { countActiveItems, listItemsByIds } from '@snipstow/database';
import { createLevelNames, insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { CodedError, isActiveItem } from '@snipstow/domain';
import fc from 'fast-check';
import { undoMoveBatch } from './moveHistory';
import { moveItems } from './moveItems';
import { deleteItems } from './removeItems';

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    'create',
    'create',
    'create',
    'move',
    'move',
    'move',
    'undo',
    'undo',
    'delete',
  ),
  itemIndexes: fc.array(fc.nat(999), { minLength: 1, maxLength: 3 }),
  targetIndex: fc.option(fc.nat(999)),
  childPolicy: fc.constantFrom('moveChildrenToParent', 'moveChildrenToParent', 'includeChildren'),
});

/** Follows the stored parent ids, and stops after 13 levels so that a cycle shows as excess depth. */
function listLineageIds(item, items) {
  const lineageIds = [];
  for (let current = item; current && lineageIds.length < 13;) {
    lineageIds.push(current.id);
    current = items.find(({ id }) => id === current.parentId);
  }
  return lineageIds;
}

async function listActiveItems({ services, itemIds }) {
  return (await listItemsByIds(services.database, itemIds)).filter(isActiveItem);
}

async function applyOperation(model, { kind, itemIndexes, targetIndex, childPolicy }) {
  const { services, itemIds, batchIds, expectedIds } = model;
  const selectedIds = [...new Set(itemIndexes.map((index) => itemIds[index % itemIds.length]))];
  const targetId = targetIndex === null ? null : itemIds[targetIndex % itemIds.length];

  if (kind === 'create') {
    const { id } = await insertItem(services, { parentId: targetId });
    itemIds.push(id);
    expectedIds.add(id);
  } else if (kind === 'move') {
    batchIds.push((await moveItems(services, selectedIds, targetId)).id);
  } else if (kind === 'undo') {
    await undoMoveBatch(services, batchIds[itemIndexes[0] % batchIds.length]);
  } else {
    const items = await listActiveItems(model);
    await deleteItems(services, selectedIds, childPolicy);
    for (const item of items) {
      const ownerIds = childPolicy === 'includeChildren' ? listLineageIds(item, items) : [item.id];
      if (ownerIds.some((id) => selectedIds.includes(id))) expectedIds.delete(item.id);
    }
  }
}

async function listViolations(model) {
  const items = await listActiveItems(model);
  const activeIds = new Set(items.map(({ id }) => id));
  const checks = {
    lostItem: [...model.expectedIds].some((id) => !activeIds.has(id)),
    wrongTotal: (await countActiveItems(model.services.database)) !== model.expectedIds.size,
    orphan: items.some((item) => item.parentId !== null && !activeIds.has(item.parentId)),
    cycleOrExcessDepth: items.some((item) => listLineageIds(item, items).length > 12),
    repairedItem: items.some((item) => item.effectiveParentId !== item.parentId),
    wrongChildCount: items.some(
      (item) => item.childCount !== items.filter(({ parentId }) => parentId === item.id).length,
    ),
  };
  return Object.keys(checks).filter((name) => checks[name]);
}

function ignoreRefusal(error) {
  if (!(error instanceof CodedError)) throw error;
}

it('keeps a valid hierarchy through random creates, moves, undos and deletes', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 30, maxLength: 40 });

  await fc.assert(
    fc.asyncProperty(operationsArbitrary, async (operations) => {
      const services = await createTestServices();
      const levels = await insertNestedItems(services, createLevelNames(11));
      const itemIds = levels.map(({ id }) => id);
      const model = { services, itemIds, batchIds: [], expectedIds: new Set(itemIds) };

      for (const operation of operations) {
        await applyOperation(model, operation).catch(ignoreRefusal);
        expect(await listViolations(model)).toEqual([]);
      }
    }),
    { seed: 12, numRuns: 40 },
  );
});
