import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import { openItems, pressButton, searchArchive } from '../support/navigation';

test('home, container, item and photo', async ({ page }) => {
  await openScenario(page, 'demo');
  await page.getByTestId('item-tile').first().waitFor();
  await captureScreenshot(page, 'browse-home');
  await openItems(page, 'Hall closet');
  await captureScreenshot(page, 'browse-container');
  await openItems(page, 'Top shelf', 'School backpack');
  await captureScreenshot(page, 'browse-item');
  await pressButton(page, 'View photo');
  await captureScreenshot(page, 'browse-photo');
});

test('sort, filters and search', async ({ page }) => {
  await openScenario(page, 'demo');
  await pressButton(page, 'Sort');
  await captureScreenshot(page, 'browse-sort');
  await page.getByRole('radio', { name: 'By name' }).click();
  await searchArchive(page, 'win');
  await captureScreenshot(page, 'search-results');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreenshot(page, 'search-no-matches');
  await page.getByRole('searchbox').fill('winter clothes '.repeat(40));
  await captureScreenshot(page, 'search-too-long');
  await pressButton(page, 'Browse everything');
  await captureScreenshot(page, 'search-everything');
  await pressButton(page, 'Filters');
  await page.getByRole('heading', { name: 'Filters' }).waitFor();
  await captureScreenshot(page, 'search-filter-sheet');
  await page.getByRole('checkbox', { name: 'travel' }).click();
  await pressButton(page, 'Show items');
  await captureScreenshot(page, 'search-filtered');
});

test('first launch', async ({ page }) => {
  await openScenario(page, 'empty');
  await page.getByText('Nothing archived yet').waitFor();
  await captureScreenshot(page, 'browse-empty');
});

test('launch states', async ({ page }) => {
  await openScenario(page, 'demo', { database: 'paused' });
  await captureScreenshot(page, 'browse-loading');
  await changeOptions(page, { database: 'failing' });
  await page.getByText('Try again', { exact: true }).waitFor();
  await captureScreenshot(page, 'browse-launch-error');
});

test('item states', async ({ page }) => {
  await openScenario(page, 'demo');
  const tile = page.getByRole('button', { name: /^Hall closet/ });
  await tile.waitFor();
  await changeOptions(page, { database: 'paused' });
  await tile.click();
  await captureScreenshot(page, 'browse-item-loading');
  await changeOptions(page, { database: 'failing' });
  await page.getByText('Try again', { exact: true }).waitFor();
  await captureScreenshot(page, 'browse-item-error');
});

test('items at the limits', async ({ page }) => {
  const itemNamesByScreenshot = {
    'long-name': 'Grandmother',
    'deep-path': 'Tiny key',
    'many-tags': 'Film camera',
    'long-note': 'Guitar',
    repaired: 'Stray sock',
    'missing-image': 'Lost photo',
  };
  await openScenario(page, 'edge');
  await page.getByTestId('item-tile').first().waitFor();
  await captureScreenshot(page, 'edge-home');
  await searchArchive(page, 't');
  await captureScreenshot(page, 'edge-search');

  for (const [screenshotName, itemName] of Object.entries(itemNamesByScreenshot)) {
    await page.getByRole('searchbox').fill(itemName);
    await openItems(page, itemName);
    await captureScreenshot(page, `edge-${screenshotName}`);
    await pressButton(page, 'Back');
  }

  await openItems(page, 'Lost photo');
  await pressButton(page, 'View photo');
  await captureScreenshot(page, 'edge-missing-photo');
});

test('selection in search results', async ({ page }) => {
  await openScenario(page, 'demo');
  await searchArchive(page, 'win');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /^Winter gloves/ }).click();
  await captureScreenshot(page, 'search-selection');
});

test('a reminder for a removed item', async ({ page }) => {
  await openScenario(page, 'demo');
  await page.evaluate(() =>
    globalThis.preview.services.notificationScheduler.pressNotification({ itemId: 'removed' }),
  );
  await page.getByText('This item is gone').waitFor();
  await captureScreenshot(page, 'browse-item-removed');
});

test('a rendering error', async ({ page }) => {
  await openScenario(page, 'demo');
  await page.getByRole('button', { name: /need attention/ }).waitFor();
  await page.evaluate(() => {
    globalThis.preview.services.fileStore.getUri = () => {
      throw new Error('getUri failed');
    };
    globalThis.preview.services.settingsStore.setState({ sortOrder: 'name' });
  });
  await page.getByRole('button', { name: 'Restart' }).waitFor();
  await captureScreenshot(page, 'browse-crash');
});
