import { z } from 'zod';
import {
  addDays,
  addMonths,
  type CalendarDate,
  calendarDateSchema,
  getDateInMonth,
  getDayOfMonth,
  getMonth,
} from '../calendar';
import { idSchema } from '../ids';

export const repeatRuleSchema = z.object({
  frequency: z.enum(['weekly', 'everyTwoWeeks', 'monthly']),
  /** The last date on which an occurrence may fall. */
  endOn: calendarDateSchema.nullable(),
});
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

/** Each occurrence carries its series; only the next one is ever scheduled. */
export const repeatSeriesSchema = repeatRuleSchema.extend({
  seriesId: idSchema,
  startOn: calendarDateSchema,
});
type RepeatSeries = z.infer<typeof repeatSeriesSchema>;

/** Returns the occurrence after the one on `date`, or null past the end. */
export function getNextOccurrence(
  { frequency, startOn, endOn }: Omit<RepeatSeries, 'seriesId'>,
  date: CalendarDate,
): CalendarDate | null {
  // The day comes from `startOn`, so the 31st returns after a short month.
  const nextDate =
    frequency === 'monthly'
      ? getDateInMonth(addMonths(getMonth(date), 1), getDayOfMonth(startOn))
      : addDays(date, frequency === 'weekly' ? 7 : 14);
  return endOn !== null && nextDate > endOn ? null : nextDate;
}

/** True if an occurrence after the one on `sendOn` falls on `date`. */
export function hasLaterOccurrenceOn(
  { repeat, sendOn }: { repeat: RepeatSeries | null; sendOn: CalendarDate },
  date: CalendarDate,
): boolean {
  if (!repeat) {
    return false;
  }
  let nextDate = getNextOccurrence(repeat, sendOn);
  while (nextDate !== null && nextDate < date) {
    nextDate = getNextOccurrence(repeat, nextDate);
  }
  return nextDate === date;
}
