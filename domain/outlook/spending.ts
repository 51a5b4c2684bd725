import groupBy from 'lodash/groupBy';
import { getMonth } from '../calendar';
import type { AnnotationIndex } from '../history/annotations';
import type { HistoryRow } from '../history/digest';
import type { AccountIndex } from '../history/rows';
import { type MinorUnits, sumAmounts, toMinorUnits } from '../money';
import type { Pairing } from './pairing';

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
