import { Snackbar, spacing, useIsSheetOpen } from '@snipstow/ui';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useUiStores } from '../app/uiStores';

const ACTION_DURATION_MS = 10_000;
const MESSAGE_DURATION_MS = 5_000;

/** Lives above the navigator, so a snackbar survives navigation. */
export function SnackbarHost(): React.JSX.Element | null {
  const insets = useSafeAreaInsets();
  const isSheetOpen = useIsSheetOpen();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const { snackbarStore } = useUiStores();
  const { snackbar, bottomOffset, dismissSnackbar } = useStore(snackbarStore);

  useEffect(() => {
    if (snackbar === null) return;
    const durationMs = snackbar.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(dismissSnackbar, durationMs);
    return () => clearTimeout(timer);
  }, [snackbar, dismissSnackbar]);

  if (snackbar === null) return null;
  const { message, action } = snackbar;
  const position = isSheetOpen
    ? { top: insets.top }
    : { bottom: keyboardHeight + bottomOffset + spacing.sm };

  function handleActionPress(): void {
    dismissSnackbar();
    action?.onPress();
  }

  return (
    <View
      style={[styles.host, position]}
      onLayout={(event) => snackbarStore.setState({ height: event.nativeEvent.layout.height })}
    >
      <Snackbar message={message} action={action && { ...action, onPress: handleActionPress }} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
