import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/device';

/** Loads synchronously. A field that is missing from the stored JSON keeps its default. */
export function createPersistedStore<State>(
  keyValueStore: KeyValueStore,
  key: string,
  defaultState: State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => defaultState, {
      name: key,
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
