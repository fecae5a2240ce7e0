import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import type { Logger, NotificationScheduler, NotificationTarget } from '@snipstow/core';
import { Platform } from 'react-native';

/**
 * Registers Notifee's handlers and returns the function that subscribes to presses. It must run
 * while the entry module loads, because Android delivers background events without mounting the app.
 */
export function registerPressHandlers(logger: Logger): NotificationScheduler['subscribeToPresses'] {
  const listeners = new Set<(target: NotificationTarget) => void>();
  const reportedDeliveryIds = new Set<unknown>();
  let pendingTarget: NotificationTarget | null = null;

  function reportPress({ data = {} }: Notification): void {
    // On Android, the press that launches the app is both an event and the initial notification.
    if (reportedDeliveryIds.has(data.deliveryId)) return;
    reportedDeliveryIds.add(data.deliveryId);

    const target = { itemId: typeof data.itemId === 'string' ? data.itemId : null };
    if (listeners.size === 0) pendingTarget = target;
    for (const listener of listeners) listener(target);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) reportPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));
  // iOS reports the launching press as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(
      (initial) => initial && reportPress(initial.notification),
      (error: unknown) => logger.logError('getInitialNotification failed', error),
    );
  }

  return (listener) => {
    listeners.add(listener);
    if (pendingTarget !== null) listener(pendingTarget);
    pendingTarget = null;
    return () => listeners.delete(listener);
  };
}
