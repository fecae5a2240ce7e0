import {
  fontFamilies,
  MAX_FONT_SCALE,
  textStyles,
  type ColorRole,
  type FontWeight,
  type TextVariant,
} from '@snipstow/design-tokens';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme';

// As in the platforms' own type scales, large headings grow less than body text.
const LARGE_HEADING_MAX_FONT_SCALE = 1.5;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): React.JSX.Element {
  const { colors } = useTheme();
  const isLargeHeading = variant === 'display' || variant === 'title';

  return (
    <NativeText
      maxFontSizeMultiplier={isLargeHeading ? LARGE_HEADING_MAX_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[color] },
        weight !== undefined && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
