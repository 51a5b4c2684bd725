import assert from 'node:assert';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import { formatDate } from '../../../domain/calendarText';
import { formatMoney, negateAmount } from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import { formatCount } from '../../../domain/text';
import { runOperation } from '../bank/operation';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { postToAccounts } from '../ledger/postToAccounts';
import { addLimitUsage } from '../limits/dailyLimits';
import { createNotice } from '../notices/createNotice';
import type { DepositRecord } from './records';

const REQUIRED_PREVIOUS_STATUS = {
  underReview: 'submitted',
  accepted: 'underReview',
  rejected: 'underReview',
} as const;

function describeDeposit({ amount, submittedOn }: DepositRecord): string {
  return `Your ${formatMoney(amount)} check deposit from ${formatDate(submittedOn)}`;
}

function getNoticeFields({ id, userId, status }: DepositRecord, now: number) {
  const target = { type: 'deposit', id } as const;
  return { id: `deposit-${status}-${id}`, userId, target, createdAt: now };
}

async function applyAcceptance(
  firestore: Firestore,
  transaction: Transaction,
  deposit: DepositRecord,
  now: number,
): Promise<void> {
  const { id, accountId, amount } = deposit;
  const { accounts } = getCollections(firestore);
  const account = (await transaction.get(accounts.doc(accountId))).data();
  assert(account, `deposit "${id}" has no account`);
  const description = 'Mobile check deposit';
  await postToAccounts(firestore, transaction, {
    postings: [{ account, amount, description, kind: 'checkDeposit' }],
    postedAt: now,
  });
  const retentionText = formatCount(bankConfig.paperCheckRetentionDays, 'day');
  createNotice(firestore, transaction, {
    ...getNoticeFields(deposit, now),
    title: 'Your deposit was accepted',
    body: `${describeDeposit(deposit)} is now in ${account.name}. Keep the paper check for ${retentionText}, then shred it.`,
  });
}

/** Frees the images, and the limit of the date that `deposit` used. */
function applyRejection(
  firestore: Firestore,
  transaction: Transaction,
  deposit: DepositRecord,
  now: number,
): void {
  const { checkImageHashes } = getCollections(firestore);
  for (const hash of Object.values(deposit.imageHashes)) {
    transaction.delete(checkImageHashes.doc(hash));
  }
  addLimitUsage(firestore, transaction, {
    userId: deposit.userId,
    date: deposit.submittedOn,
    kind: 'deposits',
    used: negateAmount(deposit.amount),
  });
  createNotice(firestore, transaction, {
    ...getNoticeFields(deposit, now),
    title: 'Your deposit was rejected',
    body: `${describeDeposit(deposit)} was rejected, so no money was added. ${deposit.reason}`,
  });
}

export const reviewDeposit: CallableHandler<'reviewDeposit'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { depositId, status, reason = null } = request;
  const reference = getCollections(firestore).deposits.doc(depositId);
  return runOperation(
    context,
    { name: 'reviewDeposit', request, caller },
    async (transaction, now) => {
      const deposit = (await transaction.get(reference)).data();
      if (!deposit) {
        throw new Refusal('notFound', `No deposit has id "${depositId}".`);
      }
      const expectedStatus = REQUIRED_PREVIOUS_STATUS[status];
      if (deposit.status !== expectedStatus) {
        throw new Refusal(
          'conflict',
          `Deposit "${depositId}" has status "${deposit.status}", expected "${expectedStatus}".`,
        );
      }
      const reviewed = { ...deposit, status, reason };
      if (status === 'accepted') {
        await applyAcceptance(firestore, transaction, reviewed, now);
      } else if (status === 'rejected') {
        applyRejection(firestore, transaction, reviewed, now);
      }
      transaction.set(reference, reviewed);
      return {};
    },
  );
};
