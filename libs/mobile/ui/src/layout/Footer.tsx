import { spacing } from '@snipstow/design-tokens';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** Holds the buttons at the bottom of a screen or sheet that has no tab bar below it. */
export function Footer({ style, ...viewProps }: ViewProps): React.JSX.Element {
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { paddingBottom }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
