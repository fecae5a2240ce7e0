import { useItemDetailQuery, type ItemDetail } from '@snipstow/feature-items';
import { Screen } from '@snipstow/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '../components/BackHeader';
import { MissingItem } from '../components/MissingItem';
import { QueryBoundary } from '../components/QueryBoundary';
import type { RootScreenProps } from '../navigation/routes';
import { ItemEditForm } from './ItemEditForm';

export function ItemEditScreen({ route }: RootScreenProps<'ItemEdit'>): React.JSX.Element {
  const { t } = useTranslation();
  const itemQuery = useItemDetailQuery(route.params.itemId);
  // The form stays, with what was typed, if the item is removed during editing.
  const [lastLoadedItem, setLastLoadedItem] = useState<ItemDetail>();
  if (itemQuery.data && itemQuery.data !== lastLoadedItem) setLastLoadedItem(itemQuery.data);

  if (lastLoadedItem) return <ItemEditForm item={lastLoadedItem} />;
  return (
    <Screen>
      <BackHeader title={t('items.form.editTitle')} />
      <QueryBoundary query={itemQuery}>{() => <MissingItem />}</QueryBoundary>
    </Screen>
  );
}
