import type { Page } from '@playwright/test';
import { captureScreenshot, changeOptions, openScenario, test } from '../support';
import { pressButton } from '../support/navigation';

async function openPremiumScreen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Snipstow Premium/ }).click();
}

async function openUpgradePrompt(page: Page): Promise<void> {
  await pressButton(page, 'Add item');
}

async function captureNotice(page: Page, text: RegExp, name: string): Promise<void> {
  await page.getByText(text).scrollIntoViewIfNeeded();
  await captureScreenshot(page, name);
}

const OFFERS = [
  { name: 'premium', scenario: 'demo', openOffer: openPremiumScreen },
  { name: 'premium-prompt', scenario: 'limit', openOffer: openUpgradePrompt },
] as const;

for (const { name, scenario, openOffer } of OFFERS) {
  test(`${name} outcomes`, async ({ page }) => {
    const purchaseButton = page.getByRole('button', { name: /^Get Premium/ });
    await openScenario(page, scenario);
    await openOffer(page);
    await purchaseButton.waitFor();
    await captureScreenshot(page, name);

    await pressButton(page, 'Restore purchase');
    await captureNotice(page, /^No purchase found/, `${name}-nothing-to-restore`);
    await changeOptions(page, { billing: 'cancelled' });
    await purchaseButton.click();
    await captureNotice(page, /^Purchase cancelled/, `${name}-cancelled`);
    await changeOptions(page, { billing: 'pending' });
    await purchaseButton.click();
    await captureNotice(page, /waiting for approval/, `${name}-pending`);
    await changeOptions(page, { billing: 'notPremium' });
    await purchaseButton.click();
    await captureNotice(page, /^Purchase complete/, `${name}-purchased`);
  });

  test(`${name} without a store`, async ({ page }) => {
    await openScenario(page, scenario, { billing: 'unavailable' });
    await openOffer(page);
    await captureScreenshot(page, `${name}-unavailable`);
    await changeOptions(page, { billing: 'unreachable' });
    await captureNotice(page, /can't be reached/, `${name}-unreachable`);

    await page.evaluate(() => {
      preview.services.billing.setMode('notPremium');
      preview.services.billing.getProduct = () => new Promise(() => undefined);
    });
    await pressButton(page, 'Try again');
    await captureScreenshot(page, `${name}-loading`);
  });
}

test('active Premium', async ({ page }) => {
  await openScenario(page, 'premium');
  await openPremiumScreen(page);
  await captureScreenshot(page, 'premium-active');
  await changeOptions(page, { billing: 'unreachable' });
  await captureNotice(page, /as last verified/, 'premium-active-unreachable');
});

test('capacity notice', async ({ page }) => {
  await openScenario(page, 'limit');
  await captureNotice(page, /free items are used/, 'premium-capacity-notice');
});
