import {
  addDays,
  type CalendarDate,
  getDayOfMonth,
  toEpochDay,
} from '../../domain/calendar';
import type { Transaction } from '../../domain/transactions';
import {
  CARD_PAYMENT,
  type Merchant,
  type MonthlyBill,
} from './householdBudget';
import { createRandomSource, type DrawInteger } from './random';

export interface SamplePosting {
  date: CalendarDate;
  description: string;
  amount: number;
  /** Set only in accounts at this bank, where the default is `other`. */
  kind?: Transaction['kind'];
}

export const HISTORY_DAY_COUNT = 549;

/** Returns the dates of 18 months that end on `today`, oldest first. */
export function listHistoryDates(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addDays(today, index + 1 - HISTORY_DAY_COUNT),
  );
}

export function filterByDayOfMonth(
  dates: CalendarDate[],
  dayOfMonth: number,
): CalendarDate[] {
  return dates.filter(date => getDayOfMonth(date) === dayOfMonth);
}

export function sortByDate(postings: SamplePosting[]): SamplePosting[] {
  return postings.toSorted((left, right) =>
    left.date.localeCompare(right.date),
  );
}

export function generateBills(
  bills: MonthlyBill[],
  dates: CalendarDate[],
  drawInteger: DrawInteger,
): SamplePosting[] {
  return bills.flatMap(({ description, dayOfMonth, cost }) =>
    filterByDayOfMonth(dates, dayOfMonth).map(date => ({
      date,
      description,
      amount: -drawInteger(cost),
    })),
  );
}

export function generatePurchases(
  merchants: Merchant[],
  dates: CalendarDate[],
  drawInteger: DrawInteger,
): SamplePosting[] {
  return merchants.flatMap(({ description, dailyPercent, cost }) =>
    dates
      .filter(() => drawInteger([1, 100]) <= dailyPercent)
      .map(date => ({ date, description, amount: -drawInteger(cost) })),
  );
}

/** An amount depends only on its date, so the card's history can mirror it. */
export function generateCardPayments(
  dates: CalendarDate[],
  description: string,
): SamplePosting[] {
  return filterByDayOfMonth(dates, CARD_PAYMENT.dayOfMonth).map(date => {
    const drawInteger = createRandomSource(toEpochDay(date));
    return { date, description, amount: -drawInteger(CARD_PAYMENT.cost) };
  });
}
