import type { IncomingHttpHeaders } from 'node:http';
import { z } from 'zod';
import {
  accountSummarySchema,
  accountTypeSchema,
} from '../../../domain/accounts';
import type { InstitutionListing } from '../../../domain/callables/linking';
import { providerIdSchema } from '../../../domain/ids';
import type { SyncFailure } from '../../../domain/institutions';
import { epochMsSchema } from '../../../domain/time';
import type {
  TransactionPageRequest,
  TransactionPageResponse,
} from './providerTransactions';

/** Balances are in minor units, and debt is negative. */
export const providerAccountSchema = accountSummarySchema.extend({
  /** Unique within one connection. A reconnect may change it. */
  providerAccountId: providerIdSchema,
  type: z
    .string()
    .transform(type => accountTypeSchema.catch('other').parse(type)),
  /** When the institution produced the balances, not when they were fetched. */
  balanceUpdatedAt: epochMsSchema,
});

/** An account as an adapter returns it, before validation. */
export type ProviderAccountInput = z.input<typeof providerAccountSchema>;
export type ProviderAccount = z.output<typeof providerAccountSchema>;

export type ProviderLinkTarget =
  | { mode: 'new'; providerInstitutionId: string }
  | { mode: 'reconnect'; accessToken: string };

export type StartLinkRequest = ProviderLinkTarget & {
  userId: string;
  redirectUrl: string;
};

export interface ProviderConnection {
  accessToken: string;
  /** Names the connection in webhook events until it ends. Not secret. */
  connectionId: string;
  institution: InstitutionListing;
}

export interface WebhookRequest {
  /** The exact bytes that the provider signed. */
  rawBody: Buffer;
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
}

/** The data or the status of a connection has changed. */
export interface ProviderEvent {
  connectionId: string;
}

/** The adapter to an aggregator. Its methods reject with `ProviderError`. */
export interface AggregationProvider {
  /** An empty `query` lists common institutions. */
  searchInstitutions(request: { query: string }): Promise<InstitutionListing[]>;

  /** Creates a hosted sign-in page, which ends by opening `redirectUrl`. */
  startLink(
    request: StartLinkRequest,
  ): Promise<{ linkToken: string; url: string; expiresAt: number }>;

  /**
   * Returns the same connection on every call with one `linkToken`. A new link
   * creates a separate connection, even for a login that is already linked; a
   * reconnect keeps its connection, unless that has ended, but may rotate the
   * token.
   */
  completeLink(request: {
    userId: string;
    linkToken: string;
  }): Promise<ProviderConnection>;

  /** A null `cursor` requests the first page. */
  listAccounts(request: {
    accessToken: string;
    cursor: string | null;
  }): Promise<{ accounts: ProviderAccountInput[]; nextCursor: string | null }>;

  /** Answers in cursor form or window form; an account keeps to one form. */
  listTransactions(
    request: TransactionPageRequest,
  ): Promise<TransactionPageResponse>;

  /**
   * Returns null unless the provider signed `request`, and an empty list for an
   * authentic webhook that needs no sync.
   */
  verifyWebhook(request: WebhookRequest): Promise<ProviderEvent[] | null>;

  /** Ends one connection. Also succeeds if it has ended or needs a login. */
  revokeAccess(request: { accessToken: string }): Promise<void>;
}

export type ProviderErrorCode =
  SyncFailure | 'linkIncomplete' | 'linkExpired' | 'unknownInstitution';

export class ProviderError extends Error {
  readonly code: ProviderErrorCode;
  /** The minimum delay before the next request, if the provider gave one. */
  readonly retryAfterMs: number | null;

  constructor(code: ProviderErrorCode, retryAfterMs: number | null = null) {
    super(`Aggregation provider request failed with code ${code}`);
    this.name = 'ProviderError';
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}
