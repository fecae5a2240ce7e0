import { expect, test, type Locator, type Page } from '@playwright/test';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(__dirname, '../../../dist/screenshots');

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'searchbox',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;

// A pressable without a role renders as a focusable div.
const ROLELESS_CONTROL_SELECTOR =
  'div[tabindex="0"]:not([role], [aria-hidden="true"], [aria-hidden="true"] *):visible';

/** Reanimated mutates styles on every frame. A looping animation ends the wait by the timeout. */
async function waitForIdleDom(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, timeoutMs }) => {
      const startedAt = performance.now();
      let mutatedAt = startedAt;
      const observer = new MutationObserver(() => (mutatedAt = performance.now()));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      let frameTime = startedAt;
      while (frameTime < Math.min(mutatedAt + idleDurationMs, startedAt + timeoutMs)) {
        frameTime = await new Promise<number>(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleDurationMs: 300, timeoutMs: 3000 },
  );
  await page.waitForFunction(() => Array.from(document.images).every((image) => image.complete));
}

function listMarkup(locator: Locator): Promise<string[]> {
  return locator.evaluateAll((elements) =>
    elements.map((element) => element.outerHTML.replace(/ class="[^"]*"/g, '').slice(0, 300)),
  );
}

async function expectAccessibleControls(page: Page): Promise<void> {
  const rolelessControls = page.locator(ROLELESS_CONTROL_SELECTOR);
  const namelessControls = CONTROL_ROLES.map((role) => page.getByRole(role, { name: /^$/ })).reduce(
    (first, second) => first.or(second),
  );
  expect.soft(await listMarkup(rolelessControls), 'controls without a role').toEqual([]);
  expect.soft(await listMarkup(namelessControls), 'controls without a name').toEqual([]);
}

/** Writes dist/screenshots/<project>/<name>.png, and checks each control's role and name. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await waitForIdleDom(page);
  const path = join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
  await expectAccessibleControls(page);
}
