import { IMAGE_PATH_PAGE_SIZE } from '@snipstow/database';
import {
  createTestServices,
  grantPremium,
  insertItemWithImages,
  relaunchServices,
} from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { deleteUnreferencedFiles } from './imageFiles';
import { deleteItems, discardItem } from './removeItems';

const UNREFERENCED_PATH = '/data/images/unreferenced.jpg';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

it('deletes an unreferenced file from an earlier launch', async () => {
  await services.fileStore.appendText(UNREFERENCED_PATH, 'image');

  await deleteUnreferencedFiles(relaunchServices(services));

  expect(await services.fileStore.hasPath(UNREFERENCED_PATH)).toBe(false);
});

it('keeps an unreferenced file that this launch wrote', async () => {
  await services.fileStore.appendText(UNREFERENCED_PATH, 'image');

  await deleteUnreferencedFiles(services);

  expect(await services.fileStore.hasPath(UNREFERENCED_PATH)).toBe(true);
});

it.each([
  ['an active item', async () => {}],
  ['a discarded item', (itemId) => discardItem(services, itemId, 'includeChildren')],
  [
    'a tombstone that is not pushed',
    (itemId) => deleteItems(services, [itemId], 'includeChildren'),
  ],
])('keeps the images of %s', async (_description, changeItem) => {
  grantPremium(services);
  services.settingsStore.setState({ isSyncEnabled: true });
  await changeItem((await insertItemWithImages(services)).id);

  await deleteUnreferencedFiles(relaunchServices(services));

  expect(services.fileStore.listFilePaths('/data')).toHaveLength(2);
});

it('keeps the images of the items on both sides of a page boundary', async () => {
  grantPremium(services);
  await fillArchive(services, IMAGE_PATH_PAGE_SIZE - 1);
  await insertItemWithImages(services);
  await insertItemWithImages(services);

  await deleteUnreferencedFiles(relaunchServices(services));

  expect(services.fileStore.listFilePaths('/data')).toHaveLength(4);
});
