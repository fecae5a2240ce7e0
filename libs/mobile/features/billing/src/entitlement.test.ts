import { PREMIUM_PRODUCT } from '@snipstow/dev/fakeBilling';
import { createTestServices, grantPremium, relaunchServices } from '@snipstow/dev/testing';
import { loadProduct, purchasePremium, restorePurchase, verifyEntitlement } from './entitlement';

describe('verifyEntitlement', () => {
  it("saves the store's answer with the verification time", async () => {
    const services = await createTestServices();
    services.billing.setMode('premium');

    await verifyEntitlement(services);

    expect(services.entitlementStore.getState()).toEqual({
      premium: true,
      productId: PREMIUM_PRODUCT.id,
      verifiedAt: services.clock.getTime(),
    });
  });

  it('revokes Premium when the store no longer reports it', async () => {
    const services = await createTestServices();
    grantPremium(services);
    services.billing.setMode('notPremium');

    await verifyEntitlement(services);

    expect(services.entitlementStore.getState().premium).toBe(false);
  });

  it('ignores an answer that was requested before a purchase completed', async () => {
    const services = await createTestServices();
    services.billing.currentEntitlement = async () => {
      await purchasePremium(services);
      return { premium: false, productId: null };
    };

    await verifyEntitlement(services);

    expect(services.entitlementStore.getState().premium).toBe(true);
  });
});

describe('purchasePremium', () => {
  it('stores Premium across a relaunch', async () => {
    const services = await createTestServices();

    await purchasePremium(services);

    expect(relaunchServices(services).entitlementStore.getState().premium).toBe(true);
  });

  it.each(['cancelled', 'pending'] as const)('grants nothing for a %s purchase', async (mode) => {
    const services = await createTestServices();
    services.billing.setMode(mode);

    const outcome = await purchasePremium(services);

    expect(outcome).toBe(mode);
    expect(services.entitlementStore.getState().premium).toBe(false);
  });
});

describe.each([verifyEntitlement, purchasePremium, restorePurchase])('%p', (runUseCase) => {
  it.each([
    ['unreachable', 'storeUnreachable'],
    ['unavailable', 'storeUnavailable'],
  ] as const)('keeps the last verified entitlement when the store is %s', async (mode, code) => {
    const services = await createTestServices();
    grantPremium(services);
    const expectedEntitlement = services.entitlementStore.getState();
    services.clock.advanceDays(400);
    services.billing.setMode(mode);

    await expect(runUseCase(services)).rejects.toMatchObject({ code });

    expect(services.entitlementStore.getState()).toEqual(expectedEntitlement);
  });
});

describe('a store that never responds', () => {
  afterEach(() => jest.useRealTimers());

  it.each([
    ['getProduct', loadProduct],
    ['currentEntitlement', verifyEntitlement],
  ] as const)('makes %s time out as unreachable after 15 s', async (method, runUseCase) => {
    const services = await createTestServices();
    services.billing[method] = () => new Promise<never>(() => undefined);
    jest.useFakeTimers();

    const result = runUseCase(services);
    jest.advanceTimersByTime(15_000);

    await expect(result).rejects.toMatchObject({ code: 'storeUnreachable' });
  });
});
