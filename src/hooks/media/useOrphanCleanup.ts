import intersection from 'lodash/intersection';
import { useEffect, useEffectEvent, useState } from 'react';
import { useOrphanCandidates } from '../../store/queries/orphanedMedia';
import { useUnresolvedRequest } from '../../store/queries/requestKeys';
import { runInBackground } from '../../utils/errors';
import { useIsOnline } from '../useIsOnline';

/** Collects the candidates that earlier sessions left undecided. */
export function useStartupOrphanCleanup(): void {
  const { candidates, collectOrphans } = useOrphanCandidates();
  const isOnline = useIsOnline();
  // An unresolved deposit may yet create the records of its photos.
  const { areAllRequestsResolved } = useUnresolvedRequest();
  const [initialCandidates, setInitialCandidates] = useState(candidates);
  if (candidates && !initialCandidates) {
    setInitialCandidates(candidates);
  }

  const collectInitialOrphans = useEffectEvent(() =>
    collectOrphans(intersection(initialCandidates, candidates)),
  );
  useEffect(() => {
    if (isOnline && areAllRequestsResolved && initialCandidates) {
      runInBackground('collectOrphans', collectInitialOrphans());
    }
  }, [isOnline, areAllRequestsResolved, initialCandidates]);
}
