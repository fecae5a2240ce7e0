import { radii } from '@snipstow/design-tokens';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../theme';

/** Gives another component, such as a `Touchable`, the look of a card. */
export function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  };
}

export function Card({ style, ...viewProps }: ViewProps): React.JSX.Element {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}
