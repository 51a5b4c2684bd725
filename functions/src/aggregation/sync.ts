import { randomUUID } from 'node:crypto';
import type { CallableHandler, ServerContext } from '../context';
import { applyFailure, applyReport } from './linkState';
import { createLinkStore } from './linkStore';
import { processDocuments } from './processDocuments';
import { ProviderError } from './provider';
import {
  fetchAccounts,
  PROVIDER_TIMEOUT_MS,
  requireProvider,
  toProviderError,
} from './providerClient';
import { getProviderLinks, type ProviderLink } from './records';

export const LEASE_DURATION_MS = 4 * PROVIDER_TIMEOUT_MS;

/** A refresh skips the backoff; neither trigger skips a retry-after. */
type SyncTrigger = 'refresh' | 'schedule';

function canStartSync(
  link: ProviderLink,
  trigger: SyncTrigger,
  now: number,
): boolean {
  const isLeased = link.lease !== null && link.lease.expiresAt > now;
  const isThrottled = link.throttleEndsAt !== null && link.throttleEndsAt > now;
  const isDue = link.nextSyncAt !== null && link.nextSyncAt <= now;
  return !isLeased && !isThrottled && (isDue || trigger === 'refresh');
}

async function acquireLease(
  { firestore, clock }: ServerContext,
  institutionId: string,
  trigger: SyncTrigger,
) {
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const state = await createLinkStore(firestore, transaction).findState(
      institutionId,
    );
    if (!state || !canStartSync(state.link, trigger, now)) {
      return null;
    }
    const lease = { id: randomUUID(), expiresAt: now + LEASE_DURATION_MS };
    transaction.update(getProviderLinks(firestore).doc(institutionId), {
      lease,
    });
    return { leaseId: lease.id, accessToken: state.link.accessToken };
  });
}

/** Updates one link's balances. A provider failure is recorded, not thrown. */
export async function syncInstitution(
  context: ServerContext,
  institutionId: string,
  trigger: SyncTrigger,
): Promise<void> {
  const { firestore, clock } = context;
  const provider = requireProvider(context);
  const acquired = await acquireLease(context, institutionId, trigger);
  if (!acquired) {
    return;
  }
  const outcome = await fetchAccounts(provider, acquired.accessToken).catch(
    toProviderError,
  );
  const now = await clock.getEpochMs();
  await firestore.runTransaction(async transaction => {
    const store = createLinkStore(firestore, transaction);
    const state = await store.findState(institutionId);
    // A removal, a reconnect or a later sync may have ended the lease.
    if (state?.link.lease?.id !== acquired.leaseId) {
      return;
    }
    store.saveState(
      outcome instanceof ProviderError
        ? applyFailure(state, outcome, now)
        : applyReport(state, outcome, now),
    );
  });
}

export const refreshInstitutions: CallableHandler<
  'refreshInstitutions'
> = async (context, _request, { userId }) => {
  const { docs } = await getProviderLinks(context.firestore)
    .where('userId', '==', userId)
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
