import { Icon, radii, spacing, Text, tones, useTheme } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { ACTION_STYLES } from './actionStyles';
import { ACTION_DIRECTIONS, SWIPE_DISTANCE, type SwipeDecision } from './useCardMotion';

export interface SwipeLabelProps {
  action: SwipeDecision;
  offsetX: SharedValue<number>;
}

/** Fades in on the trailing side of a dragged card, and is opaque once a release would commit. */
export function SwipeLabel({ action, offsetX }: SwipeLabelProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, tone } = ACTION_STYLES[action];
  const { fill, text } = tones[tone];
  const direction = ACTION_DIRECTIONS[action];
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: clamp((offsetX.get() * direction) / SWIPE_DISTANCE, 0, 1),
  }));
  const colorStyle = { backgroundColor: colors[fill], borderColor: colors[text] };

  return (
    <Animated.View aria-hidden style={[styles.label, styles[action], colorStyle, opacityStyle]}>
      <Icon icon={icon} size={24} color={text} strokeWidth={2.5} />
      <Text variant="heading" color={text}>
        {t(`cleanup.actions.${action}`)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  keep: { left: spacing.lg },
  discard: { right: spacing.lg },
});
