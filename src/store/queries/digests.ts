import { useMemo } from 'react';
import { type Digest, digestSchema } from '../../../domain/history/digest';
import { sortDigestsNewestFirst } from '../../../domain/history/rows';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';
import { useStoreSelector } from '..';
import { selectIsFullHistoryRequested } from '../slices/history';
import { useLiveQuery } from './liveQuery';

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

/** Every digest, newest first. Loads after `requestFullHistory`, if needed. */
export function useAllDigestsQuery(): Loadable<Digest[]> {
  const isRequested = useStoreSelector(selectIsFullHistoryRequested);
  const recent = useRecentDigestsQuery();
  const hasOlderDigests = recent.data?.length === RECENT_DIGEST_COUNT;
  const all = useLiveQuery({
    name: 'allDigests',
    query: { collection: 'digests' },
    schema: digestSchema,
    isEnabled: isRequested && hasOlderDigests,
    isCached: false,
  });
  const sortedDigests = useMemo(
    () => all.data && sortDigestsNewestFirst(all.data),
    [all.data],
  );
  return hasOlderDigests ? deriveLoadable(sortedDigests, [all]) : recent;
}
