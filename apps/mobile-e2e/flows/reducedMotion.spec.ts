import { expect, openScenario, test } from '../support';
import { openItems, pressButton } from '../support/navigation';

test.beforeEach(async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openScenario(page, 'demo');
});

test('the picker opens and closes under Reduce Motion', async ({ page }) => {
  await openItems(page, 'Suitcase');
  await pressButton(page, 'Move');

  await pressButton(page, 'Recent: Winter box');

  await expect(page.getByRole('link', { name: 'Go to Winter box' })).toBeVisible();
});

test('a photo is saved under Reduce Motion', async ({ page }) => {
  for (const name of ['Add item', 'Take photo', 'Continue', 'Save']) await pressButton(page, name);

  await expect(page.getByRole('button', { name: 'Untitled' })).toBeVisible();
});

test('Cleanup advances under Reduce Motion', async ({ page }) => {
  await page.getByRole('tab', { name: 'Cleanup' }).click();

  await pressButton(page, 'Keep');

  await expect(page.getByText('2 of 10')).toBeVisible();
});
