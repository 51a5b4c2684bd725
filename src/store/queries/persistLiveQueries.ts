import { MINUTE_MS } from '../../../domain/time';
import type { Unsubscribe } from '../../types/subscription';
import type { CustomerScope } from '../customerScope';
import type { LiveSnapshot } from './snapshotQuery';

type Snapshot = LiveSnapshot<unknown>;

// react-query keeps the reference of equal data, and `syncedAt` is shown to
// the minute, so such a snapshot is not worth encrypting again.
function isRedundant(
  snapshot: Snapshot,
  written: Snapshot | undefined,
): boolean {
  return (
    snapshot.documents === written?.documents &&
    snapshot.syncedAt - written.syncedAt < MINUTE_MS
  );
}

/** Writes each server result to the cache once, however many hooks read it. */
export function persistLiveQueries({
  queryClient,
  writeCache,
}: CustomerScope): Unsubscribe {
  const writtenSnapshots = new Map<string, Snapshot>();
  return queryClient.getQueryCache().subscribe(event => {
    const cacheName = event.query.meta?.cacheName;
    const snapshot: Snapshot | undefined = event.query.state.data;
    if (
      typeof cacheName === 'string' &&
      snapshot &&
      !isRedundant(snapshot, writtenSnapshots.get(cacheName))
    ) {
      writtenSnapshots.set(cacheName, snapshot);
      writeCache(cacheName, snapshot);
    }
  });
}
