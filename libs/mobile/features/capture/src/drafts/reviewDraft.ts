import type { Services } from '@snipstow/core';
import {
  findDraft,
  updateDraft,
  type CaptureDraft,
  type DraftReview,
  type DraftSubject,
} from '@snipstow/database';
import type { Item } from '@snipstow/domain';
import type { NewItem } from '@snipstow/feature-items';
import { clearFinishedEntries, setEntry } from '../batch/batchStore';
import type { CaptureServices } from '../captureServices';
import { runInFileScope, type FileScope } from '../pipeline/fileScope';
import { createWorkingCopy, cropPhoto } from '../pipeline/photos';
import { createCropThumbnail, createSubjectThumbnails } from '../pipeline/thumbnails';
import { cutOutDraft, deleteDraftAndFiles, encodeDraft, runDraftSegmentation } from './draftSteps';
import { resolveParentId } from './resolveParentId';
import { saveDraft } from './saveDraft';

export type ReviewedDraft = CaptureDraft & { review: DraftReview };

type CropListener = (cropThumbPath: string) => void;

async function createReview(
  scope: FileScope,
  draft: CaptureDraft,
  onCropReady?: CropListener,
): Promise<DraftReview> {
  const photo = await createWorkingCopy(scope, draft.photoPath);
  const cropThumbPath = await createCropThumbnail(scope, photo);
  onCropReady?.(cropThumbPath);
  const cutout = await cutOutDraft(scope, draft, photo);
  if (cutout.thumbPath === null) return { cropThumbPath, cutout, subjects: [] };

  const separateSubjects = (): Promise<DraftSubject[]> => createSubjectThumbnails(scope, photo);
  const subjects = await runDraftSegmentation(scope.services, draft, separateSubjects, []);
  return { cropThumbPath, cutout, subjects };
}

async function getDraft({ database }: Services, draftId: string): Promise<CaptureDraft> {
  const draft = await findDraft(database, draftId);
  if (draft === undefined) throw new Error(`draft ${draftId} is already saved or discarded`);
  return draft;
}

/** Renders the choices of Cutout Review and stores them, so a relaunch shows them at once. */
export function prepareReview(
  services: CaptureServices,
  draftId: string,
  onCropReady?: CropListener,
): Promise<ReviewedDraft> {
  return services.imageMutex.runExclusive(async () => {
    const draft = await encodeDraft(services, await getDraft(services, draftId));
    if (draft.review !== null) return { ...draft, review: draft.review };

    return runInFileScope(services, async (scope) => {
      const reviewedDraft = { ...draft, review: await createReview(scope, draft, onCropReady) };
      await updateDraft(services.database, reviewedDraft);
      return reviewedDraft;
    });
  });
}

/** Waits for work in progress on the draft, whose files it then deletes too. */
export function discardDraft(services: CaptureServices, draftId: string): Promise<void> {
  return services.imageMutex.runExclusive(() => deleteDraftAndFiles(services, draftId));
}

/** Saves one item per subject, each with a photo of its own. They become the current batch. */
export async function saveSubjects(
  services: CaptureServices,
  draft: CaptureDraft,
  subjects: readonly DraftSubject[],
): Promise<Item[]> {
  async function cropAndSave(scope: FileScope): Promise<Item[]> {
    if ((await findDraft(services.database, draft.id)) === undefined) return [];

    const parentId = await resolveParentId(services, draft.parentId);
    const newItems: NewItem[] = [];
    for (const { crop, thumbPath } of subjects) {
      const photoPath = await cropPhoto(scope, draft.photoPath, crop);
      newItems.push({ parentId, photoPath, thumbPath, cutoutUsed: true });
    }
    clearFinishedEntries(services.batchStore);
    return saveDraft(services, draft.id, newItems);
  }

  const items = await services.imageMutex.runExclusive(() => runInFileScope(services, cropAndSave));
  for (const item of items) setEntry(services.batchStore, { id: item.id, status: 'saved', item });
  return items;
}
