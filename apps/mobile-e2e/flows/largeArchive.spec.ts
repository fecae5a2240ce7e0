import { expect, openScenario, test } from '../support';
import { openItems } from '../support/navigation';
import { scrollThroughGrid } from '../support/scrollGrid';

test('at most 100 tiles are mounted while scrolling through 1,000 items', async ({ page }) => {
  test.slow();
  await openScenario(page, 'large');
  await openItems(page, 'Attic');

  const maxTileCount = await scrollThroughGrid(page, 1000);

  expect(maxTileCount).toBeLessThanOrEqual(100);
});
