import { collections } from '../support/collections';
import { expect, test } from './support/fixtures';
import {
  chooseDate,
  confirmOrder,
  fillPersonForm,
  getDateInDays,
  getDetail,
  openScheduled,
  reviewOrder,
  startPersonPayment,
} from './support/money';
import { dropRequests, dropResponses } from './support/network';
import {
  getButton,
  getField,
  getNetTotal,
  getText,
  listDocuments,
  listSessionIds,
  openTab,
  pressButton,
  pressSheetButton,
  restartAndUnlock,
  signInAndSetUp,
} from './support/steps';

test.beforeEach(({ page, customer }) => signInAndSetUp(page, customer));

test('paying a person gives a receipt and a processing payment @check-8', async ({
  page,
}) => {
  await startPersonPayment(page, '25');
  await reviewOrder(page);
  await expect(getDetail(page, 'Mobile')).toContainText('(212) 555-0123');
  await pressButton(page, 'Confirm payment');
  await expect(getDetail(page, 'Confirmation')).toHaveText(
    /^Confirmation[A-Z\d-]{6,}$/,
  );

  await pressButton(page, 'Done');
  await openScheduled(page);

  await expect(
    getButton(page, /^Sam Lee, \$25\.00, .*Processing$/),
  ).toBeVisible();
});

test('a lost response and a restart give one debit and its receipt', async ({
  page,
  device,
  customer,
}) => {
  await startPersonPayment(page, '25');
  await dropResponses(page, 'submitOrder');
  await dropRequests(page, 'resolveRequestKey');
  await confirmOrder(page);
  await expect(getButton(page, 'Checking…')).toBeVisible();

  await restartAndUnlock(page, device);
  await page.unrouteAll();

  const payments = await listDocuments('payments', customer);
  expect(payments).toHaveLength(1);
  await expect(getDetail(page, 'Confirmation')).toContainText(
    payments[0].confirmation,
  );
  await pressButton(page, 'Done');
  await expect(getNetTotal(page)).toContainText('$11,267.09');
});

test('the form says how much of the daily limit is left', async ({ page }) => {
  await startPersonPayment(page, '2,500.01');
  await chooseDate(page, 'Send on', getDateInDays(5));

  await expect(page.getByRole('alert')).toContainText(
    'Only $2,500.00 of your $2,500.00 daily limit',
  );
});

test('the review of a company payment shows its name as text and a business day', async ({
  page,
}) => {
  await pressButton(page, 'Pay');
  await pressButton(page, 'Add a payee');
  await getField(page, 'Name').fill("O'Brien & Söhne <b>");
  await getField(page, 'Biller account number').fill('88-106634');
  await getField(page, 'Address').fill('PO Box 9, Albany, NY 12201');
  await pressButton(page, 'Save payee');
  await pressButton(page, /^O'Brien/);
  await getField(page, 'Amount').fill('142');
  await reviewOrder(page);

  await expect(getText(page, "To O'Brien & Söhne <b>")).toBeVisible();
  await expect(getDetail(page, 'Expected by')).toContainText(
    /Mon|Tue|Wed|Thu|Fri/,
  );
});

test('adding a payee long after signing in needs the password', async ({
  page,
  customer,
}) => {
  const [sessionId] = await listSessionIds(customer);
  await collections.sessions.doc(sessionId).update({ passwordVerifiedAt: 0 });
  await fillPersonForm(page);
  await pressButton(page, 'Save payee');
  await getField(page, 'Password').fill(customer.password);
  await pressSheetButton(page, 'Continue');

  await expect(getButton(page, /^Sam Lee/)).toBeVisible();
});

test('a failed payment reaches the inbox', async ({ page, bank, customer }) => {
  await startPersonPayment(page, '25');
  await confirmOrder(page);
  await pressButton(page, 'Done');
  const [payment] = await listDocuments('payments', customer);
  await bank.call('settlePayment', {
    paymentId: payment.id,
    status: 'failed',
    reason: 'The number is not in service.',
  });

  await pressButton(page, /^Inbox, \d new/);
  await pressButton(page, /not in service/);

  await expect(getDetail(page, 'Status')).toContainText('Failed');
});

test.describe('a payee with a scheduled payment', () => {
  test.beforeEach(async ({ page }) => {
    await startPersonPayment(page, '25');
    await chooseDate(page, 'Send on', getDateInDays(5));
    await confirmOrder(page);
    await pressButton(page, 'Done');
    await pressButton(page, 'Pay');
    await openTab(page, 'People');
    await pressButton(page, 'Edit Sam Lee');
  });

  test('shows that payment before an edit is saved', async ({ page }) => {
    await getField(page, 'Email').fill('sam@example.com');
    await pressButton(page, 'Save payee');
    await expect(page.getByRole('dialog')).toContainText('$25.00');
    await pressSheetButton(page, 'Save changes');

    await expect(getButton(page, /^Sam Lee.*sam@example\.com/)).toBeVisible();
  });

  test('shows that payment before a deletion cancels it', async ({ page }) => {
    await pressButton(page, 'Delete payee');
    await expect(page.getByRole('dialog')).toContainText('$25.00');
    await pressSheetButton(page, 'Delete');
    await pressButton(page, 'Scheduled and past');

    await expect(getButton(page, /^Sam Lee.*Cancelled$/)).toBeVisible();
  });
});
