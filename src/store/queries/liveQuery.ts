import { z } from 'zod';
import { useServices } from '../../services/ServicesContext';
import { useCustomerScope } from '../customerScope';
import { useDocumentListener } from './documentListener';
import {
  getLiveQueryKey,
  type LiveResult,
  type LiveSnapshot,
  type SnapshotQueryOptions,
  useSnapshotQuery,
} from './snapshotQuery';

/** Returns cached documents until the server answers, then follows the server. */
export function useLiveQuery<Document>(
  options: SnapshotQueryOptions<Document>,
): LiveResult<Document> {
  const { name, query, schema } = options;
  const { backend, clock } = useServices();
  const { userId, queryClient } = useCustomerScope();

  function createSnapshot(documents: Document[]): LiveSnapshot<Document> {
    return { documents, syncedAt: clock.getEpochMs() };
  }

  const { result } = useSnapshotQuery(options, {
    async queryFn() {
      const documents = await backend.fetchDocuments({ ...query, userId });
      return createSnapshot(z.array(schema).parse(documents));
    },
  });
  useDocumentListener(options, documents =>
    queryClient.setQueryData(getLiveQueryKey(name), createSnapshot(documents)),
  );
  return result;
}
