import { radii, spacing } from '@snipstow/design-tokens';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../content/Text';
import { BAR_MAX_FONT_SCALE, TOUCH_TARGET_SIZE } from '../metrics';
import { Touchable } from './Touchable';

const BAR_TEXT_PROPS: TextProps = { maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
const INLINE_TEXT_PROPS: TextProps = { variant: 'label', weight: 'semibold' };

export interface TextButtonProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  label: string;
  /** Matches the text of a message beside it, instead of a header bar. */
  isInline?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button without a fill, for header bars and banners. */
export function TextButton({
  label,
  isInline = false,
  isDisabled,
  onPress,
  ...textProps
}: TextButtonProps): React.JSX.Element {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      style={styles.button}
      onPress={() => onPress()}
    >
      <Text numberOfLines={1} {...(isInline ? INLINE_TEXT_PROPS : BAR_TEXT_PROPS)} {...textProps}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
});
