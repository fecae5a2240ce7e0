import { radii } from '@snipstow/design-tokens';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { useTheme } from '../theme';
import { IconButton } from './IconButton';

export interface StepperProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  valueLabel: string;
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  min,
  max,
  step = 1,
  valueLabel,
  decrementLabel,
  incrementLabel,
  onChange,
}: StepperProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <View style={[styles.stepper, { borderColor: colors.chipBorder }]}>
      <IconButton
        icon={Minus}
        size={18}
        label={decrementLabel}
        isDisabled={value <= min}
        style={styles.button}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="label" weight="medium" aria-live="polite" style={styles.value}>
        {valueLabel}
      </Text>
      <IconButton
        icon={Plus}
        size={18}
        label={incrementLabel}
        isDisabled={value >= max}
        style={styles.button}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderWidth: 1,
    borderRadius: radii.chip,
  },
  button: { borderRadius: radii.chip },
  value: { fontVariant: ['tabular-nums'] },
});
