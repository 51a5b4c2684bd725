import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Payee } from '../../../domain/payees';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';

/** Returns null for an unused `payeeId`, and refuses another customer's. */
export async function readOwnedPayee(
  firestore: Firestore,
  transaction: Transaction,
  { userId, payeeId }: { userId: string; payeeId: string },
): Promise<Payee | null> {
  const { payees } = getCollections(firestore);
  const payee = (await transaction.get(payees.doc(payeeId))).data();
  if (payee && payee.userId !== userId) {
    throw new Refusal('notFound', 'This payee isn’t in your list.');
  }
  return payee ?? null;
}
