import { expect, test } from './support/fixtures';
import { getDetail } from './support/money';
import {
  getButton,
  getText,
  listDocuments,
  openTab,
  pressButton,
  pressSheetButton,
  signInAndSetUp,
} from './support/steps';

let cardId;

test.beforeEach(async ({ page, bank, customer }) => {
  ({ cardId } = await bank.call('issueCard', {
    accountId: customer.checkingId,
    mask: '6012',
  }));
  await signInAndSetUp(page, customer);
  await openTab(page, 'Cards');
});

async function chooseReorderReason(page, reason) {
  await pressButton(page, /^Reorder card/);
  await page.getByRole('radio', { name: reason }).click();
}

test('a card that is turned off declines a purchase @check-10', async ({
  page,
  bank,
}) => {
  const purchase = { cardId, amount: 12_00, description: 'Corner Bistro' };
  expect(await bank.call('authorizePurchase', purchase)).toMatchObject({
    isApproved: true,
  });

  await page.getByRole('switch', { name: 'Card on' }).click();
  await pressSheetButton(page, 'Turn card off');

  await expect(
    page.getByRole('img', { name: 'ending in 6012, Off' }),
  ).toBeVisible();
  expect(await bank.call('authorizePurchase', purchase)).toMatchObject({
    isApproved: false,
  });
});

test('reordering a lost card shows the address and closes the card', async ({
  page,
  customer,
}) => {
  await chooseReorderReason(page, 'Lost');
  await expect(page.getByRole('dialog')).toContainText(customer.mailingAddress);
  await pressSheetButton(page, 'Order a new card');

  await expect(getDetail(page, 'Order status')).toContainText('Order received');
  await expect(getDetail(page, 'Ending in 6012')).toContainText('Closed');
});

test('a damaged card stays open until its replacement is activated', async ({
  page,
  bank,
  customer,
}) => {
  await chooseReorderReason(page, 'Damaged');
  await pressSheetButton(page, 'Order a new card');
  await expect(
    page.getByRole('img', { name: 'ending in 6012, Reordered' }),
  ).toBeVisible();
  const replacement = (await listDocuments('cards', customer)).find(
    card => card.order,
  );
  await bank.call('advanceCardOrder', {
    cardId: replacement.id,
    status: 'shipped',
    mask: '8842',
  });

  await pressButton(page, 'Activate this card');
  await pressSheetButton(page, 'Activate');

  await expect(
    page.getByRole('img', { name: 'ending in 8842, Active' }),
  ).toBeVisible();
  await expect(getDetail(page, 'Ending in 6012')).toContainText('Closed');
});

test('offline, the controls are disabled and the lost-card number is shown', async ({
  page,
  device,
}) => {
  await expect(getButton(page, /^Reorder card/)).toBeVisible();
  await device.setOffline(true);

  await expect(page.getByRole('switch')).toBeDisabled();
  await expect(getButton(page, /^Reorder card/)).toBeDisabled();
  await expect(getText(page, '(800) 555-0177')).toBeVisible();
});

test('a replacement that is lost in the mail is ordered again', async ({
  page,
  bank,
  customer,
}) => {
  await chooseReorderReason(page, 'Stolen');
  await pressSheetButton(page, 'Order a new card');
  await expect(getDetail(page, 'Order status')).toBeVisible();
  const replacement = (await listDocuments('cards', customer)).find(
    card => card.order,
  );
  await bank.call('advanceCardOrder', {
    cardId: replacement.id,
    status: 'shipped',
    mask: '8842',
  });

  await pressButton(page, 'It didn’t arrive');
  await page.getByRole('radio', { name: 'Lost' }).click();
  await pressSheetButton(page, 'Order a new card');

  await expect(getDetail(page, 'Ending in 8842')).toContainText('Closed');
  await expect(getDetail(page, 'Order status')).toContainText('Order received');
});
