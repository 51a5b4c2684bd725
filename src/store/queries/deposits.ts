import { useQuery } from '@tanstack/react-query';
import { depositSchema } from '../../../domain/deposits';
import { useServices } from '../../services/ServicesContext';
import { getRefetchIntervalMs } from './expiry';
import { useLiveQuery } from './liveQuery';
import { getTermsQueryOptions } from './terms';

/** The newest comes first. */
export function useDepositsQuery() {
  return useLiveQuery({
    name: 'deposits',
    query: { collection: 'deposits', orderByDescending: ['submittedAt'] },
    schema: depositSchema,
  });
}

export function useDepositTermsQuery() {
  const { backend } = useServices();
  return useQuery({
    ...getTermsQueryOptions('deposit'),
    queryFn: () => backend.call('getDepositTerms', {}),
    refetchInterval: ({ state }) => getRefetchIntervalMs(state),
  });
}
