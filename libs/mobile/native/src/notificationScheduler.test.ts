import notifee, { AlarmType, AuthorizationStatus, EventType } from '@notifee/react-native';
import { createTestServices } from '@snipstow/dev/testing';
import { Platform } from 'react-native';
import { createNotificationScheduler } from './notificationScheduler';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const REMINDER = {
  id: 'reminder-1',
  title: 'Aspirin',
  body: 'Expires in 7 days',
  channelName: 'Expiry reminders',
  fireAt: 1_800_000_000_000,
  itemId: 'item-1',
};

async function createScheduler(platform = 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createNotificationScheduler(await createTestServices());
}

/** Returns the arguments that Notifee received. */
async function scheduleReminder(scheduler, fields = {}) {
  await scheduler.scheduleNotification({ ...REMINDER, ...fields });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function emitEvent(notification, { type = EventType.PRESS, source = 'onForegroundEvent' } = {}) {
  const [handleEvent] = notifee[source].mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

function recordPresses(scheduler) {
  const targets = [];
  scheduler.subscribeToPresses((target) => targets.push(target));
  return targets;
}

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
});

describe('scheduling', () => {
  it('uses an inexact alarm at fireAt', async () => {
    const { trigger } = await scheduleReminder(await createScheduler('android'));

    expect(trigger).toMatchObject({
      timestamp: REMINDER.fireAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  it('sets a press action, so that Android opens the app', async () => {
    const { notification } = await scheduleReminder(await createScheduler('android'));

    expect(notification.android.pressAction).toEqual({ id: 'default' });
  });

  it.each([
    ['android', '&lt;b>Nuts &amp; bolts'],
    ['ios', '<b>Nuts & bolts'],
  ])('shows markup in a name as text on %s', async (platform, expectedText) => {
    const scheduler = await createScheduler(platform);
    const name = '<b>Nuts & bolts';

    const { notification } = await scheduleReminder(scheduler, { title: name, body: name });

    expect(notification).toMatchObject({ title: expectedText, body: expectedText });
  });

  it('cancels only the pending trigger', async () => {
    const scheduler = await createScheduler();

    await scheduler.cancelNotification('reminder-1');

    expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith('reminder-1');
  });
});

describe('permission', () => {
  it.each([
    ['ios', 'NOT_DETERMINED', 'notDetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'AUTHORIZED', 'granted'],
    ['android', 'DENIED', 'notDetermined'],
  ])('on %s, maps %s to %s before any request', async (platform, libraryStatus, expectedStatus) => {
    const scheduler = await createScheduler(platform);
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[libraryStatus],
    });

    expect(await scheduler.getPermission()).toBe(expectedStatus);
  });

  it('is denied on Android after a refused request', async () => {
    const scheduler = await createScheduler('android');
    const settings = { authorizationStatus: AuthorizationStatus.DENIED };
    notifee.requestPermission.mockResolvedValue(settings);
    notifee.getNotificationSettings.mockResolvedValue(settings);

    await scheduler.requestPermission();

    expect(await scheduler.getPermission()).toBe('denied');
  });
});

describe('presses', () => {
  it.each([
    ['onForegroundEvent', 'item-1'],
    ['onBackgroundEvent', 'item-1'],
    ['onForegroundEvent', null],
  ])('reports a press from %s with itemId %s', async (source, itemId) => {
    const scheduler = await createScheduler();
    const { notification } = await scheduleReminder(scheduler, { itemId });
    const targets = recordPresses(scheduler);

    await emitEvent(notification, { source });

    expect(targets).toEqual([{ itemId }]);
  });

  it('ignores a delivery event', async () => {
    const scheduler = await createScheduler();
    const { notification } = await scheduleReminder(scheduler);

    emitEvent(notification, { type: EventType.DELIVERED });

    expect(recordPresses(scheduler)).toEqual([]);
  });

  it('keeps an early press for the first subscriber only', async () => {
    const scheduler = await createScheduler();
    const { notification } = await scheduleReminder(scheduler);

    emitEvent(notification);

    expect(recordPresses(scheduler)).toEqual([{ itemId: 'item-1' }]);
    expect(recordPresses(scheduler)).toEqual([]);
  });

  describe('when a press launches the app on Android', () => {
    let notification;

    beforeEach(async () => {
      ({ notification } = await scheduleReminder(await createScheduler('android')));
      notifee.getInitialNotification.mockResolvedValue({ notification });
    });

    it('reports the initial notification', async () => {
      const scheduler = await createScheduler('android');

      expect(recordPresses(scheduler)).toEqual([{ itemId: 'item-1' }]);
    });

    it('ignores the duplicate background event', async () => {
      const targets = recordPresses(await createScheduler('android'));

      await emitEvent(notification, { source: 'onBackgroundEvent' });

      expect(targets).toHaveLength(1);
    });
  });
});
