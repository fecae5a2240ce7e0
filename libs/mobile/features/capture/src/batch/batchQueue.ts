import { PhotoError } from '@snipstow/core';
import { findDraft, listDrafts, type CaptureDraft } from '@snipstow/database';
import type { Item } from '@snipstow/domain';
import type { CaptureServices } from '../captureServices';
import { cutOutDraft, deleteDraftAndFiles, encodeDraft } from '../drafts/draftSteps';
import { resolveParentId } from '../drafts/resolveParentId';
import { saveDraft } from '../drafts/saveDraft';
import { runInFileScope } from '../pipeline/fileScope';
import { createWorkingCopy } from '../pipeline/photos';
import { resolveThumbnail } from '../pipeline/thumbnails';
import { setEntry } from './batchStore';

// Below the mutex's default of 0, so image work that the user is waiting for goes first.
const LOW_PRIORITY = { priority: -1 };

async function saveQueuedDraft(services: CaptureServices, draftId: string): Promise<Item[]> {
  const queuedDraft = await findDraft(services.database, draftId);
  if (queuedDraft === undefined) return [];

  const draft = await encodeDraft(services, queuedDraft);
  return runInFileScope(services, async (scope) => {
    const photo = await createWorkingCopy(scope, draft.photoPath);
    const thumbnail = await resolveThumbnail(scope, photo, await cutOutDraft(scope, draft, photo));
    const parentId = await resolveParentId(services, draft.parentId);
    return saveDraft(services, draftId, [{ ...thumbnail, parentId, photoPath: draft.photoPath }]);
  });
}

/** Only an unusable photo loses its draft. After any other failure it stays for a retry. */
async function processDraft(services: CaptureServices, id: string): Promise<void> {
  try {
    const [item] = await saveQueuedDraft(services, id);
    if (item !== undefined) setEntry(services.batchStore, { id, status: 'saved', item });
  } catch (error) {
    if (!(error instanceof PhotoError)) throw error;
    await deleteDraftAndFiles(services, id);
    setEntry(services.batchStore, { id, status: 'rejected', error });
  }
}

/** Returns at once. The outcome appears in `batchStore`. */
export function enqueueDraft(services: CaptureServices, id: string): void {
  setEntry(services.batchStore, { id, status: 'queued' });

  function recordFailure(error: unknown): void {
    services.logger.logError(`Failed to save queued draft ${id}`, error);
    setEntry(services.batchStore, { id, status: 'failed', error });
  }
  void services.imageMutex.runExclusive(
    () => processDraft(services, id).catch(recordFailure),
    LOW_PRIORITY,
  );
}

/** Resolves when every photo that is queued now has an outcome. */
export function waitForQueue({ imageMutex }: CaptureServices): Promise<void> {
  return imageMutex.runExclusive(() => undefined, LOW_PRIORITY);
}

export function retryFailedDrafts(services: CaptureServices): void {
  for (const entry of services.batchStore.getState().entries) {
    if (entry.status === 'failed') enqueueDraft(services, entry.id);
  }
}

/** Restarts the previous process's queue, and returns its unsaved single photo, if any. */
export async function resumeCapture(services: CaptureServices): Promise<CaptureDraft | undefined> {
  const drafts = await listDrafts(services.database);
  for (const draft of drafts) {
    if (draft.mode === 'batch') enqueueDraft(services, draft.id);
  }
  return drafts.find((draft) => draft.mode === 'single');
}
