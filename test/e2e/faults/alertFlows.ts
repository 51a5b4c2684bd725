import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { collections } from '../../support/collections';
import { fillAlertForm } from '../support/alerts';
import {
  getButton,
  getText,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/steps';
import {
  clearDocuments,
  countDocuments,
  FIRESTORE_COMMIT_URL,
  type Flow,
} from './flow';

const getAlertName = id => new RegExp(`below \\$${id}\\.00`);

function getAlertSwitch({ page, id }) {
  return page.getByRole('switch', { name: getAlertName(id) });
}

async function replaceDocuments(collectionName, customer, fields) {
  const id = randomUUID();
  await clearDocuments(collectionName, customer);
  await collections[collectionName]
    .doc(id)
    .set({ id, userId: customer.userId, ...fields });
}

function seedAlert({ customer, id }) {
  return replaceDocuments('alerts', customer, {
    accountId: customer.checkingId,
    threshold: id * 1_00,
    channel: 'email',
    enabled: true,
  });
}

async function openAlerts({ page }) {
  await openTab(page, 'More');
  await pressButton(page, /^Alerts/);
}

export const ALERT_FLOWS: Flow[] = [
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
      expect(getButton(page, getAlertName(id))).toBeVisible(),
    countWrites: ({ customer, id }) =>
      countDocuments('alerts', customer, { threshold: id * 1_00 }),
  },
  {
    name: 'switching an alert off',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'liveQuery',
    seedServer: seedAlert,
    openScreen: openAlerts,
    submitWrite: scenario => getAlertSwitch(scenario).click(),
    async expectSuccess(scenario) {
      await expect(getAlertSwitch(scenario)).toBeEnabled();
      await expect(getAlertSwitch(scenario)).not.toBeChecked();
    },
    countWrites: ({ customer }) =>
      countDocuments('alerts', customer, { enabled: false }),
  },
  {
    name: 'deleting an alert',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'manualRetry',
    seedServer: seedAlert,
    async openScreen({ page, id }) {
      await openAlerts({ page });
      await pressButton(page, getAlertName(id));
      await pressButton(page, 'Delete alert');
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Delete'),
    expectSuccess: ({ page }) =>
      expect(getText(page, 'No alerts yet')).toBeVisible(),
    countWrites: async ({ customer }) =>
      1 - (await countDocuments('alerts', customer)),
  },
  {
    name: 'marking a notice as seen',
    writeUrl: FIRESTORE_COMMIT_URL,
    recovery: 'background',
    seedServer: ({ customer, id }) =>
      replaceDocuments('notices', customer, {
        title: `Notice ${id}`,
        body: 'Your balance is low.',
        target: null,
        // Too old to be shown as a push notification, which is another write.
        createdAt: 0,
        channel: 'push',
        isPushShown: true,
        isSeen: false,
        mailDueAt: null,
      }),
    openScreen: ({ page }) =>
      expect(getButton(page, /^Inbox.*1/)).toBeVisible(),
    submitWrite: ({ page }) => pressButton(page, /^Inbox/),
    expectSuccess: ({ page, id }) =>
      expect(getText(page, `Notice ${id}`)).toBeVisible(),
    countWrites: ({ customer }) =>
      countDocuments('notices', customer, { isSeen: true }),
  },
];
