import type { Page } from '@playwright/test';
import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import { pressButton } from '../support/navigation';

async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

for (const scenario of ['demo', 'premium'] as const) {
  test(`settings in the ${scenario} scenario`, async ({ page }) => {
    await openScenario(page, scenario);
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Tags, \d/ }).waitFor();
    await captureScreenshot(page, `settings-${scenario}`);
    await page.getByText('Version', { exact: true }).scrollIntoViewIfNeeded();
    await captureScreenshot(page, `settings-${scenario}-end`);
  });
}

test('setting sheets', async ({ page }) => {
  const rowNames = {
    attention: /^Needs attention from/,
    appearance: /^Appearance/,
    'lead-days': /^Remind me/,
  };
  await openScenario(page, 'demo');
  for (const [sheetName, rowName] of Object.entries(rowNames)) {
    await openSettingsRow(page, rowName);
    await captureScreenshot(page, `settings-${sheetName}`);
    await pressButton(page, 'Done');
  }
});

test('privacy', async ({ page }) => {
  await openScenario(page, 'empty');
  await openSettingsRow(page, /^Privacy/);
  await captureScreenshot(page, 'privacy');
  await page.getByText(/^Its name, note and tags/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'privacy-end');
});

test('tags', async ({ page }) => {
  await openScenario(page, 'edge');
  await openSettingsRow(page, /^Tags/);
  await page.getByRole('button', { name: /^cables, / }).waitFor();
  await captureScreenshot(page, 'tags');
  await page.getByRole('button', { name: /^cables, / }).click();
  await captureScreenshot(page, 'tags-edit');
  await page.getByLabel('Tag name').fill('cables, chargers and adapters for travel');
  await captureScreenshot(page, 'tags-edit-too-long');
  await page.getByLabel('Tag name').fill('Winter');
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'tags-merge');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete tag');
  await captureScreenshot(page, 'tags-delete');
});

test('discarded', async ({ page }) => {
  await openScenario(page, 'edge');
  await openSettingsRow(page, /^Discarded/);
  await page.getByRole('button', { name: 'Delete all' }).waitFor();
  await captureScreenshot(page, 'discarded');
  await pressButton(page, 'Delete all');
  await captureScreenshot(page, 'discarded-delete-all');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Restore Worn sneakers');
  await page.getByText('Restored 1 item').waitFor();
  await captureScreenshot(page, 'discarded-restored');
});

for (const [screenName, rowName] of Object.entries({ tags: /^Tags/, discarded: /^Discarded/ })) {
  test(`${screenName} without rows`, async ({ page }) => {
    await openScenario(page, 'empty');
    await openSettingsRow(page, rowName);
    await captureScreenshot(page, `${screenName}-empty`);
  });
}

test('discarded while loading and after a failure', async ({ page }) => {
  await openScenario(page, 'empty');
  await page.getByRole('button', { name: 'Take a photo' }).waitFor();
  await changeOptions(page, { database: 'paused' });
  await openSettingsRow(page, /^Discarded/);
  await captureScreenshot(page, 'discarded-loading');
  await changeOptions(page, { database: 'failing' });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreenshot(page, 'discarded-error');
});
