import * as logger from 'firebase-functions/logger';
import pTimeout from 'p-timeout';
import { Refusal, type RefusalCode } from '../../../domain/refusals';
import { SECOND_MS } from '../../../domain/time';
import type { ServerContext } from '../context';
import {
  type AggregationProvider,
  type ProviderAccount,
  providerAccountSchema,
  ProviderError,
  type ProviderErrorCode,
} from './provider';

export const PROVIDER_TIMEOUT_MS = 15 * SECOND_MS;
export const MAX_ACCOUNT_PAGE_COUNT = 20;

const REFUSALS: Record<ProviderErrorCode, [RefusalCode, string]> = {
  loginRequired: [
    'reconnectRequired',
    'This institution needs you to sign in again.',
  ],
  revoked: [
    'reconnectRequired',
    'Access to this institution was turned off. Reconnect to continue.',
  ],
  outage: [
    'providerUnavailable',
    'We couldn’t connect. Try again in a few minutes.',
  ],
  rateLimited: [
    'providerUnavailable',
    'This institution is busy. Try again in a few minutes.',
  ],
  linkIncomplete: [
    'linkIncomplete',
    'Sign-in at the institution wasn’t finished.',
  ],
  linkExpired: ['linkExpired', 'The sign-in page expired. Start again.'],
  unknownInstitution: ['notFound', 'We can’t find that institution.'],
};

export function toRefusal(code: ProviderErrorCode): Refusal {
  return new Refusal(...REFUSALS[code]);
}

/** A `catch` callback for a provider request that a customer waits on. */
export function rethrowAsRefusal(error: unknown): never {
  throw error instanceof ProviderError ? toRefusal(error.code) : error;
}

export function requireProvider(context: ServerContext): AggregationProvider {
  if (!context.aggregationProvider) {
    throw new Refusal(
      'featureUnavailable',
      'Linking accounts from other institutions isn’t available yet.',
    );
  }
  return context.aggregationProvider;
}

/** Omits the message, which may quote an access token or a transaction. */
function getLogFields(error: unknown) {
  if (!(error instanceof Error)) {
    return { errorName: typeof error };
  }
  return {
    errorName: error.name,
    // Firestore sets `code` to a gRPC status.
    errorCode:
      'code' in error && typeof error.code === 'number' ? error.code : null,
    stack: error.stack?.match(/^ +at .*/gm)?.join('\n'),
  };
}

/** Logs a timeout or any other untyped error, and treats it as an outage. */
export function toProviderError(
  error: unknown,
  operationName = 'Provider request',
): ProviderError {
  if (error instanceof ProviderError) {
    return error;
  }
  logger.error(
    `${operationName} failed with an untyped error`,
    getLogFields(error),
  );
  return new ProviderError('outage');
}

/** Runs `request` with a timeout. Rejects only with `ProviderError`. */
export async function callProvider<Result>(
  request: () => Promise<Result>,
): Promise<Result> {
  try {
    return await pTimeout(request(), { milliseconds: PROVIDER_TIMEOUT_MS });
  } catch (error) {
    throw toProviderError(error);
  }
}

async function fetchAccountPages(
  provider: AggregationProvider,
  accessToken: string,
): Promise<unknown[]> {
  const accounts: unknown[] = [];
  let cursor: string | null = null;
  for (let pageCount = 0; pageCount < MAX_ACCOUNT_PAGE_COUNT; pageCount++) {
    const page = await provider.listAccounts({ accessToken, cursor });
    accounts.push(...page.accounts);
    if (page.nextCursor === null) {
      return accounts;
    }
    cursor = page.nextCursor;
  }
  throw new RangeError(`listAccounts exceeded ${MAX_ACCOUNT_PAGE_COUNT} pages`);
}

/** Returns each valid account of a connection once; skips malformed ones. */
export async function fetchAccounts(
  provider: AggregationProvider,
  accessToken: string,
): Promise<ProviderAccount[]> {
  const inputs = await callProvider(() =>
    fetchAccountPages(provider, accessToken),
  );
  const accountsById = new Map<string, ProviderAccount>();
  for (const input of inputs) {
    const { data: account, error } = providerAccountSchema.safeParse(input);
    if (error) {
      logger.warn('Skipped a malformed provider account', {
        fields: error.issues.map(issue => issue.path.join('.')),
      });
    } else {
      accountsById.set(account.providerAccountId, account);
    }
  }
  return [...accountsById.values()];
}

/** Returns the failure, or null once the connection has ended. */
export async function tryRevokeAccess(
  provider: AggregationProvider,
  accessToken: string,
): Promise<ProviderError | null> {
  try {
    await callProvider(() => provider.revokeAccess({ accessToken }));
    return null;
  } catch (error) {
    const failure = toProviderError(error);
    return failure.code === 'revoked' ? null : failure;
  }
}
