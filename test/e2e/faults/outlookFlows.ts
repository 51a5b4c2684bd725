import { expect } from '@playwright/test';
import { bank } from '../../support/callers';
import { getDateInDays } from '../support/money';
import { getButton, openTab, pressButton } from '../support/steps';
import {
  clearDocuments,
  countDocuments,
  FIRESTORE_COMMIT_URL,
  type Flow,
} from './flow';

const MERCHANT = 'Little Oaks Daycare';
const WEEK_COUNT = 12;

function postWeeklySeries(customer) {
  return bank.call('postTransactions', {
    accountId: customer.checkingId,
    postings: Array.from({ length: WEEK_COUNT }, (_, index) => ({
      date: getDateInDays(-4 - 7 * index),
      description: MERCHANT,
      amount: -100_00,
    })),
  });
}

/** Later scenarios restore the first one's series. */
function seedSeries({ customer, id }) {
  return id === 1
    ? postWeeklySeries(customer)
    : clearDocuments('dismissals', customer);
}

async function openSeries({ page }) {
  await openTab(page, 'Outlook');
  await openTab(page, 'Recurring');
  await pressButton(page, new RegExp(`^${MERCHANT}, .*Weekly`));
}

export const OUTLOOK_FLOWS: Flow[] = [
  {
    name: 'dismissing a series',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'liveQuery',
    seedServer: seedSeries,
    openScreen: openSeries,
    submitWrite: ({ page }) => pressButton(page, 'Dismiss this series'),
    expectSuccess: ({ page }) =>
      expect(getButton(page, /^Restore/)).toBeEnabled(),
    countWrites: ({ customer }) => countDocuments('dismissals', customer),
  },
  {
    name: 'restoring a series',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'liveQuery',
    // Only the app computes the id of a series.
    async seedServer(scenario) {
      const { page } = scenario;
      await seedSeries(scenario);
      await openSeries(scenario);
      await pressButton(page, 'Dismiss this series');
      await expect(getButton(page, /^Restore/)).toBeEnabled();
      await pressButton(page, 'Back');
    },
    openScreen: openSeries,
    submitWrite: ({ page }) => pressButton(page, 'Restore this series'),
    expectSuccess: ({ page }) =>
      expect(getButton(page, 'Dismiss this series')).toBeEnabled(),
    countWrites: async ({ customer }) =>
      1 - (await countDocuments('dismissals', customer)),
  },
];
