import { allForYear } from '@18f/us-federal-holidays';
import memoize from 'lodash/memoize';
import { addDays, type CalendarDate, getWeekday } from './calendar';

const WEEKEND_DAYS = [0, 6];

const listHolidays = memoize((year: number) =>
  // The Federal Reserve stays open on the Friday before a Saturday holiday.
  allForYear(year, { shiftSaturdayHolidays: false }).map(
    holiday => holiday.dateString,
  ),
);

export function isBusinessDay(date: CalendarDate): boolean {
  return (
    !WEEKEND_DAYS.includes(getWeekday(date)) &&
    !listHolidays(Number(date.slice(0, 4))).includes(date)
  );
}

/** Returns the `dayCount`th business day after `date`. */
export function addBusinessDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  let result = date;
  for (let index = 0; index < dayCount; index++) {
    do {
      result = addDays(result, 1);
    } while (!isBusinessDay(result));
  }
  return result;
}
