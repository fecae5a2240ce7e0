import { NavigationContainerRefContext } from '@react-navigation/native';
import { useServices, type NotificationTarget } from '@snipstow/core';
import { useReminderScheduling } from '@snipstow/feature-reminders';
import { useIsSheetOpen } from '@snipstow/ui';
import { useContext, useEffect, useEffectEvent, useRef } from 'react';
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

/**
 * Keeps the notifications scheduled, and opens the target of a pressed one. The target waits while
 * a sheet or a full-screen route is open, because either can hold unsaved work.
 */
export function ReminderMonitor(): null {
  const { notificationScheduler } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const isSheetOpen = useIsSheetOpen();
  const pendingTargetRef = useRef<NotificationTarget>(null);

  const openPendingTarget = useEffectEvent(() => {
    const target = pendingTargetRef.current;
    if (target === null || isSheetOpen) return;
    if (navigation?.getRootState()?.routes.at(-1)?.name !== 'Tabs') return;
    pendingTargetRef.current = null;
    navigation.navigate('Tabs', createTargetParams(target));
  });

  useReminderScheduling();
  useEffect(
    () =>
      notificationScheduler.subscribeToPresses((target) => {
        pendingTargetRef.current = target;
        openPendingTarget();
      }),
    [notificationScheduler],
  );
  useEffect(() => navigation?.addListener('state', () => openPendingTarget()), [navigation]);
  useEffect(() => openPendingTarget(), [isSheetOpen]);

  return null;
}
