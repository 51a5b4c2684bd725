import type {
  DocumentData,
  Query,
  QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

const MAX_CONCURRENCY = 10;
const PAGE_SIZE = 50;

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

/** Documents beyond `maxPageCount` are left for the next run. */
export async function processPages<Document extends DocumentData>(
  query: Query<Document, Document>,
  maxPageCount: number,
  task: (document: Document) => Promise<void>,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  for (let pageCount = 0; pageCount < maxPageCount; pageCount++) {
    const { docs } = await pageQuery.get();
    await processDocuments(docs, document => task(document.data()));
    if (docs.length < PAGE_SIZE) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
