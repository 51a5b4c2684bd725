import { useQuery } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import type { CalendarDate } from '../../../domain/calendar';
import {
  type Movement,
  movementSchema,
} from '../../../domain/movements/movement';
import type { DocumentQuery } from '../../services/backend';
import { useServices } from '../../services/ServicesContext';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';
import { useLiveQuery } from './liveQuery';
import { getTermsQueryOptions } from './terms';

type Constraints = Omit<DocumentQuery, 'collection' | 'userId'>;

/** Runs one query on both collections. The result has the latest date first. */
function useMovementsQuery(
  name: string,
  constraints: Constraints,
): Loadable<Movement[]> {
  const getOptions = (collection: string) => ({
    name: `${collection}/${name}`,
    query: { collection, ...constraints },
    schema: movementSchema,
  });
  const transfers = useLiveQuery(getOptions('transfers'));
  const payments = useLiveQuery(getOptions('payments'));
  const movements = useMemo(
    () =>
      transfers.data &&
      payments.data &&
      orderBy(
        [...transfers.data, ...payments.data],
        ['sendOn', 'createdAt'],
        ['desc', 'desc'],
      ),
    [transfers.data, payments.data],
  );
  return deriveLoadable(movements, [transfers, payments]);
}

/** The soonest comes first. */
export function useScheduledMovementsQuery(): Loadable<Movement[]> {
  const query = useMovementsQuery('scheduled', {
    filters: [['status', '==', 'scheduled']],
  });
  const movements = useMemo(
    () => query.data && [...query.data].reverse(),
    [query.data],
  );
  return deriveLoadable(movements, [query]);
}

export function useLatestMovementsQuery(limit: number): Loadable<Movement[]> {
  const query = useMovementsQuery(`latest${limit}`, {
    orderByDescending: ['sendOn', 'createdAt'],
    limit,
  });
  const movements = useMemo(
    () => query.data?.slice(0, limit),
    [query.data, limit],
  );
  return deriveLoadable(movements, [query]);
}

/** `data` is null if the movement does not exist. */
export function useMovementQuery({
  type,
  id,
}: Pick<Movement, 'type' | 'id'>): Loadable<Movement | null> {
  const query = useLiveQuery({
    name: `${type}/${id}`,
    query: {
      collection: type === 'transfer' ? 'transfers' : 'payments',
      filters: [['id', '==', id]],
    },
    schema: movementSchema,
    isCached: false,
  });
  return deriveLoadable(query.data && (query.data[0] ?? null), [query]);
}

export function useSendTermsQuery(sendOn: CalendarDate) {
  const { backend } = useServices();
  return useQuery({
    ...getTermsQueryOptions(sendOn),
    queryFn: () => backend.call('getSendTerms', { sendOn }),
  });
}
