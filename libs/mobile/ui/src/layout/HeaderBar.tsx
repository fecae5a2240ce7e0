import { spacing } from '@snipstow/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../content/Text';
import { BAR_MAX_FONT_SCALE } from '../metrics';

export interface HeaderBarProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: HeaderBarProps): React.JSX.Element {
  const sideStyle = title === undefined ? styles.side : [styles.side, styles.titleSide];

  return (
    <View style={styles.bar}>
      <View style={[sideStyle, styles.leading]}>{leading}</View>
      {title !== undefined && (
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={[sideStyle, styles.trailing]}>{trailing}</View>
    </View>
  );
}

export interface LargeTitleProps {
  title: string;
}

/** The title of a tab's first screen. It goes below a `HeaderBar`, inside the scrolling content. */
export function LargeTitle({ title }: LargeTitleProps): React.JSX.Element {
  return (
    <Text role="heading" variant="display">
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  side: { flexDirection: 'row', alignItems: 'center' },
  titleSide: { flexGrow: 1, flexBasis: 0 },
  leading: { flexShrink: 1 },
  trailing: { justifyContent: 'flex-end' },
  title: { maxWidth: '60%' },
});
