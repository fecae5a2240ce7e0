import { changeOptions, expect, openScenario, relaunchApp, test } from '../support';
import { pressButton } from '../support/navigation';

test('a purchase lifts the limit, also after a relaunch without the store', async ({ page }) => {
  await openScenario(page, 'limit');
  await pressButton(page, 'Add item');
  await page.getByRole('button', { name: /^Get Premium/ }).click();
  await pressButton(page, 'Done');

  await changeOptions(page, { billing: 'unreachable' });
  await relaunchApp(page);
  await pressButton(page, 'Add item');

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});
