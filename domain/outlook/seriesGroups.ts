import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import type { AccountIndex } from '../history/rows';
import { isDebtAccount } from '../netTotal';
import { type Dismissal, getDismissedIds } from './dismissals';
import { findPairings } from './pairing';
import type { RecurringSeries } from './series';

interface PartitionedSeries {
  active: RecurringSeries[];
  dismissed: RecurringSeries[];
}

/** Omits the series of removed accounts. The one due soonest comes first. */
export function partitionSeries(
  allSeries: readonly RecurringSeries[],
  dismissals: readonly Dismissal[],
  accounts: AccountIndex,
): PartitionedSeries {
  const dismissedIds = getDismissedIds(dismissals, 'series');
  const seriesWithAccount = allSeries.filter(series =>
    accounts.has(series.accountId),
  );
  const [dismissed, active] = partition(
    sortBy(seriesWithAccount, series => series.expectedDates[0]),
    series => dismissedIds.has(series.id),
  );
  return { active, dismissed };
}

/** Separates transfers and card payments, as they are neither bills nor income. */
export function groupSeries(
  { active, dismissed }: PartitionedSeries,
  accounts: AccountIndex,
) {
  const pairings = findPairings(
    active.flatMap(series => series.rows),
    accounts,
  );
  const pairedRows = new Set(
    pairings.flatMap(pairing => [pairing.outgoing, pairing.incoming]),
  );
  const debtAccountIds = [...accounts.values()]
    .filter(isDebtAccount)
    .map(account => account.id);
  const isTransfer = ({ rows, accountId, usualAmount }: RecurringSeries) =>
    rows.filter(row => pairedRows.has(row)).length > rows.length / 2 ||
    (usualAmount > 0 && debtAccountIds.includes(accountId));
  const [transfers, others] = partition(active, isTransfer);
  const [income, bills] = partition(others, series => series.usualAmount > 0);
  return { bills, income, transfers, dismissed };
}
