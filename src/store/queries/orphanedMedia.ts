import { z } from 'zod';
import { NoResponseError } from '../../services/backend';
import { useServices } from '../../services/ServicesContext';
import { logFailure, runInBackground } from '../../utils/errors';
import { useCustomerScope } from '../customerScope';
import { useOutboxList } from './outboxList';

const storageKeysSchema = z.array(z.string());

/**
 * The MediaStore and Firestore cannot change atomically. So media is listed
 * here before its photo record is created or deleted, and is collected later:
 * deleted if no record exists by then, and kept otherwise.
 */
export function useOrphanCandidates() {
  const { backend, mediaStore } = useServices();
  const { userId } = useCustomerScope();
  const { items, updateItems } = useOutboxList(
    'orphanCandidates',
    storageKeysSchema,
  );

  async function collectOrphan(storageKey: string) {
    const records = await backend.fetchDocuments({
      collection: 'photos',
      userId,
      filters: [['storageKey', '==', storageKey]],
    });
    if (records.length === 0) {
      await mediaStore?.delete(storageKey);
    }
    await updateItems(candidates =>
      candidates.filter(candidate => candidate !== storageKey),
    );
  }

  return {
    candidates: items,

    addCandidates: (storageKeys: string[]) =>
      updateItems(candidates => [...candidates, ...storageKeys]),

    /** Call only when no write to their photo records can still be in flight. */
    async collectOrphans(storageKeys: string[]) {
      for (const storageKey of storageKeys) {
        // A key that fails stays listed, and must not block the keys after it.
        await collectOrphan(storageKey).catch(error =>
          logFailure('collectOrphan', error),
        );
      }
    },
  };
}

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
