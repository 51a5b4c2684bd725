import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

/** Deletes every document that matches `query`, one batch at a time. */
export async function deleteDocuments(query: Query): Promise<void> {
  let deletedCount: number;
  do {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    const batch = query.firestore.batch();
    docs.forEach(document => batch.delete(document.ref));
    await batch.commit();
    deletedCount = docs.length;
  } while (deletedCount === BATCH_SIZE);
}
