import { decodeDigestRows } from '../../../domain/history/digest';
import { DAY_MS } from '../../../domain/time';
import { releaseExpiredHolds } from '../../../functions/src/cards/holds';
import { createCardFixture } from './fixture';

let bank, transactionId;
beforeEach(async () => {
  bank = await createCardFixture();
  bank.context.clock.setEpochMs(Date.parse('2030-03-31T16:00Z'));
  ({ transactionId } = await bank.authorizePurchase({ operationId: 'first' }));
});
afterEach(() => bank.close());

const settleHold = (fields = {}) =>
  bank.callAsBank('settleHold', { transactionId, ...fields });
const releaseHold = () => bank.callAsBank('releaseHold', { transactionId });

async function expectBalances(expected) {
  expect(await bank.readBalances()).toEqual(expected);
}

function runJobAfter(durationMs) {
  bank.context.clock.advanceBy(durationMs);
  return releaseExpiredHolds(bank.context);
}

describe('authorizePurchase', () => {
  test('lowers only the available balance', async () => {
    await expectBalances({ available: 60_00, current: 100_00 });
  });

  test('posts one hold for a repeated operationId', async () => {
    await bank.authorizePurchase({ operationId: 'first' });

    await expectBalances({ available: 60_00, current: 100_00 });
  });

  test('declines more than the available balance', async () => {
    expect(await bank.authorizePurchase({ amount: 60_01 })).toEqual({
      isApproved: false,
      declineReason: 'insufficientFunds',
      transactionId: null,
    });
  });

  test('approves one of two parallel purchases of the whole balance', async () => {
    await Promise.all([
      bank.authorizePurchase({ amount: 60_00 }),
      bank.authorizePurchase({ amount: 60_00 }),
    ]);

    await expectBalances({ available: 0, current: 100_00 });
  });
});

describe('settleHold', () => {
  test('posts the same row on the date of settling', async () => {
    bank.context.clock.advanceBy(DAY_MS);
    await settleHold();

    expect(
      await bank.readDocument('transactions', transactionId),
    ).toMatchObject({
      status: 'posted',
      amount: -40_00,
      date: '2030-03-31',
      postedOn: '2030-04-01',
    });
  });

  test('updates the row in its digest', async () => {
    await settleHold({ amount: 48_00 });

    const rows = (await bank.listDocuments('digests')).flatMap(
      decodeDigestRows,
    );
    expect(rows.filter(({ kind }) => kind === 'cardPurchase')).toMatchObject([
      { id: transactionId, status: 'posted', amount: -48_00 },
    ]);
  });

  test('checks neither the card nor the funds', async () => {
    await bank.callOnCard('reorderCard', { reason: 'lost' });
    await settleHold({ amount: 120_00 });

    await expectBalances({ available: -20_00, current: -20_00 });
  });

  test('debits a hold that has expired', async () => {
    await runJobAfter(7 * DAY_MS);
    await settleHold();

    await expectBalances({ available: 60_00, current: 60_00 });
  });

  test('refuses a row that is not a card purchase', async () => {
    const rows = await bank.listDocuments('transactions');
    const { id } = rows.find(({ kind }) => kind === 'other');

    await expect(settleHold({ transactionId: id })).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

test.each(['settleHold', 'releaseHold'])(
  '%s refuses a settled hold',
  async name => {
    await settleHold();

    await expect(
      bank.callAsBank(name, { transactionId }),
    ).rejects.toMatchObject({ code: 'conflict' });
  },
);

test('releaseHold restores the available balance once', async () => {
  await releaseHold();
  await releaseHold();

  await expectBalances({ available: 100_00, current: 100_00 });
});

describe('releaseExpiredHolds', () => {
  test('keeps a hold for seven days', async () => {
    await runJobAfter(7 * DAY_MS - 1);

    await expectBalances({ available: 60_00, current: 100_00 });
  });

  test('releases a hold after seven days', async () => {
    await runJobAfter(7 * DAY_MS);

    await expectBalances({ available: 100_00, current: 100_00 });
  });
});
