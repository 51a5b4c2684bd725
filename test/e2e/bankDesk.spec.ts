import { randomUUID } from 'node:crypto';
import {
  advanceClock,
  listCaughtMail,
  resetClock,
  runJobs,
  setMailServerDown,
} from '../../dev/emulators/controls';
import { addDays } from '../../domain/calendar';
import { MAX_SIGN_IN_ATTEMPTS } from '../../domain/session';
import { HOUR_MS } from '../../domain/time';
import { signInAs } from '../support/callers';
import { CHECK_IMAGE_SIDE_PX, createCheckImage } from '../support/checkImages';
import { collections, listUserDocuments } from '../support/collections';
import { generateCustomer } from '../support/customers';
import { expect, test } from './support/fixtures';
import {
  createPasscode,
  enterPasscode,
  getButton,
  getField,
  getHeading,
  getNetTotal,
  getText,
  linkInstitution,
  pressButton,
  submitCredentials,
} from './support/steps';

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

function getPanel(page, name) {
  return page.getByRole('region', { name, exact: true });
}

function getPhone(page) {
  return page.getByTitle('Phone').contentFrame();
}

async function signInOnPhone(page, customer) {
  const phone = getPhone(page);
  await submitCredentials(phone, customer);
  await createPasscode(phone);
  await expect(getNetTotal(phone)).toContainText('$11,292.09');
}

async function fillFields(scope, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
}

async function runPanelAction(page, panelName, buttonName, valuesByLabel = {}) {
  const panel = getPanel(page, panelName);
  await fillFields(panel, valuesByLabel);
  await pressButton(panel, buttonName);
  await expect(panel.getByRole('status')).toBeVisible();
}

test.beforeEach(async ({ page, customer }) => {
  await page.goto('/');
  await page
    .getByRole('combobox', { name: 'Customer' })
    .selectOption(customer.userId);
});

async function addPayee(session) {
  return session.call('savePayee', {
    payeeId: randomUUID(),
    details: {
      kind: 'person',
      name: 'Sam Rivera',
      email: 'sam@example.com',
      mobile: null,
    },
  });
}

test.describe('check deposits', () => {
  test.beforeEach(async ({ customer }) => {
    const session = await signInAs(customer);
    await session.call('submitDeposit', {
      requestKey: randomUUID(),
      accountId: customer.checkingId,
      amount: 120_00,
      front: createCheckImage(),
      back: createCheckImage(),
    });
  });

  test('shows both images', async ({ page }) => {
    for (const name of ['Front of the check', 'Back of the check']) {
      await expect(page.getByRole('img', { name })).toHaveJSProperty(
        'naturalWidth',
        CHECK_IMAGE_SIDE_PX,
      );
    }
  });

  test('credits an accepted deposit', async ({ page }) => {
    await runPanelAction(page, 'Check deposits', 'Start review');
    await runPanelAction(page, 'Check deposits', 'Accept');

    await expect(getPanel(page, 'Accounts')).toContainText('$1,962.09');
  });

  test('rejects a deposit with a reason', async ({ page, customer }) => {
    await runPanelAction(page, 'Check deposits', 'Start review');
    await runPanelAction(page, 'Check deposits', 'Reject', {
      Reason: 'It is postdated.',
    });

    await expect
      .poll(() => listUserDocuments(collections.deposits, customer.userId))
      .toMatchObject([{ status: 'rejected', reason: 'It is postdated.' }]);
  });
});

test.describe('processing payments', () => {
  test.beforeEach(async ({ customer }) => {
    const session = await signInAs(customer);
    const payee = await addPayee(session);
    const { today } = await session.call('getBankDay', {});
    await session.call('submitOrder', {
      requestKey: randomUUID(),
      order: {
        type: 'payment',
        fromAccountId: customer.checkingId,
        payeeId: payee.id,
        amount: 42_09,
        sendOn: today,
        repeat: null,
        memo: '',
      },
    });
  });

  test('marks a payment sent', async ({ page, customer }) => {
    await runPanelAction(page, 'Processing payments', 'Mark sent');

    expect(
      await listUserDocuments(collections.payments, customer.userId),
    ).toMatchObject([{ status: 'sent' }]);
  });

  test('fails a payment', async ({ page, customer }) => {
    await runPanelAction(page, 'Processing payments', 'Fail');

    expect(
      await listUserDocuments(collections.payments, customer.userId),
    ).toMatchObject([{ status: 'failed' }]);
  });
});

test.describe('mail', () => {
  test.afterEach(async () => {
    await setMailServerDown(false);
    await resetClock();
  });

  test('shows mail that was retried after an outage', async ({
    page,
    customer,
  }) => {
    await runPanelAction(page, 'Mail', 'Stop mail server');
    await addPayee(await signInAs(customer));
    await runJobs();
    expect(await listCaughtMail(customer.email)).toEqual([]);

    await runPanelAction(page, 'Mail', 'Start mail server');
    await expect(getButton(page, 'Stop mail server')).toBeVisible();
    await advanceClock(HOUR_MS);
    await runJobs();

    await expect(getPanel(page, 'Mail')).toContainText(
      'Payee added: Sam Rivera',
    );
  });
});

