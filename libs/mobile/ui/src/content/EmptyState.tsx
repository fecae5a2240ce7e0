import { spacing } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '../metrics';
import { Illustration, type IllustrationProps } from './Illustration';
import { Text } from './Text';

export interface EmptyStateProps extends IllustrationProps {
  title: string;
  message?: string;
  /** Buttons that lead out of the state. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when large text does not fit. */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): React.JSX.Element {
  const gap = useIsShortScreen() ? spacing.md : spacing.xl;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
    >
      <Illustration icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="label" color="secondaryText" isCentered>
            {message}
          </Text>
        )}
      </View>
      {children !== undefined && <View style={styles.text}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 324 },
});
