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

function isIncoming(series: RecurringSeries): boolean {
  return series.usualAmount > 0;
}

/** Two series are one transfer if most rows of the shorter pair with the other. */
function findSeriesPairs(allSeries: RecurringSeries[], accounts: AccountIndex) {
  const pairings = findPairings(
    allSeries.flatMap(series => series.rows),
    accounts,
  );
  const [incomingSeries, outgoingSeries] = partition(allSeries, isIncoming);
  return incomingSeries.flatMap(incoming => {
    const outgoingRows = new Set(
      pairings
        .filter(pairing => incoming.rows.includes(pairing.incoming))
        .map(pairing => pairing.outgoing),
    );
    return outgoingSeries
      .filter(({ rows }) => {
        const pairedCount = rows.filter(row => outgoingRows.has(row)).length;
        return pairedCount > Math.min(rows.length, incoming.rows.length) / 2;
      })
      .map(outgoing => ({ outgoing, incoming }));
  });
}

function isDebtPayment(
  series: RecurringSeries,
  accounts: AccountIndex,
): boolean {
  const account = accounts.get(series.accountId);
  return isIncoming(series) && account !== undefined && isDebtAccount(account);
}

/**
 * Separates transfers and card payments, as they are neither bills nor income.
 * A transfer is listed once: by its outgoing series, unless that is dismissed.
 */
export function groupSeries(
  { active, dismissed }: PartitionedSeries,
  accounts: AccountIndex,
) {
  const pairs = findSeriesPairs([...active, ...dismissed], accounts);
  const isDuplicate = (series: RecurringSeries) =>
    pairs.some(
      pair => pair.incoming === series && active.includes(pair.outgoing),
    );
  const isTransfer = (series: RecurringSeries) =>
    pairs.some(pair => pair.incoming === series || pair.outgoing === series) ||
    isDebtPayment(series, accounts);

  const listedSeries = active.filter(series => !isDuplicate(series));
  const [transfers, others] = partition(listedSeries, isTransfer);
  const [income, bills] = partition(others, isIncoming);
  return { bills, income, transfers, dismissed };
}
