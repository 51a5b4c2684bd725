import { fillAlertForm } from './support/alerts';
import { expect, test } from './support/fixtures';
import {
  enterPasscode,
  getButton,
  getField,
  getHeading,
  getText,
  listDocuments,
  pressButton,
  pressSheetButton,
  restartAndUnlock,
  signInAndSetUp,
} from './support/steps';

const ALERT_NAME = /^Everyday Checking below \$200\.00/;

function postAmount(bank, customer, amount) {
  return bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: [{ description: 'Purchase', amount }],
  });
}

test.beforeEach(async ({ page, bank, customer }) => {
  // Leaves $300.00 in checking.
  await postAmount(bank, customer, -1542_09);
  await signInAndSetUp(page, customer);
});

test.describe('with an alert at $200', () => {
  test.beforeEach(async ({ page, device }) => {
    await device.setPermission('notifications', 'granted');
    await fillAlertForm(page, '200');
    await pressButton(page, 'Save alert');
    await expect(getButton(page, ALERT_NAME)).toBeVisible();
  });

  test('two debits below it give one notification @check-6', async ({
    page,
    bank,
    device,
    customer,
  }) => {
    const notifications = page.getByTestId('system-notification');
    await postAmount(bank, customer, -150_00);
    await expect(notifications).toContainText('Low balance');

    await postAmount(bank, customer, -10_00);
    await notifications.click();
    await expect(getText(page, '$140.00')).toBeVisible();
    await restartAndUnlock(page, device);
    await pressButton(page, /^Inbox/);

    await expect(getButton(page, /^Low balance/)).toHaveCount(1);
    await expect(notifications).toHaveCount(0);
  });

  test('a locked app shows no amounts, and opens the account after unlocking', async ({
    page,
    bank,
    device,
    customer,
  }) => {
    await device.restart();
    await postAmount(bank, customer, -150_00);
    const notification = page.getByTestId('system-notification');
    await expect(notification).toContainText('Low balance');
    await expect(notification).not.toContainText('$');

    await notification.click();
    await enterPasscode(page);

    await expect(getHeading(page, /^Everyday Checking/)).toBeVisible();
  });

  test('the alert can be edited', async ({ page }) => {
    await pressButton(page, ALERT_NAME);
    await getField(page, 'Alert me below').fill('50');
    await page.getByRole('radio', { name: 'Email' }).click();
    await pressButton(page, 'Save alert');

    await expect(getButton(page, /below \$50\.00 Email/)).toBeVisible();
  });

  test('the alert can be switched off', async ({ page, customer }) => {
    await page.getByRole('switch', { name: ALERT_NAME }).click();

    await expect
      .poll(() => listDocuments('alerts', customer))
      .toMatchObject([{ enabled: false }]);
  });

  test('the alert can be deleted', async ({ page }) => {
    await pressButton(page, ALERT_NAME);
    await pressButton(page, 'Delete alert');
    await pressSheetButton(page, 'Delete');

    await expect(getHeading(page, 'No alerts yet')).toBeVisible();
  });
});

test('the form says when the balance is already below the amount', async ({
  page,
}) => {
  await fillAlertForm(page, '300.01');

  await expect(getText(page, 'already below that amount')).toBeVisible();
});

test('denied notifications are explained', async ({ page, device }) => {
  await device.setPermission('notifications', 'denied');
  await fillAlertForm(page, '200');
  await pressButton(page, 'Save alert');

  await expect(
    getText(page, 'Notifications are off for Tributary'),
  ).toBeVisible();
});
