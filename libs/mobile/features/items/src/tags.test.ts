import { findItem, listTags } from '@snipstow/database';
import { searchNames } from '@snipstow/dev/testing/items';
import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { discardItem } from './removeItems';
import { addTagsToItems, deleteTag, removeTagFromItems, renameTag } from './tags';

let services, charger, cable;

beforeEach(async () => {
  services = await createTestServices();
  charger = await insertItem(services, { name: 'Charger', tagNames: ['cords', 'Tech'] });
  cable = await insertItem(services, { name: 'Cable', tagNames: ['cords'] });
});

async function countItemsByTagName() {
  const tags = await listTags(services.database);
  return Object.fromEntries(tags.map((tag) => [tag.name, tag.itemCount]));
}

it.each([
  [
    'adds a tag',
    () => addTagsToItems(services, [charger.id, cable.id], ['tech']),
    { cords: 2, Tech: 2 },
  ],
  ['removes a tag', () => removeTagFromItems(services, [cable.id], 'cords'), { cords: 1, Tech: 1 }],
  ['renames a tag', () => renameTag(services, 'cords', 'leads'), { leads: 2, Tech: 1 }],
  ['changes the case of a tag', () => renameTag(services, 'cords', 'Cords'), { Cords: 2, Tech: 1 }],
  ['merges two tags by renaming', () => renameTag(services, 'cords', 'tech'), { Tech: 2 }],
  ['deletes a tag', () => deleteTag(services, 'cords'), { Tech: 1 }],
])('%s', async (_description, changeTags, expectedCounts) => {
  await changeTags();

  expect(await countItemsByTagName()).toEqual(expectedCounts);
});

it('does not edit an item that already has the added tag', async () => {
  await addTagsToItems(services, [charger.id], ['TECH']);

  expect(await findItem(services.database, charger.id)).toEqual(charger);
});

it('makes a renamed tag searchable', async () => {
  await renameTag(services, 'tech', 'gadgets');

  expect(await searchNames(services, 'gadg')).toEqual(['Charger']);
});

it('renames the tag on discarded items too', async () => {
  await discardItem(services, cable.id, 'includeChildren');

  await renameTag(services, 'cords', 'leads');

  expect(await findItem(services.database, cable.id)).toMatchObject({ tagNames: ['leads'] });
});
