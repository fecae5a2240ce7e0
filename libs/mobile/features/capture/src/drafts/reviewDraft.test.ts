import { resolveImagePath, StorageError } from '@snipstow/core';
import { listDrafts } from '@snipstow/database';
import {
  createCaptureTestServices,
  createPhotoSource,
  getStoredImageSize,
  listCapturedItems,
  listUnreferencedFiles,
} from '@snipstow/dev/capture/testing';
import { createTestPhoto, grantPremium, relaunchServices } from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { listImagePaths } from '@snipstow/domain';
import { deleteUnreferencedFiles } from '@snipstow/feature-items';
import { capturePhotos } from '../capturePhotos';
import { createCaptureServices } from '../captureServices';
import { discardDraft, prepareReview, saveSubjects } from './reviewDraft';
import { saveDraft } from './saveDraft';

let services;

beforeEach(async () => {
  services = await createCaptureTestServices();
});

async function captureDraft(photo = {}) {
  const target = { mode: 'single', parentId: null };
  const [draft] = await capturePhotos(services, createPhotoSource(services, [photo]), target);
  return draft;
}

async function reviewPhoto(photo = {}) {
  return prepareReview(services, (await captureDraft(photo)).id);
}

function saveCutout({ id, photoPath, review }) {
  return saveDraft(services, id, [{ photoPath, thumbPath: review.cutout.thumbPath }]);
}

/** Starts a review whose segmentation never returns, then starts a new process. */
async function endProcessDuringSegmentation(draftId) {
  await new Promise((resolve) => {
    jest.spyOn(services.cutout, 'segment').mockImplementationOnce(() => new Promise(resolve));
    void prepareReview(services, draftId);
  });
  services = createCaptureServices(relaunchServices(services));
}

/** Inserts an EXIF segment with orientation 6 (rotate 90 degrees) and the text `GPS`. */
function addExifSegment(jpeg) {
  const tiff = '4d4d002a00000008' + '0001' + '011200030000000100060000' + '00000000';
  const body = [...Buffer.from('Exif\0\0'), ...Buffer.from(tiff, 'hex'), ...Buffer.from('GPS 52N')];
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe1, 0, body.length + 2, ...body, ...jpeg.slice(2)]);
}

describe('the stored photo', () => {
  it.each([
    ['is reduced to 1600 px on the free tier', false, 2000, 1600],
    ['keeps its resolution with Premium', true, 2000, 2000],
    ['is never enlarged', false, 300, 300],
  ])('%s', async (_title, isPremium, width, expectedWidth) => {
    if (isPremium) grantPremium(services);

    const { photoPath } = await reviewPhoto({ width, height: 100 });

    expect(await getStoredImageSize(services, photoPath)).toMatchObject({ width: expectedWidth });
  });

  it('is upright', async () => {
    const { photoPath } = await reviewPhoto(addExifSegment(createTestPhoto(services.canvasKit)));

    expect(await getStoredImageSize(services, photoPath)).toEqual({ width: 120, height: 160 });
  });

  it('has no metadata, also with Premium', async () => {
    grantPremium(services);

    const { photoPath } = await reviewPhoto(addExifSegment(createTestPhoto(services.canvasKit)));

    const text = await services.fileStore.readText(resolveImagePath(services.fileStore, photoPath));
    expect(text).not.toMatch(/Exif|GPS 52N/);
  });
});

