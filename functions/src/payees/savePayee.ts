import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Payee } from '../../../domain/payees';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { createNotice } from '../notices/createNotice';
import { assertRecentPassword } from '../session/confirmPassword';
import { describePayeeChange } from './payeeNotice';
import { readOwnedPayee } from './readOwnedPayee';

export const MAX_PAYEE_COUNT = 200;

async function assertBelowPayeeLimit(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const snapshot = await transaction.get(
    getCollections(firestore).payees.where('userId', '==', userId).count(),
  );
  if (snapshot.data().count >= MAX_PAYEE_COUNT) {
    throw new Refusal(
      'limitExceeded',
      `You can have up to ${MAX_PAYEE_COUNT} payees. Delete one to add another.`,
    );
  }
}

/** A person's name is only a label; a company's name decides who is paid. */
function isPersonRename(previous: Payee | null, payee: Payee): boolean {
  return (
    previous?.kind === 'person' &&
    isDeepStrictEqual({ ...previous, name: payee.name }, payee)
  );
}

export const savePayee: CallableHandler<'savePayee'> = async (
  { firestore, clock },
  { payeeId, details },
  { userId, sessionId },
) => {
  const payee: Payee = { id: payeeId, userId, ...details };
  const now = await clock.getEpochMs();
  await firestore.runTransaction(async transaction => {
    const previous = await readOwnedPayee(firestore, transaction, {
      userId,
      payeeId,
    });
    if (isDeepStrictEqual(previous, payee)) {
      return;
    }
    if (!previous) {
      await assertBelowPayeeLimit(firestore, transaction, userId);
    } else if (previous.kind !== payee.kind) {
      throw new Refusal(
        'conflict',
        `This payee is a ${previous.kind}. Add a new payee to pay a ${payee.kind}.`,
      );
    }
    if (!isPersonRename(previous, payee)) {
      await assertRecentPassword(firestore, transaction, sessionId);
    }
    transaction.set(getCollections(firestore).payees.doc(payeeId), payee);
    createNotice(firestore, transaction, {
      // A repeated request has returned above, so this is a distinct event.
      id: randomUUID(),
      userId,
      ...describePayeeChange(previous, payee),
      target: { type: 'payee', id: payeeId },
      createdAt: now,
    });
  });
  return payee;
};
