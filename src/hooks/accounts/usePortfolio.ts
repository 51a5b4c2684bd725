import { useMemo } from 'react';
import { buildPortfolio, type Portfolio } from '../../../domain/portfolio';
import { useAccountsQuery } from '../../store/queries/accounts';
import { useInstitutionsQuery } from '../../store/queries/institutions';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';

export function usePortfolio(): Loadable<Portfolio> {
  const institutions = useInstitutionsQuery();
  const accounts = useAccountsQuery();
  const portfolio = useMemo(
    () =>
      institutions.data &&
      accounts.data &&
      buildPortfolio(institutions.data, accounts.data),
    [institutions.data, accounts.data],
  );
  return deriveLoadable(portfolio, [institutions, accounts]);
}

/** When the server last confirmed the balances on screen. */
export function useBalancesSyncedAt(): number | undefined {
  return useAccountsQuery().syncedAt;
}
