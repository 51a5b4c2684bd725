import { LIST_PAGE_SIZE } from '../../../functions/src/bank/readListPage';
import { AMOUNT, OPENING_BALANCE, TODAY, TOMORROW } from '../movements/fixture';
import { createDepositFixture, DEPOSIT_LIMIT } from './fixture';

let bank;
let request;
let deposit;

beforeEach(async () => {
  bank = await createDepositFixture();
  request = bank.createRequest();
  deposit = await bank.submitDeposit(request);
});

test('an acceptance posts a checkDeposit transaction', async () => {
  await bank.advanceDeposit(deposit, 'accepted');
  const rows = await bank.listDocuments('transactions');
  expect(rows.filter(({ kind }) => kind === 'checkDeposit')).toMatchObject([
    { accountId: bank.checkingId, amount: AMOUNT },
  ]);
});

test('parallel acceptances credit once', async () => {
  await bank.reviewDeposit(deposit, 'underReview');
  await Promise.allSettled([
    bank.reviewDeposit(deposit, 'accepted'),
    bank.reviewDeposit(deposit, 'accepted'),
  ]);
  expect(await bank.readBalance()).toBe(OPENING_BALANCE + AMOUNT);
});

test('a rejection stores its reason', async () => {
  await bank.advanceDeposit(deposit, 'rejected');
  expect(await bank.listDocuments('deposits')).toMatchObject([
    { status: 'rejected', reason: 'It isn’t signed.' },
  ]);
});

test.each([undefined, ' '])(
  'a rejection refuses the reason %j',
  async reason => {
    await bank.reviewDeposit(deposit, 'underReview');
    await expect(
      bank.reviewDeposit(deposit, 'rejected', { reason }),
    ).rejects.toMatchObject({ issues: [{ path: ['reason'] }] });
  },
);

test('a rejection frees the limit of the submission date', async () => {
  bank.setDate(TOMORROW);
  await bank.advanceDeposit(deposit, 'rejected');
  bank.setDate(TODAY);
  expect(await bank.readDepositLimit()).toBe(DEPOSIT_LIMIT);
});

test.each([
  [
    'accepted',
    'Your $25.00 check deposit from Mar 1, 2027 is now in Everyday Checking. Keep the paper check for 14 days, then shred it.',
  ],
  [
    'rejected',
    'Your $25.00 check deposit from Mar 1, 2027 was rejected, so no money was added. It isn’t signed.',
  ],
])('the status %s creates one notice', async (status, body) => {
  await bank.advanceDeposit(deposit, status);
  expect(await bank.listDocuments('notices')).toMatchObject([
    { body, target: { type: 'deposit', id: deposit.id } },
  ]);
});

test.each([
  ['submitted', 'accepted'],
  ['submitted', 'rejected'],
  ['underReview', 'underReview'],
  ['accepted', 'underReview'],
  ['accepted', 'rejected'],
  ['rejected', 'accepted'],
  ['rejected', 'rejected'],
])('the status cannot change from %s to %s', async (previousStatus, status) => {
  await bank.advanceDeposit(deposit, previousStatus);
  await expect(bank.reviewDeposit(deposit, status)).rejects.toMatchObject({
    code: 'conflict',
  });
});

test.each([
  ['reviewDeposit', { status: 'underReview' }],
  ['getDepositImages', {}],
])('%s refuses an unknown deposit', async (name, fields) => {
  await expect(
    bank.callAsBank(name, { depositId: 'unknown', ...fields }),
  ).rejects.toMatchObject({ code: 'notFound' });
});

test('getDepositImages returns the submitted JPEGs', async () => {
  expect(
    await bank.callAsBank('getDepositImages', { depositId: deposit.id }),
  ).toEqual({
    front: { jpegBase64: request.front.jpegBase64 },
    back: { jpegBase64: request.back.jpegBase64 },
  });
});

test('getDepositImages leaves an audit record', async () => {
  await bank.callAsBank('getDepositImages', { depositId: deposit.id });
  const records = await bank.collections.auditRecords.get();
  expect(records.docs.map(record => record.get('operationName'))).toContain(
    'getDepositImages',
  );
});

test('listDeposits pages through the deposits with one status', async () => {
  const status = 'underReview';
  const ids = Array.from(
    { length: LIST_PAGE_SIZE + 1 },
    (_, index) => `deposit-${index}`,
  );
  const batch = bank.context.firestore.batch();
  ids.forEach(id =>
    batch.create(bank.collections.deposits.doc(id), { ...deposit, id, status }),
  );
  await batch.commit();
  const first = await bank.callAsBank('listDeposits', { status });
  const second = await bank.callAsBank('listDeposits', {
    status,
    cursor: first.nextCursor,
  });
  expect([...first.deposits, ...second.deposits].map(({ id }) => id)).toEqual(
    ids.sort(),
  );
  expect(second.nextCursor).toBeNull();
});
