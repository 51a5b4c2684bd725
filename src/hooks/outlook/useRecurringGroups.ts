import partition from 'lodash/partition';
import { useMemo } from 'react';
import { isDebtAccount } from '../../../domain/netTotal';
import { findPairings } from '../../../domain/outlook/pairing';
import type { RecurringSeries } from '../../../domain/outlook/series';
import { deriveLoadable } from '../../utils/loadable';
import { useRecurringSeries } from './useRecurringSeries';

/** Sets transfers and card payments apart, as they are neither bills nor income. */
export function useRecurringGroups() {
  const recurring = useRecurringSeries();
  const groups = useMemo(() => {
    if (!recurring.data) {
      return undefined;
    }
    const { active, dismissed, accounts } = recurring.data;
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
    return { bills, income, transfers, dismissed, accounts };
  }, [recurring.data]);
  return deriveLoadable(groups, [recurring]);
}
