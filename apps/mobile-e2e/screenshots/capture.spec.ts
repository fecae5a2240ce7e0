import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import {
  openCamera,
  pickFiles,
  selectBatchMode,
  takePhotos,
  UNREADABLE_FILE,
} from '../support/captureSteps';
import { openItems, pressButton } from '../support/navigation';

test('one item', async ({ page }) => {
  await openCamera(page, 'demo', { cutout: 'paused' });
  await pressButton(page, 'Flash off');
  await captureScreenshot(page, 'capture-camera');

  await takePhotos(page, 1);
  await page.getByRole('img', { name: 'Full photo preview' }).getByTestId('item-image').waitFor();
  await captureScreenshot(page, 'capture-review-processing');

  await changeOptions(page, { cutout: 'succeed' });
  await page.getByRole('img', { name: 'Cutout preview' }).waitFor();
  await captureScreenshot(page, 'capture-review');

  await pressButton(page, 'Continue');
  await page.getByRole('heading', { name: 'New item' }).waitFor();
  await captureScreenshot(page, 'capture-new-item');
});

for (const camera of ['denied', 'none', 'failing'] as const) {
  test(`camera ${camera}`, async ({ page }) => {
    await openCamera(page, 'empty', { camera });
    await page.getByRole('heading', { name: /camera/ }).waitFor();
    await captureScreenshot(page, `capture-camera-${camera}`);
  });
}

test('cutout fallbacks', async ({ page }) => {
  await openCamera(page, 'empty');
  for (const cutout of ['noSubject', 'unsupported', 'downloading', 'failing'] as const) {
    await changeOptions(page, { cutout, cameraPhoto: 'noSubject' });
    await takePhotos(page, 1);
    await page.getByText(/using full photo/).waitFor();
    await captureScreenshot(page, `capture-review-${cutout}`);
    await pressButton(page, 'Retake');
  }
});

test('unreadable photo', async ({ page }) => {
  await openCamera(page, 'empty');
  await pickFiles(page, UNREADABLE_FILE);
  await page.getByRole('button', { name: 'Try another photo' }).waitFor();
  await captureScreenshot(page, 'capture-review-unreadable');
});

test('several subjects', async ({ page }) => {
  await openCamera(page, 'demo', { cameraPhoto: 'fourObjects' });
  await takePhotos(page, 1);
  await page.getByRole('img', { name: 'Cutout preview' }).waitFor({ timeout: 60_000 });
  await captureScreenshot(page, 'capture-review-subjects-offer');

  await page.getByRole('radio', { name: 'Save as 4 items' }).click();
  await page.getByRole('checkbox', { name: 'Item 2' }).click();
  await captureScreenshot(page, 'capture-review-subjects');

  await pressButton(page, 'Save 3 items');
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Name' }).fill('Spare keys');
  await captureScreenshot(page, 'capture-naming');
});

test('batch', async ({ page }) => {
  await openCamera(page, 'demo');
  await selectBatchMode(page);
  await captureScreenshot(page, 'capture-batch-empty');

  await takePhotos(page, 2);
  await pickFiles(page, UNREADABLE_FILE);
  await page.getByText(/A photo wasn't saved/).waitFor();
  await captureScreenshot(page, 'capture-batch-unreadable');

  await changeOptions(page, { cutout: 'paused' });
  await takePhotos(page, 2);
  await page.getByText(/A photo wasn't saved/).waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'capture-batch');

  await pressButton(page, 'Photo 2, saved');
  await page.getByRole('button', { name: 'Remove' }).waitFor();
  await captureScreenshot(page, 'capture-batch-photo');
});

test('batch on a full disk', async ({ page }) => {
  await openCamera(page, 'empty', { cutout: 'paused' });
  await selectBatchMode(page);
  await takePhotos(page, 1);
  await pressButton(page, 'Photo 1, saving');
  await changeOptions(page, { storage: 'full', cutout: 'succeed' });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await page.getByText(/A photo wasn't saved/).waitFor({ state: 'hidden' });
  await captureScreenshot(page, 'capture-batch-failed');
});

test('photo of a saved item', async ({ page }) => {
  await openScenario(page, 'demo', { cameraPhoto: 'noSubject' });
  await openItems(page, 'Suitcase');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Change photo');
  await page.getByRole('button', { name: 'Take a new photo' }).waitFor();
  await captureScreenshot(page, 'capture-edit-sheet');

  await pressButton(page, 'Take a new photo');
  await page.getByRole('button', { name: 'Flash off' }).waitFor();
  await captureScreenshot(page, 'capture-edit-camera');

  await takePhotos(page, 1);
  await page.getByText(/No clear subject/).waitFor();
  await captureScreenshot(page, 'capture-edit-replaced');
});
