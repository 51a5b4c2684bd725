import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import type { LinkState } from './linkState';
import { createLinkStore } from './linkStore';
import { PROVIDER_TIMEOUT_MS } from './providerClient';
import type { ProviderLink } from './records';

export const LEASE_DURATION_MS = 4 * PROVIDER_TIMEOUT_MS;

/** A removal, a reconnect or a later sync has ended the lease. */
export class LeaseLostError extends Error {}

/** Returns the fields of the link to update in the same transaction. */
type LeasedTask = (
  transaction: Transaction,
  link: ProviderLink,
) => Promise<Partial<ProviderLink>>;

/** The exclusive right to sync one link. */
export interface SyncLease {
  id: string;
  /** As of the start of the lease. */
  state: LinkState;
  /** Runs `task` and renews the lease, or rejects with `LeaseLostError`. */
  runTransaction(task: LeasedTask): Promise<void>;
  renewIfExpiring(): Promise<void>;
}

function canStartSync(
  link: ProviderLink,
  now: number,
  isForced: boolean,
): boolean {
  const isLeased = link.lease !== null && link.lease.expiresAt > now;
  const isThrottled = link.throttleEndsAt !== null && link.throttleEndsAt > now;
  const isDue = link.nextSyncAt !== null && link.nextSyncAt <= now;
  return !isLeased && !isThrottled && (isDue || isForced);
}

/** The link is due when the lease expires, so the job retries a crashed sync. */
function getLeaseFields(id: string, now: number) {
  const expiresAt = now + LEASE_DURATION_MS;
  return { lease: { id, expiresAt }, nextSyncAt: expiresAt };
}

function createLease(
  { firestore, clock }: ServerContext,
  state: LinkState,
  acquiredAt: number,
): SyncLease {
  const id = randomUUID();
  const linkRef = getCollections(firestore).providerLinks.doc(state.link.id);
  let renewedAt = acquiredAt;

  async function runTransaction(task: LeasedTask): Promise<void> {
    const now = await clock.getEpochMs();
    await firestore.runTransaction(async transaction => {
      const link = (await transaction.get(linkRef)).data();
      if (link?.lease?.id !== id) {
        throw new LeaseLostError(`Lease ${id} of ${linkRef.path} has ended`);
      }
      const changes = await task(transaction, link);
      transaction.set(linkRef, {
        ...link,
        ...changes,
        ...getLeaseFields(id, now),
      });
    });
    renewedAt = now;
  }

  async function renewIfExpiring(): Promise<void> {
    if ((await clock.getEpochMs()) - renewedAt >= LEASE_DURATION_MS / 2) {
      await runTransaction(async () => ({}));
    }
  }

  return { id, state, runTransaction, renewIfExpiring };
}

/**
 * Returns null if the link cannot sync now. `isForced` skips the schedule and
 * the backoff, but not a retry-after.
 */
export async function acquireLease(
  context: ServerContext,
  institutionId: string,
  { isForced }: { isForced: boolean },
): Promise<SyncLease | null> {
  const { firestore, clock } = context;
  const { providerLinks } = getCollections(firestore);
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const state = await createLinkStore(firestore, transaction).findState(
      institutionId,
    );
    if (!state || !canStartSync(state.link, now, isForced)) {
      return null;
    }
    const lease = createLease(context, state, now);
    transaction.update(providerLinks.doc(institutionId), {
      ...getLeaseFields(lease.id, now),
      isSyncRequested: false,
    });
    return lease;
  });
}
