import type { LinkableAccount } from '../../../domain/callables/linking';
import { isTransientFailure } from '../../../domain/institutions';
import { MINUTE_MS } from '../../../domain/time';
import type { CallableHandler } from '../context';
import { getAccountSummary, type LinkState } from './linkState';
import { createLinkStore, type LinkStore, readOwnedState } from './linkStore';
import {
  filterByTypeAndMask,
  filterByTypeMaskAndName,
  findUnmatchedAccounts,
} from './matchAccounts';
import type { ProviderAccount } from './provider';
import { requireProvider, toRefusal } from './providerClient';
import { syncInstitution } from './sync';

// Avoids a second provider request straight after a link completes.
const MAX_REPORT_AGE_MS = MINUTE_MS;

/** Returns the reported accounts that none of the customer's logins links. */
export async function findLinkableAccounts(
  store: LinkStore,
  { institution, link, accounts }: LinkState,
): Promise<LinkableAccount[]> {
  const otherLoginAccounts = (await store.listStates(institution))
    .filter(state => state.institution.id !== institution.id)
    .flatMap(state => state.accounts);
  const unmatched = findUnmatchedAccounts(
    accounts,
    link.reportedAccounts,
    link.providerAccountIds,
  );
  const matchCandidates = [...unmatched.linked, ...otherLoginAccounts];

  // Without a mask, or among equal attributes, only the customer can tell.
  const isLinkedByOtherLogin = (account: ProviderAccount) =>
    account.mask !== null &&
    filterByTypeMaskAndName(otherLoginAccounts, account).length >=
      filterByTypeMaskAndName(unmatched.reported, account).length;

  return unmatched.reported
    .filter(account => !isLinkedByOtherLogin(account))
    .map(account => ({
      ...getAccountSummary(account),
      providerAccountId: account.providerAccountId,
      possibleMatchIds: filterByTypeAndMask(matchCandidates, account).map(
        ({ id }) => id,
      ),
    }));
}

export const listLinkableAccounts: CallableHandler<
  'listLinkableAccounts'
> = async (context, { institutionId }, { userId }) => {
  requireProvider(context);
  const { firestore, clock } = context;
  const { institution } = await readOwnedState(
    firestore,
    userId,
    institutionId,
  );
  const reportCutoffMs = (await clock.getEpochMs()) - MAX_REPORT_AGE_MS;
  if (institution.lastSyncAt <= reportCutoffMs) {
    await syncInstitution(context, institutionId, 'refresh');
  }
  return firestore.runTransaction(
    async transaction => {
      const store = createLinkStore(firestore, transaction);
      const state = await store.getOwnedState(userId, institutionId);
      const { syncFailure, lastSyncAt } = state.institution;
      const isReportStale = lastSyncAt <= reportCutoffMs;
      // A sync that failed only on transactions still updates the report.
      if (syncFailure && (isReportStale || !isTransientFailure(syncFailure))) {
        throw toRefusal(syncFailure);
      }
      return { accounts: await findLinkableAccounts(store, state) };
    },
    { readOnly: true },
  );
};
