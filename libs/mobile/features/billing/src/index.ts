export * from './billingHooks';
export type { BillingOutcome } from './entitlement';
