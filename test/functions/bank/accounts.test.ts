import { randomUUID } from 'node:crypto';
import { accountSchema } from '../../../domain/accounts';
import { MAX_POSTINGS_PER_REQUEST } from '../../../domain/callables/bank';
import { MAX_DESCRIPTION_LENGTH } from '../../../domain/transactions';
import { bank } from '../../support/callers';
import {
  collections,
  listUserDocuments,
  readDocument,
} from '../../support/collections';
import { createAccount, createCustomer } from '../../support/customers';

let userId;

beforeEach(async () => {
  ({ userId } = await createCustomer());
});

async function readAccount(accountId) {
  return accountSchema.parse(
    await readDocument(collections.accounts, accountId),
  );
}

function postAmounts(accountId, amounts, fields = {}) {
  const postings = amounts.map(amount => ({
    description: 'Corner Market',
    amount,
    ...fields,
  }));
  return bank.call('postTransactions', { accountId, postings });
}

describe('openAccount', () => {
  test("opens an empty account at the customer's own institution", async () => {
    const [institution] = await listUserDocuments(
      collections.institutions,
      userId,
    );

    expect(await readAccount(await createAccount(userId))).toMatchObject({
      userId,
      institutionId: institution.id,
      source: 'own',
      currentBalance: 0,
      availableBalance: 0,
    });
  });

  test('refuses a creditLimit on a checking account', async () => {
    await expect(
      createAccount(userId, { creditLimit: 500_00 }),
    ).rejects.toMatchObject({
      code: 'invalidRequest',
      message: expect.stringContaining('creditLimit'),
    });
  });
});

describe('postTransactions', () => {
  test.each([
    [{ type: 'checking' }, -75_00],
    [{ type: 'savings' }, -75_00],
    [{ type: 'credit', creditLimit: 500_00 }, 425_00],
    [{ type: 'credit' }, null],
    [{ type: 'loan' }, null],
    [{ type: 'investment' }, null],
  ])(
    'a net debit of 7500 on %j leaves %j available',
    async (fields, availableBalance) => {
      const accountId = await createAccount(userId, fields);

      await postAmounts(accountId, [-100_00, 25_00]);

      expect(await readAccount(accountId)).toMatchObject({
        currentBalance: -75_00,
        availableBalance,
      });
    },
  );

  test('returns the ids in the order of the postings', async () => {
    const { transactionIds } = await postAmounts(
      await createAccount(userId),
      [1, 2, 3],
    );

    const rows = await Promise.all(
      transactionIds.map(id => readDocument(collections.transactions, id)),
    );
    expect(rows.map(row => row.amount)).toEqual([1, 2, 3]);
  });

  test('accepts the largest request', async () => {
    const accountId = await createAccount(userId);

    await postAmounts(accountId, Array(MAX_POSTINGS_PER_REQUEST).fill(1), {
      description: '銀'.repeat(MAX_DESCRIPTION_LENGTH),
    });

    expect((await readAccount(accountId)).currentBalance).toBe(
      MAX_POSTINGS_PER_REQUEST,
    );
  });

  test.each([
    ['a fractional amount', [100, 0.5], {}],
    ['too many postings', Array(MAX_POSTINGS_PER_REQUEST + 1).fill(1), {}],
    ['a future date', [100], { date: '2999-01-01' }],
    ['an impossible date', [100], { date: '2025-02-30' }],
  ])('refuses %s and writes nothing', async (_description, amounts, fields) => {
    const accountId = await createAccount(userId);

    await expect(postAmounts(accountId, amounts, fields)).rejects.toMatchObject(
      { code: 'invalidRequest' },
    );
    expect(await listUserDocuments(collections.transactions, userId)).toEqual(
      [],
    );
  });

  test('refuses an unknown account', async () => {
    await expect(postAmounts(randomUUID(), [100])).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  test('refuses a linked account', async () => {
    const accountId = await createAccount(userId);
    await collections.accounts.doc(accountId).update({ source: 'external' });

    await expect(postAmounts(accountId, [100])).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});
