import { expect, test as baseTest, type Page } from '@playwright/test';

const NOTCHED_PHONE_MIN_HEIGHT = 800;

async function emulateSafeArea(page: Page): Promise<void> {
  const isNotched = (page.viewportSize()?.height ?? 0) >= NOTCHED_PHONE_MIN_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isNotched ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

/** The page has a phone's safe-area insets, and an uncaught error in any tab fails the test. */
export const test = baseTest.extend({
  page: async ({ context, page }, runTest) => {
    const pageErrors: Error[] = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await emulateSafeArea(page);

    await runTest(page);

    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});
