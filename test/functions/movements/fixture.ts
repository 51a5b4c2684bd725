import { randomUUID } from 'node:crypto';
import sortBy from 'lodash/sortBy';
import { runDueMovements } from '../../../functions/src/movements/dueJob';
import { listUserDocuments, readDocument } from '../../support/collections';
import {
  COMPANY_PAYEE,
  createIsolatedBank,
  PERSON_PAYEE,
} from '../../support/isolatedBank';

export const TODAY = '2027-03-01';
export const TOMORROW = '2027-03-02';
export const OPENING_BALANCE = 100_000;
export const PERSON_LIMIT = 50_000;
export const AMOUNT = 2500;

const openBanks = [];
afterEach(() => Promise.all(openBanks.splice(0).map(bank => bank.close())));

/** One customer with a funded checking account, empty savings and two payees. */
export async function createFixture() {
  const bank = createIsolatedBank();
  openBanks.push(bank);
  const { context, collections } = bank;
  const setDate = date =>
    context.clock.setEpochMs(Date.parse(`${date}T17:00Z`));
  setDate(TODAY);
  const userId = await bank.enrollCustomer({
    dailyLimits: { personPayments: PERSON_LIMIT },
  });
  const checkingId = await bank.openAccount(
    { userId, name: 'Everyday Checking', type: 'checking' },
    OPENING_BALANCE,
  );
  const savingsId = await bank.openAccount(
    { userId, name: 'Rainy Day Savings', type: 'savings' },
    0,
  );
  const personId = await bank.storePayee(userId, PERSON_PAYEE);
  const companyId = await bank.storePayee(userId, COMPANY_PAYEE);

  const call = (name, input) => bank.callAsCustomer(userId, name, input);
  const listDocuments = name => listUserDocuments(collections[name], userId);
  const submitOrder = ({ requestKey = randomUUID(), ...fields }) =>
    call('submitOrder', {
      requestKey,
      order: {
        fromAccountId: checkingId,
        amount: AMOUNT,
        sendOn: TODAY,
        repeat: null,
        ...fields,
      },
    });

  return {
    ...bank,
    userId,
    checkingId,
    savingsId,
    personId,
    companyId,
    setDate,
    call,
    listDocuments,
    submitTransfer: (fields = {}) =>
      submitOrder({ type: 'transfer', toAccountId: savingsId, ...fields }),
    submitPayment: (fields = {}) =>
      submitOrder({ type: 'payment', payeeId: personId, memo: '', ...fields }),
    cancelMovement: ({ type, id }, scope = 'occurrence') =>
      call('cancelMovement', { type, movementId: id, scope }),
    settlePayment: ({ id }, status, fields = {}) =>
      bank.callAsBank('settlePayment', { paymentId: id, status, ...fields }),
    runJobOn(date) {
      setDate(date);
      return runDueMovements(context);
    },
    readMovement: ({ type, id }) => readDocument(collections[`${type}s`], id),
    readBalance: async (accountId = checkingId) =>
      (await readDocument(collections.accounts, accountId)).availableBalance,
    readRemainingLimit: async sendOn =>
      (await call('getSendTerms', { sendOn })).limits.personPayments.remaining,
    listPaymentStatuses: async () =>
      sortBy(await listDocuments('payments'), 'sendOn').map(
        ({ sendOn, status }) => `${sendOn} ${status}`,
      ),
  };
}
