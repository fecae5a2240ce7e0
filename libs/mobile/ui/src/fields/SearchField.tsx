import { radii, spacing } from '@snipstow/design-tokens';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme';
import { TextInput } from './TextInput';

export interface SearchFieldProps {
  value: string;
  placeholder: string;
  clearLabel: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ clearLabel, ...inputProps }: SearchFieldProps): React.JSX.Element {
  const { colors } = useTheme();
  const hasText = inputProps.value !== '';

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon icon={Search} color={hasText ? 'text' : 'secondaryText'} />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.text}
        {...inputProps}
      />
      {hasText && (
        <IconButton
          icon={CircleX}
          size={18}
          label={clearLabel}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

export interface SearchButtonProps {
  label: string;
  onPress: () => void;
}

/** Looks like a `SearchField`, and opens the screen that has one. */
export function SearchButton({ label, onPress }: SearchButtonProps): React.JSX.Element {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      style={[styles.field, { backgroundColor: colors.fill }]}
      onPress={onPress}
    >
      <Icon icon={Search} color="secondaryText" />
      <Text color="secondaryText" numberOfLines={1} style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingLeft: 14,
    borderRadius: radii.control,
  },
  text: { flex: 1, paddingVertical: spacing.md },
});
