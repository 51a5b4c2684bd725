import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '../../../domain/time';
import { createNotice } from '../../../functions/src/notices/createNotice';
import {
  MAIL_LEASE_MS,
  mailDueNotices,
  mailNotice,
} from '../../../functions/src/notices/noticeMail';
import { collections, readDocument } from '../../support/collections';
import { createTestContext } from '../../support/context';
import { createCustomer } from '../../support/customers';

jest.mock('firebase-functions/logger');

let customer, context, noticeId, sendMail;

beforeAll(async () => {
  customer = await createCustomer();
});

beforeEach(async () => {
  sendMail = jest.fn();
  context = createTestContext({ mailer: { sendMail } });
  // In the future, so that the emulator's own trigger finds no mail due.
  context.clock.advanceBy(1000 * DAY_MS);
  const createdAt = await context.clock.getEpochMs();
  noticeId = randomUUID();
  await context.firestore.runTransaction(async transaction =>
    createNotice(context.firestore, transaction, {
      id: noticeId,
      userId: customer.userId,
      title: 'Payment failed',
      body: 'The payment was returned.',
      target: null,
      createdAt,
    }),
  );
});

afterEach(() => collections.notices.doc(noticeId).delete());

const runTrigger = () => mailNotice(context, noticeId);

/** Resolves once an attempt holds the lease. That attempt never finishes. */
function startStalledAttempt() {
  return new Promise(resolve => {
    sendMail.mockImplementationOnce(() => {
      resolve();
      return new Promise(() => {});
    });
    runTrigger();
  });
}

test("sends the title and body to the customer's address", async () => {
  await runTrigger();

  expect(sendMail).toHaveBeenCalledWith({
    to: customer.email,
    subject: 'Payment failed',
    text: expect.stringContaining('The payment was returned.'),
  });
});

test('sends once for a repeated event', async () => {
  await runTrigger();
  context.clock.advanceBy(DAY_MS);
  await runTrigger();

  expect(sendMail).toHaveBeenCalledTimes(1);
});

test('sends once for parallel events', async () => {
  await Promise.all([runTrigger(), runTrigger(), runTrigger()]);

  expect(sendMail).toHaveBeenCalledTimes(1);
});

test('does not send while another attempt holds the lease', async () => {
  await startStalledAttempt();
  context.clock.advanceBy(MAIL_LEASE_MS - 1);
  await runTrigger();

  expect(sendMail).toHaveBeenCalledTimes(1);
});

test('retries a crashed attempt when its lease expires', async () => {
  await startStalledAttempt();
  context.clock.advanceBy(MAIL_LEASE_MS);
  await runTrigger();

  expect(sendMail).toHaveBeenCalledTimes(2);
});

test('doubles the delay after each failure, up to an hour', async () => {
  sendMail.mockRejectedValue(new Error('Connection refused'));
  const delaysInMinutes = [];
  for (let attemptIndex = 0; attemptIndex < 8; attemptIndex++) {
    await runTrigger();
    const { mailDueAt } = await readDocument(collections.notices, noticeId);
    delaysInMinutes.push(
      (mailDueAt - (await context.clock.getEpochMs())) / MINUTE_MS,
    );
    context.clock.setEpochMs(mailDueAt);
  }

  expect(delaysInMinutes).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test.each([
  { attemptNumber: 77, isRetried: true },
  { attemptNumber: 78, isRetried: false },
])(
  'after failed attempt $attemptNumber, isRetried is $isRetried',
  async ({ attemptNumber, isRetried }) => {
    sendMail.mockRejectedValue(new Error('Mailbox unavailable'));
    await collections.notices
      .doc(noticeId)
      .update({ mailAttemptCount: attemptNumber - 1 });
    await runTrigger();

    const { mailDueAt } = await readDocument(collections.notices, noticeId);
    expect(mailDueAt !== null).toBe(isRetried);
  },
);

test('the job sends mail whose first attempt failed', async () => {
  sendMail.mockRejectedValueOnce(new Error('Connection refused'));
  await runTrigger();
  sendMail.mockClear();
  context.clock.advanceBy(MINUTE_MS);
  await mailDueNotices(context);

  expect(sendMail).toHaveBeenCalledWith(
    expect.objectContaining({ to: customer.email }),
  );
});
