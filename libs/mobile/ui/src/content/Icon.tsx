import type { ColorRole } from '@snipstow/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../theme';

export type IconComponent = LucideIcon;

export interface IconProps {
  icon: IconComponent;
  size?: number;
  color?: ColorRole;
  strokeWidth?: number;
}

/** Decorative: the enclosing control supplies the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  strokeWidth = 2,
}: IconProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
}
