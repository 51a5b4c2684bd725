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

/** Reads each page only after the caller has handled the previous one. */
export async function* readPages<Document>(
  query: Query<Document>,
  pageSize: number,
  maxPageCount = Infinity,
): AsyncGenerator<QueryDocumentSnapshot<Document>[]> {
  let pageQuery = query.limit(pageSize);
  for (let pageCount = 0; pageCount < maxPageCount; pageCount++) {
    const { docs } = await pageQuery.get();
    yield docs;
    if (docs.length < pageSize) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}

/** Documents beyond `maxPageCount` are left for the next run. */
export async function processPages<Document extends DocumentData>(
  query: Query<Document, Document>,
  maxPageCount: number,
  task: (document: Document) => Promise<void>,
): Promise<void> {
  for await (const documents of readPages(query, PAGE_SIZE, maxPageCount)) {
    await processDocuments(documents, document => task(document.data()));
  }
}
