import { useServices, useToday } from '@snipstow/core';
import { useEffect, useState } from 'react';
import { requestPermissionForFirstDate } from '../notificationPermission';
import { createReminderReconciler } from '../reconcileReminders';
import { useNotificationPermissionQuery } from './permissionHooks';

/** Reconciles at launch, on foreground, and when the day, the permission or an item changes. */
export function useReminderScheduling(): void {
  const services = useServices();
  const today = useToday();
  const { data: permission, refetch: refetchPermission } = useNotificationPermissionQuery();
  const [reconcileReminders] = useState(() => createReminderReconciler(services));

  useEffect(() => void reconcileReminders(), [reconcileReminders, today, permission]);

  useEffect(
    () =>
      services.appLifecycle.subscribeToForeground(() => {
        void refetchPermission();
        void reconcileReminders();
      }),
    [services, reconcileReminders, refetchPermission],
  );

  useEffect(() => {
    async function requestPermission(): Promise<void> {
      try {
        if (await requestPermissionForFirstDate(services)) await refetchPermission();
      } catch (error) {
        services.logger.logError('Requesting the notification permission failed', error);
      }
    }

    return services.events.on('itemsChanged', ({ source }) => {
      void reconcileReminders();
      if (source === 'local') void requestPermission();
    });
  }, [services, reconcileReminders, refetchPermission]);
}
