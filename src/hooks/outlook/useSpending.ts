import { useMemo } from 'react';
import { addMonths, getMonth } from '../../../domain/calendar';
import {
  listCountedRows,
  sortRowsNewestFirst,
} from '../../../domain/history/rows';
import { getDismissedIds } from '../../../domain/outlook/dismissals';
import { findPairings } from '../../../domain/outlook/pairing';
import { summarizeMonths } from '../../../domain/outlook/spending';
import { useDismissalsQuery } from '../../store/queries/dismissals';
import { deriveLoadable } from '../../utils/loadable';
import { usePortfolio } from '../accounts/usePortfolio';
import { useToday } from '../useToday';
import { useOutlookHistory } from './useOutlookHistory';

const MONTH_COUNT = 12;

export type Spending = NonNullable<ReturnType<typeof useSpending>['data']>;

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
    const oldestMonth = history.data.at(-1)?.month ?? currentMonth;
    // The oldest month of a partial history may lack some accounts.
    const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
      addMonths(currentMonth, -index),
    ).filter(month =>
      history.isPartial ? month > oldestMonth : month >= oldestMonth,
    );
    // One more month, since a transfer can leave in one and arrive in the next.
    const firstMonth = addMonths(currentMonth, -MONTH_COUNT);
    const rows = sortRowsNewestFirst(
      listCountedRows(
        history.data.filter(digest => digest.month >= firstMonth),
      ),
    );
    const allPairings = findPairings(rows, accounts);
    const undoneIds = getDismissedIds(dismissals.data, 'pairing');
    const pairings = allPairings.filter(
      pairing => !undoneIds.has(pairing.outgoing.id),
    );
    return {
      flows: summarizeMonths(rows, { months, currency, accounts, pairings }),
      pairings: allPairings.filter(
        pairing =>
          accounts.get(pairing.outgoing.accountId)?.currency === currency,
      ),
    };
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
