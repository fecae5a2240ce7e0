import { changeOptions, countTaps, expect, openScenario, relaunchApp, test } from '../support';
import {
  openCamera,
  pickFiles,
  selectBatchMode,
  takePhotos,
  UNREADABLE_FILE,
} from '../support/captureSteps';
import { openItems, pressButton } from '../support/navigation';

// CanvasKit needs a few seconds for each photo on a busy machine.
const QUEUE_TIMEOUT = { timeout: 120_000 };

test('a photographed item is still in its container after a relaunch', async ({ page }) => {
  await openScenario(page, 'demo');
  await openItems(page, 'Laundry basket');
  await pressButton(page, 'Add inside');

  await takePhotos(page, 1);
  await pressButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'Name' }).fill('Blue mug');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Blue mug' })).toBeVisible();
  await relaunchApp(page);

  await expect(page.getByRole('button', { name: 'Laundry basket, 1 item' })).toBeVisible();
});

test('13 things go into a new box in at most 17 taps', async ({ page }) => {
  test.slow();
  await openScenario(page, 'demo');
  await openItems(page, 'Box 1');
  await pressButton(page, 'Add inside');
  await selectBatchMode(page);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Into Box 1');
    await pressButton(page, 'New container');
    await pressButton(page, 'Create');
    await expect(page.getByRole('button', { name: 'Into Box 2' })).toBeVisible();
    await takePhotos(page, 13);
  });

  expect(tapCount).toBeLessThanOrEqual(17);
  await pressButton(page, 'Close camera');
  await expect(page.getByRole('heading', { name: 'Box 2' })).toBeVisible(QUEUE_TIMEOUT);
  await expect(page.getByText('Inside · 13')).toBeVisible(QUEUE_TIMEOUT);
});

test('a photo of four objects becomes four items, named with the Next key', async ({ page }) => {
  const names = ['Alpha', 'Bravo', 'Charlie', 'Delta'];
  await openCamera(page, 'empty', { cameraPhoto: 'fourObjects' });

  await takePhotos(page, 1);
  await page.getByRole('radio', { name: 'Save as 4 items' }).click(QUEUE_TIMEOUT);
  await pressButton(page, 'Save 4 items');
  for (const name of names) {
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await page.keyboard.type(`${name}\n`, { delay: 20 });
  }

  for (const name of names) await expect(page.getByRole('button', { name })).toBeVisible();
});

test('a relaunch finishes the queue', async ({ page }) => {
  await openCamera(page, 'empty', { cutout: 'paused' });
  await selectBatchMode(page);
  await takePhotos(page, 3);
  await page.getByRole('button', { name: 'Done · 3' }).waitFor();

  await relaunchApp(page);
  await changeOptions(page, { cutout: 'succeed' });

  await expect(page.getByRole('button', { name: 'Untitled' })).toHaveCount(3, QUEUE_TIMEOUT);
});

test('an unreadable library photo does not stop the others', async ({ page }) => {
  await openCamera(page, 'empty');
  await selectBatchMode(page);
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await pickFiles(page, [photo, UNREADABLE_FILE, photo]);

  await expect(page.getByRole('button', { name: 'Photo 3, saved' })).toBeVisible(QUEUE_TIMEOUT);
  await expect(page.getByRole('button', { name: "Photo 2, can't be used" })).toBeVisible();
});
