import {
  AMOUNT,
  createFixture,
  OPENING_BALANCE,
  PERSON_LIMIT,
  TODAY,
  TOMORROW,
} from '../movements/fixture';

const requestKey = 'key-1';
let bank;

beforeEach(async () => {
  bank = await createFixture();
});

test('a double tap debits once, with one receipt and one use of the limit', async () => {
  const [first, second] = await Promise.all([
    bank.submitPayment({ requestKey }),
    bank.submitPayment({ requestKey }),
  ]);
  expect(second).toEqual(first);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE - AMOUNT);
  expect(await bank.readRemainingLimit(TODAY)).toBe(PERSON_LIMIT - AMOUNT);
});

test('a repeat is replayed before the date and funds are checked', async () => {
  const fields = { requestKey, amount: OPENING_BALANCE };
  const receipt = await bank.submitTransfer(fields);
  bank.setDate(TOMORROW);
  expect(await bank.submitTransfer(fields)).toEqual(receipt);
});

test('the same key with another amount is refused', async () => {
  await bank.submitPayment({ requestKey });
  await expect(
    bank.submitPayment({ requestKey, amount: AMOUNT + 1 }),
  ).rejects.toMatchObject({ code: 'conflict' });
});

test('resolving a used key returns its receipt', async () => {
  const receipt = await bank.submitPayment({ requestKey });
  expect(await bank.call('resolveRequestKey', { requestKey })).toEqual({
    receipt,
  });
});

test('resolving an unknown key voids it', async () => {
  expect(await bank.call('resolveRequestKey', { requestKey })).toEqual({
    receipt: null,
  });
  await expect(bank.submitPayment({ requestKey })).rejects.toMatchObject({
    code: 'requestKeyVoided',
  });
});

test("a customer cannot resolve another customer's key", async () => {
  await bank.submitPayment({ requestKey });
  expect(
    await bank.callAsCustomer('other-user', 'resolveRequestKey', {
      requestKey,
    }),
  ).toEqual({ receipt: null });
});

test('a resolve that races its request reports what happened', async () => {
  const [, resolution] = await Promise.allSettled([
    bank.submitPayment({ requestKey }),
    bank.call('resolveRequestKey', { requestKey }),
  ]);
  const expectedDebit = resolution.value.receipt ? AMOUNT : 0;
  expect(await bank.readBalance()).toBe(OPENING_BALANCE - expectedDebit);
});
