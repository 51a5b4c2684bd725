import { MINUTE_MS } from '../../domain/time';
import { expect, test } from './support/fixtures';
import {
  createPasscode,
  enterPasscode,
  getButton,
  getField,
  getHeading,
  getNetTotal,
  getText,
  openSettings,
  openTab,
  pressButton,
  pressSheetButton,
  signInAndSetUp,
  submitCredentials,
} from './support/steps';

test('a weak passcode is rejected @check-2', async ({
  page,
  device,
  customer,
}) => {
  await device.openApp();
  await submitCredentials(page, customer);
  await enterPasscode(page, '1111');

  await expect(page.getByRole('alert')).toContainText('too easy to guess');
  await expect(getHeading(page, 'Create a passcode')).toBeVisible();
});

test('five wrong passcodes sign the customer out @check-3', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await device.restart();
  for (let attempt = 0; attempt < 5; attempt++) {
    await enterPasscode(page, '9051');
  }

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(
    getText(page, 'signed out after 5 wrong passcodes'),
  ).toBeVisible();
});

test('unlocking returns to the half-filled screen', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await pressButton(page, 'Link account');
  await getField(page, 'Search institutions').fill('Lakes');
  await device.leaveFor(6 * MINUTE_MS);
  await expect(getField(page, 'Search institutions')).toBeHidden();

  await enterPasscode(page);

  await expect(getField(page, 'Search institutions')).toHaveValue('Lakes');
});

test('an open sheet does not show above the lock', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await openTab(page, 'More');
  await pressButton(page, 'Sign out');
  await device.leaveFor(6 * MINUTE_MS);

  await expect(getHeading(page, 'Enter your passcode')).toBeVisible();
  await expect(getHeading(page, 'Sign out?')).toBeHidden();
});

test('"Forgot passcode" leads to a new passcode after signing in', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await device.restart();
  await pressButton(page, 'Forgot passcode');
  await pressSheetButton(page, 'Sign out and reset');
  await submitCredentials(page, customer);

  await expect(getHeading(page, 'Create a passcode')).toBeVisible();
});

test('a changed passcode unlocks the app', async ({
  page,
  device,
  customer,
}) => {
  await signInAndSetUp(page, customer);
  await openSettings(page);
  await pressButton(page, 'Change passcode');
  await enterPasscode(page);
  await expect(getHeading(page, 'Create a new passcode')).toBeVisible();
  await createPasscode(page, '7305');
  await expect(getText(page, 'Passcode changed')).toBeVisible();

  await device.restart();
  await enterPasscode(page, '7305');

  await expect(getNetTotal(page)).toBeVisible();
});

test('Face ID unlocks the app once it is turned on', async ({
  page,
  device,
  customer,
}) => {
  await device.setBiometryType('faceId');
  await submitCredentials(page, customer);
  await createPasscode(page);
  await page.getByRole('switch', { name: 'Unlock with Face ID' }).click();
  await pressButton(page, 'Match');
  await pressButton(page, 'Continue');

  await device.restart();
  await pressButton(page, 'Match');

  await expect(getNetTotal(page)).toBeVisible();
});
