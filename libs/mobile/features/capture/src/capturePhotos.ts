import type { CaptureDraft } from '@snipstow/database';
import { assertCapacity, assertValidMove, CodedError, NEW_ITEM_SUBTREE } from '@snipstow/domain';
import { getRemainingItemCount, loadDestination } from '@snipstow/feature-items';
import { enqueueDraft } from './batch/batchQueue';
import { setEntry } from './batch/batchStore';
import type { CaptureServices } from './captureServices';
import { createDraft, type DraftTarget } from './drafts/draftSteps';
import { deleteFiles } from './pipeline/fileScope';

/** The shutter or the library. It returns temporary paths, and none on cancel. */
export type PhotoSource = (maxCount: number) => Promise<string[]>;

const MAX_PHOTO_COUNT_PER_PICK = 50;

/** Checks the limit and the destination first, so no photo is taken that cannot be saved. */
async function requestPhotos(
  services: CaptureServices,
  getPhotos: PhotoSource,
  { mode, parentId }: DraftTarget,
): Promise<string[]> {
  const remainingCount = await getRemainingItemCount(services, services.database);
  assertCapacity(remainingCount, 1);
  assertValidMove(NEW_ITEM_SUBTREE, await loadDestination(services.database, parentId));

  const maxCount = mode === 'single' ? 1 : Math.min(remainingCount, MAX_PHOTO_COUNT_PER_PICK);
  const temporaryPaths = await getPhotos(maxCount);
  // The picker of older Android versions ignores maxCount.
  if (temporaryPaths.length > maxCount) {
    await deleteFiles(services, temporaryPaths);
    assertCapacity(remainingCount, temporaryPaths.length);
    throw new CodedError(
      'tooManyPhotos',
      `${temporaryPaths.length} photos exceed maxCount ${maxCount}`,
    );
  }
  return temporaryPaths;
}

/** Returns the draft for Cutout Review, or null if the user picked no photo. */
export async function captureSinglePhoto(
  services: CaptureServices,
  getPhotos: PhotoSource,
  parentId: string | null,
): Promise<CaptureDraft | null> {
  const target: DraftTarget = { mode: 'single', parentId };
  const [temporaryPath] = await requestPhotos(services, getPhotos, target);
  return temporaryPath === undefined ? null : createDraft(services, temporaryPath, target);
}

/** Resolves when the photos are queued, without waiting for their cutouts. */
export async function captureBatchPhotos(
  services: CaptureServices,
  getPhotos: PhotoSource,
  parentId: string | null,
): Promise<void> {
  const target: DraftTarget = { mode: 'batch', parentId };
  const drafts: CaptureDraft[] = [];
  for (const temporaryPath of await requestPhotos(services, getPhotos, target)) {
    try {
      drafts.push(await createDraft(services, temporaryPath, target));
    } catch (error) {
      setEntry(services.batchStore, { id: temporaryPath, status: 'rejected', error });
    }
  }
  // Every draft is stored before the first segmentation, which can end the process.
  for (const draft of drafts) enqueueDraft(services, draft.id);
}
