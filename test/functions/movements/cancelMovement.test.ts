import {
  AMOUNT,
  createFixture,
  OPENING_BALANCE,
  PERSON_LIMIT,
  TOMORROW,
} from './fixture';

const WEEKLY_ORDER = {
  sendOn: TOMORROW,
  repeat: { frequency: 'weekly', endOn: null },
};
let bank;

beforeEach(async () => {
  bank = await createFixture();
});

test('a cancelled item never runs', async () => {
  await bank.cancelMovement(await bank.submitTransfer({ sendOn: TOMORROW }));
  await bank.runJobOn(TOMORROW);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE);
});

test('cancelling twice frees the limit once', async () => {
  const payment = await bank.submitPayment({ sendOn: TOMORROW });
  await bank.cancelMovement(payment);
  await bank.cancelMovement(payment);
  expect(await bank.readRemainingLimit(TOMORROW)).toBe(PERSON_LIMIT);
});

test('a processing payment cannot be cancelled', async () => {
  await expect(
    bank.cancelMovement(await bank.submitPayment()),
  ).rejects.toMatchObject({ code: 'notCancellable' });
});

test("a customer cannot cancel another customer's item", async () => {
  const { type, id } = await bank.submitPayment(WEEKLY_ORDER);
  await expect(
    bank.callAsCustomer('other-user', 'cancelMovement', {
      type,
      movementId: id,
      scope: 'series',
    }),
  ).rejects.toMatchObject({ code: 'notFound' });
});

test('skipping an occurrence twice schedules the next one once', async () => {
  const payment = await bank.submitPayment(WEEKLY_ORDER);
  await bank.cancelMovement(payment);
  await bank.cancelMovement(payment);
  expect(await bank.listPaymentStatuses()).toEqual([
    '2027-03-02 cancelled',
    '2027-03-09 scheduled',
  ]);
});

test('stopping a series schedules nothing further', async () => {
  await bank.cancelMovement(await bank.submitPayment(WEEKLY_ORDER), 'series');
  expect(await bank.listPaymentStatuses()).toEqual(['2027-03-02 cancelled']);
});

test('a series can be stopped through an occurrence that has run', async () => {
  const payment = await bank.submitPayment(WEEKLY_ORDER);
  await bank.runJobOn(TOMORROW);
  await bank.cancelMovement(payment, 'series');
  expect(await bank.listPaymentStatuses()).toEqual([
    '2027-03-02 processing',
    '2027-03-09 cancelled',
  ]);
});

test('a cancel that races the job has one winner', async () => {
  const payment = await bank.submitPayment({ sendOn: TOMORROW });
  const [, cancellation] = await Promise.allSettled([
    bank.runJobOn(TOMORROW),
    bank.cancelMovement(payment),
  ]);
  const expectedDebit = cancellation.status === 'fulfilled' ? 0 : AMOUNT;
  expect(await bank.readBalance()).toBe(OPENING_BALANCE - expectedDebit);
});

test('deleting a payee frees the limit of its scheduled payments', async () => {
  await bank.submitPayment(WEEKLY_ORDER);
  await bank.submitPayment({ sendOn: TOMORROW });
  await bank.call('deletePayee', { payeeId: bank.personId });
  expect(await bank.readRemainingLimit(TOMORROW)).toBe(PERSON_LIMIT);
});
