import type { Firestore } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import { deleteDocuments } from '../deleteDocuments';
import { requireProvider, tryRevokeAccess } from './providerClient';
import type { ProviderLink } from './records';
import { INITIAL_BACKOFF_MS, scheduleRetry } from './syncSchedule';

/** Deletes children before parents, so that a retry finds what remains. */
async function deleteAccounts(
  firestore: Firestore,
  institutionId: string,
): Promise<void> {
  const { accounts, ...collections } = getCollections(firestore);
  // Once the transactions are deleted, the rules accept no annotation or photo.
  const childCollections = [
    collections.digests,
    collections.digestAliases,
    collections.transactions,
    collections.annotations,
    collections.photos,
    collections.alerts,
    collections.dismissals,
  ];
  const { docs } = await accounts
    .where('institutionId', '==', institutionId)
    .get();
  for (const account of docs) {
    for (const collection of childCollections) {
      await deleteDocuments(collection.where('accountId', '==', account.id));
    }
    await account.ref.delete();
  }
}

async function deleteInstitution(
  firestore: Firestore,
  institutionId: string,
): Promise<void> {
  await firestore
    .batch()
    .delete(getCollections(firestore).institutions.doc(institutionId))
    .delete(getCollections(firestore).providerLinks.doc(institutionId))
    .commit();
}

async function deferRevocation(
  { firestore, clock }: ServerContext,
  institutionId: string,
  retryAfterMs: number | null,
): Promise<void> {
  const linkRef = getCollections(firestore).providerLinks.doc(institutionId);
  const now = await clock.getEpochMs();
  await firestore.runTransaction(async transaction => {
    const link = (await transaction.get(linkRef)).data();
    if (link) {
      transaction.set(linkRef, {
        ...link,
        ...scheduleRetry(link, retryAfterMs, now),
      });
    }
  });
}

/**
 * Revokes a removed link and deletes its data. Only a failed revocation is
 * deferred, because the app keeps the media of any photo record that remains.
 */
export async function finishRemoval(
  context: ServerContext,
  { id, accessToken }: ProviderLink,
): Promise<void> {
  const failure = await tryRevokeAccess(requireProvider(context), accessToken);
  await deleteAccounts(context.firestore, id);
  if (failure) {
    await deferRevocation(context, id, failure.retryAfterMs);
  } else {
    await deleteInstitution(context.firestore, id);
  }
}

/** Returns the link, or undefined if the customer has no such institution. */
async function markRemoved(
  { firestore, clock }: ServerContext,
  userId: string,
  institutionId: string,
): Promise<ProviderLink | undefined> {
  const institutionRef =
    getCollections(firestore).institutions.doc(institutionId);
  const linkRef = getCollections(firestore).providerLinks.doc(institutionId);
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const institution = (await transaction.get(institutionRef)).data();
    if (institution?.userId !== userId) {
      return undefined;
    }
    if (institution.source === 'own') {
      throw new Refusal(
        'forbidden',
        'Only linked institutions can be removed.',
      );
    }
    const link = (await transaction.get(linkRef)).data();
    transaction.update(institutionRef, {
      linkStatus: 'removed',
      syncFailure: null,
      needsAccountSelection: false,
    });
    // The job finishes the removal if this invocation does not.
    transaction.update(linkRef, {
      lease: null,
      nextSyncAt: now + INITIAL_BACKOFF_MS,
    });
    return link;
  });
}

/** An unknown institution is not an error, so the request is repeatable. */
export const removeInstitution: CallableHandler<'removeInstitution'> = async (
  context,
  { institutionId },
  { userId },
) => {
  requireProvider(context);
  const link = await markRemoved(context, userId, institutionId);
  if (link) {
    await finishRemoval(context, link);
  }
  return {};
};
