import { createStatementCopies } from '../../services/storage/statementCopies';
import type { Thunk } from '..';

/** Deletes what the server can supply again. Unsent work and photos stay. */
export function clearLocalCopies(userId: string): Thunk {
  return async (
    _dispatch,
    _getState,
    { fileSharer, mediaStore, notifier, storage },
  ) => {
    await Promise.all([
      storage.getCache(userId).clear(),
      fileSharer.deleteTemporaryFiles(),
      notifier.clearNotifications(),
      mediaStore &&
        createStatementCopies(
          mediaStore,
          storage.getOutbox(userId),
        ).deleteCopies(),
    ]);
  };
}
