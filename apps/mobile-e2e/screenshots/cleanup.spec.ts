import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import { dragCard, openCleanup, reviewCards, waitForCard } from '../support/cleanupSteps';
import { pressButton } from '../support/navigation';

const ROUND_ACTIONS = ['Discard', 'Discard', 'Discard', 'Skip', ...Array(6).fill('Keep')];

test('card stack', async ({ page }) => {
  await openScenario(page, 'demo');
  const badge = page.getByRole('button', { name: /^\d+ need attention$/ });
  await badge.waitFor();
  await captureScreenshot(page, 'cleanup-badge');
  await badge.click();
  await waitForCard(page, 1);
  await captureScreenshot(page, 'cleanup-card');

  await dragCard(page, 140);
  await captureScreenshot(page, 'cleanup-swipe-keep');
  await page.mouse.up();
  await waitForCard(page, 2);
  await dragCard(page, -140);
  await captureScreenshot(page, 'cleanup-swipe-discard');
  await page.mouse.up();
  await waitForCard(page, 3);

  await pressButton(page, 'Move');
  await page.getByRole('heading', { name: 'Move 1 item' }).waitFor();
  await captureScreenshot(page, 'cleanup-move');
});

test('unusual cards', async ({ page }) => {
  await openScenario(page, 'edge');
  await page.evaluate(() =>
    preview.services.database.execute(
      "UPDATE items SET expiry_date = '2024-09-30', last_seen_at = ? WHERE name LIKE 'Grandmother%'",
      [Date.UTC(2024, 4, 20)],
    ),
  );
  await openCleanup(page);
  await waitForCard(page, 1);
  await captureScreenshot(page, 'cleanup-repaired');

  await pressButton(page, 'Skip');
  await page.getByRole('heading', { name: 'Grandmother' }).waitFor();
  await captureScreenshot(page, 'cleanup-long-name');

  await pressButton(page, 'Discard');
  await page.getByText(/^There is 1 item inside/).waitFor();
  await captureScreenshot(page, 'cleanup-discard-container');
  await pressButton(page, 'Discard all 2 items');

  await waitForCard(page, 3);
  await pressButton(page, 'Skip');
  await page.getByRole('heading', { name: 'Untitled' }).waitFor();
  await captureScreenshot(page, 'cleanup-unnamed');
});

test('summary', async ({ page }) => {
  await openScenario(page, 'demo');
  await openCleanup(page);
  await reviewCards(page, ROUND_ACTIONS);
  await page.getByRole('heading', { name: '10 items reviewed' }).waitFor();
  await captureScreenshot(page, 'cleanup-summary');

  await pressButton(page, 'Done');
  await page.getByRole('heading', { name: 'Delete 3 discarded items?' }).waitFor();
  await captureScreenshot(page, 'cleanup-summary-confirmation');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => preview.services.settingsStore.setState({ keepDiscarded: true }));
  await page.getByText(/^3 items stay in Discarded/).waitFor();
  await captureScreenshot(page, 'cleanup-summary-keep-discarded');
});

test('nothing to review', async ({ page }) => {
  await openScenario(page, 'empty');
  await openCleanup(page);
  await page.getByRole('heading', { name: 'Nothing to review' }).waitFor();
  await captureScreenshot(page, 'cleanup-empty');
});

test('cleanup loading and error', async ({ page }) => {
  await openScenario(page, 'demo');
  await page.getByRole('tab', { name: 'Cleanup' }).waitFor();
  await changeOptions(page, { database: 'paused' });
  await openCleanup(page);
  await captureScreenshot(page, 'cleanup-loading');

  await changeOptions(page, { database: 'failing' });
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreenshot(page, 'cleanup-error');
});
