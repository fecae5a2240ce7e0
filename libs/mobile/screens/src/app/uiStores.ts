import { createContext, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSelectionStore, type SelectionStore } from '../selection/selectionStore';
import { createSnackbarStore, type SnackbarStore } from '../snackbar/snackbarStore';

/** Interface state that outlives a screen. */
export interface UiStores {
  selectionStore: SelectionStore;
  snackbarStore: SnackbarStore;
  upgradePromptStore: StoreApi<{ isOpen: boolean }>;
}

export function createUiStores(): UiStores {
  return {
    selectionStore: createSelectionStore(),
    snackbarStore: createSnackbarStore(),
    upgradePromptStore: createStore<{ isOpen: boolean }>(() => ({ isOpen: false })),
  };
}

export const UiStoresContext = createContext<UiStores | null>(null);

export function useUiStores(): UiStores {
  const stores = useContext(UiStoresContext);
  if (stores === null) throw new Error('useUiStores requires an AppStateProvider');
  return stores;
}
