import * as logger from 'firebase-functions/logger';
import { DUE_PAGE_SIZE } from '../../../functions/src/movements/dueJob';
import { PERSON_PAYEE } from '../../support/isolatedBank';
import {
  AMOUNT,
  createFixture,
  OPENING_BALANCE,
  TODAY,
  TOMORROW,
} from './fixture';

jest.mock('firebase-functions/logger');

const WEEKLY_ORDER = {
  sendOn: TOMORROW,
  repeat: { frequency: 'weekly', endOn: null },
};
let bank;

beforeEach(async () => {
  bank = await createFixture();
});

test('an item does not run before its date', async () => {
  await bank.submitTransfer({ sendOn: TOMORROW });
  await bank.runJobOn(TODAY);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE);
});

test('overlapping jobs run an item once', async () => {
  await bank.submitTransfer({ sendOn: TOMORROW });
  await Promise.all([bank.runJobOn(TOMORROW), bank.runJobOn(TOMORROW)]);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE - AMOUNT);
});

test('a transfer runs before the payment that it funds', async () => {
  await bank.submitPayment({ sendOn: TOMORROW, fromAccountId: bank.savingsId });
  await bank.submitTransfer({ sendOn: TOMORROW });
  await bank.runJobOn(TOMORROW);
  expect(await bank.listPaymentStatuses()).toEqual(['2027-03-02 processing']);
});

test('a payment takes the details that its payee has when it runs', async () => {
  const payment = await bank.submitPayment({ sendOn: TOMORROW });
  const payee = { ...PERSON_PAYEE, email: 'corrected@example.com' };
  await bank.storePayee(bank.userId, payee, bank.personId);
  await bank.runJobOn(TOMORROW);
  expect((await bank.readMovement(payment)).payee).toEqual(payee);
});

test('an item without funds creates a notice with the reason', async () => {
  const { type, id } = await bank.submitTransfer({ sendOn: TOMORROW });
  await bank.postAmount(bank.checkingId, -OPENING_BALANCE);
  await bank.runJobOn(TOMORROW);
  expect(await bank.listDocuments('notices')).toMatchObject([
    {
      target: { type, id },
      body: expect.stringContaining('had only $0.00 available'),
    },
  ]);
});

describe('a failure reason is in the past tense', () => {
  async function runAndReadReason(movement) {
    await bank.runJobOn(movement.sendOn);
    return (await bank.readMovement(movement)).failureReason;
  }

  test('for an exceeded limit', async () => {
    const payment = await bank.submitPayment({ sendOn: TOMORROW });
    await bank.enrollCustomer({
      userId: bank.userId,
      dailyLimits: { personPayments: 10_00 },
    });
    expect(await runAndReadReason(payment)).toBe(
      'Only $10.00 of your daily limit was left.',
    );
  });

  test('for a repaid loan', async () => {
    const toAccountId = await bank.openAccount(
      { userId: bank.userId, name: 'Auto Loan', type: 'loan' },
      -AMOUNT,
    );
    const transfer = await bank.submitTransfer({
      sendOn: TOMORROW,
      toAccountId,
    });
    await bank.postAmount(toAccountId, 20_00);
    expect(await runAndReadReason(transfer)).toBe(
      'Only $5.00 was owed on Auto Loan.',
    );
  });

  test('for a lost enrollment', async () => {
    const payment = await bank.submitPayment({ sendOn: TOMORROW });
    await bank.callAsBank('unenrollCustomer', { userId: bank.userId });
    expect(await runAndReadReason(payment)).toBe(
      'You were no longer enrolled in mobile banking.',
    );
  });
});

test('a failed occurrence schedules the next one', async () => {
  await bank.submitPayment({ ...WEEKLY_ORDER, fromAccountId: bank.savingsId });
  await bank.runJobOn(TOMORROW);
  expect(await bank.listPaymentStatuses()).toEqual([
    '2027-03-02 failed',
    '2027-03-09 scheduled',
  ]);
});

test('a series that starts today schedules its second occurrence', async () => {
  await bank.submitPayment({ ...WEEKLY_ORDER, sendOn: TODAY });
  expect(await bank.listPaymentStatuses()).toEqual([
    '2027-03-01 processing',
    '2027-03-08 scheduled',
  ]);
});

test('one run catches up a monthly series, up to its end', async () => {
  await bank.submitPayment({
    sendOn: '2027-03-31',
    repeat: { frequency: 'monthly', endOn: '2027-05-31' },
  });
  await bank.runJobOn('2027-07-15');
  expect(await bank.listPaymentStatuses()).toEqual([
    '2027-03-31 processing',
    '2027-04-30 processing',
    '2027-05-31 processing',
  ]);
});

test('a payment to a missing payee fails and ends its series', async () => {
  await bank.submitPayment(WEEKLY_ORDER);
  await bank.collections.payees.doc(bank.personId).delete();
  await bank.runJobOn(TOMORROW);
  expect(await bank.listPaymentStatuses()).toEqual(['2027-03-02 failed']);
});

test("an un-enrolled customer's item fails and ends its series", async () => {
  await bank.submitPayment(WEEKLY_ORDER);
  await bank.callAsBank('unenrollCustomer', { userId: bank.userId });
  await bank.runJobOn(TOMORROW);
  expect(await bank.listPaymentStatuses()).toEqual(['2027-03-02 failed']);
});

test('a full page of corrupt items does not block the next page', async () => {
  const transfer = await bank.submitTransfer({ sendOn: TOMORROW });
  const batch = bank.context.firestore.batch();
  for (let index = 0; index < DUE_PAGE_SIZE; index++) {
    const id = `corrupt-${index}`;
    batch.create(bank.collections.transfers.doc(id), {
      ...transfer,
      id,
      fromAccountId: null,
      createdAt: 0,
    });
  }
  await batch.commit();
  logger.error.mockClear();
  await bank.runJobOn(TOMORROW);
  expect((await bank.readMovement(transfer)).status).toBe('completed');
  expect(logger.error).toHaveBeenCalledTimes(DUE_PAGE_SIZE);
});

test('a series to a loan ends when it would overpay', async () => {
  const toAccountId = await bank.openAccount(
    { userId: bank.userId, name: 'Auto Loan', type: 'loan' },
    -AMOUNT,
  );
  await bank.submitTransfer({ ...WEEKLY_ORDER, toAccountId });
  await bank.runJobOn('2027-03-30');
  expect(await bank.listDocuments('notices')).toMatchObject([
    { body: expect.stringContaining('won’t repeat') },
  ]);
});

test('a payment waits for the retry of the transfer that funds it', async () => {
  await bank.submitPayment({ sendOn: TOMORROW, fromAccountId: bank.savingsId });
  const transfer = await bank.submitTransfer({ sendOn: TOMORROW });
  // An empty document id makes the transfer throw.
  await bank.collections.transfers
    .doc(transfer.id)
    .update({ fromAccountId: '' });
  await bank.runJobOn(TOMORROW);
  expect(await bank.listPaymentStatuses()).toEqual(['2027-03-02 scheduled']);
});
