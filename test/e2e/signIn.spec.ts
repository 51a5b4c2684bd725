import { MINUTE_MS } from '../../domain/time';
import { expect, test } from './support/fixtures';
import {
  createPasscode,
  endServerSessions,
  getField,
  getHeading,
  getNetTotal,
  getText,
  listSessionIds,
  signInAndSetUp,
  signOut,
  submitCredentials,
} from './support/steps';
import { createCustomer } from '../support/customers';

test('signing in and setting a passcode shows the accounts @check-1', async ({
  page,
  device,
  customer,
}) => {
  await device.openApp();
  await submitCredentials(page, {
    ...customer,
    username: ` ${customer.username.toUpperCase()} `,
  });
  await createPasscode(page, '2580');

  const ownBank = page.getByRole('region', { name: 'Tributary Bank' });
  await expect(ownBank).toContainText(
    /Everyday Checking\$1,842\.09.*4821.*Updated/,
  );
  await expect(ownBank).toContainText('Rainy Day Savings$9,450.00');
  await expect(getNetTotal(page)).toContainText('$11,292.09');
});

test('the fifth wrong password locks the account', async ({
  page,
  device,
  customer,
}) => {
  const wrongLogin = { ...customer, password: `${customer.password}x` };
  await device.openApp();
  for (let attempt = 1; attempt < 5; attempt++) {
    await submitCredentials(page, wrongLogin);
    await expect(page.getByRole('alert')).toContainText(
      'Incorrect username or password',
    );
  }
  await submitCredentials(page, wrongLogin);

  await expect(page.getByRole('alert')).toContainText('Contact the bank');
});

test('someone who is not enrolled is told so', async ({
  page,
  device,
  bank,
  customer,
}) => {
  await bank.call('unenrollCustomer', { userId: customer.userId });
  await device.openApp();
  await submitCredentials(page, customer);

  await expect(page.getByRole('alert')).toContainText('not enrolled');
});

test('after the server ends the session, signing in goes straight to Home', async ({
  page,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await endServerSessions(customer);
  await expect(getField(page, 'Username')).toHaveValue(customer.username);

  await submitCredentials(page, customer);

  await expect(getNetTotal(page)).toContainText('$11,292.09');
});

test('15 idle minutes return to Sign-in', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await device.advanceTime(15 * MINUTE_MS);

  await expect(getText(page, 'Your session has ended')).toBeVisible();
});

test('signing out ends the session on the server', async ({
  page,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await signOut(page);

  await expect.poll(() => listSessionIds(customer)).toEqual([]);
});

test('another customer sets their own passcode and sees only their accounts', async ({
  page,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await signOut(page);
  await submitCredentials(page, await createCustomer());
  await createPasscode(page, '1397');

  await expect(getNetTotal(page)).toContainText('$0.00');
});

test('a reinstall forgets the passcode that the keychain kept', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await device.reinstall();
  await submitCredentials(page, customer);

  await expect(getHeading(page, 'Create a passcode')).toBeVisible();
});
