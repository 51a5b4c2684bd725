import {
  collection,
  type Firestore,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';
import { MINUTE_MS } from '../../../domain/time';
import type { BulkQuery } from '../backend';
import { awaitResponse } from './errors';

/** A long history is several megabytes. */
const BULK_READ_TIMEOUT_MS = MINUTE_MS;

/**
 * Uses Firestore Lite, which keeps no local store. The full SDK indexes a result
 * in one task, which takes over 1 ms per document without a JIT.
 */
export async function fetchDocumentsInBulk(
  firestoreLite: Firestore,
  { collection: collectionName, userId, filters = [] }: BulkQuery,
): Promise<unknown[]> {
  const request = getDocs(
    query(
      collection(firestoreLite, collectionName),
      where('userId', '==', userId),
      ...filters.map(filter => where(...filter)),
    ),
  );
  const snapshot = await awaitResponse(
    collectionName,
    request,
    BULK_READ_TIMEOUT_MS,
  );
  return snapshot.docs.map(document => document.data());
}
