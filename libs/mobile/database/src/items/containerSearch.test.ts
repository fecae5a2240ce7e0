import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { insertManyItems } from '@snipstow/dev/testing/items';
import { listMatchingContainers, MAX_SCANNED_CONTAINER_COUNT } from './containerSearch';

let services;

beforeAll(async () => {
  services = await createTestServices();
  const parent = await insertItem(services, { name: 'Item 0' });
  await insertManyItems(services, parent, MAX_SCANNED_CONTAINER_COUNT + 1);
});

it.each([
  ['within', MAX_SCANNED_CONTAINER_COUNT - 2],
  ['partly beyond', MAX_SCANNED_CONTAINER_COUNT - 1],
  ['beyond', MAX_SCANNED_CONTAINER_COUNT],
])('returns a page that lies %s the scanned containers', async (_description, offset) => {
  const containers = await listMatchingContainers(services.database, 'item', { offset, limit: 2 });

  expect(containers.map(({ name }) => name)).toEqual([`Item ${offset}`, `Item ${offset + 1}`]);
});
