import {
  insertManyItems,
  insertNestedItems,
  listChildNames,
  searchNames,
} from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { ALL_ROWS, listChildContainers, listMatchingContainers } from '@snipstow/database';
import { findItemDetail } from './readItems';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('filters', () => {
  beforeEach(async () => {
    await insertItem(services, {
      name: 'Adapter',
      tagNames: ['Cables', 'travel'],
      isContainer: false,
    });
    await insertItem(services, { name: 'Bag', tagNames: ['travel'] });
    await insertItem(services, { name: 'Box', expiryDate: '2020-01-01' });
  });

  it.each([
    ['', {}, ['Adapter', 'Bag', 'Box']],
    ['', { tagIds: ['travel'] }, ['Adapter', 'Bag']],
    ['', { tagIds: ['travel', 'cables'] }, ['Adapter']],
    ['', { containersOnly: true }, ['Bag', 'Box']],
    ['b', { tagIds: ['travel'] }, ['Bag']],
    ['b', { expiry: 'expired' }, ['Box']],
  ])('with the text %j and %j returns %j', async (text, filters, expectedNames) => {
    expect(await searchNames(services, text, filters)).toEqual(expectedNames);
  });

  it('returns every item of a tag that nearly all items have', async () => {
    const crate = await insertItem(services, { name: 'Crate', tagNames: ['stock'] });
    await insertManyItems(services, crate, 1500);

    expect(await searchNames(services, '', { tagIds: ['stock'] })).toHaveLength(1501);
  });
});

describe('order', () => {
  it.each([
    ['name', ['box 2', 'Box 10', 'Étagère', 'Fan', '']],
    ['newest', ['box 2', 'Étagère', '', 'Fan', 'Box 10']],
  ])('sorts children by %s', async (sortOrder, expectedNames) => {
    for (const name of ['Box 10', 'Fan', '', 'Étagère', 'box 2'])
      await insertItem(services, { name });

    expect(await listChildNames(services, null, sortOrder)).toEqual(expectedNames);
  });

  it('lists containers with children before empty ones', async () => {
    await insertItem(services, { name: 'Attic' });
    await insertNestedItems(services, ['Shed', 'Rake']);

    const containers = await listChildContainers(services.database, null, ALL_ROWS);

    expect(containers.map((container) => container.name)).toEqual(['Shed', 'Attic']);
  });

  it('pages through containers with and without children in name order', async () => {
    await insertItem(services, { name: 'Cellar' });
    await insertItem(services, { name: 'Attic' });
    await insertItem(services, { name: 'Anvil', isContainer: false });
    await insertNestedItems(services, ['Shed', 'Rake']);
    await insertNestedItems(services, ['Garage', 'Bike']);

    const containers = await listChildContainers(services.database, null, { offset: 1, limit: 2 });

    expect(containers.map((container) => container.name)).toEqual(['Shed', 'Attic']);
  });

  it('lists matching containers with children first, then by name', async () => {
    await insertItem(services, { name: 'Box 10' });
    await insertItem(services, { name: 'Box cutter', isContainer: false });
    await insertNestedItems(services, ['Tool box', 'Box 2']);

    const containers = await listMatchingContainers(services.database, 'box', ALL_ROWS);

    expect(containers.map((container) => container.name)).toEqual(['Tool box', 'Box 2', 'Box 10']);
  });
});

describe('findItemDetail', () => {
  it('returns the path root first', async () => {
    const [, , socks] = await insertNestedItems(services, ['Closet', 'Box', 'Socks']);

    const detail = await findItemDetail(services.database, socks.id);

    expect(detail.path.map((segment) => segment.name)).toEqual(['Closet', 'Box']);
  });

  it('counts children and descendants separately', async () => {
    const [closet] = await insertNestedItems(services, ['Closet', 'Box', 'Socks']);

    const detail = await findItemDetail(services.database, closet.id);

    expect(detail).toMatchObject({ childCount: 1, descendantCount: 2 });
  });
});
