import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/ServicesContext';
import { getRefetchIntervalMs } from './expiry';

/** Today's date at the bank. It is fetched again when that day ends. */
export function useBankDayQuery() {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['bankDay'],
    queryFn: () => backend.call('getBankDay', {}),
    staleTime: ({ state }) => state.data?.remainingMs ?? 0,
    refetchInterval: ({ state }) => getRefetchIntervalMs(state),
    select: result => result.today,
  });
}
