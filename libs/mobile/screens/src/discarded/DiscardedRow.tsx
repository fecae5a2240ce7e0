import { getItemName, useToday } from '@snipstow/core';
import type { Item } from '@snipstow/domain';
import { Chip, IconButton, ListRow, spacing } from '@snipstow/ui';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ItemImage } from '../components/ItemImage';
import { formatRelativeDate } from '../format/dates';

export interface DiscardedRowProps {
  item: Item;
  onRestore: () => void;
  onDelete: () => void;
}

export function DiscardedRow({ item, onRestore, onDelete }: DiscardedRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const name = getItemName(t, item);

  return (
    <ListRow
      leading={<ItemImage thumbPath={item.thumbPath} size={52} />}
      title={name}
      subtitle={t('items.detail.lastSeen', { when: formatRelativeDate(t, item.lastSeenAt, today) })}
      detail={
        <View style={styles.actions}>
          <Chip
            label={t('settings.discarded.restore')}
            accessibilityLabel={t('settings.discarded.restoreItem', { name })}
            onPress={onRestore}
          />
          <IconButton
            icon={Trash}
            size={20}
            color="dangerText"
            label={t('settings.discarded.deleteItem', { name })}
            onPress={onDelete}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
});
