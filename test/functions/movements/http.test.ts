import { randomUUID } from 'node:crypto';
import { bank, signInAs } from '../../support/callers';
import { collections, listUserDocuments } from '../../support/collections';
import { createAccount, createCustomer } from '../../support/customers';
import { expectDigestsToEqualTransactions } from '../../support/digestAssertions';

let customer;
let order;

beforeAll(async () => {
  customer = await signInAs(await createCustomer());
  order = {
    type: 'transfer',
    fromAccountId: await createAccount(customer.userId),
    toAccountId: await createAccount(customer.userId),
    sendOn: (await customer.call('getBankDay', {})).today,
    repeat: null,
  };
  await bank.call('postTransactions', {
    accountId: order.fromAccountId,
    postings: [{ description: 'Check', amount: 5000, kind: 'checkDeposit' }],
  });
});

function submitAmount(amount) {
  return customer.call('submitOrder', {
    requestKey: randomUUID(),
    order: { ...order, amount },
  });
}

test('a receipt has a short confirmation number', async () => {
  expect((await submitAmount(1799)).confirmation).toMatch(
    /^[2-9A-Z]{4}-[2-9A-Z]{4}$/,
  );
});

test('a transfer reaches the digests', async () => {
  await submitAmount(435);
  await expectDigestsToEqualTransactions(customer.userId);
});

test.each([0, -500, 0.4, '2500', 1e18])(
  'refuses the amount %j',
  async amount => {
    await expect(submitAmount(amount)).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  },
);

test("a bank's posting keeps its kind", async () => {
  expect(
    await listUserDocuments(collections.transactions, customer.userId),
  ).toContainEqual(
    expect.objectContaining({ description: 'Check', kind: 'checkDeposit' }),
  );
});
