import { useFocusEffect } from '@react-navigation/native';
import type { SnackbarProps } from '@snipstow/ui';
import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useUiStores } from '../app/uiStores';

export function useShowSnackbar(): (snackbar: SnackbarProps) => void {
  return useUiStores().snackbarStore.getState().showSnackbar;
}

/** Returns the `onLayout` handler for a screen's bottom bar, so that the snackbar stays above it. */
export function useSnackbarAnchor(): (event: LayoutChangeEvent) => void {
  const { snackbarStore } = useUiStores();
  const [barHeight, setBarHeight] = useState(0);

  useFocusEffect(
    useCallback(() => {
      snackbarStore.setState({ bottomOffset: barHeight });
    }, [snackbarStore, barHeight]),
  );

  return (event) => setBarHeight(event.nativeEvent.layout.height);
}
