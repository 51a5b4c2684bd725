import pTimeout, { TimeoutError } from 'p-timeout';
import { SECOND_MS } from '../../domain/time';
import { runInBackground } from '../utils/errors';
import type { MediaStore } from './mediaStore';

export const MEDIA_STORE_TIMEOUT_MS = 30 * SECOND_MS;

function applyTimeout<Result>(operation: Promise<Result>): Promise<Result> {
  return pTimeout(operation, { milliseconds: MEDIA_STORE_TIMEOUT_MS });
}

/** Makes every call to `mediaStore` settle within `MEDIA_STORE_TIMEOUT_MS`. */
export function addMediaStoreTimeout(mediaStore: MediaStore): MediaStore {
  return {
    async put(bytes, kind) {
      const pendingPut = mediaStore.put(bytes, kind);
      try {
        return await applyTimeout(pendingPut);
      } catch (error) {
        // No caller learns a late storage key, so nothing else can delete it.
        if (error instanceof TimeoutError) {
          runInBackground(
            'deleteLateMedia',
            pendingPut.then(storageKey => mediaStore.delete(storageKey)),
          );
        }
        throw error;
      }
    },
    get: storageKey => applyTimeout(mediaStore.get(storageKey)),
    delete: storageKey => applyTimeout(mediaStore.delete(storageKey)),
  };
}
