import { PhotoError, type FileStore, type Services } from '@snipstow/core';
import { isTruncatedImage } from './isTruncatedImage';

const MAX_BYTE_COUNT = 50 * 1024 * 1024;
const MAX_MEGAPIXEL_COUNT = 50;

/** The iOS library returns a path without a file for an iCloud photo that it cannot download. */
export async function assertPhotoExists(fileStore: FileStore, path: string): Promise<void> {
  if (!(await fileStore.hasPath(path))) {
    throw new PhotoError('photoUnreadable', `path ${path} does not exist`);
  }
}

/** Rejects with a `PhotoError` before any pixel is decoded. */
export async function assertUsablePhoto(
  { fileStore, imageProcessor }: Pick<Services, 'fileStore' | 'imageProcessor'>,
  path: string,
): Promise<void> {
  await assertPhotoExists(fileStore, path);
  const byteCount = await fileStore.getByteCount(path);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new PhotoError(
      'photoTooLarge',
      `byteCount ${byteCount} exceeds MAX_BYTE_COUNT ${MAX_BYTE_COUNT}`,
    );
  }
  if (await isTruncatedImage(fileStore, path)) {
    throw new PhotoError('photoUnreadable', `path ${path} has no end marker`);
  }

  const { width, height } = await imageProcessor.getImageSize(path);
  // Rounded as cameras advertise it: a "50 megapixel" sensor writes 8192 x 6144, or 50.3 million.
  if (Math.round((width * height) / 1_000_000) > MAX_MEGAPIXEL_COUNT) {
    throw new PhotoError(
      'photoTooLarge',
      `${width} x ${height} exceeds MAX_MEGAPIXEL_COUNT ${MAX_MEGAPIXEL_COUNT}`,
    );
  }
}
