import type { Firestore } from 'firebase-admin/firestore';
import type { Account } from '../../../../domain/accounts';
import { addDays, getMonth } from '../../../../domain/calendar';
import { getCollections } from '../../collections';
import {
  decodeAliases,
  decodePart,
  type DigestAliases,
  type StoredRow,
} from '../../history/digestParts';
import { MAX_POSTING_DELAY_DAYS, MIN_POSTING_DELAY_DAYS } from './successors';
import type { Update } from './update';

function filterAffectedParts(
  parts: DigestAliases[],
  { rows, removedAliases, requestedRange }: Update,
): DigestAliases[] {
  const earlySuccessors = parts.flatMap(part =>
    Object.values(part.earlySuccessorsById ?? {}).flat(),
  );
  const namedAliases = new Set([
    ...removedAliases,
    ...rows.flatMap(row => [row.alias, row.replacedAlias]),
    ...earlySuccessors.map(({ alias }) => alias),
  ]);
  // These months can hold a row that a reported row equals or succeeds.
  const nearbyMonths = new Set(
    rows
      .flatMap(({ date }) => [
        addDays(date, -MIN_POSTING_DELAY_DAYS),
        addDays(date, -MAX_POSTING_DELAY_DAYS),
      ])
      .map(getMonth),
  );
  const isInRequestedRange = (month: string) =>
    requestedRange !== null &&
    month >= getMonth(requestedRange.startDate) &&
    month <= getMonth(requestedRange.endDate);

  return parts.filter(
    ({ month, aliases }) =>
      nearbyMonths.has(month) ||
      isInRequestedRange(month) ||
      decodeAliases(aliases).some(alias => namedAliases.has(alias)),
  );
}

/**
 * Returns the stored rows that `update` can affect, from the alias index and
 * the digests. The caller must hold the lease, so that neither changes.
 */
export async function readAffectedRows(
  firestore: Firestore,
  account: Account,
  update: Update,
  { isNewConnection }: { isNewConnection: boolean },
): Promise<StoredRow[]> {
  const { rows, removedAliases, requestedRange } = update;
  if (rows.length === 0 && removedAliases.size === 0 && !requestedRange) {
    return [];
  }
  const { digests, digestAliases } = getCollections(firestore);
  const { docs } = await digestAliases
    .where('accountId', '==', account.id)
    .get();
  const allParts = docs.map(document => document.data());
  // A new connection confirms or retires every alias.
  const parts = isNewConnection
    ? allParts
    : filterAffectedParts(allParts, update);
  if (parts.length === 0) {
    return [];
  }
  const snapshots = await firestore.runTransaction(
    transaction =>
      transaction.getAll(...parts.map(({ id }) => digests.doc(id))),
    { readOnly: true },
  );
  return parts.flatMap((part, index) => {
    const digest = snapshots[index]?.data();
    return digest ? decodePart({ ...part, digest }) : [];
  });
}
