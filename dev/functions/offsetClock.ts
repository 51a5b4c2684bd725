import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Clock } from '../../functions/src/clock';

/** The offset is a document so that processes share it and exports keep it. */
export function getClockReference(firestore: Firestore): DocumentReference {
  return firestore.doc('devSettings/clock');
}

async function readClockOffsetMs(firestore: Firestore): Promise<number> {
  const snapshot = await getClockReference(firestore).get();
  return snapshot.get('offsetMs') ?? 0;
}

export function createOffsetClock(firestore: Firestore): Clock {
  return {
    getEpochMs: async () => (await readClockOffsetMs(firestore)) + Date.now(),
  };
}
