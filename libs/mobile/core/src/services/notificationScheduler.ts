import type { Timestamp } from '@snipstow/domain';
import type { PermissionStatus, Unsubscribe } from './device';

export interface NotificationTarget {
  /** The item that a press opens. Null opens the Reminders tab. */
  itemId: string | null;
}

export interface ScheduledNotification extends NotificationTarget {
  id: string;
  title: string;
  body: string;
  /** The name of the notification channel in Android's settings. */
  channelName: string;
  /** Must be in the future. */
  fireAt: Timestamp;
}

export interface NotificationScheduler {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  /** Cancels a pending notification. A delivered one stays visible. */
  cancelNotification: (notificationId: string) => Promise<void>;
  /** Reports each press once, including the press that launched the app. */
  subscribeToPresses: (listener: (target: NotificationTarget) => void) => Unsubscribe;
}
