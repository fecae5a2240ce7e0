import type { CaptureDraft } from '@snipstow/database';
import { assertCapacity, assertValidMove, CodedError, NEW_ITEM_SUBTREE } from '@snipstow/domain';
import { deletePaths, getRemainingItemCount, loadDestination } from '@snipstow/feature-items';
import { enqueueDraft } from './batch/batchQueue';
import { setEntry } from './batch/batchStore';
import type { CaptureServices } from './captureServices';
import { createDraft, type DraftTarget } from './drafts/draftSteps';

/** The shutter or the library. It returns temporary paths, and none on cancel. */
export type PhotoSource = (maxCount: number) => Promise<string[]>;

const MAX_PHOTO_COUNT_PER_PICK = 50;

/** Checks the limit and the destination first, so no photo is taken that cannot be saved. */
async function requestPhotos(
  services: CaptureServices,
  getPhotos: PhotoSource,
  parentId: string | null,
): Promise<string[]> {
  const remainingCount = await getRemainingItemCount(services, services.database);
  assertCapacity(remainingCount, 1);
  assertValidMove(NEW_ITEM_SUBTREE, await loadDestination(services.database, parentId));

  const maxCount = Math.min(remainingCount, MAX_PHOTO_COUNT_PER_PICK);
  const paths = await getPhotos(maxCount);
  // The picker of older Android versions ignores maxCount.
  if (paths.length > maxCount) {
    await deletePaths(services, paths);
    assertCapacity(remainingCount, paths.length);
    throw new CodedError('tooManyPhotos', `${paths.length} photos exceed maxCount ${maxCount}`);
  }
  return paths;
}

async function queuePhotos(
  services: CaptureServices,
  temporaryPaths: readonly string[],
  parentId: string | null,
): Promise<CaptureDraft[]> {
  const drafts: CaptureDraft[] = [];
  for (const temporaryPath of temporaryPaths) {
    try {
      drafts.push(await createDraft(services, temporaryPath, { mode: 'batch', parentId }));
    } catch (error) {
      setEntry(services.batchStore, { id: temporaryPath, status: 'rejected', error });
    }
  }
  // Every draft is stored before the first segmentation, which can end the process.
  for (const draft of drafts) enqueueDraft(services, draft.id);
  return drafts;
}

/**
 * Stores each photo as a draft, without waiting for its cutout. One photo in `single` mode is left
 * for Cutout Review; all others are queued.
 */
export async function capturePhotos(
  services: CaptureServices,
  getPhotos: PhotoSource,
  target: DraftTarget,
): Promise<CaptureDraft[]> {
  const temporaryPaths = await requestPhotos(services, getPhotos, target.parentId);
  const [firstPath, ...otherPaths] = temporaryPaths;
  if (target.mode === 'single' && firstPath !== undefined && otherPaths.length === 0) {
    return [await createDraft(services, firstPath, target)];
  }
  return queuePhotos(services, temporaryPaths, target.parentId);
}
