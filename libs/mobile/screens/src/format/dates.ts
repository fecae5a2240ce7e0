import {
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
  type Timestamp,
} from '@snipstow/domain';
import type { TFunction } from 'i18next';

// Creating a formatter is slow on Hermes, so each is created once, for the device's locale.
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const MONTH_DAY_FORMAT = new Intl.DateTimeFormat(undefined, { month: 'short', day: 'numeric' });
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

const RELATIVE_UNITS = [
  { unit: 'years', dayCount: 365 },
  { unit: 'months', dayCount: 30 },
  { unit: 'weeks', dayCount: 7 },
  { unit: 'days', dayCount: 1 },
] as const;

export function formatDate(date: CalendarDate): string {
  return DATE_FORMAT.format(parseCalendarDate(date));
}

/** Omits the year if it is the current one. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  const parsedDate = parseCalendarDate(date);
  const isCurrentYear = parsedDate.getFullYear() === parseCalendarDate(today).getFullYear();
  return (isCurrentYear ? MONTH_DAY_FORMAT : DATE_FORMAT).format(parsedDate);
}

export function formatTime(instant: Timestamp): string {
  return TIME_FORMAT.format(instant);
}

/** Uses the largest unit of which at least two have passed, as in "3 weeks ago". */
export function formatRelativeDate(t: TFunction, instant: Timestamp, today: CalendarDate): string {
  const elapsedDays = countDaysBetween(toCalendarDate(instant), today);
  for (const { unit, dayCount } of RELATIVE_UNITS) {
    const count = Math.floor(elapsedDays / dayCount);
    if (count >= 2) return t(`common.relativeDate.${unit}`, { count });
  }
  return t(elapsedDays === 1 ? 'common.relativeDate.yesterday' : 'common.relativeDate.today');
}
