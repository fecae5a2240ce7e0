import { BillingError, type Product, type Services, type StoreEntitlement } from '@snipstow/core';
import { hasErrorCode } from '@snipstow/domain';

const STORE_TIMEOUT_MS = 15_000;

type BillingServices = Pick<Services, 'billing' | 'clock' | 'entitlementStore'>;

export type BillingOutcome =
  'purchased' | 'cancelled' | 'pending' | 'restored' | 'nothingToRestore';

/** Only for calls without a store dialog: a purchase or a restore waits for the user. */
function applyTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new BillingError('storeUnreachable', `no response within ${STORE_TIMEOUT_MS} ms`));
    }, STORE_TIMEOUT_MS);
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

function saveEntitlement(
  { clock, entitlementStore }: BillingServices,
  { premium, productId }: StoreEntitlement,
): void {
  entitlementStore.setState({ premium, productId, verifiedAt: clock.getTime() });
}

export function loadProduct(services: BillingServices): Promise<Product> {
  return applyTimeout(services.billing.getProduct());
}

/** Saves the store's current answer. A failure rejects and leaves the entitlement unchanged. */
export async function verifyEntitlement(services: BillingServices): Promise<void> {
  const previousEntitlement = services.entitlementStore.getState();
  const entitlement = await applyTimeout(services.billing.currentEntitlement());
  // Closing the payment dialog starts a verification, whose answer can predate the purchase.
  if (services.entitlementStore.getState() === previousEntitlement) {
    saveEntitlement(services, entitlement);
  }
}

export async function purchasePremium(services: BillingServices): Promise<BillingOutcome> {
  try {
    saveEntitlement(services, await services.billing.purchase());
    return 'purchased';
  } catch (error) {
    if (hasErrorCode(error, 'purchaseCancelled')) return 'cancelled';
    if (hasErrorCode(error, 'purchasePending')) return 'pending';
    throw error;
  }
}

export async function restorePurchase(services: BillingServices): Promise<BillingOutcome> {
  const entitlement = await services.billing.restore();
  saveEntitlement(services, entitlement);
  return entitlement.premium ? 'restored' : 'nothingToRestore';
}
