import type { Page } from '@playwright/test';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Opens nested items in turn. A tile's label starts with the item's name. */
export async function openItems(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    await page.getByRole('heading', { name }).waitFor();
  }
}

export async function searchArchive(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: /^Search [\d,]+ items?$/ }).click();
  await page.getByRole('searchbox').fill(text);
}
