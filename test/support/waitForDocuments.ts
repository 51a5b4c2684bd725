import type { Query } from 'firebase-admin/firestore';

/** Resolves with the documents that match `query` once there are any. */
export function waitForDocuments<Document>(query: Query<Document>) {
  return new Promise<Document[]>((resolve, reject) => {
    const unsubscribe = query.onSnapshot(({ docs }) => {
      if (docs.length > 0) {
        unsubscribe();
        resolve(docs.map(document => document.data()));
      }
    }, reject);
  });
}
