import { bankConfig } from '../../../domain/bankConfig';
import {
  createFixture,
  OPENING_BALANCE,
  PERSON_LIMIT,
  TODAY,
  TOMORROW,
} from '../movements/fixture';

let bank;

beforeEach(async () => {
  bank = await createFixture();
});

test("a customer's override replaces only its own kind of limit", async () => {
  const { limits } = await bank.call('getSendTerms', { sendOn: TODAY });
  expect(limits).toMatchObject({
    personPayments: { limit: PERSON_LIMIT },
    transfers: { limit: bankConfig.dailyLimitsInCents.transfers },
  });
});

test('enrolling again without dailyLimits keeps the override', async () => {
  await bank.enrollCustomer({ userId: bank.userId });
  expect(await bank.readRemainingLimit(TODAY)).toBe(PERSON_LIMIT);
});

test.each([
  [TODAY, 'today'],
  [TOMORROW, 'on Mar 2'],
])('a refusal for %s says how much is left', async (sendOn, dayText) => {
  await bank.submitPayment({ sendOn, amount: 40_000 });
  await expect(
    bank.submitPayment({ sendOn, amount: 10_001 }),
  ).rejects.toMatchObject({
    code: 'limitExceeded',
    message: `Only $100.00 of your $500.00 daily limit is left ${dayText}.`,
  });
});

test('transfers and company payments do not use the limit for people', async () => {
  await bank.submitTransfer();
  await bank.submitPayment({ payeeId: bank.companyId });
  expect(await bank.readRemainingLimit(TODAY)).toBe(PERSON_LIMIT);
});

test('a due item is not blocked by its own reservation', async () => {
  await bank.submitPayment({ sendOn: TOMORROW, amount: PERSON_LIMIT });
  await bank.runJobOn(TOMORROW);
  expect(await bank.listPaymentStatuses()).toEqual(['2027-03-02 processing']);
});

test('an overdue item uses the limit of the day on which it runs', async () => {
  await bank.submitPayment({ sendOn: TOMORROW, amount: PERSON_LIMIT });
  await bank.runJobOn('2027-03-04');
  expect(await bank.readRemainingLimit(TOMORROW)).toBe(PERSON_LIMIT);
  expect(await bank.readRemainingLimit('2027-03-04')).toBe(0);
});

test('the job fails the later of two items that exceed the limit together', async () => {
  await bank.submitPayment({ sendOn: TOMORROW, amount: PERSON_LIMIT });
  await bank.submitPayment({ sendOn: '2027-03-03' });
  await bank.runJobOn('2027-03-03');
  expect(await bank.listPaymentStatuses()).toEqual([
    '2027-03-02 processing',
    '2027-03-03 failed',
  ]);
});

test('parallel payments from two accounts cannot exceed the limit', async () => {
  await bank.postAmount(bank.savingsId, OPENING_BALANCE);
  await Promise.allSettled(
    [bank.checkingId, bank.savingsId].map(fromAccountId =>
      bank.submitPayment({ fromAccountId, amount: PERSON_LIMIT }),
    ),
  );
  expect(await bank.listDocuments('payments')).toHaveLength(1);
});

test('getSendTerms refuses a date on which nothing can be scheduled', async () => {
  await expect(
    bank.call('getSendTerms', { sendOn: '9999-12-31' }),
  ).rejects.toMatchObject({ code: 'invalidDate' });
});

describe('with a weekly payment of $400 from Mar 8 to Mar 22', () => {
  let firstOccurrence;

  beforeEach(async () => {
    firstOccurrence = await bank.submitPayment({
      amount: 40_000,
      sendOn: '2027-03-08',
      repeat: { frequency: 'weekly', endOn: '2027-03-22' },
    });
  });

  test.each([
    ['2027-03-08', 10_000],
    ['2027-03-15', 10_000],
    ['2027-03-16', PERSON_LIMIT],
    ['2027-03-22', 10_000],
    ['2027-03-29', PERSON_LIMIT],
  ])('the remaining limit on %s is %i', async (sendOn, expected) => {
    expect(await bank.readRemainingLimit(sendOn)).toBe(expected);
  });

  test('an order that does not fit with a later occurrence is refused', async () => {
    await expect(
      bank.submitPayment({ amount: 10_001, sendOn: '2027-03-15' }),
    ).rejects.toMatchObject({ code: 'limitExceeded' });
  });

  test('stopping the series frees its later dates', async () => {
    await bank.cancelMovement(firstOccurrence, 'series');
    expect(await bank.readRemainingLimit('2027-03-15')).toBe(PERSON_LIMIT);
  });
});

test('an accepted order runs before an occurrence of a newer series', async () => {
  const rent = await bank.submitPayment({
    amount: 40_000,
    sendOn: '2027-03-15',
  });
  bank.setDate(TOMORROW);
  await bank.submitPayment({
    amount: 40_000,
    sendOn: '2027-03-08',
    repeat: { frequency: 'weekly', endOn: null },
  });
  await bank.runJobOn('2027-03-08');
  await bank.runJobOn('2027-03-15');
  expect((await bank.readMovement(rent)).status).toBe('processing');
});
