import { expect, openScenario, test } from '../support';

test('a pressed notification opens its item', async ({ page }) => {
  await openScenario(page, 'demo');
  const notification = await page.waitForFunction(() =>
    preview.services.notificationScheduler.listPending().find(({ title }) => title === 'Passport'),
  );

  await notification.evaluate((target) =>
    preview.services.notificationScheduler.pressNotification(target!),
  );

  await expect(page.getByRole('heading', { name: 'Passport' })).toBeVisible();
});

test('pressing the active tab scrolls the list to the top', async ({ page }) => {
  const tab = page.getByRole('tab', { name: 'Reminders' });
  const title = page.getByRole('heading', { name: 'Reminders' });
  await openScenario(page, 'demo');
  await tab.click();
  await page.getByRole('button', { name: /^Sunscreen/ }).hover();
  await page.mouse.wheel(0, 700);
  await expect(title).not.toBeInViewport();

  await tab.click();

  await expect(title).toBeInViewport();
});

test('a long list of dates loads further pages and mounts few rows', async ({ page }) => {
  const rows = page.getByRole('button', { name: /, Expire[ds] / });
  const seenNames = new Set<string>();
  await openScenario(page, 'large');
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 700);
    for (const name of await rows.allInnerTexts()) seenNames.add(name);
    expect(seenNames.size).toBeGreaterThan(130);
  }).toPass({ intervals: [100] });

  expect(await rows.count()).toBeLessThan(60);
});
