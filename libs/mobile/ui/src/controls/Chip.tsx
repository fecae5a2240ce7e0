import { radii, spacing } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { getVerticalHitSlop, TOUCH_TARGET_SIZE } from '../metrics';
import { useTheme } from '../theme';
import { Touchable } from './Touchable';

const HEIGHT = 36;

export interface ChipProps {
  /** Omitted for a chip that shows only an icon, which then needs `accessibilityLabel`. */
  label?: string;
  accessibilityLabel?: string;
  /** With `checkbox` or `radio`, screen readers announce `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconComponent;
  /** Replaces the icon, for example with a thumbnail. */
  leading?: ReactNode;
  trailingIcon?: IconComponent;
  dotColor?: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label = '',
  accessibilityLabel = label,
  role = 'button',
  icon,
  leading,
  trailingIcon,
  dotColor,
  isSelected = false,
  isDisabled,
  onPress,
}: ChipProps): React.JSX.Element {
  const { colors } = useTheme();
  const textColor = isSelected ? 'onPrimary' : 'text';
  const chipColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.chipBorder };

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      isDisabled={isDisabled}
      hitSlop={getVerticalHitSlop(HEIGHT)}
      style={[styles.chip, chipColors]}
      onPress={() => onPress()}
    >
      {dotColor !== undefined && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {leading ?? (icon && <Icon icon={icon} size={16} color={textColor} />)}
      {label !== '' && (
        <Text
          variant="label"
          weight="medium"
          color={textColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={textColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: 288,
    minHeight: HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  dot: { width: 8, height: 8, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
