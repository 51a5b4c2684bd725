import { randomUUID } from 'node:crypto';
import { bankConfig } from '../../../domain/bankConfig';
import { createCheckImage } from '../../support/checkImages';
import { AMOUNT, createFixture } from '../movements/fixture';

export const DEPOSIT_LIMIT = bankConfig.dailyLimitsInCents.deposits;

export async function createDepositFixture() {
  const bank = await createFixture();
  const createRequest = (fields = {}) => ({
    requestKey: randomUUID(),
    accountId: bank.checkingId,
    amount: AMOUNT,
    front: createCheckImage(),
    back: createCheckImage(),
    ...fields,
  });
  const reviewDeposit = ({ id }, status, fields = {}) =>
    bank.callAsBank('reviewDeposit', {
      depositId: id,
      status,
      reason: status === 'rejected' ? 'It isn’t signed.' : undefined,
      ...fields,
    });

  return {
    ...bank,
    createRequest,
    reviewDeposit,
    submitDeposit: (fields = {}) =>
      bank.call('submitDeposit', createRequest(fields)),
    /** Takes a submitted `deposit` through each review step up to `status`. */
    async advanceDeposit(deposit, status) {
      if (status !== 'submitted') {
        await reviewDeposit(deposit, 'underReview');
      }
      if (status === 'accepted' || status === 'rejected') {
        await reviewDeposit(deposit, status);
      }
    },
    readDepositLimit: async () =>
      (await bank.call('getDepositTerms', {})).dailyLimit.remaining,
  };
}
