import { changeOptions, expect, openScenario, relaunchApp, test } from '../support';
import { openItems, pressButton } from '../support/navigation';

test('an offline edit survives a relaunch and syncs after reconnecting', async ({ page }) => {
  await openScenario(page, 'premium', { sync: 'offline' });
  await openItems(page, 'Garage');
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Name' }).fill('Workshop');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Settings' }).waitFor();
  await relaunchApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Offline — will sync').waitFor();

  await changeOptions(page, { sync: 'succeed' });

  await page.getByText('Synced just now').waitFor();
  const { records } = await page.evaluate(() => {
    const options = { signal: new AbortController().signal, onActivity: () => {} };
    return globalThis.preview.services.syncStore.pull(null, options);
  });
  expect(records).toContainEqual(expect.objectContaining({ name: 'Workshop' }));
});
