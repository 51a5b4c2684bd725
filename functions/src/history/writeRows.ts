import type { Firestore, Transaction } from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { getMonth } from '../../../domain/calendar';
import type { HistoryRow } from '../../../domain/history/digest';
import { getBankDate } from '../clock';
import { getCollections } from '../collections';
import { type AccountMonth, type StoredRow } from './digestParts';
import { createDigestStore, type StoredMonth } from './digestStore';

export interface RowWrite {
  userId: string;
  row: StoredRow;
  /** The stored version of `row`; null if it is new. */
  previous: StoredRow | null;
}

/** A row's effect on one month. A row that moves affects two. */
interface MonthChange {
  accountMonth: AccountMonth;
  row: StoredRow;
}

function listMonthChanges({ userId, row, previous }: RowWrite): MonthChange[] {
  const months = new Set(
    [row, previous ?? row].map(({ date }) => getMonth(date)),
  );
  return [...months].map(month => ({
    accountMonth: { userId, accountId: row.accountId, month },
    row,
  }));
}

function getMonthKey({ accountMonth }: MonthChange | StoredMonth): string {
  return `${accountMonth.accountId}/${accountMonth.month}`;
}

function applyMonthChanges(
  stored: StoredMonth,
  changes: readonly MonthChange[],
): StoredRow[] {
  // A Map keeps the position of a replaced row and appends a new one.
  const rowsById = new Map(stored.rows.map(row => [row.id, row]));
  for (const { row } of changes) {
    if (rowsById.get(row.id)?.date !== row.date) {
      rowsById.delete(row.id);
    }
    if (getMonth(row.date) === stored.accountMonth.month) {
      rowsById.set(row.id, row);
    }
  }
  return [...rowsById.values()];
}

function toHistoryRow(row: StoredRow): HistoryRow {
  const { id, accountId, date, description, amount, status, kind } = row;
  return { id, accountId, date, description, amount, status, kind };
}

function writeTransactionDocuments(
  firestore: Firestore,
  transaction: Transaction,
  writes: readonly RowWrite[],
  writtenAt: number,
): void {
  const { transactions } = getCollections(firestore);
  const today = getBankDate(writtenAt);
  for (const { userId, row, previous } of writes) {
    const reference = transactions.doc(row.id);
    const fields = toHistoryRow(row);
    const postedOn = row.status === 'posted' ? today : null;
    if (previous === null) {
      transaction.create(reference, {
        ...fields,
        userId,
        postedOn,
        createdAt: writtenAt,
      });
    } else if (previous.status !== row.status) {
      transaction.update(reference, { ...fields, postedOn });
    } else if (!isEqual(toHistoryRow(previous), fields)) {
      transaction.update(reference, fields);
    }
  }
}

/**
 * The only code that writes transactions. It updates their digests in the same
 * Firestore `transaction`, so the two cannot diverge. It reads and then writes:
 * call it once, after the caller's reads and before the caller's writes.
 */
export async function writeRows(
  firestore: Firestore,
  transaction: Transaction,
  writes: readonly RowWrite[],
  writtenAt: number,
): Promise<void> {
  const store = createDigestStore(firestore, transaction, {
    hasAliases: writes.some(({ row }) => row.alias !== null),
  });
  const changes = writes.flatMap(listMonthChanges);
  const changesByMonth = groupBy(changes, getMonthKey);
  const storedMonths = await store.readMonths(
    uniqBy(changes, getMonthKey).map(change => change.accountMonth),
  );
  for (const stored of storedMonths) {
    const monthChanges = changesByMonth[getMonthKey(stored)] ?? [];
    store.saveMonth(stored, applyMonthChanges(stored, monthChanges));
  }
  writeTransactionDocuments(firestore, transaction, writes, writtenAt);
}
