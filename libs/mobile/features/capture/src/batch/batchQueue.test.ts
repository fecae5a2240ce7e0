import { listDrafts } from '@snipstow/database';
import {
  createCaptureTestServices,
  createPhotoSource,
  getStoredImageSize,
  listCapturedItems,
  listUnreferencedFiles,
} from '@snipstow/dev/capture/testing';
import { insertItem, relaunchServices } from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { deleteItems, deleteUnreferencedFiles } from '@snipstow/feature-items';
import { capturePhotos } from '../capturePhotos';
import { createCaptureServices } from '../captureServices';
import { prepareReview } from '../drafts/reviewDraft';
import { resumeCapture, retryFailedDrafts, waitForQueue } from './batchQueue';

let services;

beforeEach(async () => {
  services = await createCaptureTestServices();
});

function queuePhotos(photos, parentId = null) {
  return capturePhotos(services, createPhotoSource(services, photos), { mode: 'batch', parentId });
}

function listEntries() {
  return services.batchStore.getState().entries;
}

async function listImageWidths(imageKey) {
  const items = await listCapturedItems(services);
  const sizes = await Promise.all(
    items.map((item) => getStoredImageSize(services, item[imageKey])),
  );
  return sizes.map((size) => size.width);
}

/** Calls `runCall(originalCall)` in place of every function of `adapter`. */
function interceptCalls(adapter, runCall) {
  const entries = Object.entries(adapter).map(([name, member]) => [
    name,
    typeof member === 'function' ? (...inputs) => runCall(() => member(...inputs)) : member,
  ]);
  return Object.fromEntries(entries);
}

/**
 * Runs the stored queue in a process that ends after `stepCount` statements and adapter calls:
 * from then on none has an effect. Returns whether the queue finished before that.
 */
async function runQueueForSteps(stepCount) {
  let remainingStepCount = stepCount;
  function runStep(call = () => undefined) {
    remainingStepCount -= 1;
    if (remainingStepCount < 0) throw new Error('the process has ended');
    return call();
  }

  const endingServices = createCaptureServices(services);
  for (const name of [
    'cutout',
    'fileStore',
    'imageProcessor',
    'keyValueStore',
    'thumbnailRenderer',
  ]) {
    endingServices[name] = interceptCalls(services[name], runStep);
  }
  // SQLite itself rolls back the open transaction of an ended process.
  services.database.setStatementHook((sql) => sql === 'ROLLBACK' || runStep());
  await resumeCapture(endingServices);
  await waitForQueue(endingServices);
  services.database.setStatementHook(null);
  return remainingStepCount >= 0;
}

it('saves each photo as a cutout inside the destination', async () => {
  const box = await insertItem(services);

  await queuePhotos([{}, {}], box.id);
  await waitForQueue(services);

  expect(await listCapturedItems(services, box.id)).toMatchObject([
    { cutoutUsed: true },
    { cutoutUsed: true },
  ]);
  expect(await listUnreferencedFiles(services)).toEqual([]);
});

it('saves the full photo when the cutout fails', async () => {
  services.cutout.setErrorCode('cutoutFailed');

  await queuePhotos([{}]);
  await waitForQueue(services);

  expect(await listCapturedItems(services)).toMatchObject([{ cutoutUsed: false }]);
});

it('accepts more shots while a cutout is running', async () => {
  jest.spyOn(services.cutout, 'segment').mockReturnValue(new Promise(() => undefined));

  for (let index = 0; index < 3; index += 1) await queuePhotos([{}]);

  expect(await listDrafts(services.database)).toHaveLength(3);
});

it('decodes one image at a time for 50 queued photos and a review', async () => {
  let activeCount = 0;
  let maxActiveCount = 0;
  async function countCall(call) {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await new Promise(setImmediate);
    return call().finally(() => (activeCount -= 1));
  }
  for (const name of ['cutout', 'imageProcessor', 'thumbnailRenderer']) {
    services[name] = interceptCalls(services[name], countCall);
  }

  await queuePhotos(Array(50).fill({ width: 32, height: 32 }));
  const [draft] = await capturePhotos(services, createPhotoSource(services), {
    mode: 'single',
    parentId: null,
  });
  await Promise.all([prepareReview(services, draft.id), waitForQueue(services)]);

  expect(await listCapturedItems(services)).toHaveLength(50);
  expect(maxActiveCount).toBe(1);
});

