import { countSubtreeItems, listItemsByIds, listSubtreeSizes } from '@snipstow/database';
import { createLevelNames, insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices } from '@snipstow/dev/testing';
import fc from 'fast-check';
import { mergeItemRecords } from './mergeItemRecords';
import { discardItem } from './removeItems';

const ITEM_COUNT = 16;

const editArbitrary = fc.record({
  itemIndex: fc.nat(ITEM_COUNT - 1),
  parentIndex: fc.nat(ITEM_COUNT),
  status: fc.constantFrom('active', 'active', 'active', 'discarded'),
});

function calculateSubtreeSize(rootId, items) {
  const childSizes = items
    .filter((item) => item.effectiveParentId === rootId)
    .map((child) => calculateSubtreeSize(child.id, items));
  return {
    rootId,
    height: 1 + Math.max(0, ...childSizes.map((size) => size.height)),
    descendantCount: childSizes.reduce((sum, size) => sum + 1 + size.descendantCount, 0),
  };
}

async function mergeEdits({ clock, database }, items, edits) {
  clock.advanceTime(1);
  const records = edits.map(({ itemIndex, parentIndex, status }) => ({
    ...items[itemIndex],
    parentId: items[parentIndex]?.id ?? null,
    status,
    updatedAt: clock.getTime(),
  }));
  await database.runTransaction((transaction) => mergeItemRecords(transaction, records, 'cloud'));
}

it('keeps subtree sizes correct through batches of arbitrary remote edits', async () => {
  const batchesArbitrary = fc.array(fc.array(editArbitrary, { maxLength: 5 }), { minLength: 10 });

  await fc.assert(
    fc.asyncProperty(batchesArbitrary, async (batches) => {
      const services = await createTestServices();
      const initialItems = [
        ...(await insertNestedItems(services, createLevelNames(ITEM_COUNT / 2))),
        ...(await insertNestedItems(services, createLevelNames(ITEM_COUNT / 2))),
      ];
      const itemIds = initialItems.map(({ id }) => id);

      for (const edits of batches) {
        await mergeEdits(services, initialItems, edits);

        const items = await listItemsByIds(services.database, itemIds);
        const expectedSizes = itemIds
          .map((itemId) => calculateSubtreeSize(itemId, items))
          .filter((size) => size.height > 1);
        expect(await listSubtreeSizes(services.database, itemIds)).toEqual(expectedSizes);
      }
    }),
    { seed: 8, numRuns: 25 },
  );
});

describe('countSubtreeItems', () => {
  let services, closet, box, socks;

  beforeEach(async () => {
    services = await createTestServices();
    [closet, box, socks] = await insertNestedItems(services, ['Closet', 'Box', 'Socks']);
  });

  it('counts an item once when its ancestor is given too', async () => {
    expect(await countSubtreeItems(services.database, [socks.id, closet.id])).toBe(3);
  });

  it('counts the contents of a discarded container', async () => {
    await discardItem(services, box.id, 'includeChildren');

    expect(await countSubtreeItems(services.database, [box.id])).toBe(2);
  });
});
