import type { Services } from '@snipstow/core';
import { PREMIUM_PRODUCT, type FakeBilling } from './fakeBilling';

/** Sets both the store's answer and the entitlement that the app last verified. */
export function grantPremium(
  services: Pick<Services, 'clock' | 'entitlementStore'> & { billing: FakeBilling },
): void {
  services.billing.setMode('premium');
  services.entitlementStore.setState({
    premium: true,
    productId: PREMIUM_PRODUCT.id,
    verifiedAt: services.clock.getTime(),
  });
}
