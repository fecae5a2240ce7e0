import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type Product,
  type StoreEntitlement,
} from '@snipstow/core';

export const BILLING_MODES = [
  'notPremium',
  'premium',
  'cancelled',
  'pending',
  'unreachable',
  'unavailable',
] as const;

export type BillingMode = (typeof BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  setMode: (mode: BillingMode) => void;
}

export const PREMIUM_PRODUCT: Product = { id: 'snipstow.premium', displayPrice: '$14.99' };

const STORE_ERROR_CODES: Partial<Record<BillingMode, BillingErrorCode>> = {
  unreachable: 'storeUnreachable',
  unavailable: 'storeUnavailable',
};

const PURCHASE_ERROR_CODES: Partial<Record<BillingMode, BillingErrorCode>> = {
  ...STORE_ERROR_CODES,
  cancelled: 'purchaseCancelled',
  pending: 'purchasePending',
};

/** A purchase in `notPremium` mode succeeds, switches to `premium` and calls `onPurchase`. */
export function createFakeBilling(
  initialMode: BillingMode = 'notPremium',
  onPurchase?: () => void,
): FakeBilling {
  let mode = initialMode;

  function assertNoError(code: BillingErrorCode | undefined): void {
    if (code !== undefined) throw new BillingError(code, `billing mode is ${mode}`);
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    assertNoError(STORE_ERROR_CODES[mode]);
    const premium = mode === 'premium';
    return { premium, productId: premium ? PREMIUM_PRODUCT.id : null };
  }

  return {
    currentEntitlement: getEntitlement,
    restore: getEntitlement,

    async getProduct() {
      assertNoError(STORE_ERROR_CODES[mode]);
      return PREMIUM_PRODUCT;
    },

    async purchase() {
      assertNoError(PURCHASE_ERROR_CODES[mode]);
      mode = 'premium';
      onPurchase?.();
      return getEntitlement();
    },

    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
