import { CutoutError, resolveImagePath, StorageError, type ThumbnailStyle } from '@snipstow/core';
import type { CutoutResult, DraftSubject } from '@snipstow/database';
import type { ItemImages } from '@snipstow/domain';
import { deleteImageFiles } from '@snipstow/feature-items';
import type { FileScope } from './fileScope';
import { getSubjectCrop, type WorkingCopy } from './photos';
import { runSegmentation } from './runSegmentation';

async function storeThumbnail(
  scope: FileScope,
  sourcePath: string,
  style: ThumbnailStyle,
): Promise<string> {
  const { fileStore, thumbnailRenderer } = scope.services;
  const thumbPath = scope.allocateImagePath('png');
  try {
    await thumbnailRenderer.renderToFile(sourcePath, style, resolveImagePath(fileStore, thumbPath));
    return thumbPath;
  } catch (error) {
    // After a fallback the scope succeeds, so it would keep the partial file.
    await deleteImageFiles(scope.services, [thumbPath]);
    throw error;
  }
}

export function createCropThumbnail(scope: FileScope, photo: WorkingCopy): Promise<string> {
  return storeThumbnail(scope, photo.path, 'crop');
}

/** Rejects only for a full disk. Any other failure becomes a `fallbackReason`. */
export async function createCutoutThumbnail(
  scope: FileScope,
  photo: WorkingCopy,
): Promise<CutoutResult> {
  const { services } = scope;
  try {
    const subject = await runSegmentation(services, () => services.cutout.segment(photo.path));
    if (subject === null) return { thumbPath: null, fallbackReason: 'noSubject' };

    const pngPath = scope.addTemporaryFile(subject.pngPath);
    return { thumbPath: await storeThumbnail(scope, pngPath, 'cutout'), fallbackReason: null };
  } catch (error) {
    if (error instanceof StorageError) throw error;
    services.logger.logError(`Failed to cut out path ${photo.path}`, error);
    const fallbackReason = error instanceof CutoutError ? error.code : 'cutoutFailed';
    return { thumbPath: null, fallbackReason };
  }
}

/** Uses the cutout if there is one, and otherwise renders the center crop. */
export async function resolveThumbnail(
  scope: FileScope,
  photo: WorkingCopy,
  cutout: CutoutResult,
): Promise<Omit<ItemImages, 'photoPath'>> {
  return {
    thumbPath: cutout.thumbPath ?? (await createCropThumbnail(scope, photo)),
    cutoutUsed: cutout.thumbPath !== null,
  };
}

/** Returns no subject unless there are several. Rejects only for a full disk. */
export async function createSubjectThumbnails(
  scope: FileScope,
  photo: WorkingCopy,
): Promise<DraftSubject[]> {
  const { services } = scope;
  const draftSubjects: DraftSubject[] = [];
  try {
    const subjects = await runSegmentation(services, () =>
      services.cutout.segmentSubjects(photo.path),
    );
    for (const subject of subjects) scope.addTemporaryFile(subject.pngPath);
    if (subjects.length < 2) return [];

    for (const subject of subjects) {
      const thumbPath = await storeThumbnail(scope, subject.pngPath, 'cutout');
      draftSubjects.push({ thumbPath, crop: getSubjectCrop(photo, subject.bounds) });
    }
    return draftSubjects;
  } catch (error) {
    if (error instanceof StorageError) throw error;
    services.logger.logError(`Failed to separate the subjects of path ${photo.path}`, error);
    await deleteImageFiles(
      services,
      draftSubjects.map((subject) => subject.thumbPath),
    );
    return [];
  }
}
