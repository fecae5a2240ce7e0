import { useToday } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { radii, SelectionMark, spacing, Touchable, useCardStyle, useTheme } from '@snipstow/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeItem } from '../format/itemText';
import { useSelectableItem } from '../selection/selectionHooks';

export interface TileFrameProps {
  item: Item;
  /** Drawn over the top left corner. */
  pills: ReactNode;
  children: ReactNode;
}

/** The card of a tile, with its press behavior and its selected state. */
export function TileFrame({ item, pills, children }: TileFrameProps): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cardStyle = useCardStyle();
  const today = useToday();
  const { isChecked, ...pressProps } = useSelectableItem(item.id);

  return (
    <Touchable
      {...pressProps}
      testID="item-tile"
      aria-label={describeItem(t, item, today)}
      aria-checked={isChecked}
      style={[cardStyle, styles.tile, isChecked === true && { borderColor: colors.primary }]}
    >
      {children}
      <View style={styles.overlay}>
        {isChecked !== undefined && <SelectionMark isSelected={isChecked} />}
        <View style={styles.pills}>{pills}</View>
      </View>
      {isChecked === true && <View style={[styles.innerBorder, { borderColor: colors.primary }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  // In a narrow tile, the pills wrap below the selection mark.
  overlay: {
    position: 'absolute',
    top: 6,
    left: 6,
    right: 6,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
  },
  pills: { flexGrow: 1, alignItems: 'flex-start', gap: spacing.xs },
  innerBorder: { position: 'absolute', inset: 0, borderWidth: 1, borderRadius: radii.card - 1 },
});