describe('prepareReview', () => {
  it('segments a reduced copy of a Premium photo', async () => {
    grantPremium(services);

    const { review } = await reviewPhoto({ width: 2000, height: 100 });

    expect(review.cutout.fallbackReason).toBeNull();
    expect(await listUnreferencedFiles(services)).toEqual([]);
  });

  it('falls back to the crop when there is no subject', async () => {
    services.cutout.setSubjectCount(0);

    const { review } = await reviewPhoto();

    expect(review.cutout).toEqual({ thumbPath: null, fallbackReason: 'noSubject' });
  });

  it.each(['cutoutUnsupported', 'cutoutModelDownloading', 'cutoutFailed'])(
    'falls back to the crop with the reason %s',
    async (errorCode) => {
      services.cutout.setErrorCode(errorCode);

      const { review } = await reviewPhoto();

      expect(review.cutout).toEqual({ thumbPath: null, fallbackReason: errorCode });
    },
  );

  it('keeps the cutout when separating the subjects fails', async () => {
    jest.spyOn(services.cutout, 'segmentSubjects').mockRejectedValue(new Error('native failure'));

    const { review } = await reviewPhoto();

    expect(review).toMatchObject({ cutout: { fallbackReason: null }, subjects: [] });
  });

  it('keeps no subject thumbnail when the second one cannot be rendered', async () => {
    services.cutout.setSubjectCount(2);
    const { segmentSubjects } = services.cutout;
    services.cutout.segmentSubjects = async (path) => {
      const subjects = await segmentSubjects(path);
      await services.fileStore.deletePath(subjects[1].pngPath);
      return subjects;
    };

    const { review } = await reviewPhoto();

    expect(review.subjects).toEqual([]);
    expect(await listUnreferencedFiles(services)).toEqual([]);
  });

  it('keeps the draft and no other file when the disk is full', async () => {
    jest
      .spyOn(services.cutout, 'segment')
      .mockRejectedValue(new StorageError('storageFull', 'ENOSPC'));

    await expect(reviewPhoto()).rejects.toMatchObject({ code: 'storageFull' });

    expect(await listDrafts(services.database)).toMatchObject([{ stage: 'encoded' }]);
    expect(await listUnreferencedFiles(services)).toEqual([]);
  });

  it('resumes with the crop after the process ended during segmentation', async () => {
    const draft = await captureDraft();
    await endProcessDuringSegmentation(draft.id);

    const { review } = await prepareReview(services, draft.id);

    expect(review.cutout).toEqual({ thumbPath: null, fallbackReason: 'cutoutFailed' });
  });

  it.each([
    [2, null],
    [3, 'cutoutUnsupported'],
  ])('after %i consecutive crashes, has fallbackReason %s', async (crashCount, expectedReason) => {
    for (let index = 0; index < crashCount; index += 1) {
      await endProcessDuringSegmentation((await captureDraft()).id);
    }

    const { review } = await reviewPhoto();

    expect(review.cutout.fallbackReason).toBe(expectedReason);
  });

  it('protects its files from the cleanup at the next launch', async () => {
    services.cutout.setSubjectCount(2);
    await reviewPhoto();

    await deleteUnreferencedFiles(relaunchServices(services));

    expect(services.fileStore.listFilePaths('/data')).toHaveLength(5);
  });

  it('keeps its files if it is saved between two queries of that cleanup', async () => {
    const draft = await reviewPhoto();
    let savePromise;
    services.database.setStatementHook(() => void (savePromise ??= saveCutout(draft)));

    await deleteUnreferencedFiles(relaunchServices(services));
    await savePromise;

    expect(services.fileStore.listFilePaths('/data')).toHaveLength(2);
  });
});

describe('saveDraft', () => {
  it('keeps only the files of the item', async () => {
    const [item] = await saveCutout(await reviewPhoto());

    const expectedPaths = listImagePaths(item).map((path) => `/data/${path}`);
    expect(services.fileStore.listFilePaths('/data')).toEqual(expectedPaths);
  });

  it('creates one item when called twice at once', async () => {
    const draft = await reviewPhoto();

    await Promise.all([saveCutout(draft), saveCutout(draft)]);

    expect(await listCapturedItems(services)).toHaveLength(1);
  });

  it('keeps the draft when the limit was reached after the shot', async () => {
    const draft = await reviewPhoto();
    await fillArchive(services, 200);

    await expect(saveCutout(draft)).rejects.toMatchObject({ code: 'itemLimitReached' });

    expect(await listDrafts(services.database)).toEqual([draft]);
  });
});

describe('discardDraft', () => {
  it('deletes the files of a review that is still being prepared', async () => {
    const draft = await captureDraft();

    await Promise.all([prepareReview(services, draft.id), discardDraft(services, draft.id)]);

    expect(services.fileStore.listFilePaths('/data')).toEqual([]);
  });

  it('leaves the files of a saved draft', async () => {
    const draft = await reviewPhoto();
    await saveCutout(draft);

    await discardDraft(services, draft.id);

    expect(services.fileStore.listFilePaths('/data')).toHaveLength(2);
  });
});

describe('saveSubjects', () => {
  beforeEach(() => services.cutout.setSubjectCount(4));

  it('gives each selected subject its own two files', async () => {
    const draft = await reviewPhoto();

    const items = await saveSubjects(services, draft, draft.review.subjects.slice(1));

    const expectedPaths = items.flatMap(listImagePaths).map((path) => `/data/${path}`);
    expect(items).toHaveLength(3);
    expect(services.fileStore.listFilePaths('/data')).toEqual(expectedPaths.sort());
  });

  it('crops a Premium photo at full resolution, with a margin', async () => {
    grantPremium(services);
    const draft = await reviewPhoto({ width: 3200, height: 200 });

    const [item] = await saveSubjects(services, draft, draft.review.subjects.slice(0, 1));

    expect(await getStoredImageSize(services, item.photoPath)).toEqual({ width: 72, height: 72 });
  });

  it('creates each item once when called twice at once', async () => {
    const draft = await reviewPhoto();
    const { subjects } = draft.review;

    await Promise.all([
      saveSubjects(services, draft, subjects),
      saveSubjects(services, draft, subjects),
    ]);

    expect(await listCapturedItems(services)).toHaveLength(4);
    expect(await listUnreferencedFiles(services)).toEqual([]);
  });

  it('saves nothing when the subjects exceed the free limit', async () => {
    await fillArchive(services, 197);
    const draft = await reviewPhoto();

    const result = saveSubjects(services, draft, draft.review.subjects);

    await expect(result).rejects.toMatchObject({ code: 'itemLimitReached' });
    expect(await listCapturedItems(services)).toEqual([]);
    expect(await listUnreferencedFiles(services)).toEqual([]);
  });
});
