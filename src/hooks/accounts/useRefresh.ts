import { useStoreDispatch } from '../../store';
import { useAccountsQuery } from '../../store/queries/accounts';
import { useCallableMutation } from '../../store/queries/callableMutation';
import { refreshConnection } from '../../store/thunks/connection';
import { runInBackground } from '../../utils/errors';
import { showErrorToast } from '../../utils/toasts';
import { useIsOnline } from '../useIsOnline';

export interface Refresh {
  isRefreshing: boolean;
  startRefresh(): void;
}

/** Syncs every linked institution. Offline, it only rechecks the connection. */
export function useRefresh(): Refresh {
  const dispatch = useStoreDispatch();
  const isOnline = useIsOnline();
  const accounts = useAccountsQuery();
  const mutation = useCallableMutation('refreshInstitutions');
  return {
    isRefreshing: mutation.isPending,
    startRefresh() {
      if (isOnline) {
        mutation.mutate(
          {},
          { onSuccess: accounts.refetch, onError: showErrorToast },
        );
      } else {
        runInBackground('refreshConnection', dispatch(refreshConnection()));
      }
    },
  };
}
