import { useMemo } from 'react';
import { type Payee, payeeSchema } from '../../../domain/payees';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';
import { useLiveQuery } from './liveQuery';

/** In alphabetical order. */
export function usePayeesQuery({ isEnabled = true } = {}): Loadable<Payee[]> {
  const query = useLiveQuery({
    name: 'payees',
    query: { collection: 'payees' },
    schema: payeeSchema,
    isEnabled,
  });
  const payees = useMemo(
    () =>
      query.data &&
      [...query.data].sort((first, second) =>
        first.name.localeCompare(second.name),
      ),
    [query.data],
  );
  return deriveLoadable(payees, [query]);
}
