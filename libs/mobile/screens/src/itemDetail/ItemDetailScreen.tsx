import { CommonActions } from '@react-navigation/native';
import { useItemDetailQuery } from '@snipstow/feature-items';
import { Screen } from '@snipstow/ui';
import { useEffect, useRef } from 'react';
import { BackHeader } from '../components/BackHeader';
import { MissingItem } from '../components/MissingItem';
import { QueryBoundary } from '../components/QueryBoundary';
import type { TabScreenProps } from '../navigation/routes';
import { ItemDetailContent } from './ItemDetailContent';
import { ItemDetailSkeleton } from './ItemDetailSkeleton';

export function ItemDetailScreen({
  navigation,
  route,
}: TabScreenProps<'ItemDetail'>): React.JSX.Element {
  const itemQuery = useItemDetailQuery(route.params.itemId);
  const wasShownRef = useRef(false);
  const item = itemQuery.data;

  // An item that is removed while its screen is in the stack takes the screen with it.
  useEffect(() => {
    if (item) wasShownRef.current = true;
    if (item !== null || !wasShownRef.current) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [item, navigation, route.key]);

  if (item) return <ItemDetailContent item={item} />;
  return (
    <Screen>
      <BackHeader />
      <QueryBoundary query={itemQuery} skeleton={<ItemDetailSkeleton />}>
        {() => <MissingItem />}
      </QueryBoundary>
    </Screen>
  );
}
