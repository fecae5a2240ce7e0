import { resolveImagePath, type ImageSize } from '@snipstow/core';
import { listChildren } from '@snipstow/database';
import type { Item } from '@snipstow/domain';
import {
  createCaptureServices,
  type CaptureServices,
  type PhotoSource,
} from '@snipstow/feature-capture';
import { writeTemporaryFile } from '../temporaryFile';
import { createTestServices, type TestServices } from '../testing';
import { readImageFile, readPixels } from '../imaging/canvasImages';
import { createTestPhoto, type TestPhotoOptions } from '../imaging/testPhoto';

export { listUnreferencedFiles } from '../faults/archiveState';

export type CaptureTestServices = TestServices & CaptureServices;

/** Changes `services` and returns it. */
export function addCaptureServices(services: TestServices): CaptureTestServices {
  // A thumbnail is a copy of its source here, because rendering it would dominate a test's time.
  services.thumbnailRenderer.renderToFile = (sourcePath, _style, outputPath) =>
    services.fileStore.copyFile(sourcePath, outputPath);
  return Object.assign(services, createCaptureServices(services));
}

export async function createCaptureTestServices(): Promise<CaptureTestServices> {
  return addCaptureServices(await createTestServices());
}

/** Each element of `photos` is a file's bytes or the options of a generated photo. */
export function createPhotoSource(
  services: TestServices,
  photos: (Uint8Array | TestPhotoOptions)[] = [{}],
): PhotoSource {
  const files = photos.map((photo) =>
    ArrayBuffer.isView(photo) ? photo : createTestPhoto(services.canvasKit, photo),
  );
  return () => Promise.all(files.map((bytes) => writeTemporaryFile(services, bytes, 'jpg')));
}

/** Lists the children that have a photo, oldest first. */
export async function listCapturedItems(
  { database }: TestServices,
  parentId: string | null = null,
): Promise<Item[]> {
  const children = await listChildren(database, parentId, 'newest', { offset: 0, limit: 1000 });
  return children.filter((item) => item.photoPath !== null).reverse();
}

export function getStoredImageSize(services: TestServices, imagePath: string): Promise<ImageSize> {
  return services.imageProcessor.getImageSize(resolveImagePath(services.fileStore, imagePath));
}

/** A test photo has no white, so a white first opaque pixel can only be the outline. */
export function hasWhiteOutline(services: TestServices, thumbPath: string): Promise<boolean> {
  return readImageFile(services, resolveImagePath(services.fileStore, thumbPath), (image) => {
    const pixels = readPixels(services.canvasKit, image);
    const alphaOffset = pixels.findIndex((value, offset) => offset % 4 === 3 && value === 255);
    return alphaOffset > 3 && Math.min(...pixels.subarray(alphaOffset - 3, alphaOffset)) >= 250;
  });
}
