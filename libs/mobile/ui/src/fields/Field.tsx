import { radii } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '../content/Text';
import { useTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): React.JSX.Element {
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="dangerText">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The frame of a field's control. Emphasis is an inset shadow, so it never changes the layout. */
export function useFieldFrameStyle({ isFocused = false, hasError = false } = {}): ViewStyle {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const borderColor = hasError ? colors.dangerText : validBorderColor;

  return {
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor,
    backgroundColor: colors.surface,
    boxShadow: isFocused || hasError ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
