import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export async function startExport(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Export backup/ }).click();
}

/** Returns the exported zip, and leaves the result sheet open. */
export async function downloadBackup(page: Page): Promise<Uint8Array> {
  const [download] = await Promise.all([page.waitForEvent('download'), startExport(page)]);
  return readFile(await download.path());
}

export async function pickBackup(page: Page, zipBytes: Uint8Array): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Restore from backup' }).click(),
  ]);
  const buffer = Buffer.from(zipBytes);
  await fileChooser.setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}
