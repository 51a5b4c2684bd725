import { z } from 'zod';
import { DAY_MS } from './time';

/**
 * A `YYYY-MM-DD` date with no time zone. Such strings sort chronologically.
 * All arithmetic here is in UTC, so the device's zone cannot shift a date.
 */
export const calendarDateSchema = z.iso.date().brand<'CalendarDate'>();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): CalendarDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10) as CalendarDate;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

/** Returns `YYYY-MM`. */
export function getMonth(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(getFirstDayOfMonth(month));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

export function getFirstDayOfMonth(month: string): CalendarDate {
  return `${month}-01` as CalendarDate;
}

export function getLastDayOfMonth(month: string): CalendarDate {
  return addDays(getFirstDayOfMonth(addMonths(month, 1)), -1);
}

/** A `dayOfMonth` past the end of `month` gives its last day. */
export function getDateInMonth(
  month: string,
  dayOfMonth: number,
): CalendarDate {
  const lastDay = getLastDayOfMonth(month);
  return dayOfMonth >= getDayOfMonth(lastDay)
    ? lastDay
    : addDays(getFirstDayOfMonth(month), dayOfMonth - 1);
}
