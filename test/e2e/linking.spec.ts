import { expect, test } from './support/fixtures';
import {
  enterPasscode,
  getButton,
  getHeading,
  getNetTotal,
  getProviderPage,
  linkInstitution,
  openProviderPage,
  pressButton,
  pressSheetButton,
  signInAndSetUp,
  signInAtProvider,
} from './support/steps';

function getInstitution(page, name) {
  return page.getByRole('region', { name });
}

test.beforeEach(({ page, customer }) => signInAndSetUp(page, customer));

test('a chosen account appears under its institution @check-4', async ({
  page,
}) => {
  await expect(getButton(page, 'Link an account')).toBeVisible();
  await openProviderPage(page, 'Lakeshore Credit Union');
  await signInAtProvider(page);
  await page.getByRole('checkbox', { name: 'Auto Loan' }).click();
  await pressButton(page, 'Done');

  const institution = getInstitution(page, 'Lakeshore Credit Union');
  await expect(institution).toContainText('Share Savings$3,140.00');
  await expect(institution).not.toContainText('Auto Loan');
  await expect(getNetTotal(page)).toContainText('$14,432.09');
});

test('a card subtracts what is owed and never adds its unused credit', async ({
  page,
}) => {
  await linkInstitution(page, 'Summit Card');

  await expect(getInstitution(page, 'Summit Card')).toContainText(
    /\$1,245\.67 owed.*\$8,754\.33 available/,
  );
  await expect(getNetTotal(page)).toContainText('$10,046.42');
});

test('Reconnect clears the stale marks', async ({
  page,
  provider,
  customer,
}) => {
  await linkInstitution(page, 'Summit Card');
  await provider.setFailure({
    userId: customer.userId,
    providerInstitutionId: 'summit-card',
    failure: 'loginRequired',
  });
  await pressButton(page, 'Refresh');
  await expect(getInstitution(page, 'Summit Card')).toContainText(
    'Stale since',
  );
  await expect(getNetTotal(page)).toContainText('1 account stale');

  await pressButton(page, 'Reconnect');
  await signInAtProvider(page);

  await expect(getInstitution(page, 'Summit Card')).toContainText('Updated');
  await expect(getNetTotal(page)).not.toContainText('stale');
});

test('linking the same login again counts its account once', async ({
  page,
}) => {
  await linkInstitution(page, 'Summit Card');
  await pressButton(page, 'Link account');
  await pressButton(page, /^Summit Card/);
  await pressSheetButton(page, 'Link a different login');
  await signInAtProvider(page);

  await expect(getNetTotal(page)).toContainText('$10,046.42');
  await expect(getInstitution(page, 'Summit Card')).toHaveCount(1);
});

test('a link interrupted by a restart can be finished from Home', async ({
  page,
  device,
}) => {
  await openProviderPage(page, 'Summit Card');
  await signInAtProvider(page);
  await expect(getHeading(page, 'Choose accounts')).toBeVisible();
  await device.restart();
  await enterPasscode(page);

  await pressButton(page, 'Choose accounts');
  await pressButton(page, 'Done');

  await expect(getInstitution(page, 'Summit Card')).toContainText(
    'Rewards Card',
  );
});

test('cancelling on the provider’s page returns to the search', async ({
  page,
}) => {
  await openProviderPage(page, 'Summit Card');
  await getProviderPage(page).getByText('Cancel').click();

  await expect(getHeading(page, 'Link an account')).toBeVisible();
});

test('removing an institution takes it out of the total', async ({ page }) => {
  await linkInstitution(page, 'Summit Card');
  await pressButton(page, /^Summit Card/);
  await pressButton(page, 'Remove institution');
  await pressSheetButton(page, 'Remove');

  await expect(getButton(page, 'Link an account')).toBeVisible();
  await expect(getNetTotal(page)).toHaveText('Net total$11,292.09');
});
