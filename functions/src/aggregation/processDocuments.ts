import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

const MAX_CONCURRENCY = 10;

/** Runs `task` with bounded concurrency. A failure is logged and stops no other. */
export async function processDocuments<Snapshot extends QueryDocumentSnapshot>(
  documents: readonly Snapshot[],
  task: (document: Snapshot) => Promise<void>,
): Promise<void> {
  const limit = pLimit(MAX_CONCURRENCY);
  await Promise.all(
    documents.map(document =>
      limit(task, document).catch(error =>
        logger.error(`Failed to process ${document.ref.path}`, error),
      ),
    ),
  );
}
