import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getCollections } from '../collections';
import { cancelScheduledMovement } from './schedule';

/**
 * Cancels the payee's scheduled payments, which also stops their series. It
 * reads and then writes: call it between a transaction's reads and writes.
 */
export async function cancelPayeePayments(
  firestore: Firestore,
  transaction: Transaction,
  { userId, payeeId }: { userId: string; payeeId: string },
): Promise<void> {
  const { payments } = getCollections(firestore);
  const { docs } = await transaction.get(
    payments
      .where('userId', '==', userId)
      .where('payeeId', '==', payeeId)
      .where('status', '==', 'scheduled'),
  );
  for (const document of docs) {
    cancelScheduledMovement(firestore, transaction, document.data());
  }
}
