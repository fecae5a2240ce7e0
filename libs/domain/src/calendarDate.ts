import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day without a time or zone, formatted as `YYYY-MM-DD`. */
export type CalendarDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** Returns the day that contains `instant` in the device's time zone. */
export function toCalendarDate(instant: Timestamp | Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local midnight. `new Date(date)` would return UTC midnight, which can be another day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/** Returns the last day of a month. `monthIndex` is 0 for January. */
export function getMonthEnd(year: number, monthIndex: number): CalendarDate {
  return toCalendarDate(lastDayOfMonth(new Date(year, monthIndex)));
}
