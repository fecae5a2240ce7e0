import type { Page } from '@playwright/test';
import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import { pressButton } from '../support/navigation';

async function openSettings(...parameters: Parameters<typeof openScenario>) {
  const [page] = parameters;
  await openScenario(...parameters);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

async function captureState(page: Page, text: string | RegExp, name: string) {
  await page.getByText(text).first().waitFor();
  await captureScreenshot(page, `sync-${name}`);
}

/** Stores one new cloud record for each element of `changes`, as a changed copy of a real one. */
async function addCloudRecords(page: Page, changes: object[]) {
  await page.evaluate(async (fieldChanges) => {
    const { appLifecycle, syncStore } = globalThis.preview.services;
    const options = { signal: new AbortController().signal, onActivity: () => {} };
    const [record] = (await syncStore.pull(null, options)).records;
    const records = fieldChanges.map((fields) => Object.assign({}, record, fields));
    await syncStore.push(records as Parameters<typeof syncStore.push>[0], options);
    appLifecycle.enterForeground();
  }, changes);
}

test('sync on the free tier', async ({ page }) => {
  await openSettings(page, 'empty');
  await captureState(page, 'Sync with iCloud', 'locked');
});

test('sync states', async ({ page }) => {
  await openSettings(page, 'premium', { sync: 'offline' });
  await captureState(page, 'Offline — will sync', 'offline');
  for (const [sync, text, name] of [
    ['signedOut', 'Cloud account not signed in', 'signed-out'],
    ['refuse', 'iCloud refused to sync', 'refused'],
    ['quotaExceeded', 'iCloud storage is full', 'cloud-full'],
  ] as const) {
    await changeOptions(page, { sync });
    await captureState(page, text, name);
  }

  await page.evaluate(() => {
    const { syncStore } = globalThis.preview.services;
    const { putFile } = syncStore;
    let uploadCount = 0;
    syncStore.putFile = (...parameters) => {
      if (++uploadCount === 48) syncStore.setMode('hang');
      return putFile(...parameters);
    };
  });
  await changeOptions(page, { sync: 'succeed' });
  await captureState(page, /^Uploading 2\d of/, 'progress');
  await page.getByRole('switch', { name: /^Sync with/ }).click();
  await captureState(page, /^iPhones sync with iPhones/, 'off');
  await changeOptions(page, { sync: 'rateLimited' });
  await page.getByRole('switch', { name: /^Sync with/ }).click();
  await captureState(page, 'iCloud is busy — will sync', 'busy');
});

test('sync prompts', async ({ page }) => {
  await openSettings(page, 'premium');
  await captureState(page, 'Synced just now', 'idle');
  await page.getByRole('tab', { name: 'Archive' }).click();
  await changeOptions(page, { cloudAccount: 'second' });
  await captureState(page, /^Your iCloud account changed/, 'notice');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureState(page, 'Sync with this account?', 'account-changed');
  await pressButton(page, 'Sync with this account');
  await page.getByText('Synced just now').waitFor();
  await page.evaluate(() => globalThis.preview.services.syncStore.eraseCloud());
  await page.getByRole('button', { name: /^Sync now/ }).click();
  await captureState(page, 'Upload your archive again?', 'cloud-erased');
  await pressButton(page, 'Not now');
  await captureState(page, 'Choose what happens next', 'postponed');
});

test('skipped records and a newer format', async ({ page }) => {
  await openSettings(page, 'premium');
  await page.getByText('Synced just now').waitFor();
  await addCloudRecords(page, [
    { id: 'tent', name: 'Camping tent', photoPath: 'images/missing.jpg' },
    { id: 'lamp', name: 'Desk lamp', photoPath: '../lamp.jpg' },
    { id: 'unknown', name: null },
  ]);
  await page.getByText('3 changes were skipped').waitFor();
  await addCloudRecords(page, [{ id: 'future', formatVersion: 2 }]);
  await captureState(page, 'Update Snipstow to keep syncing', 'newer-format');
  await page.getByRole('button', { name: /^3 changes were skipped/ }).click();
  await captureState(page, 'Unknown item', 'skipped');
});

test('a download to a full phone', async ({ page }) => {
  await openSettings(page, 'premium');
  await page.getByText('Synced just now').waitFor();
  await page.evaluate(async () => {
    const { fileStore, syncStore } = globalThis.preview.services;
    const options = { signal: new AbortController().signal, onActivity: () => {} };
    await fileStore.appendText('/cache/tent.jpg', 'photo');
    await syncStore.putFile('images/tent.jpg', '/cache/tent.jpg', options);
  });
  await changeOptions(page, { storage: 'full' });
  await addCloudRecords(page, [{ id: 'tent', photoPath: 'images/tent.jpg' }]);
  await captureState(page, 'Your phone is out of space', 'phone-full');
});
