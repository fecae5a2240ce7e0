import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { getCriteria } from '@snipstow/dev/testing/expiry';
import { NO_FILTERS } from '@snipstow/domain';
import { mergeItemRecords } from '@snipstow/feature-items';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { countItemsNeedingAttention, listTopCleanupCandidates } from '../cleanup';
import { selectValues } from '../sql';
import { ATTENTION_SCORE, NEEDS_ATTENTION } from './attentionScore';
import { bindCriteria } from './bindCriteria';
import { listFilters } from './itemFilters';
import { listMatchingItemIds, listMatchingItems } from './itemSearch';

// A query that skips items must return the same result as one that evaluates every item.

const ITEM_COUNT = 6000;
const PAGE_SIZE = 60;
const THRESHOLDS = [0, 15, 16, 31, 40, 41, 55, 56, 70, 71, 100];

let services, records;

function createRareArbitrary(rareValues, commonValue) {
  return fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom(...rareValues) },
    { weight: 50, arbitrary: fc.constant(commonValue) },
  );
}

beforeAll(async () => {
  services = await createTestServices();
  const template = await insertItem(services, { name: 'Lamp' });
  const fieldsArbitrary = fc.record({
    name: fc.constantFrom('', 'Lamp', 'Cable'),
    tagNames: fc.oneof(fc.constant([]), createRareArbitrary([['rare']], ['common'])),
    isContainer: fc.boolean(),
    status: createRareArbitrary(['discarded'], 'active'),
    parentId: createRareArbitrary(['missing', template.id], null),
    expiryDate: createRareArbitrary(['2026-01-31', '2026-06-20', '2030-01-31'], null),
    lastSeenAt: fc.nat(150).map((dayCount) => template.lastSeenAt - dayCount * millisecondsInDay),
  });
  const generatedRecords = fc
    .sample(fieldsArbitrary, { numRuns: ITEM_COUNT, seed: 1, unbiased: true })
    .map((fields) => ({ ...template, ...fields, id: services.idGenerator.generateId() }));
  await services.database.runTransaction((transaction) =>
    mergeItemRecords(transaction, generatedRecords, 'cloud'),
  );
  records = [template, ...generatedRecords].filter((record) => record.status === 'active');
});

function createCriteria(attentionThreshold) {
  return { ...getCriteria(services), attentionThreshold };
}

function listIdsByFullScan(attentionThreshold) {
  return selectValues(
    bindCriteria(services.database, createCriteria(attentionThreshold)),
    `SELECT id FROM items NOT INDEXED WHERE is_active = 1 AND ${NEEDS_ATTENTION}
     ORDER BY repair_reason IS NULL, ${ATTENTION_SCORE} DESC, last_seen_at, row_id`,
  );
}

function createSearch(text, filters, attentionThreshold = 60) {
  return {
    ...createCriteria(attentionThreshold),
    text,
    filters: { ...NO_FILTERS, ...filters },
    sortOrder: 'name',
  };
}

async function searchIds(text, filters, attentionThreshold) {
  const search = createSearch(text, filters, attentionThreshold);
  return (await listMatchingItemIds(services.database, search)).sort();
}

async function listIdsFromAttentionRanges(attentionThreshold, tagIds) {
  const search = createSearch('', { needsAttention: true, tagIds }, attentionThreshold);
  const attentionFilter = listFilters(search).at(-1);
  const itemIds = await selectValues(
    bindCriteria(services.database, search),
    `SELECT id FROM (${attentionFilter.buildMatchQuery([]).sql}) JOIN items USING (row_id)`,
  );
  return itemIds.sort();
}

/** A search can scan for its first pages and sort for the later ones. */
async function listIdsOfAllPages(search) {
  const itemIds = [];
  for (let offset = 0; offset === itemIds.length; offset += PAGE_SIZE) {
    const items = await listMatchingItems(services.database, search, { offset, limit: PAGE_SIZE });
    itemIds.push(...items.map((item) => item.id));
  }
  return itemIds;
}

