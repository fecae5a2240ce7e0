import { test, type Page } from '@playwright/test';
import type { PreviewOptions } from '@snipstow/dev/preview/options';
import type { ScenarioName } from '@snipstow/dev/samples/scenarios';

const LAUNCH_TIMEOUT_MS = 60_000;

/** In a wide window, the app runs in the first frame. */
async function waitForLaunch(page: Page): Promise<void> {
  await page.waitForFunction(() => 'preview' in (frames[0] ?? window), null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Replaces all stored data with the scenario, and launches the app. */
export async function openScenario(
  page: Page,
  scenario: ScenarioName,
  options: Partial<PreviewOptions> = {},
): Promise<void> {
  const { fontScale = '1' } = test.info().project.metadata as Partial<PreviewOptions>;
  const parameters = Object.entries({ scenario, fontScale, ...options });
  await page.goto(`/?${parameters.map((parameter) => parameter.join('=')).join('&')}`);
  await waitForLaunch(page);
}

/** Restarts the app with its stored data. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

/** Sets stand-ins in the running app, which then receives a foreground event. */
export async function changeOptions(page: Page, options: Partial<PreviewOptions>): Promise<void> {
  await page.evaluate((changes) => globalThis.preview.changeOptions(changes), options);
}
