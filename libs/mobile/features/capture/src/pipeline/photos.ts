import { resolveImagePath, type ImageRectangle, type ImageSize } from '@snipstow/core';
import { assertPhotoExists, assertUsablePhoto } from './assertUsablePhoto';
import { moveToImageDirectory, type FileScope } from './fileScope';

const MAX_FREE_PHOTO_DIMENSION = 1600;
const MAX_WORKING_COPY_DIMENSION = 1600;
const SUBJECT_MARGIN_RATIO = 0.1;

/** The input of segmentation and thumbnails: a stored photo, reduced if it is large. */
export interface WorkingCopy {
  /** Absolute. */
  path: string;
  photoSize: ImageSize;
  /** The copy's size relative to `photoSize`: at most 1. */
  scale: number;
}

/** Stores a camera or library file as an upright JPEG without metadata. Returns its `photoPath`. */
export async function importPhoto(scope: FileScope, sourcePath: string): Promise<string> {
  const { services } = scope;
  await assertUsablePhoto(services, sourcePath);
  const { premium } = services.entitlementStore.getState();
  const options = premium ? {} : { maxDimension: MAX_FREE_PHOTO_DIMENSION };
  return moveToImageDirectory(scope, await services.imageProcessor.encodeJpeg(sourcePath, options));
}

/** Stores a part of a photo as a new photo. Returns its `photoPath`. */
export async function cropPhoto(
  scope: FileScope,
  photoPath: string,
  crop: ImageRectangle,
): Promise<string> {
  const { fileStore, imageProcessor } = scope.services;
  const path = await imageProcessor.encodeJpeg(resolveImagePath(fileStore, photoPath), { crop });
  return moveToImageDirectory(scope, path);
}

export async function createWorkingCopy(scope: FileScope, photoPath: string): Promise<WorkingCopy> {
  const { fileStore, imageProcessor } = scope.services;
  const path = resolveImagePath(fileStore, photoPath);
  await assertPhotoExists(fileStore, path);
  const photoSize = await imageProcessor.getImageSize(path);
  const scale = MAX_WORKING_COPY_DIMENSION / Math.max(photoSize.width, photoSize.height);
  if (scale >= 1) return { path, photoSize, scale: 1 };

  const reducedPath = await imageProcessor.encodeJpeg(path, {
    maxDimension: MAX_WORKING_COPY_DIMENSION,
  });
  return { path: scope.addTemporaryFile(reducedPath), photoSize, scale };
}

/** Converts `bounds` in the working copy to a rectangle in the stored photo, with a margin. */
export function getSubjectCrop(
  { photoSize, scale }: WorkingCopy,
  bounds: ImageRectangle,
): ImageRectangle {
  const margin = Math.max(bounds.width, bounds.height) * SUBJECT_MARGIN_RATIO;
  const x = Math.max(0, Math.round((bounds.x - margin) / scale));
  const y = Math.max(0, Math.round((bounds.y - margin) / scale));
  const right = Math.round((bounds.x + bounds.width + margin) / scale);
  const bottom = Math.round((bounds.y + bounds.height + margin) / scale);
  return {
    x,
    y,
    width: Math.min(right, photoSize.width) - x,
    height: Math.min(bottom, photoSize.height) - y,
  };
}
