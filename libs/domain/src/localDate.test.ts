import { setTimeZone } from '@snipstow/dev/testing/timeZone';
import {
  addCalendarDays,
  countDaysBetween,
  getMonthEnd,
  parseLocalDate,
  toLocalDate,
} from './localDate';

// The days of 2026 on which Berlin and Auckland change their clocks, with the days around them.
const DAYLIGHT_SAVING_CHANGES = [
  ['2026-03-28', '2026-03-30'],
  ['2026-10-24', '2026-10-26'],
  ['2026-04-04', '2026-04-06'],
  ['2026-09-26', '2026-09-28'],
];

describe.each([
  { timeZone: 'Europe/Berlin', localMidnight: '2026-06-14T22:00:00.000Z' },
  { timeZone: 'Pacific/Honolulu', localMidnight: '2026-06-15T10:00:00.000Z' },
  { timeZone: 'Pacific/Auckland', localMidnight: '2026-06-14T12:00:00.000Z' },
])('in $timeZone', ({ timeZone, localMidnight }) => {
  beforeAll(() => setTimeZone(timeZone));

  it('parses a date as local midnight', () => {
    expect(parseLocalDate('2026-06-15').toISOString()).toBe(localMidnight);
  });

  it('starts a day at local midnight', () => {
    const midnight = Date.parse(localMidnight);

    expect([midnight - 1, midnight].map(toLocalDate)).toEqual(['2026-06-14', '2026-06-15']);
  });

  it.each([0, 12, 23])('keeps a date that was picked at hour %i', (hour) => {
    expect(toLocalDate(new Date(2028, 1, 29, hour, 30))).toBe('2028-02-29');
  });

  it.each(DAYLIGHT_SAVING_CHANGES)('adds two days to %s', (startDate, endDate) => {
    expect(addCalendarDays(startDate, 2)).toBe(endDate);
  });

  it.each(DAYLIGHT_SAVING_CHANGES)('counts two days from %s to %s', (startDate, endDate) => {
    expect(countDaysBetween(startDate, endDate)).toBe(2);
  });

  it('counts negative days to an earlier date', () => {
    expect(countDaysBetween('2027-01-01', '2026-12-31')).toBe(-1);
  });

  it.each([
    [2028, 1, '2028-02-29'],
    [2027, 1, '2027-02-28'],
    [2027, 3, '2027-04-30'],
    [2027, 11, '2027-12-31'],
  ])('ends year %i, month index %i on %s', (year, monthIndex, expectedDate) => {
    expect(getMonthEnd(year, monthIndex)).toBe(expectedDate);
  });
});
