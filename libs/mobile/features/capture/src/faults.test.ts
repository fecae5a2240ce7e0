import { listDrafts, listImagePathsOfDraft } from '@snipstow/database';
import {
  addCaptureServices,
  createPhotoSource,
  getStoredImageSize,
  listCapturedItems,
} from '@snipstow/dev/capture/testing';
import { readArchiveState } from '@snipstow/dev/faults/archiveState';
import { failEachStep, failEachStepAndRetry } from '@snipstow/dev/faults/failEachStep';
import { createFakeCutout } from '@snipstow/dev/imaging/fakeCutout';
import { updateItem } from '@snipstow/feature-items';
import { resumeCapture, retryFailedDrafts, waitForQueue } from './batch/batchQueue';
import { removeEntry, saveBatchDetails, setEntryStyle } from './batch/editBatch';
import { capturePhotos } from './capturePhotos';
import { createCaptureServices } from './captureServices';
import { discardDraft, prepareReview, saveSubjects } from './drafts/reviewDraft';
import { saveDraft } from './drafts/saveDraft';
import { importReplacementPhoto, restyleThumbnail } from './editImages';

// A retry generates new file names, so the width identifies a photo.
const FIRST_PHOTO = { width: 16, height: 16 };
const SECOND_PHOTO = { width: 17, height: 16 };

const SINGLE_TARGET = { mode: 'single', parentId: null };
const BATCH_TARGET = { mode: 'batch', parentId: null };

function listEntries({ batchStore }) {
  return batchStore.getState().entries;
}

function receivePhoto(services) {
  return capturePhotos(services, createPhotoSource(services, [FIRST_PHOTO]), SINGLE_TARGET);
}

async function createReviewedDraft(services) {
  services.cutout.setSubjectCount(2);
  const [draft] = await receivePhoto(services);
  return prepareReview(services, draft.id);
}

/** Stores the photos as drafts, and returns the function that lets the queue run. */
async function queuePhotos(services, photos) {
  const releaseQueue = await services.imageMutex.acquire();
  await capturePhotos(services, createPhotoSource(services, photos), BATCH_TARGET);
  return releaseQueue;
}

async function saveBatch(services, photos) {
  await capturePhotos(services, createPhotoSource(services, photos), BATCH_TARGET);
  await waitForQueue(services);
  return listEntries(services);
}

/** Rejects for a missing or truncated image. */
async function readWidths(services, imagePaths) {
  const sizes = await Promise.all(imagePaths.map((path) => getStoredImageSize(services, path)));
  return sizes.map((size) => size.width);
}

/** Lists the drafts and items that hold each photo. A lost photo has none, a duplicated one two. */
async function readPhotoOwners(services) {
  const ownersByPhoto = {};
  async function addOwner(owner, imagePaths) {
    const [photoWidth] = await readWidths(services, imagePaths);
    (ownersByPhoto[`photo of width ${photoWidth}`] ??= []).push(owner);
  }

  for (const draft of await listDrafts(services.database)) {
    await addOwner(draft.review ? 'reviewed draft' : 'draft', listImagePathsOfDraft(draft));
  }
  for (const item of await listCapturedItems(services)) {
    await addOwner('item', [item.photoPath, item.thumbPath]);
  }
  return ownersByPhoto;
}

describe('a write with one commit', () => {
  const ARRANGEMENTS = {
    'capturePhotos in single mode': async (services) => () => receivePhoto(services),
    'capturePhotos in batch mode': async (services) => async () => {
      await queuePhotos(services, [FIRST_PHOTO]);
      const [entry] = listEntries(services);
      if (entry?.status === 'rejected') throw entry.error;
    },
    saveDraft: async (services) => {
      const { id, photoPath, review } = await createReviewedDraft(services);
      return () => saveDraft(services, id, [{ photoPath, thumbPath: review.cropThumbPath }]);
    },
    saveSubjects: async (services) => {
      const draft = await createReviewedDraft(services);
      return () => saveSubjects(services, draft, draft.review.subjects);
    },
    discardDraft: async (services) => {
      const draft = await createReviewedDraft(services);
      return () => discardDraft(services, draft.id);
    },
    removeEntry: async (services) => {
      const [entry] = await saveBatch(services, [FIRST_PHOTO]);
      return () => removeEntry(services, entry.id);
    },
    setEntryStyle: async (services) => {
      const [entry] = await saveBatch(services, [FIRST_PHOTO]);
      return () => setEntryStyle(services, entry, 'crop');
    },
  };

  async function readArchiveAndBatch(services) {
    const batchThumbPaths = listEntries(services).flatMap(({ item }) => item?.thumbPath ?? []);
    return { archive: await readArchiveState(services), batchThumbPaths };
  }

  it.each(Object.entries(ARRANGEMENTS))(
    '%s is atomic when any one step fails',
    async (_name, arrangeWrite) => {
      const violations = await failEachStep(
        (services) => arrangeWrite(addCaptureServices(services)),
        readArchiveAndBatch,
      );

      expect(violations).toEqual([]);
    },
  );
});

