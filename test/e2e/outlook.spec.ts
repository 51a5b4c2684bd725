import { expect, test } from './support/fixtures';
import { formatDate } from '../../domain/calendarText';
import {
  chooseDate,
  confirmOrder,
  getDateInDays,
  reviewOrder,
  startPersonPayment,
} from './support/money';
import {
  getButton,
  getField,
  getHeading,
  getText,
  openTab,
  pressButton,
  signInAndSetUp,
} from './support/steps';

const WEEK_COUNT = 12;
const TRANSFER_LABEL = 'Move $90.00 from Rainy Day Savings';

// Daycare costs $100 a week, and is next due in 3, 10, 17 and 24 days.
test.beforeEach(async ({ page, bank, customer }) => {
  const daycarePostings = Array.from({ length: WEEK_COUNT }, (_, index) => ({
    date: getDateInDays(-4 - 7 * index),
    description: 'Little Oaks Daycare',
    amount: -100_00,
  }));
  await bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: [
      {
        date: getDateInDays(-120),
        description: 'Bonus',
        amount: WEEK_COUNT * 100_00,
      },
      ...daycarePostings,
    ],
  });
  await signInAndSetUp(page, customer);
});

async function reviewLargePayment(page) {
  // $1,842.09 − $1,528.49 − 4 × $100.00 = −$86.40
  await startPersonPayment(page, '1,528.49');
  await chooseDate(page, 'Send on', getDateInDays(5));
  await reviewOrder(page);
}

test('the suggested transfer clears the warning about a later overdraft @outlook', async ({
  page,
}) => {
  const warning = page.getByTestId('shortfall-warning');
  const shortfallDate = formatDate(getDateInDays(24), getDateInDays(0));
  await reviewLargePayment(page);
  await expect(warning).toContainText(
    `Everyday Checking could run short on ${shortfallDate}`,
  );
  await expect(warning).toContainText('−\u2060$86.40');

  await pressButton(page, TRANSFER_LABEL);
  await confirmOrder(page);
  await pressButton(page, 'Done');

  await expect(getHeading(page, 'Review payment')).toBeVisible();
  await expect(warning).toHaveCount(0);
  await pressButton(page, 'Confirm payment');
  await pressButton(page, 'Done');
  await openTab(page, 'Outlook');
  await expect(
    getText(page, `Lowest: $3.60 on ${shortfallDate}`),
  ).toBeVisible();
});

test('the warning does not block the payment, and then shows on Home', async ({
  page,
}) => {
  await reviewLargePayment(page);
  await pressButton(page, 'Confirm payment');
  await pressButton(page, 'Done');

  await expect(getButton(page, TRANSFER_LABEL)).toBeVisible();
});

test('a dismissed series leaves the forecast', async ({ page }) => {
  await openTab(page, 'Outlook');
  await openTab(page, 'Recurring');
  await pressButton(page, /^Little Oaks Daycare, −\$100\.00, Weekly/);
  await expect(page.getByTestId('result-summary')).toContainText(
    `${WEEK_COUNT} transactions`,
  );
  await pressButton(page, 'Dismiss this series');
  await pressButton(page, 'Back');
  await openTab(page, 'Upcoming');

  await expect(getText(page, 'Nothing expected')).toBeVisible();
});

test('a transfer counts as spending only after its pairing is undone', async ({
  page,
}) => {
  await pressButton(page, 'Transfer');
  await getField(page, 'Amount').fill('7.25');
  await confirmOrder(page);
  await pressButton(page, 'Done');
  await openTab(page, 'Outlook');
  await openTab(page, 'Spending');
  const barWithTransfer = getButton(page, /^Money out, .*7\.25$/);
  await expect(getButton(page, /^Between your accounts/)).toBeVisible();
  await expect(barWithTransfer).toHaveCount(0);

  await pressButton(page, /^Between your accounts/);
  await pressButton(page, 'Undo pairing');
  await pressButton(page, 'Back');
  await barWithTransfer.click();

  await expect(getButton(page, /^To Rainy Day Savings/)).toBeVisible();
});
