import { renderCamera, saveReviewedPhoto } from '@snipstow/dev/capture/screenSteps';
import {
  createCaptureTestServices,
  hasWhiteOutline,
  listCapturedItems,
} from '@snipstow/dev/capture/testing';
import { createTestPhoto, createTestServices, relaunchServices } from '@snipstow/dev/testing';
import { pressControl, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let services;

beforeEach(async () => {
  services = await createCaptureTestServices();
});

async function renderReview() {
  const user = await renderCamera(services);
  await pressControl(user, 'Take photo');
  return user;
}

function blockNextSegmentation() {
  jest.spyOn(services.cutout, 'segment').mockReturnValueOnce(new Promise(() => undefined));
}

async function relaunchApp() {
  screen.unmount();
  return renderApp(relaunchServices(services));
}

it('shows progress and blocks Continue while the cutout runs', async () => {
  blockNextSegmentation();

  await renderReview();

  expect(screen.getByRole('progressbar', { name: 'Cutting out…' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('saves the full photo when the user chooses it', async () => {
  const user = await renderReview();

  await pressControl(user, 'Use full photo', 'radio');
  await saveReviewedPhoto(user, 'Mug');

  expect(await listCapturedItems(services)).toMatchObject([{ cutoutUsed: false }]);
});

it.each([
  [null, 'No clear subject found — using full photo'],
  ['cutoutUnsupported', "This phone can't make cutouts — using full photo"],
  ['cutoutModelDownloading', 'The cutout tool is still downloading — using full photo'],
  ['cutoutFailed', "The cutout didn't work this time — using full photo"],
])('preselects the full photo for error code %s with "%s"', async (errorCode, message) => {
  services.cutout.setSubjectCount(0);
  services.cutout.setErrorCode(errorCode);

  await renderReview();

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByRole('radio', { name: 'Use full photo' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Use cutout' })).toBeDisabled();
});

it.each(['Retake', 'Back'])('deletes the photo on %s', async (buttonName) => {
  const user = await renderReview();

  await pressControl(user, buttonName);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(services.fileStore.listFilePaths('/data')).toEqual([]);
});

it('names the cause for a truncated photo and keeps no file', async () => {
  services.camera.enqueuePhoto(createTestPhoto(services.canvasKit).slice(0, -100));
  const user = await renderReview();

  expect(screen.getByText(/may be damaged or not fully downloaded/)).toBeOnTheScreen();
  await pressControl(user, 'Try another photo');

  expect(services.fileStore.listFilePaths('/data')).toEqual([]);
});

it('gives the limit for an oversized photo', async () => {
  services.camera.enqueuePhoto(new Uint8Array(51 * 1024 * 1024));

  await renderReview();

  expect(screen.getByText(/The limit is 50 megapixels and 50 MB/)).toBeOnTheScreen();
});

it('keeps the photo through a full disk for another try', async () => {
  services.fileStore.setFreeByteCount(createTestPhoto(services.canvasKit).length);
  const user = await renderReview();
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();

  services.fileStore.setFreeByteCount(1_000_000);
  await pressControl(user, 'Try again');

  expect(screen.getByRole('radio', { name: 'Use cutout' })).toBeChecked();
});

it('reopens with the full photo after the app ended during the cutout', async () => {
  blockNextSegmentation();
  await renderReview();

  const user = await relaunchApp();
  await saveReviewedPhoto(user, 'Mug');

  expect(await listCapturedItems(services)).toMatchObject([{ name: 'Mug', cutoutUsed: false }]);
});

it('opens the camera on Retake in a review that was resumed at launch', async () => {
  await renderReview();
  const user = await relaunchApp();

  await pressControl(user, 'Retake');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

describe('a photo of four separate objects', () => {
  async function renderSubjects() {
    services.cutout.setSubjectCount(4);
    const user = await renderReview();
    await pressControl(user, 'Save as 4 items', 'radio');
    return user;
  }

  it('becomes four outlined items', async () => {
    services = await createTestServices();
    const user = await renderSubjects();

    await pressControl(user, 'Save 4 items');

    const items = await listCapturedItems(services);
    const outlineFlags = await Promise.all(
      items.map((item) => hasWhiteOutline(services, item.thumbPath)),
    );
    expect(outlineFlags).toEqual([true, true, true, true]);
  });

  it('omits an object that is toggled off', async () => {
    const user = await renderSubjects();

    await pressControl(user, 'Item 2', 'checkbox');
    await pressControl(user, 'Save 3 items');

    expect(await listCapturedItems(services)).toHaveLength(3);
    expect(screen.getByRole('heading', { name: 'Name 1 of 3' })).toBeOnTheScreen();
  });
});
