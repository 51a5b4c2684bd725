import { useQueryClient } from '@tanstack/react-query';
import differenceBy from 'lodash/differenceBy';
import { useEffect, useRef } from 'react';
import { useAccountsQuery } from '../../store/queries/accounts';
import { refetchIncrementalQueries } from '../../store/queries/incrementalQuery';

/** Drops the documents that the server deleted before it deleted their account. */
export function useRefetchOnAccountRemoval(): void {
  const queryClient = useQueryClient();
  const accounts = useAccountsQuery().data;
  const previousAccounts = useRef(accounts);

  useEffect(() => {
    if (
      differenceBy(previousAccounts.current, accounts ?? [], 'id').length > 0
    ) {
      refetchIncrementalQueries(queryClient);
    }
    previousAccounts.current = accounts;
  }, [accounts, queryClient]);
}
