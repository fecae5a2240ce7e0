import { listMatchingContainers } from '@snipstow/database';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { searchNames } from '@snipstow/dev/testing/items';
import { MAX_NOTE_LENGTH } from '@snipstow/domain';
import { deleteItems, discardItem } from './removeItems';
import { updateItem } from './updateItem';

const FIRST_HAN_CODE_POINT = 0x4e00;

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function searchContainerNames(text) {
  const containers = await listMatchingContainers(services.database, text, { offset: 0, limit: 1 });
  return containers.map((container) => container.name);
}

// A search uses item_search without a filter, and item_words with one. The picker uses both.
describe.each([
  ['without a filter', (text) => searchNames(services, text)],
  ['with a filter', (text) => searchNames(services, text, { containersOnly: true })],
  ['in the picker', searchContainerNames],
])('text search %s', (_description, findNames) => {
  it.each([
    ['Étagère blanche', 'etag'],
    ['Étagère blanche', 'BLANCHE étag'],
    ['E\u0301tage\u0300re', 'étagère'],
    ['Ибупрофен', 'ибу'],
    ['Ёлка', 'елк'],
    ['Łóżko', 'loz'],
    ['Straße', 'strasse'],
    ['Φακός', 'ΦΑΚΟΣ'],
    ['30L收纳箱-2', '收纳'],
    ['กล่องยา', 'ยา'],
    ['수납함', '수납'],
    ['Tree🎄', '🎄'],
    ['BIN-C014', 'c014'],
    ['BIN-C014', 'bin-c014'],
    ['USB-C', 'usbc'],
    ['USB-C', 'usb c'],
    ['USBC', 'usb-c'],
    ['USB C', 'usb-c'],
    ['Kid’s 3.5mm', "kid's"],
    ['Kid’s 3.5mm', '3.5mm'],
    ['Do not open', 'NOT'],
    ['12" record', '"12'],
    ['Red box', '  red\u00a0box '],
  ])('finds %s by %s', async (name, query) => {
    await insertItem(services, { name });
    await insertItem(services, { name: 'Zebra' });

    expect(await findNames(query)).toEqual([name]);
  });

  it.each(['%', '_', '"', '*', 'ocks', 'wool hat', 'wool OR hat', 'name_words:wool'])(
    'does not find Wool socks by %s',
    async (query) => {
      await insertItem(services, { name: 'Wool socks' });

      expect(await findNames(query)).toEqual([]);
    },
  );

  it('matches words across the name, tags and note', async () => {
    await insertItem(services, { name: 'Charger', tagNames: ['travel'], note: 'For the tablet' });

    expect(await findNames('tab trav char')).toEqual(['Charger']);
  });

  it('finds an item by a whole note of distinct words', async () => {
    const note = Array.from({ length: MAX_NOTE_LENGTH }, (_, index) =>
      String.fromCodePoint(FIRST_HAN_CODE_POINT + index),
    ).join('');
    await insertItem(services, { name: 'Scroll', note });

    expect(await findNames(note)).toEqual(['Scroll']);
  });

  it('finds nothing for a text beyond the length limit', async () => {
    await insertItem(services, { name: 'USB-C hub' });

    expect(await findNames('usb-c '.repeat(10_000))).toEqual([]);
  });

  it('no longer matches the old name of a renamed item', async () => {
    const item = await insertItem(services, { name: 'Mug' });

    await updateItem(services, item.id, { name: 'Cup' });

    expect(await findNames('mug')).toEqual([]);
  });

  it.each([
    ['deleted', (itemId) => deleteItems(services, [itemId], 'includeChildren')],
    ['discarded', (itemId) => discardItem(services, itemId, 'includeChildren')],
  ])('excludes a %s item', async (_description, removeItem) => {
    const item = await insertItem(services, { name: 'Mug' });

    await removeItem(item.id);

    expect(await findNames('mug')).toEqual([]);
  });
});

it.each([{}, { containersOnly: true }])(
  'lists name matches first with the filters %j',
  async (filters) => {
    await insertItem(services, { name: 'Skates', tagNames: ['winter'] });
    await insertItem(services, { name: 'Winter box' });
    await insertItem(services, { name: 'Scarf', note: 'For winter' });

    expect(await searchNames(services, 'win', filters)).toEqual(['Winter box', 'Skates', 'Scarf']);
  },
);
