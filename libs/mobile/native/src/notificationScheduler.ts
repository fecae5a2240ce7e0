import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import type {
  Adapters,
  NotificationScheduler,
  PermissionStatus,
  ScheduledNotification,
} from '@snipstow/core';
import { Platform } from 'react-native';
import { registerPressHandlers } from './notificationPresses';

const CHANNEL_ID = 'reminders';
const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';

function toPermissionStatus({ authorizationStatus }: NotificationSettings): PermissionStatus {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'notDetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Notifee parses the title and body as HTML on Android only. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  const { id, title, body, channelName, fireAt, itemId } = notification;
  await notifee.createChannel({ id: CHANNEL_ID, name: channelName, sound: 'default' });
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      // Notifee rejects null values in `data`.
      data: { deliveryId: `${id}@${fireAt}`, ...(itemId !== null && { itemId }) },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        // Without a press action, a press does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

export function createNotificationScheduler({
  keyValueStore,
  logger,
}: Pick<Adapters, 'keyValueStore' | 'logger'>): NotificationScheduler {
  return {
    async getPermission() {
      const status = toPermissionStatus(await notifee.getNotificationSettings());
      // Android reports DENIED before the first request too.
      const isBeforeFirstRequest =
        Platform.OS === 'android' && keyValueStore.getItem(PERMISSION_REQUESTED_KEY) === null;
      return status === 'denied' && isBeforeFirstRequest ? 'notDetermined' : status;
    },
    async requestPermission() {
      const settings = await notifee.requestPermission();
      keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return toPermissionStatus(settings);
    },
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    cancelNotification: (notificationId) => notifee.cancelTriggerNotification(notificationId),
    subscribeToPresses: registerPressHandlers(logger),
  };
}
