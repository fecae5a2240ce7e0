import type { Timestamp } from '@snipstow/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { StoreEntitlement } from '../services/billing';
import type { KeyValueStore } from '../services/device';
import { createPersistedStore } from './createPersistedStore';

/** The store's last verified answer. */
export interface Entitlement extends StoreEntitlement {
  verifiedAt: Timestamp | null;
}

export type EntitlementStore = StoreApi<Entitlement>;

const FREE_ENTITLEMENT: Entitlement = { premium: false, productId: null, verifiedAt: null };

export function createEntitlementStore(keyValueStore: KeyValueStore): EntitlementStore {
  return createPersistedStore(keyValueStore, 'entitlement', FREE_ENTITLEMENT);
}
