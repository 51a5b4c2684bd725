import { isTransientFailure } from '../../../domain/institutions';
import { applyReport, type LinkState } from './linkState';
import type { LinkStore } from './linkStore';
import { includesAllAccounts, matchAccounts } from './matchAccounts';
import type { ProviderAccount, ProviderConnection } from './provider';
import type { LinkSession } from './records';
import { scheduleRegularSync } from './syncSchedule';

/** A connection that the customer has just signed in to, with its accounts. */
export interface ConnectionReport extends ProviderConnection {
  accounts: ProviderAccount[];
  fetchedAt: number;
}

/** True if `accounts` come from the login that `state` already links. */
function isSameLogin(
  { institution, link }: LinkState,
  accounts: ProviderAccount[],
): boolean {
  // A link that cannot sync may still list an account that has since closed.
  const needsLogin =
    institution.syncFailure !== null &&
    !isTransientFailure(institution.syncFailure);
  return (
    includesAllAccounts(accounts, link.reportedAccounts) ||
    (needsLogin && includesAllAccounts(link.reportedAccounts, accounts))
  );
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
      aliases: {},
      reportedAccounts: [],
      lease: null,
      ...scheduleRegularSync(report.fetchedAt),
    },
    accounts: [],
  };
}

/** Returns the institution that `report` belongs to, or an unsaved new one. */
export async function resolveInstitution(
  store: LinkStore,
  session: LinkSession,
  report: ConnectionReport,
): Promise<LinkState> {
  const { userId, target } = session;
  if (target.mode === 'reconnect') {
    return store.getOwnedState(userId, target.institutionId);
  }
  const { providerInstitutionId } = report.institution;
  const states = await store.listStates({ userId, providerInstitutionId });
  return (
    states.find(state => isSameLogin(state, report.accounts)) ??
    createState(session, report)
  );
}

/** Moves the institution to the connection; its accounts keep their ids. */
export function applyConnection(
  { institution, link, accounts }: LinkState,
  report: ConnectionReport,
): LinkState {
  const { aliases, isAmbiguous } = matchAccounts(
    accounts,
    report.accounts,
    link.aliases,
  );
  const needsAccountSelection =
    institution.needsAccountSelection || isAmbiguous;
  return applyReport(
    {
      institution: { ...institution, needsAccountSelection },
      link: { ...link, accessToken: report.accessToken, aliases },
      accounts,
    },
    report.accounts,
    report.fetchedAt,
  );
}
