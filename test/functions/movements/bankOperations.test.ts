import { LIST_PAGE_SIZE } from '../../../functions/src/bank/readListPage';
import {
  AMOUNT,
  createFixture,
  OPENING_BALANCE,
  PERSON_LIMIT,
  TODAY,
  TOMORROW,
} from './fixture';

let bank;

beforeEach(async () => {
  bank = await createFixture();
});

test('a sent payment stays debited', async () => {
  await bank.settlePayment(await bank.submitPayment(), 'sent');
  expect(await bank.listPaymentStatuses()).toEqual(['2027-03-01 sent']);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE - AMOUNT);
});

test('parallel failures of one payment refund it once', async () => {
  const payment = await bank.submitPayment();
  await Promise.allSettled([
    bank.settlePayment(payment, 'failed'),
    bank.settlePayment(payment, 'failed'),
  ]);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE);
});

test('a failure frees the limit of the day on which the payment ran', async () => {
  const payment = await bank.submitPayment();
  bank.setDate(TOMORROW);
  await bank.settlePayment(payment, 'failed');
  expect(await bank.readRemainingLimit(TODAY)).toBe(PERSON_LIMIT);
  expect(await bank.readRemainingLimit(TOMORROW)).toBe(PERSON_LIMIT);
});

test("a failure creates a notice with the bank's reason", async () => {
  await bank.settlePayment(await bank.submitPayment(), 'failed', {
    reason: 'Sam declined it.',
  });
  expect(await bank.listDocuments('notices')).toMatchObject([
    {
      body: 'Your $25.00 payment to Sam Rivera on Mar 1, 2027 didn’t go through, and the money is back in your account. Sam declined it.',
    },
  ]);
});

test('a scheduled payment cannot be settled', async () => {
  const payment = await bank.submitPayment({ sendOn: TOMORROW });
  await expect(bank.settlePayment(payment, 'failed')).rejects.toMatchObject({
    code: 'conflict',
  });
});

test('listPayments pages through the payments with one status', async () => {
  const scheduled = await bank.submitPayment({ sendOn: TOMORROW });
  const status = 'processing';
  const ids = Array.from(
    { length: LIST_PAGE_SIZE + 1 },
    (_, index) => `payment-${index}`,
  );
  const batch = bank.context.firestore.batch();
  ids.forEach(id =>
    batch.create(bank.collections.payments.doc(id), {
      ...scheduled,
      id,
      status,
    }),
  );
  await batch.commit();
  const first = await bank.callAsBank('listPayments', { status });
  const second = await bank.callAsBank('listPayments', {
    status,
    cursor: first.nextCursor,
  });
  expect([...first.payments, ...second.payments].map(({ id }) => id)).toEqual(
    ids.sort(),
  );
  expect(second.nextCursor).toBeNull();
});
