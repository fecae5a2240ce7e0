import { radii, spacing, tones, type Tone } from '@snipstow/design-tokens';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** A status that cannot be pressed. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): React.JSX.Element {
  const { colors } = useTheme();
  const { fill, text } = tones[tone];

  return (
    <View style={[styles.pill, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={13} color={text} />}
      <Text variant="small" color={text} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
