import { PERSON_PAYEE } from '../../support/isolatedBank';
import { AMOUNT, createFixture, OPENING_BALANCE, TOMORROW } from './fixture';

let bank;

beforeEach(async () => {
  bank = await createFixture();
});

test('a transfer posts one row to each account', async () => {
  expect(await bank.submitTransfer()).toMatchObject({ status: 'completed' });
  const rows = (await bank.listDocuments('transactions'))
    .filter(row => row.kind === 'transfer')
    .sort((first, second) => first.amount - second.amount);
  expect(rows).toMatchObject([
    {
      accountId: bank.checkingId,
      description: 'To Rainy Day Savings',
      amount: -AMOUNT,
    },
    {
      accountId: bank.savingsId,
      description: 'From Everyday Checking',
      amount: AMOUNT,
    },
  ]);
});

test("a payment dated today is debited under the payee's exact name", async () => {
  const name = "O'Brien & Söhne <b>";
  const payeeId = await bank.storePayee(bank.userId, { ...PERSON_PAYEE, name });
  expect(await bank.submitPayment({ payeeId, memo: '=1+1' })).toMatchObject({
    status: 'processing',
    memo: '=1+1',
  });
  expect(await bank.listDocuments('transactions')).toContainEqual(
    expect.objectContaining({
      kind: 'payment',
      description: name,
      amount: -AMOUNT,
    }),
  );
});

test('a later payment is scheduled without needing the funds yet', async () => {
  const payment = await bank.submitPayment({
    payeeId: bank.companyId,
    amount: OPENING_BALANCE + 1,
    sendOn: TOMORROW,
  });
  expect(payment.status).toBe('scheduled');
  expect(await bank.readBalance()).toBe(OPENING_BALANCE);
});

test("a company's expected date skips the weekend and a holiday", async () => {
  const payment = await bank.submitPayment({
    payeeId: bank.companyId,
    sendOn: '2027-07-02',
  });
  expect(payment.expectedOn).toBe('2027-07-07');
});

test("today is the date in the bank's time zone", async () => {
  bank.context.clock.setEpochMs(Date.parse('2027-03-02T03:30Z'));
  await bank.submitPayment({ sendOn: '2027-03-01' });
  await bank.submitPayment({ sendOn: '2027-03-02' });
  expect(await bank.listPaymentStatuses()).toEqual([
    '2027-03-01 processing',
    '2027-03-02 scheduled',
  ]);
});

test.each([
  [{ amount: OPENING_BALANCE + 1 }, 'insufficientFunds'],
  [{ sendOn: '2027-02-28' }, 'invalidDate'],
  [{ toAccountId: 'missing' }, 'notFound'],
])('refuses %j with %s and records nothing', async (fields, code) => {
  await expect(bank.submitTransfer(fields)).rejects.toMatchObject({ code });
  expect(await bank.listDocuments('transfers')).toEqual([]);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE);
});

test('refuses to overpay a loan', async () => {
  const toAccountId = await bank.openAccount(
    { userId: bank.userId, name: 'Auto Loan', type: 'loan' },
    -2499,
  );
  await expect(bank.submitTransfer({ toAccountId })).rejects.toThrow(
    'Only $24.99 is owed on Auto Loan.',
  );
});

test.each(['checkingId', 'savingsId'])(
  'refuses a transfer when %s is a linked account',
  async field => {
    await bank.collections.accounts
      .doc(bank[field])
      .update({ source: 'external' });
    await expect(bank.submitTransfer()).rejects.toMatchObject({
      code: 'invalidAccount',
    });
  },
);

test.each(['fromAccountId', 'toAccountId'])(
  "refuses another customer's account as %s",
  async field => {
    const userId = await bank.enrollCustomer();
    const accountId = await bank.openAccount(
      { userId, name: 'Other', type: 'checking' },
      OPENING_BALANCE,
    );
    await expect(
      bank.submitTransfer({ [field]: accountId }),
    ).rejects.toMatchObject({ code: 'notFound' });
  },
);

test("refuses another customer's payee", async () => {
  const payeeId = await bank.storePayee('other-user', PERSON_PAYEE);
  await expect(bank.submitPayment({ payeeId })).rejects.toMatchObject({
    code: 'notFound',
  });
});

test('parallel orders cannot overdraw an account', async () => {
  await Promise.allSettled([
    bank.submitTransfer({ amount: OPENING_BALANCE }),
    bank.submitPayment({ amount: OPENING_BALANCE, payeeId: bank.companyId }),
  ]);
  expect(await bank.readBalance()).toBe(0);
  expect([
    ...(await bank.listDocuments('transfers')),
    ...(await bank.listDocuments('payments')),
  ]).toHaveLength(1);
});
