import { radii, spacing, type ColorRole } from '@snipstow/design-tokens';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { useTheme } from '../theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', text: 'onPrimary' },
  secondary: { fill: 'fill', text: 'text' },
  plain: { fill: null, text: 'text' },
  danger: { fill: 'dangerFill', text: 'dangerText' },
  destructive: { fill: 'destructiveButton', text: 'onColoredButton' },
  premium: { fill: 'premiumButton', text: 'onColoredButton' },
} as const satisfies Record<string, { fill: ColorRole | null; text: ColorRole }>;

export interface ButtonProps {
  label: string;
  /** `danger` opens a confirmation; `destructive` performs the irreversible action. */
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  onPress,
}: ButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const { fill, text } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled}
      style={[styles.button, fill !== null && { backgroundColor: colors[fill] }, style]}
      onPress={isLoading ? undefined : () => onPress()}
    >
      <View collapsable={false} style={[styles.content, isLoading && styles.hidden]}>
        {icon && <Icon icon={icon} color={text} />}
        <Text weight="semibold" color={text} isCentered numberOfLines={2} style={styles.label}>
          {label}
        </Text>
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[text]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 16 },
  hidden: { opacity: 0 },
});
