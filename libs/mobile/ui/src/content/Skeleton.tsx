import { radii } from '@snipstow/design-tokens';
import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme';

const PULSE_DURATION_MS = 1000;

export interface SkeletonProps {
  style: StyleProp<ViewStyle>;
}

/** Reanimated skips the pulse under Reduce Motion. */
export function Skeleton({ style }: SkeletonProps): React.JSX.Element {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ opacity, backgroundColor: colors.fill, borderRadius: radii.card }, style]}
    />
  );
}
