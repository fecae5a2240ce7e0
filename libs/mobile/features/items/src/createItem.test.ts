import { createLevelNames, insertManyItems, insertNestedItems } from '@snipstow/dev/testing/items';
import { createTestServices, grantPremium, insertItem } from '@snipstow/dev/testing';
import { createItem } from './createItem';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('trims the name, note and tags', async () => {
  const item = await createItem(services, {
    name: ' Mug ',
    note: '\nBlue\n',
    tagNames: [' kitchen '],
  });

  expect(item).toMatchObject({ name: 'Mug', note: 'Blue', tagNames: ['kitchen'] });
});

it.each(['007', '1e3', 'null', '{"a":1}', "'; DROP TABLE items; --", '🧦'.repeat(80)])(
  'stores the name %s unchanged',
  async (name) => {
    expect(await createItem(services, { name })).toMatchObject({ name });
  },
);

it.each([
  ['name', { name: 'x'.repeat(81) }],
  ['note', { note: 'x'.repeat(501) }],
  ['tag', { tagNames: ['x'.repeat(31)] }],
])('rejects a %s that is too long', async (_description, fields) => {
  await expect(createItem(services, fields)).rejects.toThrow('code points');
});

it('uses the stored spelling of an existing tag', async () => {
  await insertItem(services, { tagNames: ['Été'] });

  expect(await createItem(services, { tagNames: ['été', 'ÉTÉ'] })).toMatchObject({
    tagNames: ['Été'],
  });
});

it('rejects a parent that is not a container', async () => {
  const mug = await insertItem(services, { isContainer: false });

  await expect(createItem(services, { parentId: mug.id })).rejects.toMatchObject({
    code: 'destinationNotContainer',
  });
});

it('rejects an item at depth 13', async () => {
  const levels = await insertNestedItems(services, createLevelNames(12));

  await expect(createItem(services, { parentId: levels.at(-1).id })).rejects.toMatchObject({
    code: 'maxDepthExceeded',
  });
});

describe('with 199 items', () => {
  beforeEach(async () => {
    await insertManyItems(services, await insertItem(services), 198);
  });

  it('accepts only one of two concurrent items on the free tier', async () => {
    const results = await Promise.allSettled([createItem(services, {}), createItem(services, {})]);

    expect(results).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'itemLimitReached' } },
    ]);
  });

  it('accepts item 201 with Premium', async () => {
    grantPremium(services);
    await insertItem(services);

    expect(await createItem(services, { name: 'Lamp' })).toMatchObject({ name: 'Lamp' });
  });
});
