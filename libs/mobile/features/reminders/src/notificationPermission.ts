import type { Services } from '@snipstow/core';
import { hasDatedItems } from '@snipstow/database';

/** Shows the system prompt once, as soon as an item has an expiry date. Returns whether it did. */
export async function requestPermissionForFirstDate({
  database,
  notificationScheduler,
  settingsStore,
}: Pick<Services, 'database' | 'notificationScheduler' | 'settingsStore'>): Promise<boolean> {
  if ((await notificationScheduler.getPermission()) !== 'notDetermined') return false;
  if (!(await hasDatedItems(database))) return false;
  // The status stays `notDetermined` while the prompt is open, and more changes can arrive.
  if (settingsStore.getState().hasRequestedNotificationPermission) return false;

  settingsStore.setState({ hasRequestedNotificationPermission: true });
  await notificationScheduler.requestPermission();
  return true;
}

/** After a denial the system shows no prompt, so only its settings can grant the permission. */
export async function enableNotifications({
  notificationScheduler,
  systemSettings,
}: Pick<Services, 'notificationScheduler' | 'systemSettings'>): Promise<void> {
  if ((await notificationScheduler.getPermission()) === 'denied') {
    await systemSettings.openAppSettings();
  } else {
    await notificationScheduler.requestPermission();
  }
}
