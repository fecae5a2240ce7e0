import {
  changeFirstItem,
  changeManifest,
  createZip,
  readManifest,
} from '@snipstow/dev/backup/zipEditing';
import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import { downloadBackup, pickBackup, startExport } from '../support/backupSteps';
import { pressButton } from '../support/navigation';

async function captureStep(page, heading, name) {
  await page.getByRole('heading', { name: heading }).waitFor();
  await captureScreenshot(page, `backup-${name}`);
}

/** Makes a method of the zip archiver report some progress and never finish. */
function suspendZipArchiver(page, methodName) {
  return page.evaluate((name) => {
    preview.services.zipArchiver[name] = (_source, _destination, { onProgress }) =>
      new Promise(() => onProgress(0.4));
  }, methodName);
}

test.beforeEach(({ page }) => openScenario(page, 'demo'));

test('export in progress', async ({ page }) => {
  await suspendZipArchiver(page, 'createZip');
  await startExport(page);
  await page.getByText('70%').waitFor();
  await captureStep(page, 'Packing your backup', 'exporting');
});

test('export with a dismissed share sheet', async ({ page }) => {
  await page.evaluate(() => {
    preview.services.shareSheet.shareZip = async () => 'dismissed';
  });
  await startExport(page);
  await captureStep(page, "Your backup isn't saved yet", 'unshared');
});

test('export without free space', async ({ page }) => {
  await changeOptions(page, { storage: 'full' });
  await startExport(page);
  await captureStep(page, "The backup wasn't exported", 'export-failed');
});

test('export, then restore on first launch', async ({ page }) => {
  const zipBytes = await downloadBackup(page);
  await captureStep(page, 'Backup exported', 'exported');

  await openScenario(page, 'empty');
  await pickBackup(page, zipBytes);
  await captureStep(page, /^Backup from/, 'preview');

  await changeOptions(page, { database: 'paused' });
  await pressButton(page, 'Restore');
  await captureStep(page, 'Restoring your things', 'restoring');

  await changeOptions(page, { database: 'succeed' });
  await captureStep(page, '56 items restored', 'restored');
});

test.describe('restore into an archive', () => {
  let zipBytes;

  test.beforeEach(async ({ page }) => {
    zipBytes = await downloadBackup(page);
    await pressButton(page, 'Done');
  });

  test('new, edited and deleted items', async ({ page }) => {
    await page.getByRole('tab', { name: 'Archive' }).click();
    await page.getByRole('button', { name: /^Medicine, \d+ items/ }).click();
    await pressButton(page, 'Edit');
    await page.getByRole('button', { name: /^Delete/ }).click();
    await page.getByRole('button', { name: /^Delete all/ }).click();
    await page.getByRole('button', { name: /^Garage/ }).waitFor();
    await page.getByRole('tab', { name: 'Settings' }).click();
    const { items, settings } = readManifest(zipBytes);
    const newItem = {
      ...items[0],
      id: 'new-item',
      photoPath: 'images/missing.jpg',
      thumbPath: null,
    };
    const changes = { items: [...items, newItem], settings: { ...settings, defaultLeadDays: 30 } };
    const updatedAt = items[0].updatedAt + 1;

    await pickBackup(page, changeFirstItem(changeManifest(zipBytes, changes), { updatedAt }));
    await captureStep(page, /^Backup from/, 'preview-merge');

    await page.getByRole('switch', { name: /^Bring back deleted items/ }).click();
    await pressButton(page, 'Restore');
    await captureStep(page, /items restored/, 'restored-merge');
  });

  test('nothing new', async ({ page }) => {
    await pickBackup(page, zipBytes);
    await pressButton(page, 'Restore');
    await captureStep(page, 'Your items are up to date', 'restored-unchanged');
  });

  test('failing database', async ({ page }) => {
    await pickBackup(page, zipBytes);
    await page.getByRole('heading', { name: /^Backup from/ }).waitFor();
    await changeOptions(page, { database: 'failing' });
    await pressButton(page, 'Restore');
    await captureStep(page, "The backup wasn't restored", 'restore-failed');
  });

  test('check in progress', async ({ page }) => {
    await suspendZipArchiver(page, 'extractZip');
    await pickBackup(page, zipBytes);
    await page.getByText('28%').waitFor();
    await captureStep(page, 'Checking the backup', 'checking');
  });

  test('refused files', async ({ page }) => {
    const zipsByName = {
      truncated: zipBytes.slice(0, 1000),
      foreign: createZip({ 'notes.txt': 'milk' }),
      'newer-format': changeManifest(zipBytes, { formatVersion: 2 }),
      'invalid-field': changeFirstItem(zipBytes, { expiryDate: 'soon' }),
    };
    for (const [name, bytes] of Object.entries(zipsByName)) {
      await pickBackup(page, bytes);
      await captureStep(page, "This file didn't open", `refused-${name}`);
      await pressButton(page, 'Cancel');
    }
  });
});
