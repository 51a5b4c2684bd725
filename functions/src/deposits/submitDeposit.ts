import type { Account } from '../../../domain/accounts';
import type { Deposit } from '../../../domain/deposits';
import { checkLimit, type DailyLimit } from '../../../domain/limits';
import type { MinorUnits } from '../../../domain/money';
import {
  FUNDING_ACCOUNT_MESSAGE,
  isFundingAccount,
} from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { createUnenrolledRefusal } from '../bank/customers';
import { getBankDate } from '../clock';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import {
  addLimitUsage,
  getLimitForNewItem,
  getUsageReference,
} from '../limits/dailyLimits';
import { generateConfirmation } from '../requests/confirmation';
import { runKeyedRequest } from '../requests/requestKeys';
import { parseCheckImages } from './checkImages';
import { getReceivedDate } from './receivedDate';
import { createDepositRecords } from './records';

/** Another customer's account gets the same refusal as a missing one. */
function assertDepositAccount(
  account: Account | undefined,
  userId: string,
): void {
  if (account?.userId !== userId) {
    throw new Refusal(
      'notFound',
      'The account to deposit to is no longer available.',
    );
  }
  if (!isFundingAccount(account)) {
    throw new Refusal('invalidAccount', FUNDING_ACCOUNT_MESSAGE);
  }
}

function assertWithinLimit(amount: MinorUnits, dailyLimit: DailyLimit): void {
  const message = checkLimit(amount, dailyLimit, 'today');
  if (message) {
    throw new Refusal('limitExceeded', message);
  }
}

export const submitDeposit: CallableHandler<'submitDeposit'> = async (
  context,
  request,
  { userId },
) => {
  const { firestore } = context;
  const { users, accounts, deposits, photos, checkImageHashes } =
    getCollections(firestore);
  const { accountId, amount } = request;
  const images = parseCheckImages(request);
  const references = {
    user: users.doc(userId),
    account: accounts.doc(accountId),
    frontHashRecord: checkImageHashes.doc(images.front.hash),
    backHashRecord: checkImageHashes.doc(images.back.hash),
  };
  return runKeyedRequest(
    context,
    { name: 'submitDeposit', request, userId, references },
    async (transaction, documents, now) => {
      const { user, account, frontHashRecord, backHashRecord } = documents;
      if (!user?.enrolled) {
        throw createUnenrolledRefusal();
      }
      assertDepositAccount(account, userId);
      if (frontHashRecord || backHashRecord) {
        throw new Refusal(
          'duplicateImage',
          'A photo of this check is already part of a deposit, so it can’t be deposited again.',
        );
      }
      const usageKey = { userId, date: getBankDate(now) };
      const usage = (
        await transaction.get(getUsageReference(firestore, usageKey))
      ).data();
      assertWithinLimit(
        amount,
        getLimitForNewItem('deposits', { user, usage }),
      );

      const deposit: Deposit = {
        type: 'deposit',
        id: deposits.doc().id,
        userId,
        accountId,
        amount,
        frontPhotoId: photos.doc().id,
        backPhotoId: photos.doc().id,
        status: 'submitted',
        reason: null,
        confirmation: generateConfirmation(),
        submittedAt: now,
        submittedOn: usageKey.date,
        receivedOn: getReceivedDate(now),
      };
      createDepositRecords(firestore, transaction, deposit, images);
      addLimitUsage(firestore, transaction, {
        ...usageKey,
        kind: 'deposits',
        used: amount,
      });
      return deposit;
    },
  );
};
