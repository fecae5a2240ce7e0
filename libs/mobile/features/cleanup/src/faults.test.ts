import { failEachStep } from '@snipstow/dev/faults/failEachStep';
import { insertItem, insertItemWithImages } from '@snipstow/dev/testing';
import { insertRepairedItem } from '@snipstow/dev/testing/expiry';
import { reviewItem, undoReview } from './reviews';
import { deleteRoundDiscards } from './roundDiscards';

const KEEP = { action: 'keep' };
const DISCARD = { action: 'discard', childPolicy: 'moveChildrenToParent' };

async function insertArchive(services) {
  const shelf = await insertItem(services, { name: 'Shelf' });
  const box = await insertItemWithImages(services, { name: 'Box' });
  await insertItem(services, { name: 'Hat', parentId: box.id });
  const repairedItem = await insertRepairedItem(services);
  services.clock.advanceDays(60);
  return { shelf, box, repairedItem };
}

const REVIEWS = {
  keep: (services, { box }) => reviewItem(services, box.id, KEEP),
  move: (services, { box, shelf }) =>
    reviewItem(services, box.id, { action: 'move', destinationId: shelf.id }),
  discard: (services, { box }) => reviewItem(services, box.id, DISCARD),
  'keep of a repaired item': (services, { repairedItem }) =>
    reviewItem(services, repairedItem.id, KEEP),
  'move of a repaired item': (services, { repairedItem, shelf }) =>
    reviewItem(services, repairedItem.id, { action: 'move', destinationId: shelf.id }),
  'discard of a repaired item': (services, { repairedItem }) =>
    reviewItem(services, repairedItem.id, DISCARD),
};

describe.each(Object.entries(REVIEWS))('%s', (_name, applyReview) => {
  it('is atomic when any one step fails', async () => {
    const violations = await failEachStep(async (services) => {
      const archive = await insertArchive(services);
      return () => applyReview(services, archive);
    });

    expect(violations).toEqual([]);
  });

  it('is undone atomically when any one step fails', async () => {
    const violations = await failEachStep(async (services) => {
      const review = await applyReview(services, await insertArchive(services));
      return () => undoReview(services, review);
    });

    expect(violations).toEqual([]);
  });
});

it('deleteRoundDiscards is atomic when any one step fails', async () => {
  const violations = await failEachStep(async (services) => {
    const { box, shelf } = await insertArchive(services);
    const reviews = [
      await reviewItem(services, box.id, DISCARD),
      await reviewItem(services, shelf.id, DISCARD),
    ];
    return () => deleteRoundDiscards(services, reviews);
  });

  expect(violations).toEqual([]);
});
