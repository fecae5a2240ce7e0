import { expect, openScenario, relaunchApp, test } from '../support';

const EXPECTED_TEXTS = {
  demo: 'Search 56 items',
  empty: 'Nothing archived yet',
  limit: 'Search 200 items',
  premium: 'Search 56 items',
  large: /Search 5,?000 items/,
  edge: 'Search 76 items',
};

for (const [scenario, expectedText] of Object.entries(EXPECTED_TEXTS)) {
  test(`loads the ${scenario} scenario`, async ({ page }) => {
    await openScenario(page, scenario);

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test('loads the demo scenario on the first visit', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText(EXPECTED_TEXTS.demo)).toBeVisible();
});

test('replaces the stored data with a new scenario', async ({ page }) => {
  await openScenario(page, 'demo');

  await openScenario(page, 'empty');

  await expect(page.getByText(EXPECTED_TEXTS.empty)).toBeVisible();
});

test('keeps a changed row after a reload', async ({ page }) => {
  await openScenario(page, 'demo');
  await page.evaluate(() =>
    preview.services.database.execute("UPDATE items SET name = 'Shed' WHERE name = 'Garage'"),
  );

  await relaunchApp(page);

  await expect(page.getByText('Shed')).toBeVisible();
});

test('keeps a moved file after a reload', async ({ page }) => {
  const listFilePaths = () =>
    page.evaluate(() => preview.services.fileStore.listFilePaths('/data'));
  await openScenario(page, 'demo');
  await page.evaluate(() =>
    preview.services.fileStore.moveFile('/data/images/sample-0.jpg', '/data/moved.jpg'),
  );
  const expectedPaths = await listFilePaths();

  await relaunchApp(page);

  expect(await listFilePaths()).toEqual(expectedPaths);
});

test('tells a second tab that the app is already open', async ({ context, page }) => {
  await openScenario(page, 'empty');
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByRole('alert')).toContainText('open in another tab');
});

test('launches in the second tab when the first one closes', async ({ context, page }) => {
  await openScenario(page, 'empty');
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByRole('alert').waitFor();

  await page.close();

  await expect(secondPage.getByText(EXPECTED_TEXTS.empty)).toBeVisible();
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('resets the framed app from the panel', async ({ page }) => {
    await openScenario(page, 'demo');

    await page.getByRole('button', { name: 'empty' }).click();

    await expect(page.frameLocator('iframe').getByText(EXPECTED_TEXTS.empty)).toBeVisible();
  });
});
