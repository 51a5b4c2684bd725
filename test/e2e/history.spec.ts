import { readFile } from 'node:fs/promises';
import { addMonths } from '../../domain/calendar';
import { expect, test } from './support/fixtures';
import {
  getButton,
  getField,
  getText,
  pressButton,
  restartAndUnlock,
  signInAndSetUp,
} from './support/steps';

// More months than the app loads at first.
const MONTH_COUNT = 48;

test.beforeEach(async ({ page, bank, customer }) => {
  const rentPostings = Array.from({ length: MONTH_COUNT }, (_, index) => ({
    date: `${addMonths('2020-02', index)}-01`,
    description: 'Maple Court Rent',
    amount: -1_00,
  }));
  await bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: [
      { date: '2020-01-15', description: 'CAFÉ LUNA', amount: -48_00 },
      ...rentPostings,
    ],
  });
  await signInAndSetUp(page, customer);
});

test('search finds the oldest row of an account', async ({ page }) => {
  await pressButton(page, /^Everyday Checking/);
  await getField(page, 'Search transactions').fill('cafe');

  await expect(page.getByTestId('result-summary')).toHaveText(
    '1 transaction · −$48.00',
  );
});

test('search finds an old row that arrives after the history loaded', async ({
  page,
  bank,
  customer,
}) => {
  const summary = page.getByTestId('result-summary');
  await pressButton(page, /^Everyday Checking/);
  await getField(page, 'Search transactions').fill('cafe');
  await summary.waitFor();
  await bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: [{ date: '2020-01-20', description: 'CAFÉ SOL', amount: -2_00 }],
  });

  await expect(summary).toHaveText('2 transactions · −$50.00');
});

test('search covers the whole history once the phone is back online', async ({
  page,
  device,
}) => {
  await pressButton(page, /^Everyday Checking/);
  await getButton(page, /^Opening deposit/).waitFor();
  await device.setOffline(true);
  await getField(page, 'Search transactions').fill('cafe');
  await getText(page, 'Only recent transactions').waitFor();
  await device.setOffline(false);

  await expect(getButton(page, /^CAFÉ LUNA/)).toBeVisible();
});

test('search keeps its focus while it scrolls the list to the top', async ({
  page,
}) => {
  const searchField = getField(page, 'Search transactions');
  await pressButton(page, /^Everyday Checking/);
  await getButton(page, /^Opening deposit/).hover();
  await page.mouse.wheel(0, 600);
  await expect(getButton(page, /^Opening deposit/)).not.toBeInViewport();

  await searchField.click();
  await page.keyboard.type('maple', { delay: 100 });

  await expect(searchField).toHaveValue('maple');
});

test('search from Home covers every account', async ({ page }) => {
  await pressButton(page, 'Search transactions');
  await getField(page, 'Search transactions').fill('opening');

  await expect(page.getByTestId('result-summary')).toHaveText(
    '2 transactions · +$11,292.09',
  );
});

test('scrolling reaches the oldest row', async ({ page }) => {
  await pressButton(page, /^Everyday Checking/);
  await getButton(page, /^Opening deposit/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getButton(page, /^CAFÉ LUNA/)).toBeInViewport({
      timeout: 300,
    });
  }).toPass();
});

test('the date filter keeps the rows up to the chosen day', async ({
  page,
}) => {
  await pressButton(page, /^Everyday Checking/);
  await page.getByRole('checkbox', { name: 'Dates' }).click();
  await pressButton(page, 'To: Any date');
  await getField(page, 'To').fill('2020-03-01');
  await pressButton(page, 'Confirm');
  await pressButton(page, 'Apply');

  await expect(page.getByTestId('result-summary')).toHaveText(
    '3 transactions · −$50.00',
  );
});

test('offline, search covers the cached rows and says so', async ({
  page,
  device,
}) => {
  await pressButton(page, /^Everyday Checking/);
  await expect(getButton(page, /^Opening deposit/)).toBeVisible();
  await device.setOffline(true);
  await restartAndUnlock(page, device);
  await pressButton(page, /^Everyday Checking/);
  await getField(page, 'Search transactions').fill('opening');

  await expect(page.getByTestId('transaction-row')).toHaveCount(1);
  await expect(getText(page, 'Only recent transactions')).toBeVisible();
});

test('export shares the current results as CSV', async ({ page }) => {
  await pressButton(page, /^Everyday Checking/);
  await getField(page, 'Search transactions').fill('luna');
  await pressButton(page, 'Export');
  await pressButton(page, 'Export CSV');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save to Files');

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv.trim().split('\r\n')).toEqual([
    'Date,Account,Description,Amount,Currency,Status,Tags,Note',
    '2020-01-15,Everyday Checking 4821,CAFÉ LUNA,-48.00,USD,posted,,',
  ]);
});
