import { findItem } from '@snipstow/database';
import { insertRepairedItem, insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { createTestServices, insertItem, type TestServices } from '@snipstow/dev/testing';
import type { Item } from '@snipstow/domain';
import { deleteItems, listMoveHistory, markItemSeen, moveItems } from '@snipstow/feature-items';
import { reviewItem, undoReview, type CleanupAction, type Decision } from './reviews';

const ACTIONS = ['keep', 'move', 'discard', 'skip'] as const;

let services: TestServices;
let lamp: Item;
let shelf: Item;

beforeEach(async () => {
  services = await createTestServices();
  shelf = await insertItem(services, { name: 'Shelf' });
  lamp = await insertUnseenItem(services, 60);
});

function createDecision(action: CleanupAction): Decision {
  if (action === 'move') return { action, destinationId: shelf.id };
  return action === 'discard' ? { action, childPolicy: 'moveChildrenToParent' } : { action };
}

async function readState({ id }: Item) {
  const { parentId, repairReason, status, lastSeenAt } = (await findItem(services.database, id))!;
  return { parentId, repairReason, status, lastSeenAt };
}

describe('reviewItem', () => {
  it.each([
    ['keep', () => ({ lastSeenAt: services.clock.getTime() })],
    ['move', () => ({ parentId: shelf.id })],
    ['discard', () => ({ status: 'discarded' })],
    ['skip', () => ({})],
  ] as const)('%s changes only its own field', async (action, getExpectedChanges) => {
    const initialState = await readState(lamp);

    await reviewItem(services, lamp.id, createDecision(action));

    expect(await readState(lamp)).toEqual({ ...initialState, ...getExpectedChanges() });
  });

  it('adds a move to the history', async () => {
    await reviewItem(services, lamp.id, createDecision('move'));

    expect(await listMoveHistory(services.database)).toMatchObject([{ destinationId: shelf.id }]);
  });

  it.each(['keep', 'move'] as const)('%s clears the repair flag', async (action) => {
    const sock = await insertRepairedItem(services);

    await reviewItem(services, sock.id, createDecision(action));

    expect(await readState(sock)).toMatchObject({ repairReason: null });
  });

  it.each(ACTIONS)('refuses to %s a deleted item', async (action) => {
    await deleteItems(services, [lamp.id], 'includeChildren');

    const promise = reviewItem(services, lamp.id, createDecision(action));

    await expect(promise).rejects.toMatchObject({ code: 'itemUnavailable' });
  });
});

describe('undoReview', () => {
  it.each(ACTIONS)('reverts %s', async (action) => {
    const initialState = await readState(lamp);
    const review = await reviewItem(services, lamp.id, createDecision(action));

    await undoReview(services, review);

    expect(await readState(lamp)).toEqual(initialState);
  });

  it.each(ACTIONS)('flags a repaired item again after %s', async (action) => {
    const sock = await insertRepairedItem(services);
    const review = await reviewItem(services, sock.id, createDecision(action));

    await undoReview(services, review);

    expect(await readState(sock)).toMatchObject({ repairReason: 'invalidParent' });
  });

  it('leaves a repaired item where it was moved after Keep', async () => {
    const sock = await insertRepairedItem(services);
    const review = await reviewItem(services, sock.id, createDecision('keep'));
    await moveItems(services, [sock.id], shelf.id);

    await undoReview(services, review);

    expect(await readState(sock)).toMatchObject({ parentId: shelf.id });
  });

  it('keeps lastSeenAt when the item was seen again after Keep', async () => {
    const review = await reviewItem(services, lamp.id, createDecision('keep'));
    services.clock.advanceTime(1000);
    await markItemSeen(services, lamp.id);

    await undoReview(services, review);

    expect(await readState(lamp)).toMatchObject({ lastSeenAt: services.clock.getTime() });
  });

  it('refuses a move whose item has moved again', async () => {
    const review = await reviewItem(services, lamp.id, createDecision('move'));
    await moveItems(services, [lamp.id], null);

    await expect(undoReview(services, review)).rejects.toMatchObject({ code: 'batchUnavailable' });
  });
});
