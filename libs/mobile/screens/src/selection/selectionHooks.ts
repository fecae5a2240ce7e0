import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useServices } from '@snipstow/core';
import { useBackHandler } from '@snipstow/ui';
import { useCallback, useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useUiStores } from '../app/uiStores';
import { useOpenItem } from '../navigation/navigationHooks';
import type { SelectionState } from './selectionStore';

interface SelectableItem {
  role: 'button' | 'checkbox';
  /** Undefined outside Selection mode. */
  isChecked: boolean | undefined;
  onPress: () => void;
  onLongPress: () => void;
}

export function useSelectionState<Value>(selectValue: (state: SelectionState) => Value): Value {
  return useStore(useUiStores().selectionStore, selectValue);
}

/** Returns whether the calling screen is in Selection mode, which ends on Back and on blur. */
export function useSelectionMode(): boolean {
  const navigation = useNavigation();
  const isSelecting = useSelectionState((state) => state.isSelecting && navigation.isFocused());
  const endSelection = useSelectionState((state) => state.endSelection);

  useBackHandler(isSelecting, endSelection);
  useFocusEffect(useCallback(() => endSelection, [endSelection]));
  useEffect(() => {
    if (isSelecting) Keyboard.dismiss();
  }, [isSelecting]);
  return isSelecting;
}

/** Subscribes to one item's state, so that toggling it renders only its own tile. */
export function useSelectableItem(itemId: string): SelectableItem {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const openItem = useOpenItem();
  const toggleItem = useSelectionState((state) => state.toggleItem);
  const isChecked = useSelectionState((state) =>
    state.isSelecting && navigation.isFocused() ? state.selectedIds.has(itemId) : undefined,
  );

  function toggleSelected(): void {
    haptics.playEffect('selection');
    toggleItem(itemId);
  }

  return {
    role: isChecked === undefined ? 'button' : 'checkbox',
    isChecked,
    onPress: isChecked === undefined ? () => openItem(itemId) : toggleSelected,
    onLongPress: toggleSelected,
  };
}
