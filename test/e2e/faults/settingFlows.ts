import { expect } from '@playwright/test';
import { bank } from '../../support/callers';
import { fillAlertForm } from '../support/alerts';
import { getDateInDays } from '../support/money';
import {
  getButton,
  openSettings,
  openTab,
  pressButton,
} from '../support/steps';
import {
  clearDocuments,
  countDocuments,
  FIRESTORE_COMMIT_URL,
  type Flow,
} from './flow';

const MERCHANT = 'Little Oaks Daycare';
const WEEK_COUNT = 12;

function getEmailSwitch(page) {
  return page.getByRole('switch', { name: 'Email missed alerts' });
}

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

export const SETTING_FLOWS: Flow[] = [
  {
    name: 'saving an alert',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'manualRetry',
    async openScreen({ page, device, id }) {
      await device.setPermission('notifications', 'granted');
      await fillAlertForm(page, String(id));
    },
    submitWrite: ({ page }) => pressButton(page, 'Save alert'),
    expectSuccess: ({ page, id }) =>
      expect(getButton(page, new RegExp(`below \\$${id}\\.00`))).toBeVisible(),
    countWrites: ({ customer, id }) =>
      countDocuments('alerts', customer, { threshold: id * 1_00 }),
  },
  {
    name: 'changing a preference',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'liveQuery',
    seedServer: ({ customer }) => clearDocuments('preferences', customer),
    async openScreen({ page }) {
      await openSettings(page);
      await expect(getEmailSwitch(page)).toBeChecked();
    },
    submitWrite: ({ page }) => getEmailSwitch(page).click(),
    async expectSuccess({ page }) {
      await expect(getEmailSwitch(page)).toBeEnabled();
      await expect(getEmailSwitch(page)).not.toBeChecked();
    },
    countWrites: ({ customer }) =>
      countDocuments('preferences', customer, { emailsUnseenPush: false }),
  },
  {
    name: 'dismissing a series',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'liveQuery',
    // Later scenarios restore the first one's series.
    seedServer: ({ customer, id }) =>
      id === 1
        ? postWeeklySeries(customer)
        : clearDocuments('dismissals', customer),
    async openScreen({ page }) {
      await openTab(page, 'Outlook');
      await openTab(page, 'Recurring');
      await pressButton(page, new RegExp(`^${MERCHANT}, .*Weekly`));
    },
    submitWrite: ({ page }) => pressButton(page, 'Dismiss this series'),
    expectSuccess: ({ page }) =>
      expect(getButton(page, /^Restore/)).toBeEnabled(),
    countWrites: ({ customer }) => countDocuments('dismissals', customer),
  },
];
