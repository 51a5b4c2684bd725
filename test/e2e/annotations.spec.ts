import { createCustomerWithAccounts } from './support/customer';
import { expect, test } from './support/fixtures';
import { attachPhoto } from './support/photos';
import {
  addTag,
  createPasscode,
  endServerSessions,
  getButton,
  getField,
  getText,
  linkInstitution,
  listDocuments,
  openTransaction,
  pressButton,
  pressSheetButton,
  restartAndUnlock,
  saveNote,
  signInAndSetUp,
  signOut,
  submitCredentials,
} from './support/steps';

test.beforeEach(async ({ page, customer }) => {
  await signInAndSetUp(page, customer);
  await openTransaction(page, 'Opening deposit');
});

test('a tag, a note and a photo survive a restart @check-5', async ({
  page,
  bank,
  device,
  customer,
}) => {
  await bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: [{ description: 'Untagged', amount: -1_00 }],
  });
  await addTag(page, ' Groceries ');
  await saveNote(page, 'Weekly shop');
  await attachPhoto(page, 'Take photo');
  await expect(page.getByTestId('stored-photo')).toBeVisible();

  await restartAndUnlock(page, device);
  await pressButton(page, /^Everyday Checking/);
  await page.getByRole('checkbox', { name: 'groceries' }).click();
  await expect(page.getByTestId('transaction-row')).toHaveText([
    /^Opening deposit/,
  ]);
  await pressButton(page, /^Opening deposit/);

  await expect(getButton(page, 'Remove groceries')).toBeVisible();
  await expect(getField(page, 'Note')).toHaveValue('Weekly shop');
  await expect(page.getByTestId('stored-photo')).toBeVisible();
});

test.describe('an offline edit that outlives its session', () => {
  test.beforeEach(async ({ page, device, customer }) => {
    await device.setOffline(true);
    await saveNote(page, 'Written offline');
    await expect(page.getByTestId('note-status')).toHaveText(
      'Saved on this phone',
    );
    await restartAndUnlock(page, device);
    await openTransaction(page, 'Opening deposit');
    await expect(getField(page, 'Note')).toHaveValue('Written offline');
    await endServerSessions(customer);
    await device.setOffline(false);
  });

  test('reaches the server once after signing in', async ({
    page,
    customer,
  }) => {
    await submitCredentials(page, customer);

    await expect
      .poll(() => listDocuments('annotations', customer))
      .toMatchObject([
        { note: 'Written offline', editIds: [expect.any(String)] },
      ]);
  });

  test('is neither shown to another customer nor sent as them', async ({
    page,
    customer,
  }) => {
    const otherCustomer = await createCustomerWithAccounts();
    await submitCredentials(page, otherCustomer);
    await createPasscode(page);
    await openTransaction(page, 'Opening deposit');

    await expect(getField(page, 'Note')).toBeEmpty();
    await expect(page.getByText('Written offline')).toHaveCount(0);
    expect(await listDocuments('annotations', customer)).toEqual([]);
    expect(await listDocuments('annotations', otherCustomer)).toEqual([]);
  });

  test('is still sent after another customer has used the phone', async ({
    page,
    customer,
  }) => {
    await submitCredentials(page, await createCustomerWithAccounts());
    await createPasscode(page);
    await signOut(page);
    await submitCredentials(page, customer);
    await createPasscode(page);

    await expect
      .poll(() => listDocuments('annotations', customer))
      .toMatchObject([{ note: 'Written offline' }]);
  });
});

test('a tag is suggested on another transaction', async ({ page }) => {
  await addTag(page, 'groceries, home');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /^Rainy Day Savings/);
  await pressButton(page, /^Opening deposit/);
  await getField(page, 'Add a tag').fill('GRO');
  await expect(getButton(page, 'home')).toBeHidden();
  await pressButton(page, 'groceries');

  await expect(getButton(page, 'Remove groceries')).toBeVisible();
});

test('leaving an unsaved note asks first', async ({ page }) => {
  await getField(page, 'Note').fill('Half a thought');
  await pressButton(page, 'Back');
  await pressSheetButton(page, 'Keep editing');

  await expect(getField(page, 'Note')).toHaveValue('Half a thought');
});

test('a photo is deleted from its full-screen view', async ({
  page,
  customer,
}) => {
  await attachPhoto(page);
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Delete photo');
  await pressSheetButton(page, 'Delete');

  await expect(getText(page, /^0 of 5$/)).toBeVisible();
  expect(await listDocuments('photos', customer)).toEqual([]);
});

test('a denied camera is explained, with a link to settings', async ({
  page,
  device,
}) => {
  await device.setPermission('camera', 'denied');
  await pressButton(page, 'Take photo');

  await expect(getText(page, 'needs camera access')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('removing an institution warns of the notes that go with it', async ({
  page,
  device,
}) => {
  await restartAndUnlock(page, device);
  await linkInstitution(page, 'Summit Card');
  await pressButton(page, /^Summit Card/);
  await pressButton(page, /^Rewards Card/);
  await page.getByTestId('transaction-row').first().click();
  await saveNote(page, 'On the card');
  await expect(page.getByTestId('note-status')).toHaveText('Saved');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Remove institution');

  await expect(
    getText(page, '1 note and 0 photos will be deleted'),
  ).toBeVisible();
});

test('a typed note survives the end of the session', async ({
  page,
  customer,
}) => {
  await getField(page, 'Note').fill('Half a thought');
  await endServerSessions(customer);
  await submitCredentials(page, customer);
  await openTransaction(page, 'Opening deposit');

  await expect(getField(page, 'Note')).toHaveValue('Half a thought');
});
