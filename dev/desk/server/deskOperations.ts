import type { Account } from '../../../domain/accounts';
import { bankConfig } from '../../../domain/bankConfig';
import type { Institution } from '../../../domain/institutions';
import { DAY_MS } from '../../../domain/time';
import { getBankDate } from '../../../functions/src/clock';
import { getCollections } from '../../../functions/src/collections';
import { deleteDocuments } from '../../../functions/src/deleteDocuments';
import { createFakeProviderControls } from '../../../test/fakes/provider/client';
import { createBankClient } from '../../bankClient';
import { PROVIDER_URL } from '../../emulators/environment';
import {
  advanceClock,
  getAdminFirestore,
  getMailbox,
  runJobs,
  setMailServerDown,
} from '../../emulators/controls';
import { createOffsetClock } from '../../functions/offsetClock';
import type { DeskOperations, LinkedAccount } from '../contract';
import { linkedTransactionOperations } from './linkedTransactions';

const bank = createBankClient();
const provider = createFakeProviderControls(PROVIDER_URL);
const firestore = getAdminFirestore();
const clock = createOffsetClock(firestore);
const {
  users,
  accounts,
  institutions,
  payments,
  deposits,
  cards,
  transactions,
  sessions,
} = getCollections(firestore);

function listLinkedAccounts(
  { id, userId, providerInstitutionId }: Institution,
  allAccounts: Account[],
): LinkedAccount[] {
  if (providerInstitutionId === null) {
    return [];
  }
  return allAccounts
    .filter(
      ({ institutionId, currency }) =>
        institutionId === id && currency === bankConfig.currency,
    )
    .map(account => ({
      ...account,
      scope: { userId, providerInstitutionId, accountName: account.name },
    }));
}

export const deskOperations: DeskOperations = {
  enrollCustomer: request => bank.call('enrollCustomer', request),
  unenrollCustomer: request => bank.call('unenrollCustomer', request),
  changePassword: request => bank.call('changePassword', request),
  unlockCustomer: request => bank.call('unlockCustomer', request),
  openAccount: request => bank.call('openAccount', request),
  postTransactions: request => bank.call('postTransactions', request),
  settlePayment: request => bank.call('settlePayment', request),
  getDepositImages: request => bank.call('getDepositImages', request),
  reviewDeposit: request => bank.call('reviewDeposit', request),
  issueCard: request => bank.call('issueCard', request),
  advanceCardOrder: request => bank.call('advanceCardOrder', request),
  authorizePurchase: request => bank.call('authorizePurchase', request),
  settleHold: request => bank.call('settleHold', request),
  releaseHold: request => bank.call('releaseHold', request),
  requireTwoStepSignIn: request => bank.call('requireTwoStepSignIn', request),

  async getBankOverview() {
    const { docs } = await users.orderBy('fullName').get();
    return {
      today: getBankDate(await clock.getEpochMs()),
      customers: docs.map(document => document.data()),
    };
  },

  async getCustomerDetails({ userId }) {
    const [
      accountSnapshot,
      institutionSnapshot,
      paymentSnapshot,
      depositSnapshot,
      cardSnapshot,
      holdSnapshot,
    ] = await Promise.all([
      accounts.where('userId', '==', userId).get(),
      institutions.where('userId', '==', userId).get(),
      payments
        .where('userId', '==', userId)
        .where('status', '==', 'processing')
        .get(),
      deposits
        .where('userId', '==', userId)
        .where('status', 'in', ['submitted', 'underReview'])
        .get(),
      cards.where('userId', '==', userId).get(),
      transactions
        .where('userId', '==', userId)
        .where('kind', '==', 'cardPurchase')
        .where('status', '==', 'pending')
        .get(),
    ]);
    const allAccounts = accountSnapshot.docs
      .map(document => document.data())
      .sort((left, right) => left.name.localeCompare(right.name));
    const linkedInstitutions = institutionSnapshot.docs
      .map(document => document.data())
      .filter(
        ({ source, linkStatus }) =>
          source === 'external' && linkStatus !== 'removed',
      );
    return {
      ownAccounts: allAccounts.filter(({ source }) => source === 'own'),
      linkedInstitutions,
      linkedAccounts: linkedInstitutions.flatMap(institution =>
        listLinkedAccounts(institution, allAccounts),
      ),
      processingPayments: paymentSnapshot.docs
        .map(document => document.data())
        .sort((left, right) => left.createdAt - right.createdAt),
      pendingDeposits: depositSnapshot.docs
        .map(document => document.data())
        .sort((left, right) => left.submittedAt - right.submittedAt),
      cards: cardSnapshot.docs
        .map(document => document.data())
        .sort((left, right) => left.createdAt - right.createdAt),
      holds: holdSnapshot.docs
        .map(document => document.data())
        .sort((left, right) => left.createdAt - right.createdAt),
    };
  },

  ...linkedTransactionOperations,

  endSessions: ({ userId }) =>
    deleteDocuments(sessions.where('userId', '==', userId)),

  setLinkFailure: provider.setFailure,

  getMailbox: ({ address }) => getMailbox(address),
  setMailServerDown: ({ isDown }) => setMailServerDown(isDown),

  async advanceDate({ dayCount }) {
    await advanceClock(dayCount * DAY_MS);
    await runJobs();
  },

  runJobs,
};
