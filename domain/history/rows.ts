import type { Account } from '../accounts';
import type { CalendarDate } from '../calendar';
import { type MinorUnits, toMinorUnits } from '../money';
import type { Digest, HistoryRow } from './digest';
import { getDigestRows } from './digestCache';

export type AccountIndex = ReadonlyMap<string, Account>;

export function sortDigestsNewestFirst(digests: readonly Digest[]): Digest[] {
  return [...digests].sort((first, second) => {
    if (first.month === second.month) {
      return second.partIndex - first.partIndex;
    }
    return first.month < second.month ? 1 : -1;
  });
}

/** A stable bucket sort: a history has far fewer dates than rows. */
export function sortRowsNewestFirst(rows: readonly HistoryRow[]): HistoryRow[] {
  const rowsByDate = new Map<CalendarDate, HistoryRow[]>();
  for (const row of rows) {
    const bucket = rowsByDate.get(row.date);
    if (bucket) {
      bucket.push(row);
    } else {
      rowsByDate.set(row.date, [row]);
    }
  }
  return [...rowsByDate.keys()]
    .sort()
    .reverse()
    .flatMap(date => rowsByDate.get(date) ?? []);
}

/** Returns the latest version of `row`, whose date may change on posting. */
export function findCurrentRow(
  digests: readonly Digest[],
  { id, accountId }: HistoryRow,
): HistoryRow | undefined {
  for (const digest of digests.filter(
    candidate => candidate.accountId === accountId,
  )) {
    const match = getDigestRows(digest).find(row => row.id === id);
    if (match) {
      return match;
    }
  }
  return undefined;
}

export function sumRowsByCurrency(
  rows: readonly HistoryRow[],
  accounts: AccountIndex,
): Map<string, MinorUnits> {
  const totals = new Map<string, MinorUnits>();
  for (const row of rows) {
    const currency = accounts.get(row.accountId)?.currency;
    if (currency && row.status !== 'removed') {
      totals.set(
        currency,
        toMinorUnits((totals.get(currency) ?? 0) + row.amount),
      );
    }
  }
  return totals;
}

/** Leaves out tombstones. */
export function listCountedRows(digests: readonly Digest[]): HistoryRow[] {
  return digests.flatMap(digest =>
    getDigestRows(digest).filter(row => row.status !== 'removed'),
  );
}

export function hasCountedRows(digest: Digest): boolean {
  return getDigestRows(digest).some(row => row.status !== 'removed');
}
