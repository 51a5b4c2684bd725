import type { Firestore } from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import { MAX_SIGN_IN_ATTEMPTS } from '../../../domain/session';
import { DAY_MS, HOUR_MS } from '../../../domain/time';
import { getCollections } from '../collections';
import type { ServerContext } from '../context';
import { deleteDocuments } from '../deleteDocuments';
import { computeSha256 } from '../sha256';

const LOCK_DURATION_MS = bankConfig.signInLockHours * HOUR_MS;
const RETENTION_MS = LOCK_DURATION_MS + 30 * DAY_MS;

/** Kept per username, not per user, so an unknown username locks too. */
export interface SignInAttempts {
  id: string;
  failedAttempts: number;
  lockedUntil: number | null;
  lastAttemptAt: number;
}

export function getAttemptsReference(firestore: Firestore, username: string) {
  return getCollections(firestore).signInAttempts.doc(computeSha256(username));
}

/**
 * Records an attempt as failed before its password is checked, so parallel
 * guesses share one limit. A correct password then deletes the record.
 */
export async function reserveAttempt(
  { firestore, clock }: ServerContext,
  username: string,
): Promise<'allowed' | 'lastAllowed' | 'locked'> {
  const reference = getAttemptsReference(firestore, username);
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const previous = (await transaction.get(reference)).data();
    if (previous?.lockedUntil && now < previous.lockedUntil) {
      return 'locked';
    }
    // An expired lock restarts the count.
    const failedAttempts =
      previous?.lockedUntil === null ? previous.failedAttempts + 1 : 1;
    const isLast = failedAttempts >= MAX_SIGN_IN_ATTEMPTS;
    transaction.set(reference, {
      id: reference.id,
      failedAttempts,
      lockedUntil: isLast ? now + LOCK_DURATION_MS : null,
      lastAttemptAt: now,
    });
    return isLast ? 'lastAllowed' : 'allowed';
  });
}

/** Without this job, records of unknown usernames would accumulate forever. */
export async function deleteStaleSignInAttempts({
  firestore,
  clock,
}: ServerContext): Promise<void> {
  const cutoff = (await clock.getEpochMs()) - RETENTION_MS;
  await deleteDocuments(
    getCollections(firestore).signInAttempts.where(
      'lastAttemptAt',
      '<',
      cutoff,
    ),
  );
}
