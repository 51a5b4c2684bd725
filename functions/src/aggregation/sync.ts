import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import { processDocuments } from '../processDocuments';
import {
  applyFailure,
  applyReport,
  applySuccess,
  type LinkState,
} from './linkState';
import { createLinkStore } from './linkStore';
import type { ProviderAccount, ProviderError } from './provider';
import {
  fetchAccounts,
  requireProvider,
  toProviderError,
} from './providerClient';
import { notifyIfReconnectNeeded } from './reconnectNotice';
import { acquireLease, LeaseLostError, type SyncLease } from './syncLease';
import { scheduleRetry } from './syncSchedule';
import { type SyncTarget, syncAccount } from './transactions/syncAccount';

/** `refresh` runs even if not due. `link` reuses the balances just fetched. */
type SyncTrigger = 'link' | 'refresh' | 'schedule';

interface SyncOutcome {
  /** Null if this sync fetched no balances. */
  reportedAccounts: ProviderAccount[] | null;
  failure: ProviderError | null;
  /** False if some account's transactions need another attempt. */
  isComplete: boolean;
}

function listSyncTargets(
  { accounts, link }: LinkState,
  reportedAccounts: ProviderAccount[],
): SyncTarget[] {
  return reportedAccounts.flatMap(({ providerAccountId }) =>
    accounts
      .filter(
        account => link.providerAccountIds[account.id] === providerAccountId,
      )
      .map(account => ({ account, providerAccountId })),
  );
}

async function runSync(
  context: ServerContext,
  lease: SyncLease,
  trigger: SyncTrigger,
): Promise<SyncOutcome> {
  const { state } = lease;
  const outcome: SyncOutcome = {
    reportedAccounts: null,
    failure: null,
    isComplete: true,
  };
  if (trigger !== 'link') {
    try {
      outcome.reportedAccounts = await fetchAccounts(
        requireProvider(context),
        state.link.accessToken,
      );
    } catch (error) {
      return { ...outcome, failure: toProviderError(error) };
    }
  }
  const report = outcome.reportedAccounts ?? state.link.reportedAccounts;
  for (const target of listSyncTargets(state, report)) {
    try {
      const { isComplete } = await syncAccount(context, lease, target);
      outcome.isComplete &&= isComplete;
    } catch (error) {
      if (error instanceof LeaseLostError) {
        break;
      }
      outcome.failure = toProviderError(
        error,
        `Sync of accountId "${target.account.id}"`,
      );
      // Every other failure applies to the whole connection.
      if (outcome.failure.code !== 'outage') {
        break;
      }
    }
  }
  return outcome;
}

function applyOutcome(
  state: LinkState,
  { reportedAccounts, failure, isComplete }: SyncOutcome,
  now: number,
): LinkState {
  const reportedState = reportedAccounts
    ? applyReport(state, reportedAccounts, now)
    : state;
  if (failure) {
    return applyFailure(reportedState, failure, now);
  }
  const nextState = applySuccess(reportedState, now);
  if (state.link.isSyncRequested) {
    return { ...nextState, link: { ...nextState.link, nextSyncAt: now } };
  }
  const retry = isComplete ? {} : scheduleRetry(state.link, null, now);
  return { ...nextState, link: { ...nextState.link, ...retry } };
}

/** Updates one link's balances and transactions. A failure is recorded on it. */
export async function syncInstitution(
  context: ServerContext,
  institutionId: string,
  trigger: SyncTrigger,
): Promise<void> {
  const { firestore, clock } = context;
  const lease = await acquireLease(context, institutionId, {
    isForced: trigger === 'refresh',
  });
  if (!lease) {
    return;
  }
  const outcome = await runSync(context, lease, trigger);
  const now = await clock.getEpochMs();
  await firestore.runTransaction(async transaction => {
    const store = createLinkStore(firestore, transaction);
    const state = await store.findState(institutionId);
    // A removal, a reconnect or a later sync may have ended the lease.
    if (state?.link.lease?.id === lease.id) {
      const nextState = applyOutcome(state, outcome, now);
      store.saveState(
        notifyIfReconnectNeeded(firestore, transaction, nextState, {
          leaseId: lease.id,
          now,
        }),
      );
    }
  });
}

export const refreshInstitutions: CallableHandler<
  'refreshInstitutions'
> = async (context, _request, { userId }) => {
  const { docs } = await getCollections(context.firestore)
    .providerLinks.where('userId', '==', userId)
    .select()
    .get();
  if (docs.length > 0) {
    requireProvider(context);
  }
  await processDocuments(docs, ({ id }) =>
    syncInstitution(context, id, 'refresh'),
  );
  return {};
};
