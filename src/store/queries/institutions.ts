import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { institutionSchema } from '../../../domain/institutions';
import { HOUR_MS } from '../../../domain/time';
import { useServices } from '../../services/ServicesContext';
import { useStoreSelector } from '..';
import { selectIsOnline } from '../slices/connection';
import { useLiveQuery } from './liveQuery';

export function useInstitutionsQuery() {
  return useLiveQuery({
    name: 'institutions',
    query: { collection: 'institutions' },
    schema: institutionSchema,
  });
}

export function useInstitutionSearchQuery(query: string) {
  const { backend } = useServices();
  const isOnline = useStoreSelector(selectIsOnline);
  return useQuery({
    queryKey: ['institutionSearch', query],
    queryFn: () => backend.call('searchInstitutions', { query }),
    select: result => result.institutions,
    placeholderData: isOnline ? keepPreviousData : undefined,
    staleTime: HOUR_MS,
  });
}

export function useLinkableAccountsQuery(institutionId: string) {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['linkableAccounts', institutionId],
    queryFn: () => backend.call('listLinkableAccounts', { institutionId }),
    select: result => result.accounts,
    // The list changes with each selection, so it is never reused.
    gcTime: 0,
  });
}
