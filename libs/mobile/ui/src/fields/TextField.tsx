import { spacing } from '@snipstow/design-tokens';
import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Field, useFieldFrameStyle, type FieldProps } from './Field';
import { TextInput } from './TextInput';

export type TextFieldProps = Omit<FieldProps, 'children'> &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>;

export function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({ isFocused, hasError: error !== undefined });

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={frameStyle}>
        <TextInput
          aria-label={label}
          style={[styles.input, inputProps.multiline === true && styles.multilineInput]}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 46, paddingVertical: spacing.sm },
  multilineInput: { minHeight: 72, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
