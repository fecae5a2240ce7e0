import { radii, spacing } from '@snipstow/design-tokens';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '../content/Text';
import { BAR_MAX_FONT_SCALE, TOUCH_TARGET_SIZE } from '../metrics';
import { Touchable } from './Touchable';

export interface TextButtonProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button without a fill, for header bars and banners. */
export function TextButton({
  label,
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
      <Text numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} {...textProps}>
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
