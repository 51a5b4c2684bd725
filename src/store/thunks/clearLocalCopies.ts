import type { Thunk } from '..';

/** Deletes what the server can supply again. Unsent work and photos stay. */
export function clearLocalCopies(userId: string): Thunk {
  return async (_dispatch, _getState, { fileSharer, storage }) => {
    await Promise.all([
      storage.getCache(userId).clear(),
      fileSharer.deleteTemporaryFiles(),
    ]);
  };
}