it.each(THRESHOLDS)('filters by the attention threshold %i', async (threshold) => {
  const expectedIds = (await listIdsByFullScan(threshold)).sort();

  expect(await searchIds('', { needsAttention: true }, threshold)).toEqual(expectedIds);
});

it.each(THRESHOLDS)(
  'selects each match of the threshold %i once from its ranges',
  async (threshold) => {
    const expectedIds = (await listIdsByFullScan(threshold)).sort();

    expect(await listIdsFromAttentionRanges(threshold, [])).toEqual(expectedIds);
  },
);

it.each(THRESHOLDS)(
  'keeps the ranges of all tagged matches at the threshold %i',
  async (threshold) => {
    const taggedIds = new Set(await searchIds('', { tagIds: ['common'] }));
    const expectedIds = (await listIdsByFullScan(threshold))
      .filter((id) => taggedIds.has(id))
      .sort();

    const itemIds = await listIdsFromAttentionRanges(threshold, ['common']);

    expect(itemIds.filter((id) => taggedIds.has(id))).toEqual(expectedIds);
  },
);

it.each(THRESHOLDS)('counts the items at the attention threshold %i', async (threshold) => {
  const itemCount = await countItemsNeedingAttention(services.database, createCriteria(threshold));

  expect(itemCount).toBe((await listIdsByFullScan(threshold)).length);
});

it.each([0, 100, 1000, 5000])('ranks a Cleanup round after %i reviews', async (reviewCount) => {
  const rankedIds = await listIdsByFullScan(0);
  const selection = { excludedIds: rankedIds.slice(0, reviewCount), limit: 10 };

  const items = await listTopCleanupCandidates(services.database, createCriteria(0), selection);

  expect(items.map((item) => item.id)).toEqual(rankedIds.slice(reviewCount, reviewCount + 10));
});

it.each([
  ['rare', ''],
  ['rare', 'Cable'],
  ['common', ''],
  ['common', 'Cable'],
])('combines a %s tag with the container filter and the text "%s"', async (tagId, text) => {
  const expectedIds = records
    .filter(({ name, isContainer }) => isContainer && name.startsWith(text))
    .filter(({ tagNames }) => tagNames.includes(tagId))
    .map(({ id }) => id);

  expect(await searchIds(text, { tagIds: [tagId], containersOnly: true })).toEqual(expectedIds);
});

it.each(['rare', 'common'])('pages through a %s tag in name order', async (tagId) => {
  const taggedRecords = records.filter(({ tagNames }) => tagNames.includes(tagId));
  const expectedIds = ['Cable', 'Lamp', '']
    .flatMap((name) => taggedRecords.filter((record) => record.name === name))
    .map(({ id }) => id);

  expect(await listIdsOfAllPages(createSearch('', { tagIds: [tagId] }))).toEqual(expectedIds);
});

it.each([40, 50, 60])(
  'pages through a text at the threshold %i, name matches first',
  async (threshold) => {
    const attentionIds = new Set(await listIdsByFullScan(threshold));
    const nameMatches = records.filter(({ name }) => name === 'Cable');
    const tagMatches = records.filter(({ tagNames }) => tagNames.includes('common'));
    const expectedIds = [...new Set([...nameMatches, ...tagMatches])]
      .map(({ id }) => id)
      .filter((id) => attentionIds.has(id));

    const itemIds = await listIdsOfAllPages(createSearch('c', { needsAttention: true }, threshold));

    expect(itemIds).toEqual(expectedIds);
  },
);

it('pages through two filters, newest first', async () => {
  const expectedIds = records
    .filter(({ isContainer, tagNames }) => isContainer && tagNames.includes('common'))
    .map(({ id }) => id)
    .reverse();
  const search = createSearch('', { tagIds: ['common'], containersOnly: true });

  expect(await listIdsOfAllPages({ ...search, sortOrder: 'newest' })).toEqual(expectedIds);
});
