import { isAHoliday } from '@18f/us-federal-holidays';
import { addDays, type CalendarDate, getWeekday } from '../../domain/calendar';

const WEEKEND_DAYS = [0, 6];

export function isBusinessDay(date: CalendarDate): boolean {
  return (
    !WEEKEND_DAYS.includes(getWeekday(date)) &&
    // The Federal Reserve stays open on the Friday before a Saturday holiday.
    !isAHoliday(new Date(date), { shiftSaturdayHolidays: false, utc: true })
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
