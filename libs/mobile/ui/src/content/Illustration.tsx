import { radii, shadows, tones, type Tone } from '@snipstow/design-tokens';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon, type IconComponent } from './Icon';

export interface IllustrationProps {
  icon: IconComponent;
  tone?: Tone;
}

/** An outlined tile in front of two blank ones. */
export function Illustration({ icon, tone = 'neutral' }: IllustrationProps): React.JSX.Element {
  const { colors } = useTheme();
  const backColors = { backgroundColor: colors.surface, borderColor: colors.divider };
  const frontColors = { backgroundColor: colors[tones[tone].fill], borderColor: colors.outline };

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.backTile, styles.leftTile, backColors]} />
      <View style={[styles.backTile, styles.rightTile, backColors]} />
      <View style={[styles.frontTile, frontColors]}>
        <Icon icon={icon} size={52} color={tones[tone].text} strokeWidth={1.75} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 184,
    height: 128,
  },
  backTile: {
    position: 'absolute',
    top: 26,
    width: 92,
    height: 92,
    borderWidth: 1,
    borderRadius: radii.sheet,
  },
  leftTile: { left: 0, transform: [{ rotate: '-14deg' }] },
  rightTile: { right: 0, transform: [{ rotate: '12deg' }] },
  frontTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 114,
    height: 114,
    borderWidth: 5,
    borderRadius: 32,
    boxShadow: shadows.raised,
    transform: [{ rotate: '-3deg' }],
  },
});
