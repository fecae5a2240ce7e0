import { captureScreenshot, changeOptions, openScenario, test } from '../support';

const STATES = [
  { name: 'reminders', scenario: 'demo', notifications: 'granted' },
  { name: 'reminders-denied', scenario: 'edge', notifications: 'denied' },
  { name: 'reminders-empty', scenario: 'empty', notifications: 'notDetermined' },
] as const;

for (const { name, scenario, notifications } of STATES) {
  test(name, async ({ page }) => {
    await openScenario(page, scenario, { notifications });
    await page.getByRole('tab', { name: 'Reminders' }).click();
    await page.getByRole('heading', { name: /^(Expired · 4|No expiry dates yet)$/ }).waitFor();
    await captureScreenshot(page, name);
  });
}

test('reminders loading and error', async ({ page }) => {
  await openScenario(page, 'demo');
  const tab = page.getByRole('tab', { name: 'Reminders' });
  await tab.waitFor();
  await changeOptions(page, { database: 'paused' });
  await tab.click();
  await captureScreenshot(page, 'reminders-loading');

  await changeOptions(page, { database: 'failing' });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreenshot(page, 'reminders-error');
});
