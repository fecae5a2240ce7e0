import { countActiveItems } from '@snipstow/database';
import { createTestServices, grantPremium } from '@snipstow/dev/testing';
import { fillArchive } from '@snipstow/dev/testing/items';
import { pressButtons, renderApp } from '@snipstow/dev/testing/screens';
import { screen } from '@testing-library/react-native';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

describe('upgrade prompt', () => {
  beforeEach(() => fillArchive(services, 200));

  it('precedes the camera permission request', async () => {
    services.camera.setPermission('notDetermined');
    const user = await renderApp(services);

    await pressButtons(user, 'Add item', 'Not now');

    expect(services.camera.countPermissionRequests()).toBe(0);
  });

  it('lets the camera open after a purchase', async () => {
    const user = await renderApp(services);

    await pressButtons(user, 'Add item', 'Get Premium · $14.99', 'Done', 'Add item');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('says how to make room when the store is unavailable', async () => {
    services.billing.setMode('unavailable');
    const user = await renderApp(services);

    await pressButtons(user, 'Add item');

    expect(screen.getByText(/^Deleting or discarding items makes room/)).toBeOnTheScreen();
  });
});

it('blocks capture and keeps every item when the launch finds Premium revoked', async () => {
  grantPremium(services);
  await fillArchive(services, 230);
  services.billing.setMode('notPremium');
  const user = await renderApp(services);

  await pressButtons(user, 'Add item');

  expect(screen.getByRole('heading', { name: "You've reached 200 items" })).toBeOnTheScreen();
  expect(await countActiveItems(services.database)).toBe(230);
});

describe('capacity notice', () => {
  it.each([
    [150, 'Room for 50 more items'],
    [199, 'Room for 1 more item'],
    [200, 'All 200 free items are used'],
  ])('at %i items reads "%s"', async (itemCount, expectedText) => {
    await fillArchive(services, itemCount);

    await renderApp(services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    [149, 'notPremium'],
    [200, 'premium'],
  ])('is absent at %i items when the store reports %s', async (itemCount, billingMode) => {
    await fillArchive(services, itemCount);
    services.billing.setMode(billingMode);

    await renderApp(services);

    expect(screen.getByText(`Search ${itemCount} items`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade' })).not.toBeOnTheScreen();
  });

  it('opens the Premium screen', async () => {
    await fillArchive(services, 150);
    const user = await renderApp(services);

    await pressButtons(user, 'Upgrade');

    expect(
      screen.getByRole('progressbar', { name: '150 of 200 free items used' }),
    ).toBeOnTheScreen();
  });
});
