import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { spacing } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { useBottomPadding } from '../layout/Footer';

export interface SheetContentProps {
  title?: string;
  children: ReactNode;
}

/** The body of a `Sheet` that sizes itself to its content. It scrolls when it exceeds the screen. */
export function SheetContent({ title, children }: SheetContentProps): React.JSX.Element {
  const paddingBottom = useBottomPadding();

  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
