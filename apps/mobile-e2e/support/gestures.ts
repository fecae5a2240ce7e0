import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 800;

export async function longPress(locator: Locator): Promise<void> {
  await locator.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Returns the number of taps that the page receives during `performSteps`. Typing is not a tap. */
export async function countTaps(page: Page, performSteps: () => Promise<void>): Promise<number> {
  const counterHandle = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });
  await performSteps();
  return counterHandle.evaluate((counter) => counter.tapCount);
}
