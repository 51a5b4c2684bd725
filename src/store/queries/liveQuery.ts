import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { epochMsSchema } from '../../../domain/time';
import type { DocumentQuery } from '../../services/backend';
import { useServices } from '../../services/ServicesContext';
import type { Loadable } from '../../types/loadable';
import { logFailure } from '../../utils/errors';
import { useCustomerScope } from '../customerScope';

interface LiveQueryOptions<Document> {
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

function getLiveQueryKey(name: string) {
  return ['live', name];
}

function getCachedQueryKey(name: string) {
  return ['cached', name];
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
    queryClient.setQueryData(getLiveQueryKey(name), {
      ...snapshot,
      documents: [
        ...snapshot.documents.filter(({ id }) => id !== document.id),
        document,
      ],
    });
  }
}

/**
 * Returns cached documents until the server answers, then follows the server.
 * A slow or failed read leaves the previous documents in place.
 */
export function useLiveQuery<Document>({
  name,
  query,
  schema,
  isEnabled = true,
  isCached = true,
}: LiveQueryOptions<Document>): Loadable<Document[]> & {
  syncedAt: number | undefined;
} {
  const { backend, clock } = useServices();
  const { userId, queryClient, listenerPool, readCache } = useCustomerScope();

  function createSnapshot(documents: Document[]): LiveSnapshot<Document> {
    return { documents, syncedAt: clock.getEpochMs() };
  }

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

  const live = useQuery({
    queryKey: getLiveQueryKey(name),
    queryFn: async () =>
      createSnapshot(
        z
          .array(schema)
          .parse(await backend.fetchDocuments({ ...query, userId })),
      ),
    enabled: isEnabled,
    meta: { cacheName: isCached ? name : null },
    // The listener below keeps it current.
    staleTime: Infinity,
  });

  const openListener = useEffectEvent(() =>
    backend.watchDocuments(
      { ...query, userId },
      documents => {
        const result = z.array(schema).safeParse(documents);
        if (result.success) {
          queryClient.setQueryData(
            getLiveQueryKey(name),
            createSnapshot(result.data),
          );
        } else {
          logFailure('parseDocuments', result.error);
        }
      },
      // The listener retries by itself; `live` reports a failed first read.
      error => logFailure('watchDocuments', error),
    ),
  );

  useEffect(
    () =>
      isEnabled ? listenerPool.acquire(name, () => openListener()) : undefined,
    [listenerPool, name, isEnabled],
  );

  const snapshot = live.data ?? cached.data;
  return {
    data: snapshot?.documents,
    syncedAt: snapshot?.syncedAt,
    error: live.error,
    isPaused: !snapshot && !cached.isLoading && live.isPaused,
    refetch: () => live.refetch(),
  };
}
