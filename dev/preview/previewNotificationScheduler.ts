import type { Clock, ScheduledNotification } from '@snipstow/core';
import { get, set } from 'idb-keyval';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '../fakeNotificationScheduler';
import { valueStore } from './browserStorage';
import type { OptionsStore } from './options';

const PENDING_KEY = 'pendingNotifications';

export async function createPreviewNotificationScheduler(
  clock: Clock,
  optionsStore: OptionsStore,
): Promise<FakeNotificationScheduler> {
  const pendingNotifications = await get<ScheduledNotification[]>(PENDING_KEY, valueStore);
  const scheduler = createFakeNotificationScheduler(clock, pendingNotifications);

  function savePending(): Promise<void> {
    return set(PENDING_KEY, scheduler.listPending(), valueStore);
  }

  return {
    ...scheduler,
    scheduleNotification: (notification) =>
      scheduler.scheduleNotification(notification).then(savePending),
    cancelNotification: (id) => scheduler.cancelNotification(id).then(savePending),
    async requestPermission() {
      const status = await scheduler.requestPermission();
      optionsStore.setState({ notifications: status });
      return status;
    },
  };
}
