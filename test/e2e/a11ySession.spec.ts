import locations from '../../dev/seed/locations.json';
import { describeEachDisplay, test } from './a11y/fixtures';
import { createCustomerWithStatements } from './support/statements';
import {
  createPasscode,
  enterPasscode,
  getButton,
  getHeading,
  getNetTotal,
  openTab,
  pressButton,
  signInAndSetUp,
  submitCredentials,
} from './support/steps';

describeEachDisplay(() => {
  test('sign-in, the finder and the lock are accessible', async ({
    page,
    bank,
    device,
    customer,
    auditScreen,
  }) => {
    await bank.call('loadLocations', { locations });
    await device.setBiometryType('faceId');
    await device.setPermission('location', 'granted');
    await auditScreen('SignIn', getHeading(page, 'Welcome'));
    await pressButton(page, 'Find a branch or ATM');
    await auditScreen('Finder', page.getByTestId('location-row').first());
    await pressButton(page, 'Back');
    await submitCredentials(page, { ...customer, password: 'incorrect' });
    await auditScreen('SignIn error', page.getByRole('alert'));

    await submitCredentials(page, customer);
    await enterPasscode(page, '1111');
    await auditScreen('passcode setup error', page.getByRole('alert'));
    await createPasscode(page);
    await auditScreen('biometric offer', getButton(page, 'Not now'));
    await pressButton(page, 'Not now');
    await getNetTotal(page).waitFor();

    await device.restart();
    await auditScreen('unlock', getHeading(page, 'Enter your passcode'));
    await pressButton(page, 'Forgot passcode');
    await auditScreen('passcode reset sheet', page.getByRole('dialog'));
  });

  test('two-step sign-in is accessible', async ({
    page,
    bank,
    device,
    customer,
    auditScreen,
  }) => {
    await bank.call('requireTwoStepSignIn', {
      userId: customer.userId,
      isRequired: true,
    });
    await device.openApp();
    await submitCredentials(page, customer);
    await auditScreen('sign-in code sheet', page.getByRole('dialog'));
  });

  test('statements and settings are accessible', async ({
    page,
    auditScreen,
  }) => {
    await signInAndSetUp(page, await createCustomerWithStatements());
    await openTab(page, 'More');
    await pressButton(page, /^Statements/);
    const latestStatement = getButton(page, /Closing balance/).first();
    await auditScreen('Statements', latestStatement);
    await latestStatement.click();
    await auditScreen(
      'StatementViewer',
      page.getByRole('img', { name: 'Page 1' }),
    );
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');

    await pressButton(page, /^Settings/);
    await auditScreen('Preferences', getHeading(page, 'Notifications'));
    await pressButton(page, 'Change passcode');
    await auditScreen('ChangePasscode', getButton(page, 'Cancel'));
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Sign out');
    await auditScreen('sign-out sheet', page.getByRole('dialog'));
  });
});
