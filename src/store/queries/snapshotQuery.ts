import {
  type QueryClient,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { z } from 'zod';
import { epochMsSchema } from '../../../domain/time';
import type { DocumentQuery } from '../../services/backend';
import type { Loadable } from '../../types/loadable';
import { useCustomerScope } from '../customerScope';

export interface SnapshotQueryOptions<Document> {
  /** Identifies `query` in memory and in the encrypted cache. */
  name: string;
  query: Omit<DocumentQuery, 'userId'>;
  schema: z.ZodType<Document>;
  isEnabled?: boolean;
  isCached?: boolean;
}

export interface LiveSnapshot<Document> {
  documents: Document[];
  /** When the server last confirmed `documents`. */
  syncedAt: number;
}

export type LiveResult<Document> = Loadable<Document[]> & {
  syncedAt: number | undefined;
  isFromCache: boolean;
};

export function getLiveQueryKey(name: string) {
  return ['live', name];
}

function getCachedQueryKey(name: string) {
  return ['cached', name];
}

/** Keeps each index, because react-query shares equal array items by index. */
export function upsertDocuments<Document extends { id: string }>(
  documents: Document[],
  changedDocuments: Document[],
): Document[] {
  const documentsById = new Map(
    [...documents, ...changedDocuments].map(document => [
      document.id,
      document,
    ]),
  );
  return [...documentsById.values()];
}

/** Shows a committed write at once, because the listener lags the commit. */
export function upsertLiveDocument<Document extends { id: string }>(
  queryClient: QueryClient,
  name: string,
  document: Document,
): void {
  const snapshot =
    queryClient.getQueryData<LiveSnapshot<Document>>(getLiveQueryKey(name)) ??
    queryClient.getQueryData<LiveSnapshot<Document>>(getCachedQueryKey(name));
  if (snapshot) {
    // A read that is in flight may predate the write.
    queryClient.cancelQueries({ queryKey: getLiveQueryKey(name) });
    queryClient.setQueryData(getLiveQueryKey(name), {
      ...snapshot,
      documents: upsertDocuments(snapshot.documents, [document]),
    });
  }
}

/**
 * Returns cached documents until `queryFn` resolves. A slow or failed read
 * leaves the previous documents in place.
 */
export function useSnapshotQuery<
  Document,
  Snapshot extends LiveSnapshot<Document>,
>(
  {
    name,
    schema,
    isEnabled = true,
    isCached = true,
  }: SnapshotQueryOptions<Document>,
  fetchOptions: Pick<
    UseQueryOptions<Snapshot>,
    'queryFn' | 'refetchInterval' | 'meta'
  >,
): { result: LiveResult<Document>; liveSnapshot: Snapshot | undefined } {
  const { readCache } = useCustomerScope();

  const cached = useQuery({
    queryKey: getCachedQueryKey(name),
    queryFn: () =>
      readCache(
        name,
        z.object({ documents: z.array(schema), syncedAt: epochMsSchema }),
      ),
    enabled: isEnabled && isCached,
    networkMode: 'always',
    staleTime: Infinity,
  });

  const live = useQuery<Snapshot>({
    ...fetchOptions,
    queryKey: getLiveQueryKey(name),
    enabled: isEnabled,
    meta: { ...fetchOptions.meta, cacheName: isCached ? name : null },
    // The caller's listener keeps it current.
    staleTime: Infinity,
  });

  const snapshot = live.data ?? cached.data;
  return {
    liveSnapshot: live.data,
    result: {
      data: snapshot?.documents,
      syncedAt: snapshot?.syncedAt,
      isFromCache: live.data === undefined,
      error: live.error,
      isPaused: !snapshot && !cached.isLoading && live.isPaused,
      refetch: () => live.refetch(),
    },
  };
}
