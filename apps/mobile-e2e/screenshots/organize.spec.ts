import { captureScreenshot, longPress, openScenario, test } from '../support';
import { openItems, pressButton, searchArchive } from '../support/navigation';

test('selection, picker, snackbar and history', async ({ page }) => {
  await openScenario(page, 'demo');
  await openItems(page, 'Hall closet');
  await longPress(page.getByRole('button', { name: /^Winter box/ }));
  await page.getByRole('checkbox', { name: 'Umbrella' }).click();
  await page.getByRole('checkbox', { name: 'Hiking boots' }).click();
  await captureScreenshot(page, 'organize-selection');
  await pressButton(page, 'Move to…');
  await page.getByRole('radio', { name: /^Winter box/ }).waitFor();
  await captureScreenshot(page, 'organize-picker');
  await page.getByRole('link', { name: 'Go to Archive' }).click();
  await captureScreenshot(page, 'organize-picker-top-level');
  await page.getByRole('searchbox').fill('b');
  await captureScreenshot(page, 'organize-picker-search');
  await page.getByRole('searchbox').fill('winter clothes '.repeat(40));
  await captureScreenshot(page, 'organize-picker-too-long');
  await page.getByRole('searchbox').fill('Attic');
  await captureScreenshot(page, 'organize-picker-no-matches');
  await pressButton(page, 'New container');
  await captureScreenshot(page, 'organize-new-container');
  await pressButton(page, 'Create');
  await page.getByText('Moved 3 items').waitFor();
  await captureScreenshot(page, 'organize-moved');
  await pressButton(page, 'Back');
  await pressButton(page, 'Move history');
  await pressButton(page, 'Undo 3 items to Attic');
  await captureScreenshot(page, 'organize-history');
});

test('tagging and deleting a selection', async ({ page }) => {
  await openScenario(page, 'demo');
  const closetTile = page.getByRole('button', { name: /^Hall closet/ });
  await longPress(closetTile);
  await pressButton(page, 'Add tag');
  await captureScreenshot(page, 'organize-add-tag');
  await pressButton(page, 'Add tag winter');
  await longPress(closetTile);
  await pressButton(page, 'Remove tag');
  await captureScreenshot(page, 'organize-remove-tag');
  await pressButton(page, 'Remove tag winter');
  await longPress(closetTile);
  await pressButton(page, 'Delete');
  await captureScreenshot(page, 'organize-delete');
});

test('empty container and empty history', async ({ page }) => {
  await openScenario(page, 'empty');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save');
  await openItems(page, 'Untitled');
  await captureScreenshot(page, 'browse-empty-container');
  await pressButton(page, 'Back');
  await pressButton(page, 'Move history');
  await captureScreenshot(page, 'organize-history-empty');
});

test('item form', async ({ page }) => {
  await openScenario(page, 'demo');
  await searchArchive(page, 'ibu');
  await openItems(page, 'Ibuprofen');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Tags' }).fill('tr');
  await captureScreenshot(page, 'form-edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ibuprofen '.repeat(9));
  await pressButton(page, 'Save');
  await captureScreenshot(page, 'form-too-long');
  await pressButton(page, 'Cancel');
  await captureScreenshot(page, 'form-leave');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Delete item');
  await captureScreenshot(page, 'form-delete');
});

test('item form with 20 tags', async ({ page }) => {
  await openScenario(page, 'edge');
  await searchArchive(page, 'film');
  await openItems(page, 'Film camera');
  await pressButton(page, 'Edit');
  await captureScreenshot(page, 'form-many-tags');
});
