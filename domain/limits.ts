import { z } from 'zod';
import { formatMoney, type MinorUnits, minorUnitsSchema } from './money';

export const limitKindSchema = z.enum([
  'transfers',
  'personPayments',
  'deposits',
]);
export type LimitKind = z.infer<typeof limitKindSchema>;

export const dailyLimitSchema = z.object({
  limit: minorUnitsSchema,
  /** What is left after that date's completed, scheduled and repeating items. */
  remaining: minorUnitsSchema,
});
export type DailyLimit = z.infer<typeof dailyLimitSchema>;

/** `dayText` completes the sentence, such as "today" or "on Jan 12". */
export function describeLimit(
  { limit, remaining }: DailyLimit,
  dayText: string,
): string {
  return `${formatMoney(remaining)} of your ${formatMoney(limit)} daily limit is left ${dayText}.`;
}

/** Returns the error text if `amount` exceeds what is left, else null. */
export function checkLimit(
  amount: MinorUnits,
  dailyLimit: DailyLimit,
  dayText: string,
): string | null {
  return amount > dailyLimit.remaining
    ? `Only ${describeLimit(dailyLimit, dayText)}`
    : null;
}
