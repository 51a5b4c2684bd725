import { signInAs } from '../support/callers';
import { collections, readDocument } from '../support/collections';
import { expect, test } from './support/fixtures';
import { getButton, getField, pressButton } from './support/steps';

test.use({ viewport: { width: 1440, height: 900 }, hasTouch: false });

let cardId;
test.beforeEach(async ({ bank, customer }) => {
  ({ cardId } = await bank.call('issueCard', {
    accountId: customer.checkingId,
    mask: '7310',
  }));
});

async function openPanel(page, { userId }, name) {
  await page.goto('/');
  await page.getByRole('combobox', { name: 'Customer' }).selectOption(userId);
  return page.getByRole('region', { name, exact: true });
}

async function submitPurchase(page, customer) {
  const panel = await openPanel(page, customer, 'Card purchases');
  await getField(panel, 'Merchant').fill('Corner Cafe');
  await getField(panel, 'Amount').fill('40');
  await pressButton(panel, 'Authorize purchase');
  return panel;
}

const readChecking = ({ checkingId }) =>
  readDocument(collections.accounts, checkingId);

test('issues a card', async ({ page, customer }) => {
  const panel = await openPanel(page, customer, 'Debit cards');
  await getField(panel, 'Last four digits').fill('5566');
  await pressButton(panel, 'Issue card');

  await expect(panel).toContainText('•• 5566 active');
});

test('ships a replacement card', async ({ page, customer }) => {
  const session = await signInAs(customer);
  await session.call('reorderCard', { cardId, reason: 'damaged' });
  const panel = await openPanel(page, customer, 'Debit cards');
  await getField(panel, 'Replacement ends in').fill('8842');
  await pressButton(panel, 'Mark shipped');

  await expect(panel).toContainText('•• 8842 ordered');
  await expect(getButton(panel, 'Mark delivered')).toBeVisible();
});

test('shows why a purchase was declined', async ({ page, customer }) => {
  const session = await signInAs(customer);
  await session.call('switchCard', { cardId, isOn: false });
  const panel = await submitPurchase(page, customer);

  await expect(panel.getByRole('alert')).toHaveText(
    'Declined: the card is off.',
  );
});

test('settles a hold with a tip', async ({ page, customer }) => {
  const panel = await submitPurchase(page, customer);
  await getField(panel, 'Final amount').fill('42.09');
  await pressButton(panel, 'Settle');

  await expect
    .poll(() => readChecking(customer))
    .toMatchObject({ currentBalance: 1800_00 });
});

test('releases a hold', async ({ page, customer }) => {
  const panel = await submitPurchase(page, customer);
  await pressButton(panel, 'Release');

  await expect(panel.getByRole('status')).toHaveText('Hold released.');
  expect(await readChecking(customer)).toMatchObject({
    availableBalance: 1842_09,
  });
});

test('requires two-step sign-in and shows the mailed code', async ({
  page,
  customer,
}) => {
  const panel = await openPanel(page, customer, 'Two-step sign-in');
  await pressButton(panel, 'Require');
  await expect(getButton(panel, 'Lift requirement')).toBeVisible();

  await expect(signInAs(customer)).rejects.toMatchObject({
    code: 'codeRequired',
  });
  await expect(
    page.getByRole('region', { name: 'Mail', exact: true }),
  ).toContainText(/sign-in code is \d{6}/);
});
