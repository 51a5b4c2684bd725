import type { Firestore } from 'firebase-admin/firestore';
import { hasAnnotationContent } from '../../../../domain/history/annotations';
import { getCollections } from '../../collections';
import type { StoredRow } from '../../history/digestParts';

/** Returns the annotated ids among early successors and their pending rows. */
export async function readAnnotatedIds(
  firestore: Firestore,
  rows: readonly StoredRow[],
): Promise<Set<string>> {
  const { annotations } = getCollections(firestore);
  const successorAliases = new Set<string | null>(
    rows.flatMap(row => row.earlySuccessors ?? []).map(({ alias }) => alias),
  );
  const references = rows
    .filter(row => row.earlySuccessors || successorAliases.has(row.alias))
    .map(({ id }) => annotations.doc(id));
  if (references.length === 0) {
    return new Set();
  }
  const snapshots = await firestore.runTransaction(
    transaction => transaction.getAll(...references),
    { readOnly: true },
  );
  return new Set(
    snapshots
      .flatMap(snapshot => snapshot.data() ?? [])
      .filter(hasAnnotationContent)
      .map(({ id }) => id),
  );
}
