import { postToAccounts } from '../../../functions/src/ledger/postToAccounts';
import {
  collections,
  listUserDocuments,
  readDocument,
} from '../../support/collections';
import { createAccount, createCustomer } from '../../support/customers';

// 11:30 p.m. on March 9 in New York.
const POSTED_AT = Date.parse('2026-03-10T03:30:00Z');
const { accounts, transactions } = collections;
const { firestore } = accounts;

let userId;
let accountId;

beforeEach(async () => {
  ({ userId } = await createCustomer());
  accountId = await createAccount(userId);
});

async function postEach(transaction, postings) {
  const account = (await transaction.get(accounts.doc(accountId))).data();
  await postToAccounts(firestore, transaction, {
    postings: postings.map(posting => ({
      account,
      description: 'Payroll',
      ...posting,
    })),
    postedAt: POSTED_AT,
  });
}

function commitPostings(...postings) {
  return firestore.runTransaction(transaction =>
    postEach(transaction, postings),
  );
}

function listRows() {
  return listUserDocuments(transactions, userId);
}

test("dates a row in the bank's time zone", async () => {
  await commitPostings({ amount: 100 });

  expect(await listRows()).toMatchObject([
    { date: '2026-03-09', postedOn: '2026-03-09' },
  ]);
});

test('does not backdate postedOn with the row', async () => {
  await commitPostings({ amount: 100, date: '2026-01-31' });

  expect(await listRows()).toMatchObject([
    { date: '2026-01-31', postedOn: '2026-03-09' },
  ]);
});

test('sums several postings into one balance write', async () => {
  await commitPostings({ amount: 100 }, { amount: -30 });

  expect(await readDocument(accounts, accountId)).toMatchObject({
    currentBalance: 70,
    balanceVersion: 1,
    balanceUpdatedAt: POSTED_AT,
  });
});

test('posts to two accounts in one transaction', async () => {
  const otherAccount = await readDocument(
    accounts,
    await createAccount(userId),
  );
  await commitPostings({ amount: -40 }, { amount: 40, account: otherAccount });

  expect((await readDocument(accounts, accountId)).currentBalance).toBe(-40);
  expect((await readDocument(accounts, otherAccount.id)).currentBalance).toBe(
    40,
  );
});

test.each([
  [undefined, 'other'],
  ['transfer', 'transfer'],
])('stores kind %s as %s', async (kind, expectedKind) => {
  await commitPostings({ amount: 100, kind });

  expect(await listRows()).toMatchObject([{ kind: expectedKind }]);
});

test("writes nothing when the caller's transaction fails", async () => {
  await expect(
    firestore.runTransaction(async transaction => {
      await postEach(transaction, [{ amount: 100 }]);
      throw new Error('limit exceeded');
    }),
  ).rejects.toThrow('limit exceeded');

  expect(await listRows()).toEqual([]);
  expect(await listUserDocuments(collections.digests, userId)).toEqual([]);
  expect((await readDocument(accounts, accountId)).currentBalance).toBe(0);
});

test('keeps the balance equal to the sum of rows under parallel postings', async () => {
  await Promise.allSettled(
    [1, 20, 300].map(amount => commitPostings({ amount })),
  );

  const total = (await listRows()).reduce((sum, row) => sum + row.amount, 0);
  expect(total).toBeGreaterThan(0);
  expect((await readDocument(accounts, accountId)).currentBalance).toBe(total);
});
