import { formatPath, formatShortPath, getItemName, useToday } from '@snipstow/core';
import { getExpiryState, type LocatedItem } from '@snipstow/domain';
import { ListRow, Pill } from '@snipstow/ui';
import { useTranslation } from 'react-i18next';
import { EXPIRY_TONES } from '../components/ExpiryPill';
import { ItemImage } from '../components/ItemImage';
import { formatShortDate } from '../format/dates';
import { describeItem } from '../format/itemText';
import { useOpenItem } from '../navigation/navigationHooks';

export interface DatedItemRowProps {
  item: LocatedItem;
}

export function DatedItemRow({ item }: DatedItemRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const today = useToday();
  const openItem = useOpenItem();
  const tone = EXPIRY_TONES[getExpiryState(item, today)];

  return (
    <ListRow
      accessibilityLabel={`${describeItem(t, item, today)}, ${formatPath(t, item.path)}`}
      leading={<ItemImage thumbPath={item.thumbPath} size={56} />}
      title={getItemName(t, item)}
      subtitle={formatShortPath(t, item.path)}
      detail={
        item.expiryDate !== null && (
          <Pill label={formatShortDate(item.expiryDate, today)} tone={tone} />
        )
      }
      onPress={() => openItem(item.id)}
    />
  );
}
