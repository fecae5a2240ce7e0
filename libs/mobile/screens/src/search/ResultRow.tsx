import { formatPath, formatShortPath, getItemName, useToday } from '@snipstow/core';
import { findMatchedTagName, type LocatedItem } from '@snipstow/domain';
import { ListRow, Pill, SelectionMark, spacing } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChildCountPill } from '../components/ChildCountPill';
import { ShortExpiryPill } from '../components/ExpiryPill';
import { ItemImage } from '../components/ItemImage';
import { describeItem } from '../format/itemText';
import { useSelectableItem } from '../selection/selectionHooks';

export interface ResultRowProps {
  item: LocatedItem;
  queryText: string;
}

export function ResultRow({ item, queryText }: ResultRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const selectableItem = useSelectableItem(item.id);
  const { isChecked } = selectableItem;
  const matchedTagName = findMatchedTagName(item, queryText);

  return (
    <ListRow
      {...selectableItem}
      accessibilityLabel={`${describeItem(t, item, today)}, ${formatPath(t, item.path)}`}
      leading={<ItemImage thumbPath={item.thumbPath} size={68} />}
      title={getItemName(t, item)}
      subtitle={formatShortPath(t, item.path)}
      detail={
        <View style={styles.pills}>
          <ShortExpiryPill item={item} />
          <ChildCountPill childCount={item.childCount} />
          {matchedTagName !== undefined && <Pill label={matchedTagName} />}
        </View>
      }
      trailing={isChecked !== undefined && <SelectionMark isSelected={isChecked} />}
    />
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
});
