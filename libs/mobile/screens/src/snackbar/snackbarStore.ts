import type { SnackbarProps } from '@snipstow/ui';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface SnackbarState {
  snackbar: SnackbarProps | null;
  /** The height of the focused screen's bottom bar, which the snackbar stays above. */
  bottomOffset: number;
  /** The measured height of the last snackbar. */
  height: number;
  showSnackbar: (snackbar: SnackbarProps) => void;
  dismissSnackbar: () => void;
}

export type SnackbarStore = StoreApi<SnackbarState>;

export function createSnackbarStore(): SnackbarStore {
  return createStore((setState) => ({
    snackbar: null,
    bottomOffset: 0,
    height: 0,
    showSnackbar: (snackbar) => setState({ snackbar }),
    dismissSnackbar: () => setState({ snackbar: null }),
  }));
}
