import { radii, spacing } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsLargeText } from '../metrics';
import { useTheme } from '../theme';
import { Touchable } from './Touchable';

const NARROW_SCREEN_WIDTH = 360;

export interface ActionBarProps {
  children: ReactNode;
}

/** A row of `ActionBarButton`s, which becomes two columns at large text sizes. */
export function ActionBar({ children }: ActionBarProps): React.JSX.Element {
  return <View style={styles.bar}>{children}</View>;
}

export interface ActionBarButtonProps {
  label: string;
  icon: IconComponent;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ActionBarButton({
  label,
  icon,
  isPrimary = false,
  isDisabled,
  onPress,
}: ActionBarButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  const isNarrowScreen = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const flexBasis = useIsLargeText() ? '40%' : 0;
  const backgroundColor = isPrimary ? colors.primary : colors.fill;
  const textColor = isPrimary ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={[styles.button, { flexBasis, backgroundColor }]}
      onPress={() => onPress()}
    >
      <Icon icon={icon} color={textColor} />
      <Text
        variant="small"
        color={textColor}
        isCentered
        style={isNarrowScreen && styles.narrowLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  narrowLabel: { fontSize: 11 },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 11,
    borderRadius: radii.control,
  },
});
