import { checkLatestSendDate } from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import type { CallableHandler } from '../context';
import { readLimitDocuments } from '../limits/dailyLimits';
import { readOrderLimit } from './readOrderLimit';
import { getCompanyExpectedDate } from './records';

export const getSendTerms: CallableHandler<'getSendTerms'> = async (
  { firestore, clock },
  { sendOn },
  { userId },
) => {
  const [now, documents] = await Promise.all([
    clock.getEpochMs(),
    readLimitDocuments(firestore, { userId, date: sendOn }),
  ]);
  const today = getBankDate(now);
  const violation = checkLatestSendDate(sendOn, today);
  if (violation) {
    throw new Refusal(violation.code, violation.message);
  }
  const request = { ...documents, sendOn, today };
  const [transfers, personPayments] = await Promise.all([
    readOrderLimit(firestore, { ...request, kind: 'transfers' }),
    readOrderLimit(firestore, { ...request, kind: 'personPayments' }),
  ]);
  return {
    limits: { transfers, personPayments },
    companyExpectedOn: getCompanyExpectedDate(sendOn),
  };
};
