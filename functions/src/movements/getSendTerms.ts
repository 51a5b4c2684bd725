import { checkLatestSendDate } from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import type { CallableHandler } from '../context';
import { getLimitForNewItem, readLimitDocuments } from '../limits/dailyLimits';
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
  const violation = checkLatestSendDate(sendOn, getBankDate(now));
  if (violation) {
    throw new Refusal(violation.code, violation.message);
  }
  return {
    limits: {
      transfers: getLimitForNewItem('transfers', documents),
      personPayments: getLimitForNewItem('personPayments', documents),
    },
    companyExpectedOn: getCompanyExpectedDate(sendOn),
  };
};
