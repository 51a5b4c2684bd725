import { useMutation } from '@tanstack/react-query';
import {
  type Dismissal,
  dismissalSchema,
} from '../../../domain/outlook/dismissals';
import { useServices } from '../../services/ServicesContext';
import { useCustomerScope } from '../customerScope';
import { useLiveQuery } from './liveQuery';

const COLLECTION = 'dismissals';

export function useDismissalsQuery() {
  return useLiveQuery({
    name: COLLECTION,
    query: { collection: COLLECTION },
    schema: dismissalSchema,
  });
}

export function useSetDismissedMutation(dismissal: Dismissal) {
  const { backend } = useServices();
  const { userId } = useCustomerScope();
  const id = `${userId}_${dismissal.kind}_${dismissal.targetId}`;
  return useMutation({
    mutationFn: (isDismissed: boolean) =>
      backend.runTransaction(async transaction =>
        isDismissed
          ? transaction.set(COLLECTION, id, { ...dismissal, id, userId })
          : transaction.delete(COLLECTION, id),
      ),
  });
}
