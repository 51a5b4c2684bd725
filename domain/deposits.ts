import { z } from 'zod';
import { addDays, type CalendarDate, calendarDateSchema } from './calendar';
import { idSchema } from './ids';
import { type MinorUnits, minorUnitsSchema } from './money';
import { epochMsSchema } from './time';

export const MAX_CHECK_JPEG_BYTES = 700_000;
const DUPLICATE_WARNING_DAYS = 7;

export const CHECK_SIDES = ['front', 'back'] as const;
export type CheckSide = (typeof CHECK_SIDES)[number];

export const depositSchema = z.object({
  type: z.literal('deposit'),
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  amount: minorUnitsSchema,
  frontPhotoId: idSchema,
  backPhotoId: idSchema,
  status: z.enum(['submitted', 'underReview', 'accepted', 'rejected']),
  /** Text for the customer; null unless the status is `rejected`. */
  reason: z.string().nullable(),
  confirmation: z.string(),
  submittedAt: epochMsSchema,
  /** The bank date whose limit the deposit uses. */
  submittedOn: calendarDateSchema,
  /** The business day on which it counts as received, given the cut-off. */
  receivedOn: calendarDateSchema,
});
export type Deposit = z.infer<typeof depositSchema>;

/** An equal amount in the last week may be the same check again. */
export function findPossibleDuplicate(
  deposits: readonly Deposit[],
  amount: MinorUnits,
  today: CalendarDate,
): Deposit | undefined {
  const earliestDate = addDays(today, -DUPLICATE_WARNING_DAYS);
  return deposits.find(
    deposit =>
      deposit.amount === amount &&
      deposit.status !== 'rejected' &&
      deposit.submittedOn >= earliestDate,
  );
}
