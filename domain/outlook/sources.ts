import { addMonths, type CalendarDate, getMonth } from '../calendar';
import type { Digest, HistoryRow } from '../history/digest';
import { type AccountIndex, listCountedRows } from '../history/rows';
import type { Movement } from '../movements/movement';
import type { Order } from '../movements/order';
import type { Payee } from '../payees';
import type { RecurringSeries } from './series';

interface OutlookInputs {
  today: CalendarDate;
  accounts: AccountIndex;
  payees: readonly Payee[];
  /** Scheduled movements, and possibly an order that is still under review. */
  orders: readonly (Movement | Order)[];
  series: readonly RecurringSeries[];
}

export interface OutlookSources extends OutlookInputs {
  pendingRows: readonly HistoryRow[];
  /** Recent pending rows and payments that belong to no series. */
  unmatchedRows: readonly HistoryRow[];
}

/** Adds the rows that a forecast needs from the current and previous months. */
export function buildOutlookSources(
  digests: readonly Digest[],
  inputs: OutlookInputs,
): OutlookSources {
  const previousMonth = addMonths(getMonth(inputs.today), -1);
  const recentRows = listCountedRows(
    digests.filter(digest => digest.month >= previousMonth),
  );
  const matchedIds = new Set(
    inputs.series.flatMap(({ rows }) => rows.map(row => row.id)),
  );
  return {
    ...inputs,
    pendingRows: recentRows.filter(row => row.status === 'pending'),
    unmatchedRows: recentRows.filter(
      row =>
        (row.status === 'pending' || row.kind === 'payment') &&
        !matchedIds.has(row.id),
    ),
  };
}
