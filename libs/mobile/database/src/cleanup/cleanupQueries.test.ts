import { getCriteria, insertRepairedItem, insertUnseenItem } from '@snipstow/dev/testing/expiry';
import { createTestServices, type TestServices } from '@snipstow/dev/testing';
import { discardItem } from '@snipstow/feature-items';
import { countItemsNeedingAttention, listTopCleanupCandidates } from './cleanupQueries';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function listCandidateNames() {
  const selection = { excludedIds: [], limit: 10 };
  const items = await listTopCleanupCandidates(services.database, getCriteria(services), selection);
  return items.map((item) => item.name);
}

function getBadgeCount() {
  return countItemsNeedingAttention(services.database, getCriteria(services));
}

describe('listTopCleanupCandidates', () => {
  it.each([
    ['is expired', 0, '2026-06-14'],
    ['is expiring soon', 0, '2026-06-22'],
    ['is unseen for 30 days', 30, null],
  ])('offers an item below the threshold that %s', async (_title, unseenDayCount, expiryDate) => {
    await insertUnseenItem(services, unseenDayCount, { expiryDate });

    expect(await listCandidateNames()).toEqual(['Lamp']);
  });

  it('offers a recently seen item at the threshold', async () => {
    services.settingsStore.setState({ attentionThreshold: 15 });
    await insertUnseenItem(services, 0, { isContainer: true });

    expect(await listCandidateNames()).toEqual(['Lamp']);
  });

  it('omits an item that is unseen for 29 days and expires later', async () => {
    await insertUnseenItem(services, 29, { expiryDate: '2026-06-23' });

    expect(await listCandidateNames()).toEqual([]);
  });

  it('sorts by score, then by the oldest lastSeenAt', async () => {
    await insertUnseenItem(services, 200, { name: 'Newer 40' });
    await insertUnseenItem(services, 300, { name: 'Older 40' });
    await insertUnseenItem(services, 60, { name: 'Expired 50', expiryDate: '2026-01-31' });

    expect(await listCandidateNames()).toEqual(['Expired 50', 'Older 40', 'Newer 40']);
  });

  it('puts a repaired item first, whatever its score', async () => {
    await insertUnseenItem(services, 300, { expiryDate: '2026-01-31' });
    await insertRepairedItem(services);

    expect(await listCandidateNames()).toEqual(['Sock', 'Lamp']);
  });
});

describe('countItemsNeedingAttention', () => {
  it('counts the items at or above the threshold', async () => {
    for (const unseenDayCount of [89, 90, 120]) {
      await insertUnseenItem(services, unseenDayCount, { expiryDate: '2026-01-31' });
    }

    expect(await getBadgeCount()).toBe(2);
  });

  it('counts a repaired item', async () => {
    await insertRepairedItem(services);

    expect(await getBadgeCount()).toBe(1);
  });
});

it('neither offers nor counts a discarded item', async () => {
  const item = await insertUnseenItem(services, 300, { expiryDate: '2026-01-31' });

  await discardItem(services, item.id, 'includeChildren');

  expect([await listCandidateNames(), await getBadgeCount()]).toEqual([[], 0]);
});

it('fills a round with the highest scores when enough items score above 55', async () => {
  await insertUnseenItem(services, 400, { name: 'Empty box', isContainer: true });
  await insertUnseenItem(services, 78, { name: 'Honey', expiryDate: '2020-01-01' });
  await insertUnseenItem(services, 400, { name: 'Aspirin', expiryDate: '2020-01-01' });

  const items = await listTopCleanupCandidates(services.database, getCriteria(services), {
    excludedIds: [],
    limit: 2,
  });

  expect(items.map((item) => item.attentionScore)).toEqual([70, 56]);
});
