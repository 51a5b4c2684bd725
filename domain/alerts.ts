import { z } from 'zod';
import type { Account } from './accounts';
import { idSchema } from './ids';
import type { MinorUnits } from './money';
import { customerAmountSchema } from './parseAmount';
import { epochMsSchema } from './time';

export const channelSchema = z.enum(['push', 'email']);

/** The fields that the owner writes. */
const alertSettingsSchema = z.object({
  id: idSchema,
  userId: idSchema,
  accountId: idSchema,
  /** In the account's currency. */
  threshold: customerAmountSchema,
  channel: channelSchema,
  enabled: z.boolean(),
});
export type AlertSettings = z.infer<typeof alertSettingsSchema>;

/** The server adds its own fields shortly after the owner creates an alert. */
export const alertSchema = alertSettingsSchema.extend({
  armed: z.boolean().default(false),
  lastFiredAt: epochMsSchema.nullable().default(null),
});
export type BalanceAlert = z.infer<typeof alertSchema>;

export function isBelowThreshold(
  { availableBalance }: Pick<Account, 'availableBalance'>,
  threshold: MinorUnits,
): boolean {
  return availableBalance !== null && availableBalance < threshold;
}
