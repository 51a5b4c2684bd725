import {
  addDays,
  type CalendarDate,
  getDayOfMonth,
  getWeekday,
} from './calendar';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(
    ' ',
  );
const WEEKDAY_NAMES =
  'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

/** Accepts `YYYY-MM` or `YYYY-MM-DD`. */
function getMonthName(month: string): string {
  return MONTH_NAMES[Number(month.slice(5, 7)) - 1] ?? '';
}

function getWeekdayName(date: CalendarDate): string {
  return WEEKDAY_NAMES[getWeekday(date)] ?? '';
}

/** Formats as "Jan 5, 2027", or as "Jan 5" in the year of `today`. */
export function formatDate(date: CalendarDate, today?: CalendarDate): string {
  const year = date.slice(0, 4);
  const monthAndDay = `${getMonthName(date).slice(0, 3)} ${getDayOfMonth(date)}`;
  return today?.startsWith(year) ? monthAndDay : `${monthAndDay}, ${year}`;
}

/** Formats as "Tue, Jan 5, 2027", or as "Tue, Jan 5" in the year of `today`. */
export function formatDateWithWeekday(
  date: CalendarDate,
  today?: CalendarDate,
): string {
  return `${getWeekdayName(date).slice(0, 3)}, ${formatDate(date, today)}`;
}

export function formatDayHeading(
  date: CalendarDate,
  today: CalendarDate,
): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDays(today, -1)) {
    return 'Yesterday';
  }
  return `${getWeekdayName(date)}, ${formatDate(date, today)}`;
}

/** Formats as "today" or "on Jan 12", for use inside a sentence. */
export function formatDayPhrase(
  date: CalendarDate,
  today: CalendarDate,
): string {
  return date === today ? 'today' : `on ${formatDate(date, today)}`;
}

/** Formats `YYYY-MM` as "January 2027". */
export function formatMonth(month: string): string {
  return `${getMonthName(month)} ${month.slice(0, 4)}`;
}
