import { CodedError } from '@snipstow/domain';

export type BillingErrorCode =
  'purchaseCancelled' | 'purchasePending' | 'storeUnreachable' | 'storeUnavailable';

export class BillingError extends CodedError<BillingErrorCode> {}

export interface Product {
  id: string;
  /** Formatted by the store in the user's currency. */
  displayPrice: string;
}

export interface StoreEntitlement {
  premium: boolean;
  productId: string | null;
}

/** The app store's billing. Failures reject with a `BillingError`. */
export interface Billing {
  getProduct: () => Promise<Product>;
  purchase: () => Promise<StoreEntitlement>;
  restore: () => Promise<StoreEntitlement>;
  currentEntitlement: () => Promise<StoreEntitlement>;
}
