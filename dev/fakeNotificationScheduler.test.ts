import { createFakeClock } from './fakeDevice';
import { createFakeNotificationScheduler } from './fakeNotificationScheduler';

function createNotification(id, fireAt) {
  return { id, fireAt, itemId: null, title: 'Title', body: 'Body', channelName: 'Channel' };
}

it('rejects a trigger that is not in the future', async () => {
  const scheduler = createFakeNotificationScheduler(createFakeClock(100));

  await expect(scheduler.scheduleNotification(createNotification('a', 100))).rejects.toThrow(
    'fireAt 100',
  );
});

it('rejects the 65th pending notification', async () => {
  const notifications = Array.from({ length: 64 }, (_, index) => createNotification(`${index}`, 1));
  const scheduler = createFakeNotificationScheduler(createFakeClock(0), notifications);

  await expect(scheduler.scheduleNotification(createNotification('64', 1))).rejects.toThrow(
    'MAX_PENDING_COUNT',
  );
});

it('delivers a notification when the clock reaches its trigger', () => {
  const clock = createFakeClock(0);
  const notifications = [createNotification('due', 10), createNotification('later', 11)];
  const scheduler = createFakeNotificationScheduler(clock, notifications);

  clock.setTime(10);

  expect(scheduler.listDelivered()).toEqual([notifications[0]]);
});

it('reports a press before launch to the first subscriber only', () => {
  const scheduler = createFakeNotificationScheduler(createFakeClock(0));
  const listener = jest.fn();
  scheduler.pressNotification({ itemId: 'a' });

  scheduler.subscribeToPresses(listener)();
  scheduler.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[{ itemId: 'a' }]]);
});
