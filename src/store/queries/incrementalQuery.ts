import type {
  QueryClient,
  QueryFilters,
  QueryState,
} from '@tanstack/react-query';
import uniqueId from 'lodash/uniqueId';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../../domain/time';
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

const MIN_RETRY_INTERVAL_MS = 5 * SECOND_MS;
const MAX_RETRY_INTERVAL_MS = 5 * MINUTE_MS;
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
  /** Absent while a bulk read is due. */
  bulkRead?: { id: string; cursor: number };
}

/** The listener overlaps the bulk read, because writers' clocks differ. */
function getCursor(timestamps: number[], now: number): number {
  const newestFirst = timestamps
    .filter(timestamp => timestamp <= now)
    .sort((first, second) => second - first);
  return newestFirst[OVERLAP_DOCUMENT_COUNT] ?? 0;
}

function getRetryIntervalMs({ errorUpdateCount }: QueryState<unknown>): number {
  return Math.min(
    MIN_RETRY_INTERVAL_MS * 2 ** errorUpdateCount,
    MAX_RETRY_INTERVAL_MS,
  );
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
    const syncedAt = clock.getEpochMs();
    const timestamps = documents.map(document => document[timestampField]);
    return {
      documents,
      syncedAt,
      bulkRead: { id: uniqueId(), cursor: getCursor(timestamps, syncedAt) },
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
      state.data?.bulkRead ? false : getRetryIntervalMs(state),
    meta: { isIncremental: true },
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

/** Repeats the bulk read of the query called `name`, or of every query. */
export async function refetchIncrementalQueries(
  queryClient: QueryClient,
  name?: string,
): Promise<void> {
  const filters: QueryFilters = {
    queryKey: name === undefined ? undefined : getLiveQueryKey(name),
    predicate: ({ meta }) => meta?.isIncremental === true,
  };
  await queryClient.cancelQueries(filters);
  queryClient.setQueriesData<IncrementalSnapshot<unknown>>(
    filters,
    snapshot => snapshot && { ...snapshot, bulkRead: undefined },
  );
  await queryClient.invalidateQueries(filters);
}
