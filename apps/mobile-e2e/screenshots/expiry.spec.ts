import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import { openItems, pressButton } from '../support/navigation';

test('expiry rows and date sheet', async ({ page }) => {
  const expiryRow = page.getByRole('button', { name: /^Expires, / });
  await openScenario(page, 'demo');
  await openItems(page, 'Hall closet', 'Trench coat');
  await pressButton(page, 'Edit');
  await expiryRow.scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'expiry-none');

  await expiryRow.click();
  await captureScreenshot(page, 'expiry-month');
  await page.getByRole('radio', { name: 'February' }).click();
  await page.getByRole('radio', { name: String(new Date().getFullYear() + 1) }).click();
  await page.getByRole('radio', { name: '90 days before' }).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'expiry-rows');

  await changeOptions(page, { notifications: 'denied' });
  await page.getByText('Notifications are off').waitFor();
  await captureScreenshot(page, 'expiry-rows-denied');

  await expiryRow.click();
  await captureScreenshot(page, 'expiry-change');
  await page.getByRole('radio', { name: 'Exact day' }).click();
  await captureScreenshot(page, 'expiry-day');
});

test('dates for a whole container', async ({ page }) => {
  await openScenario(page, 'demo');
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await pressButton(page, 'Add dates');
  await page.getByRole('radio', { name: /^Suitcase/ }).click();
  await pressButton(page, 'Choose Suitcase');
  await page.getByText('3 to go').waitFor();
  await captureScreenshot(page, 'expiry-entry');

  await page.getByRole('radio', { name: 'May' }).click();
  await page.getByRole('radio', { name: String(new Date().getFullYear() + 1) }).click();
  await page.getByText('2 to go').waitFor();
  await page.getByRole('radio', { name: 'October' }).click();
  await captureScreenshot(page, 'expiry-entry-next');

  await pressButton(page, 'Skip');
  await page.getByText('1 to go').waitFor();
  await pressButton(page, 'Skip');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await captureScreenshot(page, 'expiry-entry-finished');
});
