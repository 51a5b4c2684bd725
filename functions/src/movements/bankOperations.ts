import assert from 'node:assert';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { negateAmount } from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import { runOperation } from '../bank/operation';
import { readListPage } from '../bank/readListPage';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { postToAccounts } from '../ledger/postToAccounts';
import { addLimitUsage } from '../limits/dailyLimits';
import { failMovement } from './failMovement';
import { getMovementLimitKind, type PaymentRecord } from './records';

const DEFAULT_FAILURE_REASON =
  'It couldn’t be delivered. Check the payee’s details.';

export const listPayments: CallableHandler<'listPayments'> = async (
  { firestore },
  { status, cursor },
) => {
  const { documents, nextCursor } = await readListPage(
    getCollections(firestore).payments.where('status', '==', status),
    cursor,
  );
  return { payments: documents, nextCursor };
};

/** Credits the account, and frees the limit of the date that `payment` used. */
async function refundPayment(
  firestore: Firestore,
  transaction: Transaction,
  payment: PaymentRecord,
  now: number,
): Promise<void> {
  const { id, userId, fromAccountId, amount, payee, executedOn } = payment;
  const { accounts } = getCollections(firestore);
  const account = (await transaction.get(accounts.doc(fromAccountId))).data();
  assert(account && executedOn, `payment "${id}" has no account or executedOn`);
  const description = `Returned payment to ${payee.name}`;
  await postToAccounts(firestore, transaction, {
    postings: [{ account, amount, description, kind: 'payment' }],
    postedAt: now,
  });
  addLimitUsage(firestore, transaction, {
    userId,
    date: executedOn,
    kind: getMovementLimitKind(payment),
    used: negateAmount(amount),
  });
}

export const settlePayment: CallableHandler<'settlePayment'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { paymentId, status, reason = DEFAULT_FAILURE_REASON } = request;
  const reference = getCollections(firestore).payments.doc(paymentId);
  return runOperation(
    context,
    { name: 'settlePayment', request, caller },
    async (transaction, now) => {
      const payment = (await transaction.get(reference)).data();
      if (!payment) {
        throw new Refusal('notFound', `No payment has id "${paymentId}".`);
      }
      if (payment.status !== 'processing') {
        throw new Refusal(
          'conflict',
          `Payment "${paymentId}" has status "${payment.status}", expected "processing".`,
        );
      }
      if (status === 'sent') {
        transaction.update(reference, { status });
      } else {
        await refundPayment(firestore, transaction, payment, now);
        failMovement(firestore, transaction, {
          movement: payment,
          reason,
          now,
        });
      }
      return {};
    },
  );
};
