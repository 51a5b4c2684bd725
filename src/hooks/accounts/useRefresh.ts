import { useAccountsQuery } from '../../store/queries/accounts';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { showErrorToast } from '../../utils/toasts';

export interface Refresh {
  isRefreshing: boolean;
  startRefresh(): void;
}

/** Asks the server to sync every linked institution. */
export function useRefresh(): Refresh {
  const accounts = useAccountsQuery();
  const mutation = useCallableMutation('refreshInstitutions');
  return {
    isRefreshing: mutation.isPending,
    startRefresh: () =>
      mutation.mutate(
        {},
        { onSuccess: accounts.refetch, onError: showErrorToast },
      ),
  };
}