describe('the image pipeline', () => {
  const ARRANGEMENTS = {
    prepareReview: async (services) => {
      // A segmentation fails as a whole, so no fault may reach the stand-in's own file writes.
      services.cutout = createFakeCutout({ ...services, fileStore: { ...services.fileStore } });
      services.cutout.setSubjectCount(2);
      const [draft] = await receivePhoto(services);
      return () => prepareReview(services, draft.id);
    },
    'the batch queue': async (services) => {
      const releaseQueue = await queuePhotos(services, [FIRST_PHOTO, SECOND_PHOTO]);
      return async () => {
        releaseQueue();
        retryFailedDrafts(services);
        await waitForQueue(services);
      };
    },
    resumeCapture: async (services) => {
      await queuePhotos(services, [FIRST_PHOTO]);
      return async () => {
        const relaunchedServices = createCaptureServices(services);
        await resumeCapture(relaunchedServices);
        await waitForQueue(relaunchedServices);
      };
    },
  };

  it.each(Object.entries(ARRANGEMENTS))(
    '%s keeps each photo exactly once when any one step fails',
    async (_name, arrangeWrite) => {
      const violations = await failEachStepAndRetry(
        (services) => arrangeWrite(addCaptureServices(services)),
        { readUnits: readPhotoOwners, readFinalState: readPhotoOwners },
      );

      expect(violations).toEqual([]);
    },
  );
});

describe('an image edit and its save', () => {
  const EDITS = {
    importReplacementPhoto: async (services) => {
      const [temporaryPath] = await createPhotoSource(services, [SECOND_PHOTO])(1);
      return importReplacementPhoto(services, temporaryPath);
    },
    restyleThumbnail: (services, item) => {
      services.cutout.setSubjectCount(1);
      return restyleThumbnail(services, item.photoPath, 'cutout');
    },
  };

  async function readItemImages(services) {
    const [{ cutoutUsed, photoPath, thumbPath }] = await listCapturedItems(services);
    return { item: { cutoutUsed, widths: await readWidths(services, [photoPath, thumbPath]) } };
  }

  async function arrangeEdit(services, editImages) {
    services.cutout.setSubjectCount(0);
    const [{ item }] = await saveBatch(services, [FIRST_PHOTO]);
    return async () => {
      const { images } = await editImages(services, item);
      await updateItem(services, item.id, { images });
    };
  }

  it.each(Object.entries(EDITS))(
    '%s leaves the old or the new images when any one step fails',
    async (_name, editImages) => {
      const violations = await failEachStepAndRetry(
        (services) => arrangeEdit(addCaptureServices(services), editImages),
        { readUnits: readItemImages, readFinalState: readItemImages, keepsUnreferencedFiles: true },
      );

      expect(violations).toEqual([]);
    },
  );
});

it('saveBatchDetails stores each name and the tags atomically when any one step fails', async () => {
  async function arrangeDetails(services) {
    const [first, second] = await saveBatch(services, [FIRST_PHOTO, SECOND_PHOTO]);
    const namesByEntryId = { [first.id]: 'Hat', [second.id]: 'Scarf' };
    return () => saveBatchDetails(services, { namesByEntryId, tagNames: ['winter', 'wool'] });
  }
  async function readDetails(services) {
    const [firstItem, secondItem] = await listCapturedItems(services);
    const [firstEntry, secondEntry] = listEntries(services);
    return {
      firstName: [firstItem.name, firstEntry.item.name],
      secondName: [secondItem.name, secondEntry.item.name],
      tagNames: [firstItem.tagNames, secondItem.tagNames],
    };
  }

  const violations = await failEachStepAndRetry(
    (services) => arrangeDetails(addCaptureServices(services)),
    { readUnits: readDetails, readFinalState: readDetails },
  );

  expect(violations).toEqual([]);
});
