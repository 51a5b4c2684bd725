import assert from 'node:assert';
import { getLatestSendDate } from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { getLimitForNewItem, getUsageReference } from '../limits/dailyLimits';
import { getCompanyExpectedDate } from './records';

export const getSendTerms: CallableHandler<'getSendTerms'> = async (
  { firestore, clock },
  { sendOn },
  { userId },
) => {
  const [now, userSnapshot, usageSnapshot] = await Promise.all([
    clock.getEpochMs(),
    getCollections(firestore).users.doc(userId).get(),
    getUsageReference(firestore, { userId, date: sendOn }).get(),
  ]);
  if (sendOn > getLatestSendDate(getBankDate(now))) {
    throw new Refusal('invalidDate', 'Choose a date within the next year.');
  }
  const user = userSnapshot.data();
  assert(user, `userId "${userId}" has a session but no user document`);
  const documents = { user, usage: usageSnapshot.data() };
  return {
    limits: {
      transfers: getLimitForNewItem('transfers', documents),
      personPayments: getLimitForNewItem('personPayments', documents),
      deposits: getLimitForNewItem('deposits', documents),
    },
    companyExpectedOn: getCompanyExpectedDate(sendOn),
  };
};
