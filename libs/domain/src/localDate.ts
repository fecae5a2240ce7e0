import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time or zone, formatted as `YYYY-MM-DD`. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Returns the day that contains `instant` in the device's time zone. */
export function toLocalDate(instant: Timestamp | Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(date)` would return UTC midnight, which can be another day. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

/** Returns the last day of a month. `monthIndex` is 0 for January. */
export function getMonthEnd(year: number, monthIndex: number): LocalDate {
  return toLocalDate(lastDayOfMonth(new Date(year, monthIndex)));
}
