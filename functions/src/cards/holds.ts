import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { HistoryRow } from '../../../domain/history/digest';
import { negateAmount } from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import { DAY_MS } from '../../../domain/time';
import { readAccount } from '../bank/accounts';
import { runOperation } from '../bank/operation';
import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import { postToAccounts } from '../ledger/postToAccounts';
import { processPages } from '../processDocuments';

const HOLD_LIFETIME_MS = 7 * DAY_MS;
const MAX_PAGE_COUNT = 20;

/** Returns a pending or a released hold. */
async function readUnsettledHold(
  firestore: Firestore,
  transaction: Transaction,
  transactionId: string,
): Promise<HistoryRow> {
  const { transactions } = getCollections(firestore);
  const row = (await transaction.get(transactions.doc(transactionId))).data();
  if (row?.kind !== 'cardPurchase') {
    throw new Refusal(
      'notFound',
      `No card purchase has id "${transactionId}".`,
    );
  }
  if (row.status === 'posted') {
    throw new Refusal('conflict', `Hold "${row.id}" is already settled.`);
  }
  return row;
}

async function updateHold(
  firestore: Firestore,
  transaction: Transaction,
  hold: HistoryRow,
  {
    status,
    amount,
    now,
  }: Pick<HistoryRow, 'status' | 'amount'> & { now: number },
): Promise<void> {
  const { accountId, date, description, kind } = hold;
  const account = await readAccount(firestore, transaction, accountId);
  await postToAccounts(firestore, transaction, {
    postings: [
      { account, date, description, kind, status, amount, previous: hold },
    ],
    postedAt: now,
  });
}

function removeHold(
  firestore: Firestore,
  transaction: Transaction,
  hold: HistoryRow,
  now: number,
): Promise<void> {
  return updateHold(firestore, transaction, hold, {
    status: 'removed',
    amount: hold.amount,
    now,
  });
}

export const settleHold: CallableHandler<'settleHold'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { transactionId, amount } = request;
  return runOperation(
    context,
    { name: 'settleHold', request, caller },
    async (transaction, now) => {
      const hold = await readUnsettledHold(
        firestore,
        transaction,
        transactionId,
      );
      await updateHold(firestore, transaction, hold, {
        status: 'posted',
        amount: amount === undefined ? hold.amount : negateAmount(amount),
        now,
      });
      return {};
    },
  );
};

export const releaseHold: CallableHandler<'releaseHold'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { transactionId } = request;
  return runOperation(
    context,
    { name: 'releaseHold', request, caller },
    async (transaction, now) => {
      const hold = await readUnsettledHold(
        firestore,
        transaction,
        transactionId,
      );
      await removeHold(firestore, transaction, hold, now);
      return {};
    },
  );
};

export async function releaseExpiredHolds({
  firestore,
  clock,
}: ServerContext): Promise<void> {
  const { transactions } = getCollections(firestore);
  const now = await clock.getEpochMs();
  const expiredHolds = transactions
    .where('kind', '==', 'cardPurchase')
    .where('status', '==', 'pending')
    .where('createdAt', '<=', now - HOLD_LIFETIME_MS)
    .orderBy('createdAt');
  await processPages(expiredHolds, MAX_PAGE_COUNT, ({ id }) =>
    firestore.runTransaction(async transaction => {
      // The bank may have settled the hold since the query.
      const hold = (await transaction.get(transactions.doc(id))).data();
      if (hold?.status === 'pending') {
        await removeHold(firestore, transaction, hold, now);
      }
    }),
  );
}
