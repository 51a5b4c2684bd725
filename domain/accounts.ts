import { z } from 'zod';
import { idSchema } from './ids';
import { accountSourceSchema } from './institutions';
import { currencySchema, minorUnitsSchema } from './money';
import { epochMsSchema } from './time';

export const accountTypeSchema = z.enum([
  'checking',
  'savings',
  'credit',
  'loan',
  'investment',
  'other',
]);
export type AccountType = z.infer<typeof accountTypeSchema>;

/** What is needed to show an account, whether or not it is linked yet. */
export const accountSummarySchema = z.object({
  name: z.string(),
  type: accountTypeSchema,
  /** The last 2–4 characters of the account number. Not unique. */
  mask: z.string().nullable(),
  currency: currencySchema,
  /** On a credit account this is the unused credit. */
  availableBalance: minorUnitsSchema.nullable(),
  /** Debt is negative, so postings and totals only add. */
  currentBalance: minorUnitsSchema.nullable(),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

export const accountSchema = accountSummarySchema.extend({
  id: idSchema,
  userId: idSchema,
  institutionId: idSchema,
  source: accountSourceSchema,
  /** The time of the data itself, which can be earlier than the last sync. */
  balanceUpdatedAt: epochMsSchema,
  /** Increments on each balance write, so triggers can order their events. */
  balanceVersion: z.int(),
  /** True while the provider no longer lists this linked account. */
  isUnreported: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;
