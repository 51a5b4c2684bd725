import { createCustomer } from '../support/customers';
import { describeEachDisplay, test } from './a11y/fixtures';
import { tourScreens } from './a11y/screenTour';
import { expect } from './support/fixtures';
import {
  createPasscode,
  getButton,
  getHeading,
  getSpinner,
  restartAndUnlock,
  submitCredentials,
} from './support/steps';

async function signInWithoutAccounts(page, device, readFault) {
  await device.setPermission('location', 'granted');
  await device.setReadFault(readFault);
  await submitCredentials(page, await createCustomer());
  await createPasscode(page);
  await page.getByRole('tab', { name: 'Accounts' }).waitFor();
}

describeEachDisplay(() => {
  test('each screen shows that it is loading', async ({
    page,
    device,
    auditScreen,
  }) => {
    await signInWithoutAccounts(page, device, 'pending');

    await tourScreens(page, { isOnline: true }, screenName =>
      auditScreen(`${screenName} loading`, getSpinner(page).first()),
    );
  });

  test('each screen offers a retry after a failed read', async ({
    page,
    device,
    auditScreen,
  }) => {
    await signInWithoutAccounts(page, device, 'rejected');

    await tourScreens(page, { isOnline: true }, screenName =>
      auditScreen(`${screenName} error`, getButton(page, 'Try again')),
    );
  });

  test('each screen says that it is offline with no cache', async ({
    page,
    device,
    auditScreen,
  }) => {
    await signInWithoutAccounts(page, device, 'pending');
    await device.setOffline(true);
    await restartAndUnlock(page, device);

    await tourScreens(page, { isOnline: false }, screenName =>
      auditScreen(`${screenName} offline`, getHeading(page, 'You’re offline')),
    );
  });

  test('each screen finishes loading for a customer with no accounts', async ({
    page,
    device,
    auditScreen,
  }) => {
    await signInWithoutAccounts(page, device, null);

    await tourScreens(page, { isOnline: true }, async screenName => {
      await expect(getSpinner(page), screenName).toHaveCount(0);
      await auditScreen(
        `${screenName} empty`,
        page.getByRole('heading').first(),
      );
    });
  });
});
