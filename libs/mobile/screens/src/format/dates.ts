import { countDaysBetween, toLocalDate, type LocalDate, type Timestamp } from '@snipstow/domain';
import type { TFunction } from 'i18next';

// Creating a formatter is slow on Hermes, so each is created once, for the device's locale. They
// format in UTC, because a formatter keeps its time zone after the device's has changed.
const MONTH_DAY_OPTIONS = { month: 'short', day: 'numeric', timeZone: 'UTC' } as const;
const MONTH_DAY_FORMAT = new Intl.DateTimeFormat(undefined, MONTH_DAY_OPTIONS);
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, { ...MONTH_DAY_OPTIONS, year: 'numeric' });
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

const RELATIVE_UNITS = [
  { unit: 'years', dayCount: 365 },
  { unit: 'months', dayCount: 30 },
  { unit: 'weeks', dayCount: 7 },
  { unit: 'days', dayCount: 1 },
] as const;

export function formatDate(date: LocalDate): string {
  return DATE_FORMAT.format(new Date(date));
}

/** Omits the year if it is the current one. */
export function formatShortDate(date: LocalDate, today: LocalDate): string {
  const utcDate = new Date(date);
  const isCurrentYear = utcDate.getUTCFullYear() === new Date(today).getUTCFullYear();
  return (isCurrentYear ? MONTH_DAY_FORMAT : DATE_FORMAT).format(utcDate);
}

export function formatTime(instant: Timestamp): string {
  const localTime = new Date(instant);
  return TIME_FORMAT.format(Date.UTC(2000, 0, 1, localTime.getHours(), localTime.getMinutes()));
}

/** Uses the largest unit of which at least two have passed, as in "3 weeks ago". */
export function formatRelativeDate(t: TFunction, instant: Timestamp, today: LocalDate): string {
  const elapsedDays = countDaysBetween(toLocalDate(instant), today);
  for (const { unit, dayCount } of RELATIVE_UNITS) {
    const count = Math.floor(elapsedDays / dayCount);
    if (count >= 2) return t(`common.relativeDate.${unit}`, { count });
  }
  return t(elapsedDays === 1 ? 'common.relativeDate.yesterday' : 'common.relativeDate.today');
}
