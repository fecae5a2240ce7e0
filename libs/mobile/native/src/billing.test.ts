import { createUnavailableBilling } from './billing';

it.each(['getProduct', 'purchase', 'restore', 'currentEntitlement'])(
  '%s rejects with storeUnavailable',
  async (method) => {
    await expect(createUnavailableBilling()[method]()).rejects.toMatchObject({
      code: 'storeUnavailable',
    });
  },
);
