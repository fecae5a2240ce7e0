import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';
import { interceptProps } from './interceptProps';

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    ...(fontSize !== undefined && { fontSize: fontSize * scale }),
    ...(lineHeight !== undefined && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/** Emulates the phone's text size setting, which react-native-web fixes at 1. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) return;

  function reportFontScale(): void {
    Dimensions.get('window').fontScale = fontScale;
  }
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  for (const component of [Text, TextInput]) {
    interceptProps<TextProps>(component, (props) => scaleTextProps(props, fontScale));
  }
}
