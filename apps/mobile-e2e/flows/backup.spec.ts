import { expect, openScenario, relaunchApp, test } from '../support';
import { downloadBackup, pickBackup } from '../support/backupSteps';
import { pressButton } from '../support/navigation';

test('restores an exported backup into the empty scenario', async ({ page }) => {
  await openScenario(page, 'demo');
  const zipBytes = await downloadBackup(page);
  await openScenario(page, 'empty');

  await pickBackup(page, zipBytes);
  await pressButton(page, 'Restore');
  await page.getByRole('heading', { name: '56 items restored' }).waitFor();
  await relaunchApp(page);

  await expect(page.getByText('Search 56 items')).toBeVisible();
  const thumbnail = page.getByRole('button', { name: /^Hall closet/ }).locator('img');
  await expect(thumbnail.first()).toHaveJSProperty('naturalWidth', 512);
});
