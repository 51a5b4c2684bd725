import { skipToken, useQuery } from '@tanstack/react-query';
import type { CallableInput } from '../../../domain/callables';
import { useServices } from '../../services/ServicesContext';

export type LocationSearch = CallableInput<'findLocations'>;

export function usePositionQuery() {
  const { locator } = useServices();
  return useQuery({
    queryKey: ['position'],
    queryFn: () => locator.getPosition(),
    networkMode: 'always',
    // A refetch could repeat the permission prompt.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useLocationsQuery(
  origin: LocationSearch['origin'] | undefined,
  kind: LocationSearch['kind'],
) {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['locations', origin, kind],
    queryFn: origin
      ? () => backend.call('findLocations', { origin, kind })
      : skipToken,
    staleTime: Infinity,
  });
}
