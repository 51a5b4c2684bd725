import { useDeferredValue, useMemo } from 'react';
import {
  type Digest,
  digestSchema,
  EMPTY_DIGEST_ROWS,
} from '../../../domain/history/digest';
import { sortDigestsNewestFirst } from '../../../domain/history/rows';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';
import { useStoreSelector } from '..';
import {
  selectIsFullHistoryRequested,
  selectIsOutlookRequested,
} from '../slices/history';
import { useIncrementalQuery } from './incrementalQuery';
import { useLiveQuery } from './liveQuery';
import { upsertDocuments } from './snapshotQuery';

const RECENT_DIGEST_COUNT = 30;

/** The newest digests of all accounts, newest first. They are kept offline. */
export function useRecentDigestsQuery(): Loadable<Digest[]> {
  return useLiveQuery({
    name: 'recentDigests',
    query: {
      collection: 'digests',
      orderByDescending: ['month', 'partIndex'],
      limit: RECENT_DIGEST_COUNT,
    },
    schema: digestSchema,
  });
}

/** Omits the oldest month if the query's limit may have cut it short. */
export function omitPartialMonth(recentDigests: Digest[]): Digest[] {
  const partialMonth = recentDigests[RECENT_DIGEST_COUNT - 1]?.month;
  return partialMonth
    ? recentDigests.filter(digest => digest.month !== partialMonth)
    : recentDigests;
}

/** `recentDigests` take precedence, because their listener misses no write. */
function mergeDigests(
  digests: Digest[],
  recentDigests: Digest[] = [],
): Digest[] {
  return sortDigestsNewestFirst(
    upsertDocuments(digests, recentDigests).filter(
      digest => digest.rows !== EMPTY_DIGEST_ROWS,
    ),
  );
}

/** Every digest, newest first. Loads after `requestFullHistory`, if needed. */
export function useAllDigestsQuery(): Loadable<Digest[]> {
  const isRequested = useStoreSelector(selectIsFullHistoryRequested);
  const recent = useRecentDigestsQuery();
  const hasOlderDigests = recent.data?.length === RECENT_DIGEST_COUNT;
  const all = useIncrementalQuery({
    name: 'allDigests',
    query: { collection: 'digests' },
    schema: digestSchema,
    timestampField: 'updatedAt',
    isEnabled: isRequested && hasOlderDigests,
    isCached: false,
  });
  const sortedDigests = useMemo(
    () => all.data && mergeDigests(all.data, recent.data),
    [all.data, recent.data],
  );
  return hasOlderDigests ? deriveLoadable(sortedDigests, [all]) : recent;
}

/** The digests from `firstMonth` on, newest first. */
export function useOutlookDigestsQuery(
  firstMonth: string,
): Loadable<Digest[]> & { isPartial: boolean } {
  // Deferred, so that Home is on screen before this query starts.
  const isRequested = useDeferredValue(
    useStoreSelector(selectIsOutlookRequested),
  );
  const recent = useRecentDigestsQuery();
  const needsOlderDigests =
    (recent.data?.[RECENT_DIGEST_COUNT - 1]?.month ?? '') >= firstMonth;
  const older = useIncrementalQuery({
    name: `digestsFrom${firstMonth}`,
    query: { collection: 'digests', filters: [['month', '>=', firstMonth]] },
    schema: digestSchema,
    timestampField: 'updatedAt',
    isEnabled: isRequested && needsOlderDigests,
    isCached: false,
  });
  // Offline, the cached digests are all that there is.
  const source = needsOlderDigests && !older.isPaused ? older : recent;
  const digests = useMemo(
    () =>
      source.data &&
      mergeDigests(source.data, recent.data).filter(
        digest => digest.month >= firstMonth,
      ),
    [source.data, recent.data, firstMonth],
  );
  return {
    ...deriveLoadable(digests, [source]),
    isPartial: needsOlderDigests && older.isPaused,
  };
}
