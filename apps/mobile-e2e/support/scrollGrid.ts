import type { Page } from '@playwright/test';

/** Scrolls the visible grid by half a screen per frame, and returns the most tiles that it mounted. */
export async function scrollThroughGrid(page: Page, itemCount: number): Promise<number> {
  const tile = page.getByTestId('item-tile').filter({ visible: true }).first();
  return tile.evaluate(async (firstTile, expectedCount) => {
    let grid: Element = firstTile;
    while (grid.parentElement && getComputedStyle(grid).overflowY !== 'auto') {
      grid = grid.parentElement;
    }

    const seenLabels = new Set<string | null>();
    let maxTileCount = 0;
    while (seenLabels.size < expectedCount) {
      for (const { ariaLabel } of grid.querySelectorAll('[data-testid="item-tile"]')) {
        seenLabels.add(ariaLabel);
      }
      // The count includes the tiles of covered screens, which stay mounted.
      const tileCount = document.querySelectorAll('[data-testid="item-tile"]').length;
      maxTileCount = Math.max(maxTileCount, tileCount);
      grid.scrollTop += grid.clientHeight / 2;
      await new Promise(requestAnimationFrame);
    }
    return maxTileCount;
  }, itemCount);
}
