import { countTaps, expect, openScenario, relaunchApp, test } from '../support';
import { openItems, pressButton } from '../support/navigation';

test('a printed month and year take two taps and survive a relaunch', async ({ page }) => {
  const year = String(new Date().getFullYear() + 1);
  await openScenario(page, 'demo');
  await openItems(page, 'Medicine', 'Thermometer');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Expires, No date');

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('radio', { name: 'April' }).click();
    await page.getByRole('radio', { name: year }).click();
    await page.getByRole('button', { name: `Expires, Apr 30, ${year}` }).waitFor();
  });
  await pressButton(page, 'Save');
  await page.getByRole('heading', { name: 'Medicine' }).waitFor();
  await relaunchApp(page);
  await openItems(page, 'Medicine', 'Thermometer');

  expect(tapCount).toBe(2);
  await expect(page.getByText(`Expires Apr 30, ${year}`)).toBeVisible();
});
