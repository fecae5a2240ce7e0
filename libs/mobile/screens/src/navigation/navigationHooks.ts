import { getFocusedRouteNameFromRoute, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import type { AppNavigation, RootRoutes, TabRouteName } from './routes';

/** A navigator handles each params object only once, so every navigation needs a new one. */
function createHomeParams(): RootRoutes['Tabs'] {
  return { screen: 'ArchiveTab', params: { screen: 'Home', pop: true } };
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

/** For a screen in a tab: opens an item, or returns to it if it is in the stack. Null opens Home. */
export function useOpenItem(): (itemId: string | null) => void {
  const navigation = useAppNavigation();

  return useCallback(
    (itemId) => {
      if (itemId === null) navigation.navigate('Tabs', createHomeParams());
      else navigation.navigate('ItemDetail', { itemId }, { pop: true });
    },
    [navigation],
  );
}

/** For a full-screen route: closes the flow and shows a container. Null shows Home. */
export function useReturnToContainer(): (containerId: string | null) => void {
  const navigation = useNavigation<NativeStackNavigationProp<RootRoutes>>();

  return (itemId) => {
    if (itemId === null) {
      navigation.popTo('Tabs', createHomeParams());
      return;
    }
    const [tabsRoute] = navigation.getState().routes;
    const tabName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'ArchiveTab';
    navigation.popTo('Tabs', {
      screen: tabName as TabRouteName,
      params: { screen: 'ItemDetail', params: { itemId }, pop: true },
    });
  };
}
