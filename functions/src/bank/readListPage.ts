import { FieldPath, type Query } from 'firebase-admin/firestore';

export const LIST_PAGE_SIZE = 100;

/** Reads the page of `query` that follows the document id `cursor`. */
export async function readListPage<Document>(
  query: Query<Document>,
  cursor: string | null | undefined,
): Promise<{ documents: Document[]; nextCursor: string | null }> {
  const firstPageQuery = query
    .orderBy(FieldPath.documentId())
    .limit(LIST_PAGE_SIZE);
  const pageQuery = cursor ? firstPageQuery.startAfter(cursor) : firstPageQuery;
  const { docs } = await pageQuery.get();
  return {
    documents: docs.map(document => document.data()),
    nextCursor: docs[LIST_PAGE_SIZE - 1]?.id ?? null,
  };
}
