import type { Page } from '@playwright/test';
import { pressButton } from './navigation';

export async function openCleanup(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Cleanup' }).click();
}

export async function waitForCard(page: Page, position: number): Promise<void> {
  await page.getByText(new RegExp(`\\b${position} of \\d+$`)).waitFor();
}

/** Presses one action for each card, starting at the first. */
export async function reviewCards(page: Page, actionNames: readonly string[]): Promise<void> {
  for (const [index, actionName] of actionNames.entries()) {
    await waitForCard(page, index + 1);
    await pressButton(page, actionName);
  }
}

/** Drags the top card sideways and holds it. */
export async function dragCard(page: Page, distance: number): Promise<void> {
  const start = { x: 160 - distance / 2, y: 260 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 12 });
}
