import { useMemo } from 'react';
import { partitionSeries } from '../../../domain/outlook/seriesGroups';
import { useDismissalsQuery } from '../../store/queries/dismissals';
import { useSeriesQuery } from '../../store/queries/series';
import { deriveLoadable } from '../../utils/loadable';
import { usePortfolio } from '../accounts/usePortfolio';
import { useToday } from '../useToday';
import { useOutlookHistory } from './useOutlookHistory';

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
    return {
      ...partitionSeries(detected.data, dismissals.data, accounts),
      accounts,
    };
  }, [detected.data, dismissals.data, accounts]);

  return deriveLoadable(recurring, [history, detected, dismissals, portfolio]);
}
