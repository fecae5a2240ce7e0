import {
  createCaptureTestServices,
  createPhotoSource,
  listCapturedItems,
  listUnreferencedFiles,
} from '@snipstow/dev/capture/testing';
import { capturePhotos } from '../capturePhotos';
import { waitForQueue } from './batchQueue';
import { removeEntry, saveBatchDetails, setEntryStyle } from './editBatch';

let services;

beforeEach(async () => {
  services = await createCaptureTestServices();
});

function queueTwoPhotos() {
  return capturePhotos(services, createPhotoSource(services, [{}, {}]), {
    mode: 'batch',
    parentId: null,
  });
}

function getEntry(index) {
  return services.batchStore.getState().entries[index];
}

it.each([
  ['is being processed', 0],
  ['is still waiting', 1],
])('removes a photo that %s, with its files', async (_title, index) => {
  await queueTwoPhotos();

  await removeEntry(services, getEntry(index).id);
  await waitForQueue(services);

  expect(await listCapturedItems(services)).toHaveLength(1);
  expect(services.batchStore.getState().entries).toHaveLength(1);
  expect(services.fileStore.listFilePaths('/data')).toHaveLength(2);
});

it('switches a saved photo to the full photo and deletes its cutout', async () => {
  await queueTwoPhotos();
  await waitForQueue(services);

  await setEntryStyle(services, getEntry(0), 'crop');

  expect(await listCapturedItems(services)).toMatchObject([
    { cutoutUsed: false },
    { cutoutUsed: true },
  ]);
  expect(await listUnreferencedFiles(services)).toEqual([]);
});

it('names a photo that is still queued', async () => {
  await queueTwoPhotos();

  await saveBatchDetails(services, { namesByEntryId: { [getEntry(1).id]: 'Hat' }, tagNames: [] });

  expect(await listCapturedItems(services)).toMatchObject([{ name: '' }, { name: 'Hat' }]);
});

it('tags the photos that are still queued too', async () => {
  await queueTwoPhotos();

  await saveBatchDetails(services, { namesByEntryId: {}, tagNames: ['winter'] });

  expect(await listCapturedItems(services)).toMatchObject([
    { tagNames: ['winter'] },
    { tagNames: ['winter'] },
  ]);
});

it('reports a tag that cannot reach a photo that is not saved yet', async () => {
  jest.spyOn(services.imageProcessor, 'encodeJpeg').mockRejectedValue(new Error('encoder failure'));
  await queueTwoPhotos();

  const result = saveBatchDetails(services, { namesByEntryId: {}, tagNames: ['winter'] });

  await expect(result).rejects.toThrow('encoder failure');
});
