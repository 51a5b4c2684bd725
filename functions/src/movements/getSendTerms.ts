import assert from 'node:assert';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { getLimitForNewItem, getUsageReference } from '../limits/dailyLimits';
import { getCompanyExpectedDate } from './records';

export const getSendTerms: CallableHandler<'getSendTerms'> = async (
  { firestore },
  { sendOn },
  { userId },
) => {
  const [userSnapshot, usageSnapshot] = await Promise.all([
    getCollections(firestore).users.doc(userId).get(),
    getUsageReference(firestore, { userId, date: sendOn }).get(),
  ]);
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
