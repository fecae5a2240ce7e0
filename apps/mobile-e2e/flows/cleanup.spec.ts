import { expect, openScenario, relaunchApp, test } from '../support';
import { dragCard, openCleanup, waitForCard } from '../support/cleanupSteps';
import { openItems, pressButton } from '../support/navigation';

test.beforeEach(async ({ page }) => {
  await openScenario(page, 'demo');
  await openCleanup(page);
  await page.getByRole('heading', { name: 'Sunscreen' }).waitFor();
});

test('a swipe to the right marks the item as seen', async ({ page }) => {
  await dragCard(page, 160);
  await page.mouse.up();
  await waitForCard(page, 2);

  await page.getByRole('tab', { name: 'Archive' }).click();
  await openItems(page, 'Hall closet', 'Sunscreen');
  await expect(page.getByText('Last seen today').filter({ visible: true })).toBeVisible();
});

test('a swipe to the left in an interrupted round leaves the item in Discarded', async ({
  page,
}) => {
  await dragCard(page, -160);
  await page.mouse.up();
  await waitForCard(page, 2);

  await relaunchApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('button', { name: 'Discarded, 1' })).toBeVisible();
});

test('undo brings a discarded card back into view', async ({ page }) => {
  await pressButton(page, 'Discard');
  await waitForCard(page, 2);

  await pressButton(page, 'Undo');

  await expect(page.getByRole('heading', { name: 'Sunscreen' })).toBeInViewport({ ratio: 1 });
});

for (const [reducedMotion, isTilted] of [
  ['no-preference', true],
  ['reduce', false],
] as const) {
  test.describe(`with reducedMotion ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`a dragged card ${isTilted ? 'tilts' : 'stays upright'}`, async ({ page }) => {
      const heading = page.getByRole('heading', { name: 'Sunscreen' });
      const restingBox = (await heading.boundingBox())!;

      await dragCard(page, 90);
      await expect
        .poll(async () => (await heading.boundingBox())!.x)
        .toBeGreaterThan(restingBox.x + 50);

      const draggedBox = (await heading.boundingBox())!;
      expect(draggedBox.height > restingBox.height + 1).toBe(isTilted);
    });
  });
}
