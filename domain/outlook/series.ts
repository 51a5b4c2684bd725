import type { CalendarDate } from '../calendar';
import type { HistoryRow } from '../history/digest';
import { type MinorUnits, toMinorUnits } from '../money';

/** Two years and a margin, so that a yearly series has two occurrences. */
export const HISTORY_MONTH_COUNT = 25;
/** Today is the first of these days. */
export const FORECAST_DAY_COUNT = 30;

const OCCURRENCES_PER_YEAR = {
  weekly: 52,
  everyTwoWeeks: 26,
  twiceMonthly: 24,
  monthly: 12,
  yearly: 1,
};
export type Cadence = keyof typeof OCCURRENCES_PER_YEAR;

/** Pay, a bill or a subscription, found in one account's history. */
export interface RecurringSeries {
  /** Stays the same as rows are added, so that a dismissal lasts. */
  id: string;
  accountId: string;
  /** A description without its reference numbers. */
  name: string;
  cadence: Cadence;
  /** Signed; the best estimate of the next amount. */
  usualAmount: MinorUnits;
  /** Set when a fixed charge recently went up. Both amounts are positive. */
  priceRise: { from: MinorUnits; to: MinorUnits; date: CalendarDate } | null;
  /**
   * The next occurrence, then any others in the forecast period. One that is
   * late but still expected is dated today; one that is pending is left out.
   */
  expectedDates: [CalendarDate, ...CalendarDate[]];
  /** Newest first. */
  rows: HistoryRow[];
}

export function getMonthlyAmount({
  usualAmount,
  cadence,
}: RecurringSeries): MinorUnits {
  return toMinorUnits(
    Math.round((usualAmount * OCCURRENCES_PER_YEAR[cadence]) / 12),
  );
}
