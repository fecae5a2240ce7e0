import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { MAX_FONT_SCALE, textStyles } from '@snipstow/design-tokens';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';
import { useTheme } from '../theme';

/** A themed input without a frame. Inside a sheet, it makes the sheet avoid the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps): React.JSX.Element {
  const { colors, colorScheme } = useTheme();
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const Input = isInsideSheet ? BottomSheetTextInput : NativeTextInput;

  return (
    <Input
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.link}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A lineHeight would shift the text of a single-line input downward on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
});
