import { durationsMs, Icon, shadows, spacing, Touchable, useTheme } from '@snipstow/ui';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useUiStores } from '../app/uiStores';
import { useStartCapture } from '../capture/useStartCapture';

const SIZE = 60;
const BORDER_RADIUS = 20;

/** The space that a list leaves below its last row, so that the button covers nothing. */
export const CAPTURE_BUTTON_CLEARANCE = SIZE + spacing.xl;

export function CaptureButton(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startCapture = useStartCapture();
  const offsetY = useStore(useUiStores().snackbarStore, ({ snackbar, height }) =>
    snackbar === null ? 0 : -height,
  );
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offsetY, { duration: durationsMs.medium }) }],
  }));

  return (
    <Animated.View style={[styles.shadow, offsetStyle]}>
      <Touchable
        aria-label={t('items.home.add')}
        style={[styles.button, { backgroundColor: colors.primary }]}
        onPress={() => startCapture(null)}
      >
        <Icon icon={Plus} size={28} color="onPrimary" />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shadow: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: BORDER_RADIUS,
    boxShadow: shadows.raised,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderRadius: BORDER_RADIUS,
  },
});
