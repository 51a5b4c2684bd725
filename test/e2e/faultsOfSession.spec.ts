// These flows start or end the session, so the faults that need one do not apply.
import { NO_RESPONSE_TEXT } from './faults/faults';
import { expect, test } from './support/fixtures';
import { interceptRequest } from './support/network';
import {
  getButton,
  getField,
  getHeading,
  getText,
  pressButton,
  pressSheetButton,
  readSignInCode,
  signInAndSetUp,
  signOut,
  submitCredentials,
} from './support/steps';

const NETWORK_FAULTS = {
  'the request is dropped': request => request.abort(),

  async 'the response is dropped'(request) {
    await request.fetch();
    await request.abort();
  },

  async 'the device goes offline'(request, device) {
    await device.setOffline(true);
    await request.fulfill({ response: await request.fetch() });
  },
};

for (const [faultName, interruptRequest] of Object.entries(NETWORK_FAULTS)) {
  test.describe(`when ${faultName} @faults`, () => {
    test('signing in can be retried', async ({ page, device, customer }) => {
      await device.openApp();
      const request = await interceptRequest(page, '**/signIn', () =>
        submitCredentials(page, customer),
      );
      await interruptRequest(request, device);
      await expect(getText(page, NO_RESPONSE_TEXT)).toBeVisible();

      await device.setOffline(false);
      await pressButton(page, 'Sign in');

      await expect(getHeading(page, 'Create a passcode')).toBeVisible();
    });

    test('a single-use code can be retried', async ({
      page,
      bank,
      device,
      customer,
    }) => {
      await bank.call('requireTwoStepSignIn', {
        userId: customer.userId,
        isRequired: true,
      });
      await device.openApp();
      await submitCredentials(page, customer);
      await getField(page, 'Code').fill(await readSignInCode(page, customer));
      const request = await interceptRequest(page, '**/signIn', () =>
        pressSheetButton(page, 'Continue'),
      );
      await interruptRequest(request, device);
      await expect(getText(page, NO_RESPONSE_TEXT)).toBeVisible();

      await device.setOffline(false);
      await pressSheetButton(page, 'Continue');

      await expect(getHeading(page, 'Create a passcode')).toBeVisible();
    });

    test('signing out lasts through a restart', async ({
      page,
      device,
      customer,
    }) => {
      await signInAndSetUp(page, customer);
      const request = await interceptRequest(page, '**/endSession', () =>
        signOut(page),
      );
      await interruptRequest(request, device);

      await device.restart();

      await expect(getButton(page, 'Sign in')).toBeVisible();
    });
  });
}

test('signing in works after a reload interrupts it @faults', async ({
  page,
  device,
  customer,
}) => {
  await device.openApp();
  const request = await interceptRequest(page, '**/signIn', () =>
    submitCredentials(page, customer),
  );
  await request.fetch();
  await device.restart();

  await submitCredentials(page, customer);

  await expect(getHeading(page, 'Create a passcode')).toBeVisible();
});
