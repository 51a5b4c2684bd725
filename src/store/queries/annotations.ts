import type { QueryClient } from '@tanstack/react-query';
import {
  type Annotation,
  annotationSchema,
  EMPTY_ANNOTATION,
  type TransactionReference,
} from '../../../domain/history/annotations';
import type { DocumentTransaction } from '../../services/backend';
import { useServices } from '../../services/ServicesContext';
import { useCustomerScope } from '../customerScope';
import {
  refetchIncrementalQueries,
  useIncrementalQuery,
} from './incrementalQuery';
import { upsertLiveDocument } from './snapshotQuery';

const COLLECTION = 'annotations';

export function useAnnotationsQuery() {
  return useIncrementalQuery({
    name: COLLECTION,
    query: { collection: COLLECTION },
    schema: annotationSchema,
    timestampField: 'updatedAt',
  });
}

/** `transform` may add writes to the transaction, and may run more than once. */
export function useUpdateAnnotation() {
  const { backend, clock } = useServices();
  const { userId, queryClient } = useCustomerScope();

  return async function updateAnnotation(
    { transactionId: id, accountId }: TransactionReference,
    transform: (
      annotation: Annotation,
      transaction: DocumentTransaction,
    ) => Annotation,
  ): Promise<void> {
    const updatedAt = clock.getEpochMs();
    const saved = await backend.runTransaction(async transaction => {
      const stored = await transaction.get(COLLECTION, id);
      const current = stored
        ? annotationSchema.parse(stored)
        : {
            ...EMPTY_ANNOTATION,
            id,
            userId,
            accountId,
            editIds: [],
            updatedAt,
          };
      const updated = { ...transform(current, transaction), updatedAt };
      transaction.set(COLLECTION, id, updated);
      return updated;
    });
    upsertLiveDocument(queryClient, COLLECTION, saved);
  };
}

export function refetchAnnotations(queryClient: QueryClient): Promise<void> {
  return refetchIncrementalQueries(queryClient, COLLECTION);
}
