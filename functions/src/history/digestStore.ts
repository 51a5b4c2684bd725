import type { Firestore, Transaction } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import { EMPTY_DIGEST_ROWS } from '../../../domain/history/digest';
import { getCollections } from '../collections';
import {
  type AccountMonth,
  decodePart,
  type DigestPart,
  encodeParts,
  getDigestId,
  MAX_PART_ROW_COUNT,
  type StoredRow,
} from './digestParts';

export interface StoredMonth {
  accountMonth: AccountMonth;
  parts: DigestPart[];
  /** Oldest first. */
  rows: StoredRow[];
}

/** Reads and writes whole months by document id; it runs no query. */
export function createDigestStore(
  firestore: Firestore,
  transaction: Transaction,
  { hasAliases }: { hasAliases: boolean },
) {
  const { digests, digestAliases } = getCollections(firestore);

  async function readParts(ids: string[]): Promise<(DigestPart | null)[]> {
    const [digestSnapshots, aliasSnapshots] = await Promise.all([
      transaction.getAll(...ids.map(id => digests.doc(id))),
      hasAliases
        ? transaction.getAll(...ids.map(id => digestAliases.doc(id)))
        : [],
    ]);
    return digestSnapshots.map((snapshot, index) => {
      const digest = snapshot.data();
      const {
        aliases = null,
        pendingTombstoneIds = [],
        earlySuccessorsById,
      } = aliasSnapshots[index]?.data() ?? {};
      return digest
        ? { digest, aliases, pendingTombstoneIds, earlySuccessorsById }
        : null;
    });
  }

  async function readMonths(
    accountMonths: readonly AccountMonth[],
  ): Promise<StoredMonth[]> {
    const months = accountMonths.map((accountMonth): StoredMonth => ({
      accountMonth,
      parts: [],
      rows: [],
    }));
    let remainingMonths = months;
    for (let partIndex = 0; remainingMonths.length > 0; partIndex++) {
      const parts = await readParts(
        remainingMonths.map(month =>
          getDigestId(month.accountMonth, partIndex),
        ),
      );
      for (const [index, month] of remainingMonths.entries()) {
        const part = parts[index];
        if (part) {
          month.parts.push(part);
          month.rows.push(...decodePart(part));
        }
      }
      // Only a full part can have a successor.
      remainingMonths = remainingMonths.filter(
        ({ rows }) => rows.length === (partIndex + 1) * MAX_PART_ROW_COUNT,
      );
    }
    return months;
  }

  /** Writes only the parts that differ from the stored ones. */
  function saveMonth(stored: StoredMonth, rows: readonly StoredRow[]): void {
    const { accountMonth } = stored;
    // Phones listen for later values, so this must be close to the commit time.
    const updatedAt = Date.now();
    const parts = encodeParts(accountMonth, rows, updatedAt);
    for (const { digest, aliases, ...indexFields } of parts) {
      const { id, partIndex } = digest;
      const storedPart = stored.parts[partIndex];
      const hasChangedRows = digest.rows !== storedPart?.digest.rows;
      const hasChangedIndex =
        aliases !== storedPart?.aliases ||
        !isEqual(
          indexFields.pendingTombstoneIds,
          storedPart.pendingTombstoneIds,
        ) ||
        !isEqual(
          indexFields.earlySuccessorsById,
          storedPart.earlySuccessorsById,
        );
      if (hasChangedRows) {
        transaction.set(digests.doc(id), digest);
      }
      if (aliases !== null && (hasChangedRows || hasChangedIndex)) {
        transaction.set(digestAliases.doc(id), {
          ...accountMonth,
          id,
          aliases,
          ...indexFields,
        });
      }
    }
    for (const { digest } of stored.parts.slice(parts.length)) {
      // Phones would not notice a deleted digest.
      transaction.update(digests.doc(digest.id), {
        rows: EMPTY_DIGEST_ROWS,
        updatedAt,
      });
      transaction.delete(digestAliases.doc(digest.id));
    }
  }

  return { readMonths, saveMonth };
}
