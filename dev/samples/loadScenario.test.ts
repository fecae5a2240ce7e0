import { itemRecordSchema, listImagePaths } from '@snipstow/domain';
import { createTestServices } from '../testing';
import { loadScenario } from './loadScenario';
import { createSampleRecords } from './sampleItem';
import { SCENARIOS } from './scenarios';

async function createScenarioServices(scenarioName) {
  const services = await createTestServices();
  await loadScenario(services, scenarioName, async () => Uint8Array.of(1));
  return services;
}

function listRecords(scenarioName) {
  const items = SCENARIOS[scenarioName].listItems();
  return createSampleRecords(items, Date.UTC(2026, 5, 15)).map(({ record }) => record);
}

it.each([
  ['empty', 0],
  ['demo', 56],
  ['limit', 200],
  ['large', 5000],
])('loads %s with %d active items', async (scenarioName, expectedCount) => {
  const { database } = await createScenarioServices(scenarioName);

  const rows = await database.execute('SELECT id FROM items WHERE is_active');

  expect(rows).toHaveLength(expectedCount);
});

it('flags only the item with a missing parent in edge', async () => {
  const { database } = await createScenarioServices('edge');

  const rows = await database.execute('SELECT name FROM items WHERE repair_reason IS NOT NULL');

  expect(rows).toEqual([{ name: 'Stray sock' }]);
});

it('keeps the edge records within the limits of the schema', () => {
  const records = listRecords('edge');

  expect(records.filter((record) => !itemRecordSchema.safeParse(record).success)).toEqual([]);
});

it('gives every item its own image paths', () => {
  const imagePaths = listRecords('limit').flatMap(listImagePaths);

  expect(new Set(imagePaths).size).toBe(400);
});
