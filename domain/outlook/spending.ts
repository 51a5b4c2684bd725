import groupBy from 'lodash/groupBy';
import { addMonths, getMonth } from '../calendar';
import type { AnnotationIndex } from '../history/annotations';
import type { Digest, HistoryRow } from '../history/digest';
import {
  type AccountIndex,
  listCountedRows,
  sortRowsNewestFirst,
} from '../history/rows';
import { type MinorUnits, sumAmounts, toMinorUnits } from '../money';
import { type Dismissal, getDismissedIds } from './dismissals';
import { findPairings, type Pairing } from './pairing';

const MONTH_COUNT = 12;

export interface RowTotal {
  /** Zero or positive. */
  total: MinorUnits;
  rows: HistoryRow[];
}

export interface MonthlyFlow {
  month: string;
  moneyIn: RowTotal;
  moneyOut: RowTotal;
}

export interface Spending {
  /** Newest first. */
  flows: MonthlyFlow[];
  /** Includes dismissed pairings, so that the customer can restore them. */
  pairings: Pairing[];
}

interface SpendingOptions {
  /** True if older digests are not loaded. */
  isPartial: boolean;
  currentMonth: string;
  currency: string;
  accounts: AccountIndex;
  dismissals: readonly Dismissal[];
}

interface FlowOptions {
  months: readonly string[];
  currency: string;
  accounts: AccountIndex;
  pairings: readonly Pairing[];
}

function totalRows(rows: HistoryRow[]): RowTotal {
  return {
    rows,
    total: toMinorUnits(Math.abs(sumAmounts(rows.map(row => row.amount)))),
  };
}

/** Totals one currency's rows by month, without either side of `pairings`. */
export function summarizeMonths(
  rows: readonly HistoryRow[],
  { months, currency, accounts, pairings }: FlowOptions,
): MonthlyFlow[] {
  const pairedRows = new Set(
    pairings.flatMap(pairing => [pairing.outgoing, pairing.incoming]),
  );
  const countedRows = rows.filter(
    row =>
      accounts.get(row.accountId)?.currency === currency &&
      !pairedRows.has(row),
  );
  const rowsByMonth = groupBy(countedRows, row => getMonth(row.date));
  return months.map(month => {
    const monthRows = rowsByMonth[month] ?? [];
    return {
      month,
      moneyIn: totalRows(monthRows.filter(row => row.amount > 0)),
      moneyOut: totalRows(monthRows.filter(row => row.amount < 0)),
    };
  });
}

/** Summarizes the last twelve months of `digests`, which are newest first. */
export function summarizeSpending(
  digests: readonly Digest[],
  { isPartial, currentMonth, currency, accounts, dismissals }: SpendingOptions,
): Spending {
  const oldestMonth = digests.at(-1)?.month ?? currentMonth;
  // The oldest month of a partial history may lack some accounts.
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    addMonths(currentMonth, -index),
  ).filter(month => (isPartial ? month > oldestMonth : month >= oldestMonth));
  // One more month, since a transfer can leave in one and arrive in the next.
  const firstMonth = addMonths(currentMonth, -MONTH_COUNT);
  const rows = sortRowsNewestFirst(
    listCountedRows(digests.filter(digest => digest.month >= firstMonth)),
  );
  const allPairings = findPairings(rows, accounts);
  const dismissedIds = getDismissedIds(dismissals, 'pairing');
  const pairings = allPairings.filter(
    pairing => !dismissedIds.has(pairing.outgoing.id),
  );
  return {
    flows: summarizeMonths(rows, { months, currency, accounts, pairings }),
    pairings: allPairings.filter(
      pairing =>
        accounts.get(pairing.outgoing.accountId)?.currency === currency,
    ),
  };
}

/** Largest first. A row appears under each of its tags, or under null. */
export function summarizeTags(
  rows: readonly HistoryRow[],
  annotations: AnnotationIndex,
): (RowTotal & { tag: string | null })[] {
  const rowsByTag = new Map<string | null, HistoryRow[]>();
  for (const row of rows) {
    const tags = annotations.get(row.id)?.tags;
    for (const tag of tags?.length ? tags : [null]) {
      const tagRows = rowsByTag.get(tag) ?? [];
      tagRows.push(row);
      rowsByTag.set(tag, tagRows);
    }
  }
  return [...rowsByTag]
    .map(([tag, tagRows]) => ({ tag, ...totalRows(tagRows) }))
    .sort((first, second) => second.total - first.total);
}
