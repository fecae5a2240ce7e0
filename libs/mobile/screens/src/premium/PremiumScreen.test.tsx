import { createTestServices, grantPremium } from '@snipstow/dev/testing';
import { completeAnimations, pressButtons, renderSettings } from '@snipstow/dev/testing/screens';
import { act, fireEvent, screen } from '@testing-library/react-native';

const PURCHASE_LABEL = 'Get Premium · $14.99';

let services;
let user;

async function openPremiumScreen() {
  user = await renderSettings(services);
  await pressButtons(user, /^Snipstow Premium/);
}

function createPendingPromise() {
  return new Promise(() => undefined);
}

beforeEach(async () => {
  services = await createTestServices();
});

it('offers no purchase while the price loads', async () => {
  services.billing.getProduct = createPendingPromise;
  await openPremiumScreen();

  await pressButtons(user, 'Loading the price');

  expect(services.entitlementStore.getState().premium).toBe(false);
});

it.each([
  ['notPremium', /^Purchase complete/],
  ['cancelled', /^Purchase cancelled.*still on the free version/],
  ['pending', /^Your purchase is waiting for approval.*free version/],
  ['unreachable', /^The store can't be reached.*still on the free version/],
])('reports a purchase in billing mode %s', async (billingMode, expectedText) => {
  await openPremiumScreen();
  services.billing.setMode(billingMode);

  await pressButtons(user, PURCHASE_LABEL);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['premium', 'Your purchase is restored.'],
  ['notPremium', /^No purchase found/],
  ['unreachable', /^The store can't be reached.*still on the free version/],
])('reports a restore in billing mode %s', async (billingMode, expectedText) => {
  await openPremiumScreen();
  services.billing.setMode(billingMode);

  await pressButtons(user, 'Restore purchase');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('marks Premium as active in Settings after a purchase', async () => {
  await openPremiumScreen();

  await pressButtons(user, PURCHASE_LABEL, 'Back');

  expect(screen.getByRole('button', { name: /^Snipstow Premium.*Active$/ })).toBeOnTheScreen();
});

it('starts one purchase for a double tap', async () => {
  services.billing.purchase = jest.fn(createPendingPromise);
  await openPremiumScreen();
  const purchaseButton = screen.getByRole('button', { name: PURCHASE_LABEL });

  fireEvent.press(purchaseButton);
  fireEvent.press(purchaseButton);
  await completeAnimations();

  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

it('completes a pending purchase on the first foreground after its approval', async () => {
  services.billing.setMode('pending');
  await openPremiumScreen();
  await pressButtons(user, PURCHASE_LABEL);
  services.billing.setMode('premium');

  await act(async () => services.appLifecycle.enterForeground());
  await completeAnimations();

  expect(screen.getByRole('heading', { name: 'You have Premium' })).toBeOnTheScreen();
  expect(screen.queryByText(/waiting for approval/)).not.toBeOnTheScreen();
});

it('says that Premium stays as last verified when the store is unreachable', async () => {
  grantPremium(services);
  services.clock.advanceDays(40);
  services.billing.setMode('unreachable');

  await openPremiumScreen();

  expect(
    screen.getByText(/Premium stays active, as last verified on Jun 15, 2026/),
  ).toBeOnTheScreen();
});

it('loads the price on retry', async () => {
  services.billing.setMode('unreachable');
  await openPremiumScreen();
  services.billing.setMode('notPremium');

  await pressButtons(user, 'Try again');

  expect(screen.getByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
  expect(screen.queryByText(/can't be reached/)).not.toBeOnTheScreen();
});

it('offers no store action when the store is unavailable', async () => {
  services.billing.setMode('unavailable');

  await openPremiumScreen();

  expect(screen.getByText(/^The store isn't available/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Get Premium|Restore|Try again/ }),
  ).not.toBeOnTheScreen();
});
