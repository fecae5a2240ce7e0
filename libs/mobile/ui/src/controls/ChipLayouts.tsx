import { spacing } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

// A scroll view clips hit slop, so the row is taller than its chips and a margin compensates.
const HIT_SLOP_PADDING = 6;

export interface ChipLayoutProps {
  children: ReactNode;
}

/** One scrolling line. It extends through the screen margin of its parent. */
export function ChipRow({ children }: ChipLayoutProps): React.JSX.Element {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Wraps onto as many lines as the chips need. */
export function ChipGroup({ children }: ChipLayoutProps): React.JSX.Element {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -HIT_SLOP_PADDING,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: HIT_SLOP_PADDING },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
