import { radii } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../layout/Card';

export interface ListGroupProps {
  /** In a virtualized list, each row is its own group, and only the outer ones are rounded. */
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** A card of `ListRow`s. */
export function ListGroup({
  isFirst = true,
  isLast = true,
  children,
}: ListGroupProps): React.JSX.Element {
  const topRadius = isFirst ? radii.card : 0;
  const bottomRadius = isLast ? radii.card : 0;

  return (
    <Card
      style={{
        borderTopWidth: isFirst ? 1 : 0,
        borderTopLeftRadius: topRadius,
        borderTopRightRadius: topRadius,
        borderBottomLeftRadius: bottomRadius,
        borderBottomRightRadius: bottomRadius,
      }}
    >
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Every row draws a divider above itself. This clips the first one.
  rows: { marginTop: -1 },
});
