import { expect, test } from './support/fixtures';
import {
  getField,
  getHeading,
  listDocuments,
  openSettings,
  pressSheetButton,
  readSignInCode,
  signInAndSetUp,
  submitCredentials,
} from './support/steps';

test.beforeEach(async ({ page, customer }) => {
  await signInAndSetUp(page, customer);
  await openSettings(page);
});

test('a notification preference is saved', async ({ page, customer }) => {
  await page.getByRole('switch', { name: 'Email missed alerts' }).click();

  await expect
    .poll(() => listDocuments('preferences', customer))
    .toMatchObject([{ isPushEnabled: true, emailsUnseenPush: false }]);
});

test.describe('with two-step sign-in', () => {
  test.beforeEach(async ({ page, customer }) => {
    await page.getByRole('switch', { name: 'Two-step sign-in' }).click();
    await expect
      .poll(() => listDocuments('users', customer))
      .toMatchObject([{ twoStepSignIn: 'on' }]);
  });

  test('a new device needs the emailed code', async ({
    page,
    device,
    customer,
  }) => {
    await device.reinstall();
    await submitCredentials(page, customer);

    await getField(page, 'Code').fill(await readSignInCode(page, customer));
    await pressSheetButton(page, 'Continue');

    await expect(getHeading(page, 'Create a passcode')).toBeVisible();
  });
});
