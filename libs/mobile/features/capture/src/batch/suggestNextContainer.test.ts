import { createTestServices, insertItem } from '@snipstow/dev/testing';
import { suggestNextContainer } from './suggestNextContainer';

it.each([
  ['Box 13', 'Box 14'],
  ['Box 9', 'Box 10'],
  ['BIN-C014', 'BIN-C015'],
  ['30L收纳箱-2', '30L收纳箱-3'],
  ['7', '8'],
])('suggests a sibling of %s named %s', async (name, expectedName) => {
  const services = await createTestServices();
  const garage = await insertItem(services);
  const box = await insertItem(services, { name, parentId: garage.id });

  const suggestion = await suggestNextContainer(services.database, box.id);

  expect(suggestion).toEqual({ name: expectedName, parentId: garage.id });
});

it('skips a number that a sibling has', async () => {
  const services = await createTestServices();
  const box = await insertItem(services, { name: 'Box 13' });
  await insertItem(services, { name: 'Box 14' });

  const suggestion = await suggestNextContainer(services.database, box.id);

  expect(suggestion).toEqual({ name: 'Box 15', parentId: null });
});

it('suggests nothing for a name that does not end in a number', async () => {
  const services = await createTestServices();
  const closet = await insertItem(services, { name: '2nd floor closet' });

  expect(await suggestNextContainer(services.database, closet.id)).toBeNull();
});
