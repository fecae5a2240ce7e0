import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SelectionState {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** Enters Selection mode with exactly these items. */
  selectItems: (itemIds: readonly string[]) => void;
  toggleItem: (itemId: string) => void;
  /** Deselects every item that is not in `itemIds`. */
  retainItems: (itemIds: readonly string[]) => void;
  endSelection: () => void;
}

export type SelectionStore = StoreApi<SelectionState>;

export function createSelectionStore(): SelectionStore {
  return createStore((setState, getState) => ({
    isSelecting: false,
    selectedIds: new Set(),
    selectItems: (itemIds) => setState({ isSelecting: true, selectedIds: new Set(itemIds) }),
    toggleItem: (itemId) => {
      const selectedIds = new Set(getState().selectedIds);
      if (!selectedIds.delete(itemId)) selectedIds.add(itemId);
      setState({ isSelecting: true, selectedIds });
    },
    retainItems: (itemIds) => {
      const { selectedIds } = getState();
      setState({ selectedIds: new Set(itemIds.filter((id) => selectedIds.has(id))) });
    },
    endSelection: () => setState({ isSelecting: false, selectedIds: new Set() }),
  }));
}
