import {
  addDays,
  addMonths,
  type CalendarDate,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonth,
} from '../calendar';
import type { DateRange } from './search';

function getMonthRange(firstMonth: string, lastMonth = firstMonth): DateRange {
  return {
    from: getFirstDayOfMonth(firstMonth),
    to: getLastDayOfMonth(lastMonth),
  };
}

export function listDatePresets(
  today: CalendarDate,
): { label: string; range: DateRange }[] {
  const month = getMonth(today);
  const year = Number(today.slice(0, 4));
  return [
    { label: 'This month', range: getMonthRange(month) },
    { label: 'Last month', range: getMonthRange(addMonths(month, -1)) },
    { label: 'Last 90 days', range: { from: addDays(today, -89), to: today } },
    { label: 'This year', range: getMonthRange(`${year}-01`, `${year}-12`) },
    {
      label: 'Last year',
      range: getMonthRange(`${year - 1}-01`, `${year - 1}-12`),
    },
  ];
}
