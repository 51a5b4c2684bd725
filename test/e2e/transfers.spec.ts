import { expect, test } from './support/fixtures';
import {
  chooseDate,
  confirmOrder,
  getDateInDays,
  getDetail,
  openScheduled,
  reviewOrder,
  selectOption,
} from './support/money';
import {
  getButton,
  getField,
  getHeading,
  getText,
  linkInstitution,
  listDocuments,
  pressButton,
  pressSheetButton,
  signInAndSetUp,
} from './support/steps';

test.beforeEach(({ page, customer }) => signInAndSetUp(page, customer));

async function startTransfer(page, amountText) {
  await pressButton(page, 'Transfer');
  await getField(page, 'Amount').pressSequentially(amountText);
}

test('a transfer to the same account is blocked @check-7', async ({ page }) => {
  await pressButton(page, 'Transfer');
  await selectOption(page, 'To', 'Everyday Checking');

  await expect(page.getByRole('alert')).toHaveText(
    'Choose two different accounts.',
  );
  await expect(getButton(page, 'Review and confirm')).toBeDisabled();
});

test('a transfer changes both balances', async ({ page }) => {
  await startTransfer(page, '$1,234.5');
  await confirmOrder(page);
  await pressButton(page, 'Done');

  await expect(getButton(page, /^Everyday Checking, \$607\.59/)).toBeVisible();
  await expect(
    getButton(page, /^Rainy Day Savings, \$10,684\.50/),
  ).toBeVisible();
});

test('a double tap on Confirm transfers once', async ({ page, customer }) => {
  await startTransfer(page, '25');
  await reviewOrder(page);
  await getButton(page, 'Confirm transfer').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(getHeading(page, 'Transfer complete')).toBeVisible();
  expect(await listDocuments('transfers', customer)).toMatchObject([
    { amount: 25_00 },
  ]);
});

test('an ambiguous amount is refused and kept as typed', async ({ page }) => {
  await startTransfer(page, '12,34');
  await pressButton(page, 'Review and confirm');

  await expect(page.getByRole('alert')).toContainText(
    'commas only for thousands',
  );
  await expect(getField(page, 'Amount')).toHaveValue('12,34');
});

test('linked accounts are not offered', async ({ page }) => {
  await linkInstitution(page, 'Lakeshore Credit Union');
  await pressButton(page, 'Transfer');
  await pressButton(page, /^To: /);

  await expect(page.getByRole('radio')).toHaveText([
    /^Everyday Checking/,
    /^Rainy Day Savings/,
  ]);
});

test('offline, the form is disabled and keeps its input', async ({
  page,
  device,
}) => {
  await startTransfer(page, '25.00');
  await device.setOffline(true);

  await expect(getButton(page, 'Review and confirm')).toBeDisabled();
  await expect(getText(page, 'You’re offline')).toBeVisible();
  await expect(getField(page, 'Amount')).toHaveValue('25.00');
});

test.describe('a weekly transfer', () => {
  test.beforeEach(async ({ page }) => {
    await startTransfer(page, '25');
    await chooseDate(page, 'Send on', getDateInDays(3));
    await selectOption(page, 'Repeats', 'Weekly');
    await confirmOrder(page);
    await pressButton(page, 'Done');
    await openScheduled(page);
    await pressButton(page, /^To Rainy Day Savings.*Weekly, Scheduled/);
  });

  for (const { label, expectedDates } of [
    { label: 'Skip this transfer', expectedDates: [10] },
    { label: 'Stop all these transfers', expectedDates: [] },
  ]) {
    test(`"${label}" leaves ${expectedDates.length} scheduled`, async ({
      page,
      customer,
    }) => {
      await pressButton(page, label);
      await pressSheetButton(page, label);
      await expect(getDetail(page, 'Status')).toContainText('Cancelled');

      const transfers = await listDocuments('transfers', customer);
      const scheduled = transfers.filter(
        transfer => transfer.status === 'scheduled',
      );
      expect(scheduled.map(transfer => transfer.sendOn)).toEqual(
        expectedDates.map(getDateInDays),
      );
    });
  }
});
