import { createFakeAppLifecycle } from '@snipstow/dev/fakeDevice';
import { setTimeZone } from '@snipstow/dev/testing/timeZone';
import { millisecondsInHour } from 'date-fns/constants';
import { createTodayStore, startTodayUpdates } from './todayStore';

function startUpdatesAt(time: string) {
  jest.useFakeTimers({ now: new Date(time) });
  const clock = { getTime: () => Date.now() };
  const appLifecycle = createFakeAppLifecycle();
  const todayStore = createTodayStore(clock);
  const stopUpdates = startTodayUpdates({ appLifecycle, clock, todayStore });
  return { appLifecycle, stopUpdates, getToday: () => todayStore.getState().today };
}

afterEach(() => jest.useRealTimers());

it.each([
  ['Pacific/Honolulu', '2026-06-15T00:00-10:00', 24, ['2026-06-15', '2026-06-16']],
  ['Europe/Berlin', '2026-03-29T00:00+01:00', 23, ['2026-03-29', '2026-03-30']],
  ['Pacific/Auckland', '2026-04-05T00:00+13:00', 25, ['2026-04-05', '2026-04-06']],
])(
  'in %s, ends the day that starts at %s after %i hours',
  (timeZone, time, hourCount, expectedDates) => {
    setTimeZone(timeZone);
    const { getToday } = startUpdatesAt(time);

    jest.advanceTimersByTime(hourCount * millisecondsInHour - 1);
    const dateBeforeMidnight = getToday();
    jest.advanceTimersByTime(1);

    expect([dateBeforeMidnight, getToday()]).toEqual(expectedDates);
  },
);

it('keeps updating on later days', () => {
  const { getToday } = startUpdatesAt('2026-06-15T12:00');

  jest.advanceTimersByTime(72 * millisecondsInHour);

  expect(getToday()).toBe('2026-06-18');
});

it.each(['2026-06-20', '2026-06-01'])('follows the clock to %s on foreground', (date) => {
  const { appLifecycle, getToday } = startUpdatesAt('2026-06-15T12:00');
  jest.setSystemTime(new Date(`${date}T12:00`));

  appLifecycle.enterForeground();

  expect(getToday()).toBe(date);
});

it('does not update once stopped', () => {
  const { appLifecycle, getToday, stopUpdates } = startUpdatesAt('2026-06-15T12:00');
  appLifecycle.enterForeground();

  stopUpdates();
  jest.advanceTimersByTime(24 * millisecondsInHour);
  appLifecycle.enterForeground();

  expect(getToday()).toBe('2026-06-15');
});
