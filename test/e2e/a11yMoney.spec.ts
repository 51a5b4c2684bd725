import { collections } from '../support/collections';
import { BILL_NAME } from './a11y/customer';
import { describeEachDisplay, test } from './a11y/fixtures';
import {
  chooseDate,
  confirmOrder,
  getDateInDays,
  getDetail,
  openScheduled,
  reviewOrder,
  selectOption,
} from './support/money';
import { dropRequests } from './support/network';
import {
  getButton,
  getField,
  getHeading,
  listSessionIds,
  openTab,
  pressButton,
  pressSheetButton,
  restartAndUnlock,
  signInAndSetUp,
} from './support/steps';

const PAYEE_NAME = 'Northeastern Consolidated Title and Escrow Services';

describeEachDisplay(() => {
  test.beforeEach(({ page, customer }) => signInAndSetUp(page, customer));

  test('payees and payments are accessible', async ({
    page,
    customer,
    auditScreen,
  }) => {
    const sheet = page.getByRole('dialog');
    const payee = getButton(page, new RegExp(`^${PAYEE_NAME}`));
    const [sessionId] = await listSessionIds(customer);
    await collections.sessions.doc(sessionId).update({ passwordVerifiedAt: 0 });
    await pressButton(page, 'Move money');
    await auditScreen('move money sheet', sheet);
    await pressSheetButton(page, /^Pay/);
    await auditScreen('Pay empty', getHeading(page, 'No companies yet'));
    await pressButton(page, 'Add a payee');
    await pressButton(page, 'Save payee');
    await auditScreen('PayeeForm errors', page.getByRole('alert').first());
    await getField(page, 'Name').fill(PAYEE_NAME);
    await getField(page, 'Biller account number').fill('88-106634');
    await getField(page, 'Address').fill('PO Box 9, Albany, NY 12201');
    await pressButton(page, 'Save payee');
    await auditScreen('password sheet', sheet);
    await getField(page, 'Password').fill(customer.password);
    await pressSheetButton(page, 'Continue');
    await auditScreen('Pay', payee);

    await payee.click();
    await getField(page, 'Amount').fill('1,234,567.89');
    await chooseDate(page, 'Send on', getDateInDays(5));
    await selectOption(page, 'Repeats', 'Monthly');
    await auditScreen('Payment', getButton(page, /^Ends: /));
    await reviewOrder(page);
    await auditScreen('Payment review', page.getByTestId('shortfall-warning'));
    await pressButton(page, 'Confirm payment');
    await auditScreen('Payment receipt', getButton(page, 'Done'));
    await pressButton(page, 'Done');
    await auditScreen('Accounts shortfall', getButton(page, /^Move \$/));

    await openScheduled(page);
    await auditScreen('Movements', payee);
    await payee.click();
    await auditScreen('MovementDetail', getDetail(page, 'Status'));
    await pressButton(page, 'Skip this payment');
    await auditScreen('cancellation sheet', sheet);
    await pressSheetButton(page, 'Keep it');
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await pressButton(page, 'Pay');
    await pressButton(page, `Edit ${PAYEE_NAME}`);
    await pressButton(page, 'Delete payee');
    await auditScreen('payee deletion sheet', sheet.getByText('$1,234,567.89'));
    await pressSheetButton(page, 'Cancel');
    await getField(page, 'Biller account number').fill('88-106635');
    await pressButton(page, 'Save payee');
    await auditScreen('payee update sheet', sheet.getByText('$1,234,567.89'));
  });

  test('transfers and Outlook are accessible', async ({
    page,
    auditScreen,
  }) => {
    const bill = getButton(page, new RegExp(`^${BILL_NAME}`)).first();
    await pressButton(page, 'Transfer');
    await getField(page, 'Amount').fill('1,234,567.89');
    await auditScreen('Transfer', getButton(page, /^To: /));
    await pressButton(page, /^To: /);
    await auditScreen('account sheet', page.getByRole('dialog'));
    await pressSheetButton(page, 'Close');
    await reviewOrder(page);
    await auditScreen('Transfer review', page.getByTestId('shortfall-warning'));
    await pressButton(page, 'Confirm transfer');
    await auditScreen('Transfer receipt', getButton(page, 'Done'));
    await pressButton(page, 'Done');

    await openTab(page, 'Outlook');
    await auditScreen('Outlook upcoming', bill);
    await openTab(page, 'Recurring');
    await auditScreen('Outlook recurring', getHeading(page, 'Bills'));
    await bill.click();
    await auditScreen('SeriesDetail', getButton(page, 'Dismiss this series'));
    await pressButton(page, 'Back');
    await openTab(page, 'Spending');
    await auditScreen('Outlook spending', getButton(page, /^Between your/));
    await pressButton(page, /^Between your/);
    await auditScreen('Pairings', getButton(page, 'Undo pairing'));
    await pressButton(page, 'Back');
    await getButton(page, /^Money in/)
      .first()
      .click();
    await auditScreen('TransactionGroup', getButton(page, /^Proceeds/));
  });

  test('deposits are accessible', async ({ page, device, auditScreen }) => {
    await device.setPermission('camera', 'denied');
    await pressButton(page, 'Deposit');
    await getField(page, 'Amount').fill('1,234,567.89');
    await auditScreen('Deposit', getButton(page, 'Photograph the front'));
    await pressButton(page, 'Photograph the front');
    await auditScreen(
      'Deposit camera denied',
      getButton(page, 'Open Settings'),
    );
    await device.setPermission('camera', 'granted');
    await pressButton(page, 'Try again');
    await auditScreen('Deposit camera', page.getByLabel('Specimen quality'));
    await page.getByLabel('Specimen quality').selectOption('Dark');
    await pressButton(page, 'Take photo');
    await auditScreen('retake sheet', page.getByRole('dialog'));
    await pressButton(page, 'Retake photo');
    await page.getByLabel('Specimen quality').selectOption('Good');
    await pressButton(page, 'Take photo');
    await auditScreen(
      'Deposit endorsement',
      getHeading(page, 'Sign your check'),
    );
    await pressButton(page, 'Photograph the back');
    await pressButton(page, 'Take photo');
    await auditScreen(
      'Deposit review',
      page.getByRole('button', { name: 'Submit deposit', disabled: false }),
    );
    await pressButton(page, 'Submit deposit');
    await auditScreen('Deposit receipt', getButton(page, 'Done'));
    await pressButton(page, 'Done');

    await pressButton(page, 'Deposit');
    await pressButton(page, 'Deposit history');
    await auditScreen(
      'DepositHistory',
      page.getByTestId('stored-photo').nth(1),
    );
    await pressButton(page, /Submitted$/);
    await auditScreen('DepositDetail', getDetail(page, 'Status'));
  });

  test('the outcome of a lost request is accessible', async ({
    page,
    device,
    auditScreen,
  }) => {
    await dropRequests(page, 'submitOrder');
    await dropRequests(page, 'resolveRequestKey');
    await pressButton(page, 'Transfer');
    await getField(page, 'Amount').fill('1,234,567.89');
    await confirmOrder(page);
    await auditScreen('Transfer unconfirmed', getButton(page, 'Checking…'));
    await restartAndUnlock(page, device);
    await page.unrouteAll();
    await auditScreen('RequestOutcome', getHeading(page, 'Not sent'));
  });
});
