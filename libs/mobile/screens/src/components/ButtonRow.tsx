import { spacing } from '@snipstow/ui';
import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons that share a line, and stack when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child !== null && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
