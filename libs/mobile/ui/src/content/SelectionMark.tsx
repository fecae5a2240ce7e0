import { radii } from '@snipstow/design-tokens';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { Icon } from './Icon';

export interface SelectionMarkProps {
  isSelected: boolean;
}

/** Decorative: the enclosing control reports the checked state. */
export function SelectionMark({ isSelected }: SelectionMarkProps): React.JSX.Element {
  const { colors } = useTheme();
  const markColors = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };

  return (
    <View style={[styles.mark, markColors]}>
      {isSelected && <Icon icon={Check} size={15} color="onPrimary" strokeWidth={2.5} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderWidth: 1,
    borderRadius: radii.full,
  },
});
