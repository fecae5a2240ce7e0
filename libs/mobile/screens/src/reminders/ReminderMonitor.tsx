import { useServices, type NotificationTarget } from '@snipstow/core';
import { useReminderScheduling } from '@snipstow/feature-reminders';
import { useEffect } from 'react';
import { useAppNavigation } from '../navigation/navigationHooks';
import type { RootRoutes } from '../navigation/routes';

function createTargetParams({ itemId }: NotificationTarget): RootRoutes['Tabs'] {
  return {
    screen: 'RemindersTab',
    // `initial: false` keeps the list below the item when the tab has not been opened yet.
    params:
      itemId === null
        ? { screen: 'Reminders', pop: true }
        : { screen: 'ItemDetail', params: { itemId }, initial: false, pop: true },
  };
}

/** Keeps the notifications scheduled, and opens the target of a pressed one. */
export function ReminderMonitor(): null {
  const { notificationScheduler } = useServices();
  const navigation = useAppNavigation();

  useReminderScheduling();
  useEffect(
    () =>
      notificationScheduler.subscribeToPresses((target) =>
        navigation.navigate('Tabs', createTargetParams(target), { pop: true }),
      ),
    [notificationScheduler, navigation],
  );

  return null;
}
