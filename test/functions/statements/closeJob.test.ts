import * as logger from 'firebase-functions/logger';
import times from 'lodash/times';
import {
  ACCOUNTS_PER_PAGE,
  closeStatements,
} from '../../../functions/src/statements/closeJob';
import { readDocument } from '../../support/collections';
import { createIsolatedBank } from '../../support/isolatedBank';

jest.mock('firebase-functions/logger');

let bank;
let userId;
let accountId;

function setTime(instant) {
  bank.context.clock.setEpochMs(Date.parse(instant));
}

async function runJobAt(instant) {
  setTime(instant);
  await closeStatements(bank.context);
  const { docs } = await bank.collections.statements.orderBy('month').get();
  return docs.map(document => document.data());
}

async function copyAccount(id, overrides = {}) {
  const { accounts } = bank.collections;
  const account = await readDocument(accounts, accountId);
  await accounts.doc(id).set({ ...account, id, ...overrides });
}

beforeEach(async () => {
  bank = createIsolatedBank();
  setTime('2027-01-10T12:00-05:00');
  userId = await bank.enrollCustomer();
  accountId = await bank.openAccount(
    { userId, name: 'Checking', type: 'checking' },
    100_00,
  );
});

afterEach(() => bank.close());

test.each([
  ['before the month ends', '2027-01-31T23:59-05:00'],
  ['while a posting could still commit', '2027-02-01T00:30-05:00'],
])('closes nothing %s', async (_name, instant) => {
  expect(await runJobAt(instant)).toEqual([]);
});

test('freezes totals that add up', async () => {
  await bank.postAmount(accountId, -30_25);
  expect(await runJobAt('2027-02-01T01:00-05:00')).toMatchObject([
    {
      userId,
      accountId,
      month: '2027-01',
      pdfUrl: '/getStatementPdf',
      openingBalance: 0,
      creditTotal: 100_00,
      debitTotal: -30_25,
      closingBalance: 69_75,
    },
  ]);
});

test('catches up, opening each month at the previous closing balance', async () => {
  setTime('2027-03-05T12:00-05:00');
  await bank.postAmount(accountId, -40_00);
  expect(await runJobAt('2027-04-02')).toMatchObject([
    { month: '2027-01', openingBalance: 0, closingBalance: 100_00 },
    { month: '2027-02', openingBalance: 100_00, closingBalance: 100_00 },
    { month: '2027-03', openingBalance: 100_00, closingBalance: 60_00 },
  ]);
});

test("ends a month at midnight in the bank's time zone", async () => {
  setTime('2027-01-31T23:59:59-05:00');
  await bank.postAmount(accountId, 1);
  setTime('2027-02-01T00:00-05:00');
  await bank.postAmount(accountId, 20);
  expect(await runJobAt('2027-02-02')).toMatchObject([
    { closingBalance: 100_01 },
  ]);
});

test('puts a row dated in a closed month on the next statement', async () => {
  await runJobAt('2027-02-02');
  await bank.callAsBank('postTransactions', {
    accountId,
    postings: [{ date: '2027-01-15', description: 'Late fee', amount: -5_00 }],
  });
  expect(await runJobAt('2027-03-02')).toMatchObject([
    { closingBalance: 100_00 },
    { closingBalance: 95_00 },
  ]);
});

test('counts a purchase in the month in which its hold settles', async () => {
  const { cardId } = await bank.callAsBank('issueCard', {
    accountId,
    mask: '7305',
  });
  const { transactionId } = await bank.callAsBank('authorizePurchase', {
    cardId,
    amount: 10_00,
    description: 'Diner',
  });
  setTime('2027-02-02');
  await bank.callAsBank('settleHold', { transactionId, amount: 12_00 });
  expect(await runJobAt('2027-03-02')).toMatchObject([
    { closingBalance: 100_00 },
    { closingBalance: 88_00 },
  ]);
});

test('writes one statement when two runs overlap', async () => {
  const [first, second] = await Promise.all([
    runJobAt('2027-02-02'),
    runJobAt('2027-02-02'),
  ]);
  expect(first).toHaveLength(1);
  expect(second).toEqual(first);
});

test('visits no account once the month is complete', async () => {
  await runJobAt('2027-02-02');
  await copyAccount('unvisited');
  expect(await runJobAt('2027-02-03')).toMatchObject([{ accountId }]);
});

test('skips linked accounts', async () => {
  await copyAccount('linked', { source: 'linked' });
  expect(await runJobAt('2027-02-02')).toMatchObject([{ accountId }]);
});

test('continues past the first page of accounts', async () => {
  await Promise.all(
    times(ACCOUNTS_PER_PAGE, index => copyAccount(`copy-${index}`)),
  );
  expect(await runJobAt('2027-02-02')).toHaveLength(ACCOUNTS_PER_PAGE + 1);
});

describe('when an account fails', () => {
  beforeEach(() => copyAccount('failing', { userId: 'missing' }));

  test('logs it and closes the others', async () => {
    expect(await runJobAt('2027-02-02')).toMatchObject([{ accountId }]);
    expect(logger.error).toHaveBeenCalledWith(
      'Failed to process accounts/failing',
      expect.anything(),
    );
  });

  test('visits no other account in the next run', async () => {
    await runJobAt('2027-02-02');
    await copyAccount('unvisited');
    expect(await runJobAt('2027-02-03')).toMatchObject([{ accountId }]);
  });

  test('retries it until it succeeds', async () => {
    await runJobAt('2027-02-02');
    await runJobAt('2027-02-03');
    await bank.enrollCustomer({ userId: 'missing' });
    expect(await runJobAt('2027-02-04')).toHaveLength(2);
  });
});
