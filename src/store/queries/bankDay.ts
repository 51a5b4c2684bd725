import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { useServices } from '../../services/ServicesContext';

/** Today's date at the bank. It is fetched again when that day ends. */
export function useBankDayQuery() {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['bankDay'],
    queryFn: () => backend.call('getBankDay', {}),
    staleTime: ({ state }) => state.data?.remainingMs ?? 0,
    refetchInterval: ({ state }) =>
      state.data && !state.error
        ? Math.max(
            state.dataUpdatedAt + state.data.remainingMs - Date.now(),
            SECOND_MS,
          )
        : MINUTE_MS,
    select: result => result.today,
  });
}
