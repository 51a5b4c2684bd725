import type { Account, AccountSummary } from '../../../domain/accounts';
import {
  type Institution,
  isTransientFailure,
} from '../../../domain/institutions';
import type { ProviderAccount, ProviderError } from './provider';
import type { ProviderLink } from './records';
import { scheduleRegularSync, scheduleRetry } from './syncSchedule';

/** The documents of one external institution, which change together. */
export interface LinkState {
  institution: Institution;
  link: ProviderLink;
  accounts: Account[];
}

export function getAccountSummary(account: ProviderAccount): AccountSummary {
  const { name, type, mask, currency, availableBalance, currentBalance } =
    account;
  return { name, type, mask, currency, availableBalance, currentBalance };
}

function updateAccount(account: Account, link: ProviderLink): Account {
  const reported = link.reportedAccounts.find(
    ({ providerAccountId }) =>
      providerAccountId === link.providerAccountIds[account.id],
  );
  if (!reported) {
    return { ...account, isUnreported: true };
  }
  // A provider's cache can serve older data than it served before.
  if (reported.balanceUpdatedAt < account.balanceUpdatedAt) {
    return { ...account, isUnreported: false };
  }
  return {
    ...account,
    ...getAccountSummary(reported),
    balanceUpdatedAt: reported.balanceUpdatedAt,
    balanceVersion: account.balanceVersion + 1,
    isUnreported: false,
  };
}

/** Replaces the link, and updates the accounts from its report. */
export function applyLink(state: LinkState, link: ProviderLink): LinkState {
  const accounts = state.accounts.map(account => updateAccount(account, link));
  return { ...state, link, accounts };
}

export function applyReport(
  state: LinkState,
  reportedAccounts: ProviderAccount[],
  now: number,
): LinkState {
  return {
    ...applyLink(state, { ...state.link, reportedAccounts }),
    institution: { ...state.institution, lastSyncAt: now },
  };
}

export function applySuccess(state: LinkState, now: number): LinkState {
  return {
    ...state,
    institution: {
      ...state.institution,
      linkStatus: 'active',
      syncFailure: null,
    },
    link: {
      ...state.link,
      ...scheduleRegularSync(now),
      lease: null,
      hasReconnectNotice: false,
    },
  };
}

export function applyFailure(
  state: LinkState,
  { code, retryAfterMs }: ProviderError,
  now: number,
): LinkState {
  const syncFailure =
    code === 'loginRequired' || code === 'revoked' || code === 'rateLimited'
      ? code
      : 'outage';
  const schedule = isTransientFailure(syncFailure)
    ? scheduleRetry(state.link, retryAfterMs, now)
    : { nextSyncAt: null };
  return {
    ...state,
    institution: {
      ...state.institution,
      linkStatus: 'needsReauth',
      syncFailure,
    },
    link: { ...state.link, ...schedule, lease: null },
  };
}
