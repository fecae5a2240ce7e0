import { writeTemporaryFile } from '@snipstow/dev/temporaryFile';
import { createTestPhoto, createTestServices } from '@snipstow/dev/testing';
import { assertUsablePhoto } from './assertUsablePhoto';

// An APP1 segment that holds an empty JPEG, as EXIF holds its thumbnail.
const THUMBNAIL_SEGMENT = [0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];

let services;
let jpeg;
let png;

beforeEach(async () => {
  services = await createTestServices();
  jpeg = createTestPhoto(services.canvasKit);
  png = createTestPhoto(services.canvasKit, { extension: 'png' });
});

async function checkBytes(bytes) {
  return assertUsablePhoto(services, await writeTemporaryFile(services, bytes, 'jpg'));
}

/** A phone reads the size from the header, which is intact in a truncated file. */
function setHeaderSize(width, height) {
  jest.spyOn(services.imageProcessor, 'getImageSize').mockResolvedValue({ width, height });
}

it.each([
  ['a JPEG', () => jpeg],
  ['a PNG', () => png],
  [
    'a motion photo with a video after the image',
    () => Buffer.concat([jpeg, Buffer.alloc(200_000)]),
  ],
  ['an end marker that spans two chunks', () => Buffer.concat([jpeg, Buffer.alloc(64 * 1024 + 1)])],
])('accepts %s', async (_title, getBytes) => {
  await expect(checkBytes(getBytes())).resolves.toBeUndefined();
});

it.each([
  ['an empty file', () => new Uint8Array()],
  ['a text file', () => Buffer.from('not a photo')],
])('rejects %s as unreadable', async (_title, getBytes) => {
  await expect(checkBytes(getBytes())).rejects.toMatchObject({ code: 'photoUnreadable' });
});

it.each([
  ['JPEG', () => jpeg.slice(0, -200)],
  ['JPEG header', () => jpeg.slice(0, 30)],
  [
    'JPEG with a complete thumbnail',
    () => Uint8Array.from([0xff, 0xd8, ...THUMBNAIL_SEGMENT, ...jpeg.slice(2, -200)]),
  ],
  ['PNG', () => png.slice(0, -200)],
])('rejects a truncated %s as unreadable', async (_title, getBytes) => {
  setHeaderSize(160, 120);

  await expect(checkBytes(getBytes())).rejects.toMatchObject({ code: 'photoUnreadable' });
});

it('rejects a file above 50 MB', async () => {
  const bytes = new Uint8Array(50 * 1024 * 1024 + 1);

  await expect(checkBytes(bytes)).rejects.toMatchObject({ code: 'photoTooLarge' });
});

it('rejects a photo above 50 megapixels', async () => {
  setHeaderSize(8500, 6000);

  await expect(checkBytes(jpeg)).rejects.toMatchObject({ code: 'photoTooLarge' });
});

it('accepts the photo of a 50 megapixel camera', async () => {
  setHeaderSize(8192, 6144);

  await expect(checkBytes(jpeg)).resolves.toBeUndefined();
});
