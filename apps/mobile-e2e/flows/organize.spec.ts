import { countTaps, expect, openScenario, relaunchApp, test } from '../support';
import { openItems, pressButton, searchArchive } from '../support/navigation';

async function moveAllContents(page, destinationName) {
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Move to…');
  await page.getByRole('searchbox').fill(destinationName);
  await page.getByRole('radio', { name: new RegExp(`^${destinationName}`) }).click();
  await pressButton(page, `Move to ${destinationName}`);
  await page.getByText("Empty — add what's inside.").waitFor();
}

test.beforeEach(({ page }) => openScenario(page, 'demo'));

test('moving all ten items of a container to a recent destination takes at most 4 taps', async ({
  page,
}) => {
  await openItems(page, 'Medicine');
  await moveAllContents(page, 'Suitcase');
  await pressButton(page, 'Back');
  await openItems(page, 'Hall closet', 'Winter box');
  await moveAllContents(page, 'Hall closet');
  await pressButton(page, 'Back');

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'Select');
    await pressButton(page, 'Select all');
    await pressButton(page, 'Move to…');
    await pressButton(page, 'Recent: Suitcase');
  });

  await expect(page.getByText('Moved 10 items')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(4);
});

test('a renamed container appears in the path of its contents after a relaunch', async ({
  page,
}) => {
  await openItems(page, 'Hall closet', 'Winter box');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Ski box');
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: /^Ski box/ }).waitFor();

  await relaunchApp(page);
  await searchArchive(page, 'socks');

  await expect(page.getByRole('button', { name: /^Wool socks/ })).toContainText(
    'Hall closet › Ski box',
  );
});

test('a double tap zooms the original photo', async ({ page }) => {
  await openItems(page, 'Hall closet');
  await pressButton(page, 'View photo');
  const photo = page.getByLabel('Photo of Hall closet');

  await photo.dblclick();

  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(1000);
});

test('Escape ends Selection mode, like Android Back', async ({ page }) => {
  await pressButton(page, 'Select');
  await page.getByText('0 selected').waitFor();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('tab', { name: 'Archive' })).toBeVisible();
});
