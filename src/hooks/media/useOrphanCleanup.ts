import { useEffect, useEffectEvent, useState } from 'react';
import { NoResponseError } from '../../services/backend';
import { useOrphanCandidates } from '../../store/queries/photos';
import { runInBackground } from '../../utils/errors';
import { useIsOnline } from '../useIsOnline';

/** Returns a wrapper for any write that creates or deletes photo records. */
export function useWithOrphanCleanup() {
  const { addCandidates, collectOrphans } = useOrphanCandidates();

  return async function runWithOrphanCleanup<Result>(
    storageKeys: string[],
    writeRecords: () => Promise<Result>,
  ): Promise<Result> {
    try {
      await addCandidates(storageKeys);
      const result = await writeRecords();
      runInBackground('collectOrphans', collectOrphans(storageKeys));
      return result;
    } catch (error) {
      // With no response the write may yet commit, so the next session decides.
      if (!(error instanceof NoResponseError)) {
        runInBackground('collectOrphans', collectOrphans(storageKeys));
      }
      throw error;
    }
  };
}

/** Collects the candidates that earlier sessions left undecided. */
export function useStartupOrphanCleanup(): void {
  const { candidates, collectOrphans } = useOrphanCandidates();
  const isOnline = useIsOnline();
  const [initialCandidates, setInitialCandidates] = useState(candidates);
  if (candidates && !initialCandidates) {
    setInitialCandidates(candidates);
  }

  const collectInitialOrphans = useEffectEvent(collectOrphans);
  useEffect(() => {
    if (isOnline && initialCandidates) {
      runInBackground(
        'collectOrphans',
        collectInitialOrphans(initialCandidates),
      );
    }
  }, [isOnline, initialCandidates]);
}
