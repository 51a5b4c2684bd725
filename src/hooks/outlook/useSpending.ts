import { useMemo } from 'react';
import { getMonth } from '../../../domain/calendar';
import { summarizeSpending } from '../../../domain/outlook/spending';
import { useDismissalsQuery } from '../../store/queries/dismissals';
import { deriveLoadable } from '../../utils/loadable';
import { usePortfolio } from '../accounts/usePortfolio';
import { useToday } from '../useToday';
import { useOutlookHistory } from './useOutlookHistory';

export function useSpending(currency: string) {
  const currentMonth = getMonth(useToday());
  const history = useOutlookHistory();
  const dismissals = useDismissalsQuery();
  const portfolio = usePortfolio();
  const accounts = portfolio.data?.accountsById;

  const spending = useMemo(() => {
    if (!history.data || !dismissals.data || !accounts) {
      return undefined;
    }
    return summarizeSpending(history.data, {
      isPartial: history.isPartial,
      currentMonth,
      currency,
      accounts,
      dismissals: dismissals.data,
    });
  }, [
    history.data,
    history.isPartial,
    dismissals.data,
    accounts,
    currentMonth,
    currency,
  ]);

  return deriveLoadable(spending, [history, dismissals, portfolio]);
}
