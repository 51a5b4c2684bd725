import {
  collection,
  doc,
  type Firestore,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  type QuerySnapshot,
  runTransaction,
  type Transaction,
  where,
} from 'firebase/firestore';
import type { Backend, DocumentQuery, DocumentTransaction } from '../backend';
import { awaitResponse, translateError } from './errors';
import { listenWithRetry } from './listenWithRetry';

function buildQuery(firestore: Firestore, documentQuery: DocumentQuery) {
  const { filters = [], orderByDescending = [] } = documentQuery;
  return query(
    collection(firestore, documentQuery.collection),
    where('userId', '==', documentQuery.userId),
    ...filters.map(filter => where(...filter)),
    ...orderByDescending.map(field => orderBy(field, 'desc')),
    ...(documentQuery.limit ? [limit(documentQuery.limit)] : []),
  );
}

function readDocuments(snapshot: QuerySnapshot): unknown[] {
  return snapshot.docs.map(document => document.data());
}

function wrapTransaction(
  firestore: Firestore,
  transaction: Transaction,
): DocumentTransaction {
  return {
    get: async (path, id) =>
      (await transaction.get(doc(firestore, path, id))).data(),
    set: (path, id, document) =>
      transaction.set(doc(firestore, path, id), document),
    update: (path, id, fields) =>
      transaction.update(doc(firestore, path, id), fields),
    delete: (path, id) => transaction.delete(doc(firestore, path, id)),
  };
}

export function createDocumentAccess(
  firestore: Firestore,
): Pick<Backend, 'runTransaction' | 'fetchDocuments' | 'watchDocuments'> {
  return {
    runTransaction(update) {
      let isSettled = false;
      const commit = runTransaction(firestore, async transaction => {
        const result = await update(wrapTransaction(firestore, transaction));
        // Committing after the timeout could overwrite a newer write.
        if (isSettled) {
          throw new Error('Transaction aborted: its timeout has elapsed');
        }
        return result;
      });
      return awaitResponse('runTransaction', commit).finally(() => {
        isSettled = true;
      });
    },

    async fetchDocuments(documentQuery) {
      const snapshot = await awaitResponse(
        documentQuery.collection,
        getDocsFromServer(buildQuery(firestore, documentQuery)),
      );
      return readDocuments(snapshot);
    },

    watchDocuments: (documentQuery, onDocuments, onError) =>
      listenWithRetry(
        handleError =>
          onSnapshot(
            buildQuery(firestore, documentQuery),
            { includeMetadataChanges: true },
            snapshot => {
              // Offline, the SDK reports an empty result marked `fromCache`.
              if (!snapshot.metadata.fromCache) {
                onDocuments(readDocuments(snapshot));
              }
            },
            handleError,
          ),
        error => onError(translateError(documentQuery.collection, error)),
      ),
  };
}
