import type { QueryClient } from '@tanstack/react-query';
import has from 'lodash/has';
import uniqueId from 'lodash/uniqueId';
import { z } from 'zod';
import { SECOND_MS } from '../../../domain/time';
import type { BulkQuery } from '../../services/backend';
import { useServices } from '../../services/ServicesContext';
import { useCustomerScope } from '../customerScope';
import { useDocumentListener } from './documentListener';
import {
  getLiveQueryKey,
  type LiveResult,
  type LiveSnapshot,
  type SnapshotQueryOptions,
  upsertDocuments,
  useSnapshotQuery,
} from './snapshotQuery';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;
const OVERLAP_DOCUMENT_COUNT = 10;

interface IncrementalQueryOptions<
  Document,
  Field,
> extends SnapshotQueryOptions<Document> {
  query: Omit<BulkQuery, 'userId'>;
  /** The field that every write sets to its own time. */
  timestampField: Field;
}

interface IncrementalSnapshot<Document> extends LiveSnapshot<Document> {
  /** Absent while the documents come from the cache and this phone's writes. */
  bulkRead?: { id: string; cursor: number };
}

/** The listener overlaps the bulk read, because writers' clocks differ. */
function getCursor(timestamps: number[]): number {
  const newestFirst = [...timestamps].sort((first, second) => second - first);
  return newestFirst[OVERLAP_DOCUMENT_COUNT] ?? 0;
}

/**
 * A live query for hundreds of documents: it reads them in bulk, then listens
 * only to later writes. It notices a deletion only when it is refetched.
 */
export function useIncrementalQuery<
  Field extends string,
  Document extends { id: string } & Record<Field, number>,
>(options: IncrementalQueryOptions<Document, Field>): LiveResult<Document> {
  const { name, query, schema, timestampField, isEnabled = true } = options;
  const { backend, clock } = useServices();
  const { userId, queryClient } = useCustomerScope();

  async function fetchSnapshot(): Promise<IncrementalSnapshot<Document>> {
    const documents = z
      .array(schema)
      .parse(await backend.fetchDocumentsInBulk({ ...query, userId }));
    const cursor = getCursor(
      documents.map(document => document[timestampField]),
    );
    return {
      documents,
      syncedAt: clock.getEpochMs(),
      bulkRead: { id: uniqueId(), cursor },
    };
  }

  function applyChanges(changedDocuments: Document[]) {
    queryClient.setQueryData<IncrementalSnapshot<Document>>(
      getLiveQueryKey(name),
      snapshot =>
        snapshot && {
          ...snapshot,
          documents: upsertDocuments(snapshot.documents, changedDocuments),
          syncedAt: clock.getEpochMs(),
        },
    );
  }

  const { result, liveSnapshot } = useSnapshotQuery(options, {
    queryFn: fetchSnapshot,
    refetchInterval: ({ state }) =>
      state.data?.bulkRead && !state.error ? false : RETRY_INTERVAL_MS,
  });
  const bulkRead = liveSnapshot?.bulkRead;
  useDocumentListener(
    {
      // Each bulk read replaces the applied changes, so it needs a new listener.
      name: `${name}/${bulkRead?.id}`,
      query: {
        ...query,
        filters: [
          ...(query.filters ?? []),
          [timestampField, '>', bulkRead?.cursor],
        ],
      },
      schema,
      isEnabled: isEnabled && bulkRead !== undefined,
    },
    applyChanges,
  );
  return result;
}

export function refetchIncrementalQueries(
  queryClient: QueryClient,
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ state }) => has(state.data, 'bulkRead'),
  });
}
