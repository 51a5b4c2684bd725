import { useMutation } from '@tanstack/react-query';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  preferencesSchema,
} from '../../../domain/preferences';
import { useServices } from '../../services/ServicesContext';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';
import { useCustomerScope } from '../customerScope';
import { useLiveQuery } from './liveQuery';

const COLLECTION = 'preferences';

export function usePreferencesQuery(): Loadable<Preferences> {
  const query = useLiveQuery({
    name: COLLECTION,
    query: { collection: COLLECTION },
    schema: preferencesSchema,
  });
  return deriveLoadable(query.data && (query.data[0] ?? DEFAULT_PREFERENCES), [
    query,
  ]);
}

export function useSavePreferencesMutation() {
  const { backend } = useServices();
  const { userId } = useCustomerScope();
  return useMutation({
    mutationFn: (preferences: Preferences) =>
      backend.runTransaction(async transaction =>
        transaction.set(COLLECTION, userId, {
          ...preferences,
          id: userId,
          userId,
        }),
      ),
  });
}
