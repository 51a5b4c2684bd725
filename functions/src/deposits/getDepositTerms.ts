import { getBankDate } from '../clock';
import type { CallableHandler } from '../context';
import { getLimitForNewItem, readLimitDocuments } from '../limits/dailyLimits';
import { getReceivedDate, getTermsExpiryTime } from './receivedDate';

export const getDepositTerms: CallableHandler<'getDepositTerms'> = async (
  { firestore, clock },
  _request,
  { userId },
) => {
  const now = await clock.getEpochMs();
  const date = getBankDate(now);
  const documents = await readLimitDocuments(firestore, { userId, date });
  return {
    dailyLimit: getLimitForNewItem('deposits', documents),
    receivedOn: getReceivedDate(now),
    remainingMs: getTermsExpiryTime(now) - now,
  };
};
