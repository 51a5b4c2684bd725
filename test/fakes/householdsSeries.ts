import range from 'lodash/range';
import type { DrawInteger } from '../../dev/seed/random';
import { isBusinessDay } from '../../domain/businessDays';
import {
  addDays,
  addMonths,
  type CalendarDate,
  getDateInMonth,
  getMonth,
} from '../../domain/calendar';
import type { Cadence } from '../../domain/outlook/series';

export interface SeriesTemplate {
  description: string;
  cadence: Cadence;
  amount: number;
  hasVaryingAmount?: boolean;
}

export const SERIES_TEMPLATES: SeriesTemplate[] = [
  {
    description: 'ACME PAYROLL PPD',
    cadence: 'everyTwoWeeks',
    amount: 1900_00,
    hasVaryingAmount: true,
  },
  {
    description: 'COUNTY SCHOOLS DIR DEP',
    cadence: 'twiceMonthly',
    amount: 1450_00,
  },
  {
    description: 'TEMPWORKS WAGES',
    cadence: 'weekly',
    amount: 310_00,
    hasVaryingAmount: true,
  },
  { description: 'LITTLE OAKS DAYCARE', cadence: 'weekly', amount: -185_00 },
  {
    description: 'SPARKLE CLEANING',
    cadence: 'everyTwoWeeks',
    amount: -110_00,
    hasVaryingAmount: true,
  },
  { description: 'MAPLE COURT RENT', cadence: 'monthly', amount: -1650_00 },
  {
    description: 'CITY POWER AUTOPAY',
    cadence: 'monthly',
    amount: -130_00,
    hasVaryingAmount: true,
  },
  {
    description: 'VALLEY WATER',
    cadence: 'monthly',
    amount: -45_00,
    hasVaryingAmount: true,
  },
  { description: 'ORCHARD.COM/BILL', cadence: 'monthly', amount: -9_99 },
  { description: 'ORCHARD.COM/BILL', cadence: 'monthly', amount: -12_99 },
  { description: 'RIVERMART', cadence: 'monthly', amount: -14_99 },
  { description: 'ROADSIDE CLUB', cadence: 'yearly', amount: -89_00 },
];

export function listDueDates(
  cadence: Cadence,
  firstDate: CalendarDate,
  monthCount: number,
  drawInteger: DrawInteger,
): CalendarDate[] {
  const listByInterval = (periodDays: number) =>
    range(drawInteger([0, periodDays - 1]), monthCount * 31, periodDays).map(
      dayCount => addDays(firstDate, dayCount),
    );
  const listByMonth = (daysOfMonth: number[], step = 1) =>
    range(drawInteger([0, step - 1]), monthCount + 1, step).flatMap(index =>
      daysOfMonth.map(day =>
        getDateInMonth(addMonths(getMonth(firstDate), index), day),
      ),
    );
  switch (cadence) {
    case 'weekly':
      return listByInterval(7);
    case 'everyTwoWeeks':
      return listByInterval(14);
    case 'twiceMonthly':
      return listByMonth(drawInteger([0, 1]) === 0 ? [1, 15] : [15, 31]);
    case 'monthly':
      return listByMonth([drawInteger([1, 31])]);
    case 'yearly':
      return listByMonth([drawInteger([1, 31])], 12);
  }
}

export function shiftToBusinessDay(
  date: CalendarDate,
  direction: number,
): CalendarDate {
  return direction === 0 || isBusinessDay(date)
    ? date
    : shiftToBusinessDay(addDays(date, direction), direction);
}
