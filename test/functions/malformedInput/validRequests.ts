import { randomUUID } from 'node:crypto';
import { addOperationId } from '../../../dev/bankClient';
import { addDays } from '../../../domain/calendar';
import { callables } from '../../../domain/callables';
import { DAY_MS } from '../../../domain/time';
import { getBankDate } from '../../../functions/src/clock';
import { closeMonths } from '../../../functions/src/statements/closeMonths';
import { createCheckImage } from '../../support/checkImages';
import { listUserDocuments, readDocument } from '../../support/collections';
import { generateCustomer } from '../../support/customers';
import { COMPANY_PAYEE, PERSON_PAYEE } from '../../support/isolatedBank';

const COORDINATES = { lat: 42.35, lng: -71.05 };

async function getToday({ bank }) {
  return getBankDate(await bank.context.clock.getEpochMs());
}

async function sendValidRequest(fixture, name) {
  const [createRequest] = listRequestFactories(name);
  return fixture.call(name, await createRequest(fixture));
}

async function createOrderRequest(fixture, fields) {
  const order = {
    fromAccountId: fixture.checkingId,
    amount: 1_00,
    sendOn: await getToday(fixture),
    repeat: null,
    ...fields,
  };
  return { requestKey: randomUUID(), order };
}

async function createPaymentRequest(fixture) {
  const payeeId = await fixture.bank.storePayee(fixture.userId, COMPANY_PAYEE);
  return createOrderRequest(fixture, {
    type: 'payment',
    payeeId,
    memo: 'Bill',
  });
}

async function createRepeatingTransferRequest(fixture) {
  const sendOn = addDays(await getToday(fixture), 3);
  return createOrderRequest(fixture, {
    type: 'transfer',
    toAccountId: fixture.savingsId,
    sendOn,
    repeat: { frequency: 'monthly', endOn: addDays(sendOn, 90) },
  });
}

async function connectInstitution(fixture) {
  const { institutionId } = await sendValidRequest(fixture, 'completeLink');
  return { institutionId };
}

async function createHold(fixture) {
  const { transactionId } = await sendValidRequest(
    fixture,
    'authorizePurchase',
  );
  return { transactionId };
}

async function createDeposit(fixture) {
  return { depositId: (await sendValidRequest(fixture, 'submitDeposit')).id };
}

const issueCard = fixture => sendValidRequest(fixture, 'issueCard');

async function orderCard(fixture) {
  await sendValidRequest(fixture, 'reorderCard');
  const cards = await listUserDocuments(
    fixture.bank.collections.cards,
    fixture.userId,
  );
  return { cardId: cards.find(card => card.order?.status === 'received').id };
}

