import { PhotoError, type ThumbnailStyle } from '@snipstow/core';
import type { CutoutFallbackReason } from '@snipstow/database';
import type { ItemImages } from '@snipstow/domain';
import type { CaptureServices } from './captureServices';
import { runInFileScope, type FileScope } from './pipeline/fileScope';
import { createWorkingCopy, importPhoto } from './pipeline/photos';
import {
  createCropThumbnail,
  createCutoutThumbnail,
  resolveThumbnail,
} from './pipeline/thumbnails';

/** No row references the new files yet. The caller saves `images` with an item or deletes them. */
export interface ImageEdit {
  images: ItemImages;
  /** Why the thumbnail is the crop although a cutout was requested. */
  fallbackReason: CutoutFallbackReason | null;
}

export async function createItemImages(
  scope: FileScope,
  photoPath: string | null,
  style: ThumbnailStyle,
): Promise<ImageEdit> {
  if (photoPath === null) throw new PhotoError('photoUnreadable', 'photoPath is null');

  const photo = await createWorkingCopy(scope, photoPath);
  if (style === 'crop') {
    const thumbPath = await createCropThumbnail(scope, photo);
    return { images: { photoPath, thumbPath, cutoutUsed: false }, fallbackReason: null };
  }
  const cutout = await createCutoutThumbnail(scope, photo);
  const thumbnail = await resolveThumbnail(scope, photo, cutout);
  return { images: { ...thumbnail, photoPath }, fallbackReason: cutout.fallbackReason };
}

/** Renders a new thumbnail for a stored photo. The `cutout` style segments the photo again. */
export function restyleThumbnail(
  services: CaptureServices,
  photoPath: string | null,
  style: ThumbnailStyle,
): Promise<ImageEdit> {
  return services.imageMutex.runExclusive(() =>
    runInFileScope(services, (scope) => createItemImages(scope, photoPath, style)),
  );
}

/** Turns a temporary camera or library file into a new photo and thumbnail, and deletes it. */
export function importReplacementPhoto(
  services: CaptureServices,
  temporaryPath: string,
): Promise<ImageEdit> {
  return services.imageMutex.runExclusive(() =>
    runInFileScope(services, async (scope) => {
      const photoPath = await importPhoto(scope, scope.addTemporaryFile(temporaryPath));
      return createItemImages(scope, photoPath, 'cutout');
    }),
  );
}
