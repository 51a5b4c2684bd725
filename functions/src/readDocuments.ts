import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

export type DocumentReferences = Record<string, DocumentReference>;

export type Documents<References extends DocumentReferences> = {
  [Name in keyof References]: ReturnType<
    Awaited<ReturnType<References[Name]['get']>>['data']
  >;
};

/** Reads documents of different types in one round trip. */
export async function readDocuments<References extends DocumentReferences>(
  transaction: Transaction,
  references: References,
): Promise<Documents<References>> {
  const snapshots = await transaction.getAll(...Object.values(references));
  return Object.fromEntries(
    Object.keys(references).map((name, index) => [
      name,
      snapshots[index]?.data(),
    ]),
  ) as Documents<References>;
}
