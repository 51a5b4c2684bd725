import type { CollectionReference } from 'firebase-admin/firestore';
import { getAdminFirestore } from '../../dev/emulators/controls';
import { getCollections } from '../../functions/src/collections';

/** The server's collections, with no security rules applied. */
export const collections = getCollections(getAdminFirestore());

export async function readDocument<Document>(
  collection: CollectionReference<Document>,
  id: string,
) {
  return (await collection.doc(id).get()).data();
}

export async function listUserDocuments<Document>(
  collection: CollectionReference<Document>,
  userId: string,
) {
  const { docs } = await collection.where('userId', '==', userId).get();
  return docs.map(document => document.data());
}
