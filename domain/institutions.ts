import { z } from 'zod';
import { idSchema, providerIdSchema } from './ids';
import { epochMsSchema } from './time';

export const accountSourceSchema = z.enum(['own', 'external']);

const syncFailureSchema = z.enum([
  'loginRequired',
  'revoked',
  'outage',
  'rateLimited',
]);
export type SyncFailure = z.infer<typeof syncFailureSchema>;

/** One customer's relationship with this bank, or one login at another. */
export const institutionSchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  source: accountSourceSchema,
  providerInstitutionId: providerIdSchema.nullable(),
  linkStatus: z.enum(['active', 'needsReauth', 'removed']),
  /** The cause of `needsReauth`; null in every other status. */
  syncFailure: syncFailureSchema.nullable(),
  /** True from a completed link until the customer has chosen accounts. */
  needsAccountSelection: z.boolean(),
  lastSyncAt: epochMsSchema,
  createdAt: epochMsSchema,
});
export type Institution = z.infer<typeof institutionSchema>;

/** True when a later retry can succeed without the customer. */
export function isTransientFailure(failure: SyncFailure): boolean {
  return failure === 'outage' || failure === 'rateLimited';
}
