import { transactionSchema } from '../../../domain/transactions';
import { postToAccount } from '../../../functions/src/ledger/postToAccount';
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

/** Makes one `postToAccount` call per posting, all in `transaction`. */
async function postEach(transaction, postings) {
  let account = (await transaction.get(accounts.doc(accountId))).data();
  for (const posting of postings) {
    ({ account } = postToAccount(firestore, transaction, {
      account,
      postings: [{ description: 'Payroll', ...posting }],
      postedAt: POSTED_AT,
    }));
  }
}

function commitPostings(...postings) {
  return firestore.runTransaction(transaction =>
    postEach(transaction, postings),
  );
}

async function listRows() {
  return transactionSchema
    .array()
    .parse(await listUserDocuments(transactions, userId));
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

test('accumulates several calls in one transaction', async () => {
  await commitPostings({ amount: 100 }, { amount: -30 });

  expect(await readDocument(accounts, accountId)).toMatchObject({
    currentBalance: 70,
    balanceVersion: 2,
    balanceUpdatedAt: POSTED_AT,
  });
});

test("writes nothing when the caller's transaction fails", async () => {
  await expect(
    firestore.runTransaction(async transaction => {
      await postEach(transaction, [{ amount: 100 }]);
      throw new Error('limit exceeded');
    }),
  ).rejects.toThrow('limit exceeded');

  expect(await listRows()).toEqual([]);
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
