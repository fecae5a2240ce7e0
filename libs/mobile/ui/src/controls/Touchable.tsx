import { DISABLED_OPACITY } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'disabled' | 'style'> {
  'aria-label': string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. A press shows a ripple on Android and a fill elsewhere. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  children,
  ...pressableProps
}: TouchableProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      needsOffscreenAlphaCompositing={isDisabled}
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={[styles.touchable, isDisabled && styles.disabled, style]}
      {...pressableProps}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && Platform.OS !== 'android' && (
            <View style={[styles.pressedFill, { backgroundColor: colors.pressed }]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchable: { overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
  pressedFill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
