import type { Account } from '../../../domain/accounts';
import type { CalendarDate } from '../../../domain/calendar';
import { isFundingAccount } from '../../../domain/movements/orderRules';
import type { Payee } from '../../../domain/payees';
import { useBankDayQuery } from '../../store/queries/bankDay';
import { usePayeesQuery } from '../../store/queries/payees';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';
import { usePortfolio } from '../accounts/usePortfolio';

/** What the customer can choose from when moving money. */
export interface RequestOptions {
  today: CalendarDate;
  ownAccounts: Account[];
  fundingAccounts: Account[];
  /** Empty unless `needsPayees` is true. */
  payees: Payee[];
}

export function useRequestOptions(
  needsPayees: boolean,
): Loadable<RequestOptions> {
  const bankDay = useBankDayQuery();
  const portfolio = usePortfolio();
  const payeesQuery = usePayeesQuery({ isEnabled: needsPayees });
  const payees = needsPayees ? payeesQuery.data : [];
  const options = bankDay.data &&
    portfolio.data &&
    payees && {
      today: bankDay.data,
      ownAccounts: portfolio.data.accounts.filter(
        account => account.source === 'own',
      ),
      fundingAccounts: portfolio.data.accounts.filter(isFundingAccount),
      payees,
    };
  return deriveLoadable(
    options,
    needsPayees ? [bankDay, portfolio, payeesQuery] : [bankDay, portfolio],
  );
}
