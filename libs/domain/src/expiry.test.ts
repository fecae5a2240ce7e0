import { setTimeZone } from '@snipstow/dev/testing/timeZone';
import { getExpiryState, getReminderTime } from './expiry';

describe.each([
  { timeZone: 'Europe/Berlin', offset: '+02:00' },
  { timeZone: 'Pacific/Honolulu', offset: '-10:00' },
  { timeZone: 'Pacific/Auckland', offset: '+12:00' },
])('in $timeZone', ({ timeZone, offset }) => {
  beforeAll(() => setTimeZone(timeZone));

  it.each([
    [null, 7, 'none'],
    ['2026-06-14', 7, 'expired'],
    ['2026-06-15', 0, 'expiringSoon'],
    ['2026-06-16', 0, 'valid'],
    ['2026-06-22', 7, 'expiringSoon'],
    ['2026-06-23', 7, 'valid'],
    ['2026-09-13', 90, 'expiringSoon'],
  ])('on June 15, %s with %i lead days is %s', (expiryDate, reminderLeadDays, expectedState) => {
    expect(getExpiryState({ expiryDate, reminderLeadDays }, '2026-06-15')).toBe(expectedState);
  });

  it.each([
    ['on the lead day', '2026-06-25', '12:00', '2026-06-18'],
    ['today if the lead day is today and it is before 09:00', '2026-06-22', '08:59', '2026-06-15'],
    ['tomorrow if the lead day is today and it is 09:00', '2026-06-22', '09:00', '2026-06-16'],
    ['this morning for a past date', '2020-01-31', '00:00', '2026-06-15'],
    ['the next morning for a past date', '2020-01-31', '23:59', '2026-06-16'],
  ])('reminds %s', (_title, expiryDate, time, expectedDate) => {
    const now = Date.parse(`2026-06-15T${time}${offset}`);

    expect(getReminderTime(expiryDate, 7, now)).toBe(Date.parse(`${expectedDate}T09:00${offset}`));
  });
});

it.each([
  ['Europe/Berlin', '2026-04-04', '2026-03-28T09:00+01:00'],
  ['Europe/Berlin', '2026-04-05', '2026-03-29T09:00+02:00'],
  ['Europe/Berlin', '2026-10-31', '2026-10-24T09:00+02:00'],
  ['Europe/Berlin', '2026-11-01', '2026-10-25T09:00+01:00'],
  ['Pacific/Auckland', '2026-04-11', '2026-04-04T09:00+13:00'],
  ['Pacific/Auckland', '2026-04-12', '2026-04-05T09:00+12:00'],
  ['Pacific/Auckland', '2026-10-03', '2026-09-26T09:00+12:00'],
  ['Pacific/Auckland', '2026-10-04', '2026-09-27T09:00+13:00'],
])(
  'reminds at 09:00 across a daylight saving change in %s for %s',
  (timeZone, expiryDate, expectedTime) => {
    setTimeZone(timeZone);

    expect(getReminderTime(expiryDate, 7, Date.UTC(2026, 0))).toBe(Date.parse(expectedTime));
  },
);
