import { HOUR_MS } from '../../domain/time';
import { expect, test } from './support/fixtures';
import {
  endServerSessions,
  enterPasscode,
  getButton,
  getNetTotal,
  getText,
  signInAndSetUp,
} from './support/steps';

test('a posted transaction updates Home without a refresh', async ({
  page,
  bank,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: [{ description: 'Corner Bistro', amount: -42_09 }],
  });

  await expect(getNetTotal(page)).toContainText('$11,250.00');
});

test('offline, the passcode opens the cached balances', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await device.setOffline(true);
  await device.advanceTime(HOUR_MS);
  await device.restart();
  await enterPasscode(page);

  await expect(getNetTotal(page)).toContainText('$11,292.09');
  await expect(getText(page, /^Offline – updated .*\d:\d\d/)).toBeVisible();
  await expect(getButton(page, 'Link account')).toBeDisabled();
});

test('reconnecting catches up with the server', async ({
  page,
  bank,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await device.setOffline(true);
  await bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: [{ description: 'Refund', amount: 7_91 }],
  });
  await device.setOffline(false);

  await expect(getNetTotal(page)).toContainText('$11,300.00');
  await expect(getText(page, /^Offline/)).toBeHidden();
});

test('a session that ended offline returns to Sign-in on reconnecting', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await device.setOffline(true);
  await endServerSessions(customer);
  await device.setOffline(false);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
