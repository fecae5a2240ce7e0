import { durationsMs, radii, type ColorRole } from '@snipstow/design-tokens';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../theme';

export interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorRole;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: ProgressBarProps): React.JSX.Element {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationsMs.medium }),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full },
});
