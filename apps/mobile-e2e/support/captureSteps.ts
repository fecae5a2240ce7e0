import type { FileChooser, Page } from '@playwright/test';
import { pressButton } from './navigation';
import { openScenario } from './preview';

export const UNREADABLE_FILE = {
  name: 'notes.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('not a photo'),
};

export async function openCamera(
  ...[page, ...scenario]: Parameters<typeof openScenario>
): Promise<void> {
  await openScenario(page, ...scenario);
  await page.getByRole('button', { name: /^(Add item|Take a photo)$/ }).click();
}

export async function selectBatchMode(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Many items' }).click();
}

export async function takePhotos(page: Page, photoCount: number): Promise<void> {
  for (let index = 0; index < photoCount; index += 1) await pressButton(page, 'Take photo');
}

export async function pickFiles(
  page: Page,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (await fileChooser).setFiles(files);
}
