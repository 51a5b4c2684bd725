import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';
import { getToday } from './dates';
import {
  DAILY_LIMITS,
  getById,
  type Model,
  type ModelDeposit,
  type ModelDepositRequest,
  postExternalAmount,
} from './state';

export type ReviewStatus = Exclude<ModelDeposit['status'], 'submitted'>;

function listUnrejectedDeposits({ deposits }: Model): ModelDeposit[] {
  return deposits.filter(({ status }) => status !== 'rejected');
}

export function listPendingDeposits({ deposits }: Model): ModelDeposit[] {
  return deposits.filter(
    ({ status }) => status === 'submitted' || status === 'underReview',
  );
}

export function getDepositUsage(
  model: Model,
  userId: string,
  date: string,
): number {
  const deposits = listUnrejectedDeposits(model).filter(
    ({ request, submittedOn }) =>
      request.userId === userId && submittedOn === date,
  );
  return sumBy(deposits, ({ request }) => request.amount);
}

function findRefusal(
  model: Model,
  { userId, accountId, amount, imageSeeds }: ModelDepositRequest,
): string | null {
  const account = getById(model.accounts, accountId);
  if (account.userId !== userId) {
    return 'notFound';
  }
  if (account.type === 'loan') {
    return 'invalidAccount';
  }
  const usedSeeds = listUnrejectedDeposits(model).flatMap(
    ({ request }) => request.imageSeeds,
  );
  if (imageSeeds.some(seed => usedSeeds.includes(seed))) {
    return 'duplicateImage';
  }
  const usage = getDepositUsage(model, userId, getToday(model));
  return usage + amount > DAILY_LIMITS.deposits ? 'limitExceeded' : null;
}

export function submitDeposit(
  model: Model,
  request: ModelDepositRequest,
  newId: string,
): string {
  const [frontSeed, backSeed] = request.imageSeeds;
  if (frontSeed === backSeed) {
    return 'refused:duplicateImage';
  }
  const previous = model.deposits.find(
    deposit => deposit.request.requestKey === request.requestKey,
  );
  if (previous) {
    return isEqual(previous.request, request)
      ? previous.id
      : 'refused:conflict';
  }
  const refusalCode = findRefusal(model, request);
  if (refusalCode) {
    return `refused:${refusalCode}`;
  }
  model.deposits.push({
    id: newId,
    request,
    status: 'submitted',
    submittedOn: getToday(model),
  });
  return newId;
}

export function reviewDeposit(
  model: Model,
  id: string,
  status: ReviewStatus,
): string | void {
  const deposit = getById(model.deposits, id);
  const expectedStatus = status === 'underReview' ? 'submitted' : 'underReview';
  if (deposit.status !== expectedStatus) {
    return 'refused:conflict';
  }
  deposit.status = status;
  if (status === 'accepted') {
    postExternalAmount(
      model,
      deposit.request.accountId,
      deposit.request.amount,
    );
  }
}
