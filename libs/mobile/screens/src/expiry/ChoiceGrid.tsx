import { radii, spacing, Text, TOUCH_TARGET_SIZE, Touchable, useTheme } from '@snipstow/ui';
import { StyleSheet, View } from 'react-native';

export interface Choice {
  value: number;
  label: string;
  accessibilityLabel?: string;
}

export interface ChoiceGridProps {
  title: string;
  choices: readonly Choice[];
  selectedValue: number | null;
  onSelect: (value: number) => void;
}

export function ChoiceGrid({
  title,
  choices,
  selectedValue,
  onSelect,
}: ChoiceGridProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="secondaryText">
        {title}
      </Text>
      <View role="radiogroup" style={styles.grid}>
        {choices.map(({ value, label, accessibilityLabel = label }) => {
          const isSelected = value === selectedValue;
          return (
            <View key={value} style={styles.cell}>
              <Touchable
                role="radio"
                aria-label={accessibilityLabel}
                aria-checked={isSelected}
                style={[
                  styles.choice,
                  { backgroundColor: colors[isSelected ? 'primary' : 'fill'] },
                ]}
                onPress={() => onSelect(value)}
              >
                <Text
                  variant="label"
                  weight="medium"
                  color={isSelected ? 'onPrimary' : 'text'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {label}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', padding: 3 },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
