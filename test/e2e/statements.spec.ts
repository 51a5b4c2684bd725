import { expect, test } from './support/fixtures';
import { dropRequests } from './support/network';
import { createCustomerWithStatements } from './support/statements';
import {
  getHeading,
  getText,
  openLatestStatement,
  openStatements,
  pressButton,
  signInAndSetUp,
  signOut,
  submitCredentials,
} from './support/steps';

test.describe('an opened statement', () => {
  let customer;

  test.beforeEach(async ({ page }) => {
    customer = await createCustomerWithStatements();
    await signInAndSetUp(page, customer);
    await openStatements(page);
    await openLatestStatement(page);
    await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  });

  test('can be saved through the share sheet @check-11', async ({ page }) => {
    await pressButton(page, 'Save or share');

    await expect(page.getByRole('dialog', { name: 'Share' })).toContainText(
      /statement-4821-\d{4}-\d\d\.pdf/,
    );
  });

  test('opens again offline', async ({ page, device }) => {
    await pressButton(page, 'Back');
    await device.setOffline(true);
    await openLatestStatement(page);

    await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
  });

  test('is removed from the phone by signing out', async ({ page }) => {
    await pressButton(page, 'Back');
    await signOut(page);
    await dropRequests(page, 'getStatementPdf');
    await submitCredentials(page, customer);
    await openStatements(page);
    await openLatestStatement(page);

    await expect(
      getHeading(page, 'We couldn’t load this statement'),
    ).toBeVisible();
  });
});

test('a statement opened offline loads on reconnecting', async ({
  page,
  device,
}) => {
  await signInAndSetUp(page, await createCustomerWithStatements());
  await openStatements(page);
  await device.setOffline(true);
  await openLatestStatement(page);
  await expect(getHeading(page, 'You’re offline')).toBeVisible();

  await device.setOffline(false);

  await expect(page.getByRole('img', { name: 'Page 1' })).toBeVisible();
});

test('a new account has no statements yet', async ({ page, customer }) => {
  await signInAndSetUp(page, customer);
  await openStatements(page);

  await expect(
    getText(page, 'Statements appear after your first cycle'),
  ).toBeVisible();
});
