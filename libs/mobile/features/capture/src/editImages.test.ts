import {
  createCaptureTestServices,
  createPhotoSource,
  getStoredImageSize,
  listUnreferencedFiles,
} from '@snipstow/dev/capture/testing';
import { insertItemWithImages } from '@snipstow/dev/testing';
import { updateItem } from '@snipstow/feature-items';
import { importReplacementPhoto, restyleThumbnail } from './editImages';

let services;

beforeEach(async () => {
  services = await createCaptureTestServices();
});

async function importTestPhoto(photo) {
  const [temporaryPath] = await createPhotoSource(services, [photo])(1);
  return importReplacementPhoto(services, temporaryPath);
}

it('leaves only the two new files once a replacement is saved', async () => {
  const item = await insertItemWithImages(services);

  const { images } = await importTestPhoto({});
  await updateItem(services, item.id, { images });

  expect(services.fileStore.listFilePaths('/data')).toEqual([
    `/data/${images.photoPath}`,
    `/data/${images.thumbPath}`,
  ]);
});

it('leaves no file when the replacement is unreadable', async () => {
  const result = importTestPhoto(new Uint8Array([1, 2, 3]));

  await expect(result).rejects.toMatchObject({ code: 'photoUnreadable' });
  expect(await listUnreferencedFiles(services)).toEqual([]);
});

it('segments the stored photo again for the cutout style', async () => {
  const { photoPath } = await insertItemWithImages(services, { cutoutUsed: false });
  const segment = jest.spyOn(services.cutout, 'segment');

  const { images } = await restyleThumbnail(services, photoPath, 'cutout');

  expect(segment).toHaveBeenCalledWith(`/data/${photoPath}`);
  expect(images).toMatchObject({ photoPath, cutoutUsed: true });
});

it('gives the reason when the cutout style finds no subject', async () => {
  const { photoPath } = await insertItemWithImages(services, { cutoutUsed: false });
  services.cutout.setSubjectCount(0);

  const result = await restyleThumbnail(services, photoPath, 'cutout');

  expect(result).toMatchObject({ images: { cutoutUsed: false }, fallbackReason: 'noSubject' });
});

it('keeps a full-resolution photo after Premium is lost', async () => {
  services.entitlementStore.setState({ premium: true });
  const original = await importTestPhoto({ width: 2000, height: 100 });
  services.entitlementStore.setState({ premium: false });

  const { images } = await restyleThumbnail(services, original.images.photoPath, 'crop');

  expect(await getStoredImageSize(services, images.photoPath)).toEqual({
    width: 2000,
    height: 100,
  });
});
