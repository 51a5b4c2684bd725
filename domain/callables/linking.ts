import { z } from 'zod';
import { accountSummarySchema } from '../accounts';
import { idSchema, providerIdSchema } from '../ids';
import { epochMsSchema } from '../time';
import { type CallableDefinitions, emptySchema } from './definition';

/** The provider's page navigates here when it ends. That proves nothing. */
export const LINK_REDIRECT_URL = 'tributary://link-complete';
export const MAX_INSTITUTION_QUERY_LENGTH = 100;

const institutionListingSchema = z.object({
  providerInstitutionId: providerIdSchema,
  name: z.string(),
});
export type InstitutionListing = z.infer<typeof institutionListingSchema>;

const linkTargetSchema = z.discriminatedUnion('mode', [
  z.strictObject({
    mode: z.literal('new'),
    providerInstitutionId: providerIdSchema,
  }),
  z.strictObject({ mode: z.literal('reconnect'), institutionId: idSchema }),
]);
export type LinkTarget = z.infer<typeof linkTargetSchema>;

const linkableAccountSchema = accountSummarySchema.extend({
  providerAccountId: providerIdSchema,
  /** Linked accounts that this one may be; the customer decides. */
  possibleMatchIds: z.array(idSchema),
});
export type LinkableAccount = z.infer<typeof linkableAccountSchema>;

const accountSelectionSchema = z.strictObject({
  providerAccountId: providerIdSchema,
  /** One of the account's `possibleMatchIds`, or null for a new account. */
  matchedAccountId: idSchema.nullable(),
});
export type AccountSelection = z.infer<typeof accountSelectionSchema>;

const institutionRequestSchema = z.strictObject({ institutionId: idSchema });

export const linkingCallables = {
  // An empty `query` lists common institutions.
  searchInstitutions: {
    caller: 'customer',
    request: z.strictObject({
      query: z.string().trim().max(MAX_INSTITUTION_QUERY_LENGTH),
    }),
    result: z.object({ institutions: z.array(institutionListingSchema) }),
  },
  startLink: {
    caller: 'customer',
    request: linkTargetSchema,
    result: z.object({
      linkSessionId: idSchema,
      url: z.string(),
      expiresAt: epochMsSchema,
    }),
  },
  completeLink: {
    caller: 'customer',
    request: z.strictObject({ linkSessionId: idSchema }),
    result: z.object({
      institutionId: idSchema,
      needsAccountSelection: z.boolean(),
    }),
  },
  // Lists the login's accounts that the customer has not linked yet.
  listLinkableAccounts: {
    caller: 'customer',
    request: institutionRequestSchema,
    result: z.object({ accounts: z.array(linkableAccountSchema) }),
  },
  selectAccounts: {
    caller: 'customer',
    request: institutionRequestSchema.extend({
      selections: z.array(accountSelectionSchema).max(100),
    }),
    result: emptySchema,
  },
  refreshInstitutions: {
    caller: 'customer',
    request: emptySchema,
    result: emptySchema,
  },
  removeInstitution: {
    caller: 'customer',
    request: institutionRequestSchema,
    result: emptySchema,
  },
} satisfies CallableDefinitions;
