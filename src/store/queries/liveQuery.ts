import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { z } from 'zod';
import { epochMsSchema } from '../../../domain/time';
import type { DocumentQuery } from '../../services/backend';
import { useServices } from '../../services/ServicesContext';
import type { Loadable } from '../../types/loadable';
import type { Unsubscribe } from '../../types/subscription';
import { type CustomerScope, useCustomerScope } from '../customerScope';

export interface LiveResource<Document> {
  /** Identifies `query` in memory and in the encrypted cache. */
  name: string;
  query: Omit<DocumentQuery, 'userId'>;
  schema: z.ZodType<Document>;
}

export interface LiveResult<Document> extends Loadable<Document[]> {
  /** When the server last confirmed `data`. */
  syncedAt: number | undefined;
}

/** Writes each server result to the cache once, however many hooks read it. */
export function persistLiveQueries({
  queryClient,
  writeCache,
}: CustomerScope): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    const [kind, name] = event.query.queryKey;
    if (
      kind === 'live' &&
      event.type === 'updated' &&
      event.action.type === 'success'
    ) {
      writeCache(name, event.query.state.data);
    }
  });
}

/**
 * Returns cached documents until the server answers, then follows the server.
 * A slow or failed read leaves the previous documents in place.
 */
export function useLiveQuery<Document>({
  name,
  query,
  schema,
}: LiveResource<Document>): LiveResult<Document> {
  const { backend, clock } = useServices();
  const { userId, queryClient, readCache } = useCustomerScope();
  const [listenerError, setListenerError] = useState<Error | null>(null);

  const createSnapshot = (documents: Document[]) => ({
    documents,
    syncedAt: clock.getEpochMs(),
  });

  const cached = useQuery({
    queryKey: ['cached', name],
    queryFn: () =>
      readCache(
        name,
        z.object({ documents: z.array(schema), syncedAt: epochMsSchema }),
      ),
    networkMode: 'always',
    staleTime: Infinity,
  });

  const live = useQuery({
    queryKey: ['live', name],
    queryFn: async () =>
      createSnapshot(
        z
          .array(schema)
          .parse(await backend.fetchDocuments({ ...query, userId })),
      ),
    // The listener below keeps it current.
    staleTime: Infinity,
  });

  const openListener = useEffectEvent(() =>
    backend.watchDocuments(
      { ...query, userId },
      documents => {
        const result = z.array(schema).safeParse(documents);
        if (result.success) {
          queryClient.setQueryData(['live', name], createSnapshot(result.data));
        } else {
          setListenerError(result.error);
        }
      },
      setListenerError,
    ),
  );

  // Firestore closes a failed listener; clearing the error opens a new one.
  useEffect(
    () => (listenerError ? undefined : openListener()),
    [name, listenerError],
  );

  const snapshot = live.data ?? cached.data;
  return {
    data: snapshot?.documents,
    syncedAt: snapshot?.syncedAt,
    error: listenerError ?? live.error,
    isPaused: !snapshot && !cached.isPending && live.isPaused,
    refetch() {
      setListenerError(null);
      return live.refetch();
    },
  };
}
