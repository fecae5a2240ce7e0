import { SelectionMark, spacing, Touchable, useCardStyle, useTheme } from '@snipstow/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface ChoiceCardProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  style: StyleProp<ViewStyle>;
  onPress: () => void;
  children: ReactNode;
}

export function ChoiceCard({
  label,
  isSelected,
  style,
  onPress,
  children,
  ...touchableProps
}: ChoiceCardProps): React.JSX.Element {
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  // The padding shrinks as the border grows, so the content does not move.
  const borderWidth = isSelected ? 2 : 1;
  const inset = spacing.sm - borderWidth;
  const borderColor = isSelected ? colors.primary : colors.divider;

  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      aria-checked={isSelected}
      style={[cardStyle, styles.card, { borderWidth, borderColor, padding: inset }, style]}
      onPress={() => onPress()}
    >
      {children}
      <View style={[styles.mark, { top: inset, right: inset }]}>
        <SelectionMark isSelected={isSelected} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  mark: { position: 'absolute' },
});
