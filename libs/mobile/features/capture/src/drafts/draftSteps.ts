import { resolveImagePath, type Services } from '@snipstow/core';
import {
  deleteDraft,
  insertDraft,
  listImagePathsOfDraft,
  updateDraft,
  type CaptureDraft,
  type CutoutResult,
} from '@snipstow/database';
import { deleteImageFiles } from '@snipstow/feature-items';
import { assertPhotoExists } from '../pipeline/assertUsablePhoto';
import { moveToImageDirectory, runInFileScope, type FileScope } from '../pipeline/fileScope';
import { importPhoto, type WorkingCopy } from '../pipeline/photos';
import { createCutoutThumbnail } from '../pipeline/thumbnails';

export type DraftTarget = Pick<CaptureDraft, 'mode' | 'parentId'>;

/** Makes a temporary photo durable. It decodes nothing, so it never waits for image work. */
export function createDraft(
  services: Services,
  temporaryPath: string,
  { mode, parentId }: DraftTarget,
): Promise<CaptureDraft> {
  return runInFileScope(services, async (scope) => {
    await assertPhotoExists(services.fileStore, scope.addTemporaryFile(temporaryPath));
    const draft: CaptureDraft = {
      id: services.idGenerator.generateId(),
      mode,
      parentId,
      stage: 'received',
      photoPath: await moveToImageDirectory(scope, temporaryPath),
      review: null,
    };
    await insertDraft(services.database, draft);
    return draft;
  });
}

/** Replaces the received file with the JPEG that the item will keep. */
export async function encodeDraft(services: Services, draft: CaptureDraft): Promise<CaptureDraft> {
  if (draft.stage !== 'received') return draft;

  const encodedDraft = await runInFileScope(services, async (scope) => {
    const receivedPath = resolveImagePath(services.fileStore, draft.photoPath);
    const photoPath = await importPhoto(scope, receivedPath);
    const nextDraft: CaptureDraft = { ...draft, stage: 'encoded', photoPath };
    await updateDraft(services.database, nextDraft);
    return nextDraft;
  });
  await deleteImageFiles(services, [draft.photoPath]);
  return encodedDraft;
}

/**
 * Runs `segmentPhoto` with the draft marked as `segmenting`. If the mark is already there, this
 * photo ended the previous process, and `crashResult` is returned without another attempt.
 */
export async function runDraftSegmentation<Result>(
  { database }: Services,
  draft: CaptureDraft,
  segmentPhoto: () => Promise<Result>,
  crashResult: Result,
): Promise<Result> {
  if (draft.stage === 'segmenting') return crashResult;

  await updateDraft(database, { ...draft, stage: 'segmenting' });
  try {
    return await segmentPhoto();
  } finally {
    await updateDraft(database, draft);
  }
}

export function cutOutDraft(
  scope: FileScope,
  draft: CaptureDraft,
  photo: WorkingCopy,
): Promise<CutoutResult> {
  return runDraftSegmentation(scope.services, draft, () => createCutoutThumbnail(scope, photo), {
    thumbPath: null,
    fallbackReason: 'cutoutFailed',
  });
}

/** Does nothing for a draft that is already saved or discarded. */
export async function deleteDraftAndFiles(services: Services, draftId: string): Promise<void> {
  const draft = await deleteDraft(services.database, draftId);
  if (draft !== undefined) await deleteImageFiles(services, listImagePathsOfDraft(draft));
}