test.describe('bank operations', () => {
  test.afterEach(resetClock);

  test('posts a transaction', async ({ page }) => {
    await runPanelAction(page, 'Post a transaction', 'Post', {
      Description: 'Corner Bistro',
      Amount: '$42.09',
    });

    await expect(getPanel(page, 'Accounts')).toContainText('$1,800.00');
  });

  test('keeps the form when the amount is invalid', async ({ page }) => {
    const panel = getPanel(page, 'Post a transaction');
    await fillFields(panel, { Description: 'Corner Bistro', Amount: 'ten' });
    await pressButton(panel, 'Post');

    await expect(panel.getByRole('alert')).toBeVisible();
    await expect(panel.getByLabel('Description')).toHaveValue('Corner Bistro');
  });

  test('opens an account', async ({ page }) => {
    await page.getByText('Open an account').click();
    await page.getByLabel('Type').selectOption('Credit card');
    await runPanelAction(page, 'Accounts', 'Open account', {
      Name: 'Travel Card',
      'Last four digits': '1188',
      'Credit limit': '5,000',
    });

    await expect(getPanel(page, 'Accounts')).toContainText(
      'Travel Card •• 1188',
    );
  });

  test('enrolls a new customer', async ({ page }) => {
    const newCustomer = generateCustomer();
    await page.getByText('Enroll someone new').click();
    await runPanelAction(page, 'New customer', 'Enroll', {
      'Full name': newCustomer.fullName,
      Email: newCustomer.email,
      Username: newCustomer.username,
      Password: newCustomer.password,
      'Mailing address': newCustomer.mailingAddress,
    });

    const { userId } = await signInAs(newCustomer);
    await expect(page.getByRole('combobox', { name: 'Customer' })).toHaveValue(
      userId,
    );
  });

  test('un-enrolls a customer', async ({ page, customer }) => {
    await runPanelAction(page, 'Access', 'Un-enroll');

    await expect(signInAs(customer)).rejects.toMatchObject({
      code: 'notEnrolled',
    });
  });

  test('enrolls a customer again', async ({ page, bank, customer }) => {
    const { userId, password } = customer;
    await bank.call('unenrollCustomer', { userId });
    await runPanelAction(page, 'Access', 'Enroll', { Password: password });

    expect(await signInAs(customer)).toMatchObject({ userId });
  });

  test('changes a password', async ({ page, customer }) => {
    const { userId, username } = customer;
    const password = 'a new password';
    await runPanelAction(page, 'Access', 'Change password', {
      'New password': password,
    });

    expect(await signInAs({ username, password })).toMatchObject({ userId });
  });

  test('unlocks a customer', async ({ page, customer }) => {
    const { userId, username } = customer;
    for (let attempt = 0; attempt < MAX_SIGN_IN_ATTEMPTS; attempt++) {
      await expect(signInAs({ username, password: 'wrong' })).rejects.toThrow();
    }
    await runPanelAction(page, 'Access', 'Unlock');

    expect(await signInAs(customer)).toMatchObject({ userId });
  });

  test('advances the date', async ({ page }) => {
    const dateElement = getPanel(page, 'Bank date').getByRole('time');
    const today = await dateElement.getAttribute('datetime');
    await runPanelAction(page, 'Bank date', '+7 days');

    await expect(dateElement).toHaveAttribute('datetime', addDays(today, 7));
  });

  test('gives the open app the new date', async ({ page, customer }) => {
    const phone = getPhone(page);
    await signInOnPhone(page, customer);
    await runPanelAction(page, 'Bank date', '+1 day');
    await enterPasscode(phone);
    await pressButton(phone, /^Everyday Checking/);

    await expect(getHeading(phone, 'Yesterday')).toBeVisible();
  });
});

test.describe('with the app signed in', () => {
  test.beforeEach(({ page, customer }) => signInOnPhone(page, customer));

  test('ends the session', async ({ page }) => {
    await runPanelAction(page, 'Access', 'End session');

    await expect(getButton(getPhone(page), 'Sign in')).toBeVisible();
  });

  test('sets and clears a link failure', async ({ page }) => {
    const phone = getPhone(page);
    const institution = phone.getByRole('region', { name: 'Summit Card' });
    await linkInstitution(phone, 'Summit Card');

    await runPanelAction(page, 'Linked institutions', 'Outage');
    await pressButton(phone, 'Refresh');
    await expect(institution).toContainText('Reconnect');

    await runPanelAction(page, 'Linked institutions', 'Mend');
    await pressButton(phone, 'Refresh');
    await expect(institution).not.toContainText('Reconnect');
  });

  test('simulates time in the background', async ({ page }) => {
    await runPanelAction(page, 'Device', 'Leave for 6 min');

    await expect(
      getHeading(getPhone(page), 'Enter your passcode'),
    ).toBeVisible();
  });

  test('reinstalls the app', async ({ page }) => {
    await runPanelAction(page, 'Device', 'Reinstall');

    await expect(getField(getPhone(page), 'Username')).toBeEmpty();
  });

  test('keeps the backend disconnected across a restart', async ({ page }) => {
    const phone = getPhone(page);
    await page.getByLabel('Offline').check();
    await runPanelAction(page, 'Post a transaction', 'Post', {
      Description: 'Hillside Hardware',
      Amount: '292.09',
    });
    await runPanelAction(page, 'Device', 'Restart');
    await enterPasscode(phone);

    await expect(getText(phone, /^Offline/)).toBeVisible();
    await expect(getNetTotal(phone)).toContainText('$11,292.09');

    await page.getByLabel('Offline').uncheck();
    await expect(getNetTotal(phone)).toContainText('$11,000.00');
  });
});