it('saves every photo exactly once, whichever step of the queue the app ends at', async () => {
  let stepCount = 0;
  let hasFinished = false;
  while (!hasFinished) {
    services = await createCaptureTestServices();
    await services.imageMutex.acquire();
    await queuePhotos([{ width: 41 }, { width: 42 }]);
    stepCount += 1;
    hasFinished = await runQueueForSteps(stepCount);

    services = createCaptureServices(relaunchServices(services));
    await resumeCapture(services);
    await deleteUnreferencedFiles(services);
    await waitForQueue(services);

    expect(await listImageWidths('photoPath')).toEqual([41, 42]);
    expect(await listImageWidths('thumbPath')).toEqual([41, 42]);
    expect(services.fileStore.listFilePaths('/data')).toHaveLength(4);
  }
  expect(stepCount).toBeGreaterThan(40);
});

it('reports an unreadable photo and saves the others', async () => {
  await queuePhotos([{}, new Uint8Array([1, 2, 3]), {}]);
  await waitForQueue(services);

  expect(listEntries()).toMatchObject([
    { status: 'saved' },
    { status: 'rejected', error: { code: 'photoUnreadable' } },
    { status: 'saved' },
  ]);
  expect(services.fileStore.listFilePaths('/data')).toHaveLength(4);
});

it('reports a library path without a file as unreadable', async () => {
  await capturePhotos(services, async () => ['/cache/missing.jpg'], {
    mode: 'batch',
    parentId: null,
  });

  expect(listEntries()).toMatchObject([{ status: 'rejected', error: { code: 'photoUnreadable' } }]);
});

it('keeps a photo through a full disk and saves it on retry', async () => {
  const releaseMutex = await services.imageMutex.acquire();
  await queuePhotos([{}]);
  services.fileStore.setFreeByteCount(0);
  releaseMutex();
  await waitForQueue(services);
  expect(listEntries()).toMatchObject([{ status: 'failed', error: { code: 'storageFull' } }]);

  services.fileStore.setFreeByteCount(1_000_000);
  retryFailedDrafts(services);
  await waitForQueue(services);

  expect(await listCapturedItems(services)).toMatchObject([{ cutoutUsed: true }]);
});

it('saves at the top level when the destination is deleted mid-queue', async () => {
  const box = await insertItem(services);
  const releaseMutex = await services.imageMutex.acquire();
  await queuePhotos([{}], box.id);

  await deleteItems(services, [box.id], 'includeChildren');
  releaseMutex();
  await waitForQueue(services);

  expect(await listCapturedItems(services)).toMatchObject([{ parentId: null }]);
});

it('refuses a selection of more than 50 photos and keeps no file', async () => {
  const result = queuePhotos(Array(51).fill(new Uint8Array([1])));

  await expect(result).rejects.toMatchObject({ code: 'tooManyPhotos' });
  expect(await listUnreferencedFiles(services)).toEqual([]);
});

describe('near the free limit', () => {
  beforeEach(() => fillArchive(services, 198));

  it('counts queued photos and refuses before taking the next one', async () => {
    await services.imageMutex.acquire();
    await queuePhotos([{}, {}]);
    const takePhoto = jest.fn();

    const result = capturePhotos(services, takePhoto, { mode: 'batch', parentId: null });

    await expect(result).rejects.toMatchObject({ code: 'itemLimitReached' });
    expect(takePhoto).not.toHaveBeenCalled();
  });

  it('limits the library selection to the remaining count', async () => {
    const pickPhotos = jest.fn().mockResolvedValue([]);

    await capturePhotos(services, pickPhotos, { mode: 'batch', parentId: null });

    expect(pickPhotos).toHaveBeenCalledWith(2);
  });

  it('keeps the draft that no longer fits when items arrive mid-queue', async () => {
    const releaseMutex = await services.imageMutex.acquire();
    await queuePhotos([{}, {}]);

    await fillArchive(services, 1);
    releaseMutex();
    await waitForQueue(services);

    expect(listEntries()).toMatchObject([
      { status: 'saved' },
      { error: { code: 'itemLimitReached' } },
    ]);
    expect(await listDrafts(services.database)).toHaveLength(1);
  });
});