/** By callable name. An array has one factory for each shape of request. */
const REQUEST_FACTORIES = {
  signIn: ({ username, password }) => ({
    username,
    password,
    deviceSecret: '0'.repeat(32),
    code: '123456',
  }),
  confirmPassword: ({ password }) => ({ password }),
  setTwoStepSignIn: () => ({ isEnabled: false }),
  endSession: () => ({ sessionId: randomUUID() }),

  searchInstitutions: () => ({ query: 'Summit' }),
  startLink: [
    () => ({ mode: 'new', providerInstitutionId: 'summit-card' }),
    async fixture => ({
      mode: 'reconnect',
      ...(await connectInstitution(fixture)),
    }),
  ],
  async completeLink(fixture) {
    const { linkSessionId, url } = await sendValidRequest(fixture, 'startLink');
    fixture.signInAtProvider(url);
    return { linkSessionId };
  },
  listLinkableAccounts: connectInstitution,
  async selectAccounts(fixture) {
    const target = await connectInstitution(fixture);
    const { accounts } = await fixture.call('listLinkableAccounts', target);
    const selections = accounts.map(({ providerAccountId }) => ({
      providerAccountId,
      matchedAccountId: null,
    }));
    return { ...target, selections };
  },
  removeInstitution: connectInstitution,

  getSendTerms: async fixture => ({ sendOn: await getToday(fixture) }),
  submitOrder: [createPaymentRequest, createRepeatingTransferRequest],
  resolveRequestKey: () => ({ requestKey: randomUUID() }),
  async cancelMovement(fixture) {
    const { type, id } = await fixture.call(
      'submitOrder',
      await createRepeatingTransferRequest(fixture),
    );
    return { type, movementId: id, scope: 'occurrence' };
  },
  savePayee: [PERSON_PAYEE, COMPANY_PAYEE].map(details => () => ({
    payeeId: randomUUID(),
    details,
  })),
  deletePayee: async ({ bank, userId }) => ({
    payeeId: await bank.storePayee(userId, PERSON_PAYEE),
  }),
  submitDeposit: ({ checkingId }) => ({
    requestKey: randomUUID(),
    accountId: checkingId,
    amount: 1_00,
    front: createCheckImage(),
    back: createCheckImage(),
  }),

  switchCard: async fixture => ({ ...(await issueCard(fixture)), isOn: false }),
  reorderCard: async fixture => ({
    ...(await issueCard(fixture)),
    reason: 'lost',
  }),
  activateCard: issueCard,
  async getStatementPdf({ bank, userId, checkingId }) {
    const account = await readDocument(bank.collections.accounts, checkingId);
    await closeMonths(
      bank.context.firestore,
      account,
      Date.now() + 45 * DAY_MS,
    );
    const [{ id }] = await listUserDocuments(
      bank.collections.statements,
      userId,
    );
    return { statementId: id };
  },
  findLocations: [COORDINATES, { zip: '02110' }].map(origin => () => ({
    origin,
    kind: 'both',
  })),

  enrollCustomer: () => ({
    ...generateCustomer(),
    dailyLimits: { deposits: 100_00 },
  }),
  unenrollCustomer: ({ userId }) => ({ userId }),
  changePassword: ({ userId, password }) => ({ userId, password }),
  unlockCustomer: ({ userId }) => ({ userId }),
  requireTwoStepSignIn: ({ userId }) => ({ userId, isRequired: true }),
  openAccount: ({ userId }) => ({
    userId,
    name: 'Rewards',
    type: 'credit',
    mask: '4821',
    creditLimit: 500_00,
  }),
  postTransactions: async fixture => ({
    accountId: fixture.checkingId,
    postings: [
      {
        date: await getToday(fixture),
        description: 'Fee',
        amount: -1_00,
        kind: 'other',
      },
    ],
  }),
  listPayments: () => ({ status: 'processing', cursor: null }),
  settlePayment: async fixture => ({
    paymentId: (await sendValidRequest(fixture, 'submitOrder')).id,
    status: 'failed',
    reason: 'Returned',
  }),
  listDeposits: () => ({ status: 'submitted', cursor: null }),
  getDepositImages: createDeposit,
  async reviewDeposit(fixture) {
    const target = await createDeposit(fixture);
    await fixture.bank.callAsBank('reviewDeposit', {
      ...target,
      status: 'underReview',
    });
    return { ...target, status: 'rejected', reason: 'Not signed' };
  },
  issueCard: ({ checkingId }) => ({ accountId: checkingId, mask: '6012' }),
  authorizePurchase: async fixture => ({
    ...(await issueCard(fixture)),
    amount: 1_00,
    description: 'Corner Bistro',
  }),
  settleHold: async fixture => ({
    ...(await createHold(fixture)),
    amount: 2_00,
  }),
  releaseHold: createHold,
  listCardOrders: () => ({ status: 'received', cursor: null }),
  advanceCardOrder: async fixture => ({
    ...(await orderCard(fixture)),
    status: 'shipped',
    mask: '8842',
  }),
  loadLocations: () => ({
    locations: [
      {
        ...COORDINATES,
        id: 'downtown',
        kind: 'atm',
        name: 'Downtown',
        address: '118 Federal Street',
        hours: '24 hours',
        zip: '02110',
      },
    ],
    removedIds: ['uptown'],
  }),
};

export function hasRequestFields(name) {
  return name in REQUEST_FACTORIES;
}

/** A callable with no entry gets an empty request, which fails if it needs fields. */
export function listRequestFactories(name) {
  const factories = [REQUEST_FACTORIES[name] ?? (() => ({}))].flat();
  return factories.map(createFields => async fixture => {
    const fields = await createFields(fixture);
    return callables[name].caller === 'bank'
      ? addOperationId(name, fields)
      : fields;
  });
}
