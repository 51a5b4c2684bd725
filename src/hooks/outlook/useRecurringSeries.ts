import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { getDismissedIds } from '../../../domain/outlook/dismissals';
import { useDismissalsQuery } from '../../store/queries/dismissals';
import { useSeriesQuery } from '../../store/queries/series';
import { deriveLoadable } from '../../utils/loadable';
import { usePortfolio } from '../accounts/usePortfolio';
import { useToday } from '../useToday';
import { useOutlookHistory } from './useOutlookHistory';

/** The series that is due soonest comes first. */
export function useRecurringSeries() {
  const history = useOutlookHistory();
  const detected = useSeriesQuery(history.data, useToday());
  const dismissals = useDismissalsQuery();
  const portfolio = usePortfolio();
  const accounts = portfolio.data?.accountsById;

  const recurring = useMemo(() => {
    if (!detected.data || !dismissals.data || !accounts) {
      return undefined;
    }
    const dismissedIds = getDismissedIds(dismissals.data, 'series');
    const seriesWithAccount = detected.data.filter(series =>
      accounts.has(series.accountId),
    );
    const [dismissed, active] = partition(
      sortBy(seriesWithAccount, series => series.expectedDates[0]),
      series => dismissedIds.has(series.id),
    );
    return { active, dismissed, accounts };
  }, [detected.data, dismissals.data, accounts]);

  return deriveLoadable(recurring, [history, detected, dismissals, portfolio]);
}
