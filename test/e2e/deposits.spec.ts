import { openCheckCamera, prepareDeposit } from './support/deposits';
import { expect, test } from './support/fixtures';
import { getDetail } from './support/money';
import {
  getButton,
  getField,
  getHeading,
  getNetTotal,
  getText,
  listDocuments,
  pressButton,
  signInAndSetUp,
} from './support/steps';

test.beforeEach(({ page, customer }) => signInAndSetUp(page, customer));

test.describe('a submitted deposit', () => {
  test.beforeEach(async ({ page }) => {
    await prepareDeposit(page);
    await pressButton(page, 'Submit deposit');
    await expect(
      getText(page, 'Keep the paper check for 14 days'),
    ).toBeVisible();
    await pressButton(page, 'Done');
  });

  async function reviewDeposit(bank, customer, decision) {
    const [{ id: depositId }] = await listDocuments('deposits', customer);
    await bank.call('reviewDeposit', { depositId, status: 'underReview' });
    await bank.call('reviewDeposit', { depositId, ...decision });
  }

  test('is in the history with both images @check-9', async ({ page }) => {
    await pressButton(page, 'Deposit');
    await pressButton(page, 'Deposit history');

    await expect(
      getButton(page, /^Everyday Checking, \$120\.00, .*Submitted$/),
    ).toBeVisible();
    await expect(page.getByTestId('stored-photo')).toHaveCount(2);
  });

  test('is credited when accepted', async ({ page, bank, customer }) => {
    await reviewDeposit(bank, customer, { status: 'accepted' });

    await expect(getNetTotal(page)).toContainText('$11,412.09');
  });

  test('gives the reason when rejected', async ({ page, bank, customer }) => {
    await reviewDeposit(bank, customer, {
      status: 'rejected',
      reason: 'The back is not signed.',
    });
    await pressButton(page, /^Inbox/);
    await pressButton(page, /not signed/);

    await expect(getDetail(page, 'Status')).toContainText('Rejected');
    await expect(page.getByRole('alert')).toHaveText('The back is not signed.');
  });

  test('causes a warning when the same amount is entered again', async ({
    page,
  }) => {
    await pressButton(page, 'Deposit');
    await getField(page, 'Amount').fill('$120.00');

    await expect(
      getText(page, 'You also deposited $120.00 today'),
    ).toBeVisible();
  });
});

for (const [quality, cause] of [
  ['Blurry', 'The photo is blurry'],
  ['Cut off', 'A corner is missing'],
  ['Dark', 'The photo is too dark'],
]) {
  test(`"${cause}" leads to a retake`, async ({ page }) => {
    await openCheckCamera(page);
    await page.getByLabel('Specimen quality').selectOption(quality);
    await pressButton(page, 'Take photo');
    await expect(getHeading(page, cause)).toBeVisible();

    await pressButton(page, 'Retake photo');
    await page.getByLabel('Specimen quality').selectOption('Good');
    await pressButton(page, 'Take photo');

    await expect(getText(page, 'For mobile deposit only')).toBeVisible();
  });
}

test('the review can retake a side and change the amount', async ({
  page,
  customer,
}) => {
  await prepareDeposit(page);
  await getField(page, 'Amount').fill('125.50');
  await pressButton(page, 'Retake front');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Submit deposit');

  await expect
    .poll(() => listDocuments('deposits', customer))
    .toMatchObject([{ amount: 125_50 }]);
});

test('a denied camera is explained, with a link to settings', async ({
  page,
  device,
}) => {
  await device.setPermission('camera', 'denied');
  await openCheckCamera(page);

  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
