import { isTransientFailure } from '../../../domain/institutions';
import { applyReport, applySuccess, type LinkState } from './linkState';
import type { LinkStore } from './linkStore';
import { includesAllAccounts, matchAccounts } from './matchAccounts';
import type { ProviderAccount, ProviderConnection } from './provider';
import type { LinkSession } from './records';
import { scheduleImmediateSync, scheduleRegularSync } from './syncSchedule';

/** A connection that the customer has just signed in to, with its accounts. */
export interface ConnectionReport extends ProviderConnection {
  accounts: ProviderAccount[];
  fetchedAt: number;
}

/** Accounts open and close, so either list may be the longer one. */
function isSameLogin(
  { link }: LinkState,
  { accounts }: ConnectionReport,
): boolean {
  return (
    includesAllAccounts(accounts, link.reportedAccounts) ||
    includesAllAccounts(link.reportedAccounts, accounts)
  );
}

/** A working connection that sees more accounts is better than the new one. */
function isCurrentConnectionBetter(
  { institution, link }: LinkState,
  { accounts }: ConnectionReport,
): boolean {
  const { syncFailure } = institution;
  const canSync = syncFailure === null || isTransientFailure(syncFailure);
  return canSync && link.reportedAccounts.length > accounts.length;
}

function createState(
  { id, userId }: LinkSession,
  report: ConnectionReport,
): LinkState {
  return {
    institution: {
      id,
      userId,
      name: report.institution.name,
      source: 'external',
      providerInstitutionId: report.institution.providerInstitutionId,
      linkStatus: 'active',
      syncFailure: null,
      needsAccountSelection: true,
      lastSyncAt: report.fetchedAt,
      createdAt: report.fetchedAt,
    },
    link: {
      id,
      userId,
      accessToken: report.accessToken,
      connectionId: report.connectionId,
      providerAccountIds: {},
      checkpoints: {},
      isSyncRequested: false,
      hasReconnectNotice: false,
      reportedAccounts: [],
      lease: null,
      ...scheduleRegularSync(report.fetchedAt),
    },
    accounts: [],
  };
}

/** Moves the institution to the connection; its accounts keep their ids. */
function applyConnection(
  { institution, link, accounts }: LinkState,
  report: ConnectionReport,
): LinkState {
  const { providerAccountIds, isAmbiguous } = matchAccounts(
    accounts,
    report.accounts,
    link.providerAccountIds,
  );
  const needsAccountSelection =
    institution.needsAccountSelection || isAmbiguous;
  const { accessToken, connectionId, fetchedAt } = report;
  const reportedState = applyReport(
    {
      institution: { ...institution, needsAccountSelection },
      // Signing in again may invalidate cursors and transaction ids.
      link: {
        ...link,
        accessToken,
        connectionId,
        providerAccountIds,
        checkpoints: {},
      },
      accounts,
    },
    report.accounts,
    fetchedAt,
  );
  const state = applySuccess(reportedState, fetchedAt);
  return {
    ...state,
    link: { ...state.link, ...scheduleImmediateSync(fetchedAt) },
  };
}

/** Returns the state to save, and any token that the link makes redundant. */
export async function connectInstitution(
  store: LinkStore,
  session: LinkSession,
  report: ConnectionReport,
): Promise<{ state: LinkState; redundantAccessToken: string | null }> {
  const { userId, target } = session;
  if (target.mode === 'reconnect') {
    const state = await store.getOwnedState(userId, target.institutionId);
    const { accessToken, connectionId } = state.link;
    return {
      state: applyConnection(state, report),
      redundantAccessToken:
        connectionId === report.connectionId ? null : accessToken,
    };
  }

  const { providerInstitutionId } = report.institution;
  const states = await store.listStates({ userId, providerInstitutionId });
  const existingState = states.find(state => isSameLogin(state, report));
  if (!existingState) {
    return {
      state: applyConnection(createState(session, report), report),
      redundantAccessToken: null,
    };
  }
  if (isCurrentConnectionBetter(existingState, report)) {
    return { state: existingState, redundantAccessToken: report.accessToken };
  }
  return {
    state: applyConnection(existingState, report),
    redundantAccessToken: existingState.link.accessToken,
  };
}
