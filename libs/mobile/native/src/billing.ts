import { BillingError, type Billing } from '@snipstow/core';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('storeUnavailable', 'the app has no billing library');
}

/** The app takes no billing library yet, so a release build can neither sell nor grant Premium. */
export function createUnavailableBilling(): Billing {
  return {
    getProduct: rejectAsUnavailable,
    purchase: rejectAsUnavailable,
    restore: rejectAsUnavailable,
    currentEntitlement: rejectAsUnavailable,
  };
}
