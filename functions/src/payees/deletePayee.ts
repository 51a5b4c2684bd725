import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { cancelPayeePayments } from '../movements/cancelPayeePayments';
import { readOwnedPayee } from './readOwnedPayee';

/** Succeeds for an unknown `payeeId`, so the request is safe to repeat. */
export const deletePayee: CallableHandler<'deletePayee'> = async (
  { firestore },
  { payeeId },
  { userId },
) => {
  await firestore.runTransaction(async transaction => {
    if (await readOwnedPayee(firestore, transaction, { userId, payeeId })) {
      await cancelPayeePayments(firestore, transaction, { userId, payeeId });
      transaction.delete(getCollections(firestore).payees.doc(payeeId));
    }
  });
  return {};
};
