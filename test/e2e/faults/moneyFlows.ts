import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { signInAs } from '../../support/callers';
import { collections } from '../../support/collections';
import { openCheckCamera } from '../support/deposits';
import {
  fillPersonForm,
  getDateInDays,
  getDetail,
  openScheduled,
  reviewOrder,
} from '../support/money';
import {
  getButton,
  getField,
  getHeading,
  listDocuments,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/steps';
import { countDocuments, type Flow } from './flow';

const getAmount = id => id * 1_00;
const getPayeeName = id => `Payee ${id}`;

async function seedPayee({ customer, id }) {
  const payeeId = randomUUID();
  await collections.payees.doc(payeeId).set({
    id: payeeId,
    userId: customer.userId,
    kind: 'person',
    name: getPayeeName(id),
    email: 'sam@example.com',
    mobile: null,
  });
}

function countPayees({ customer, id }) {
  return countDocuments('payees', customer, { name: getPayeeName(id) });
}

function countDebits({ customer, id }) {
  return countDocuments('transactions', customer, { amount: -getAmount(id) });
}

/** Counts the photo records whose image is in the MediaStore. */
async function countStoredPhotos({ page, customer }) {
  const photos = await listDocuments('photos', customer);
  return page.evaluate(
    async storageKeys => {
      const images = await Promise.all(
        storageKeys.map(key => window.mediaStore.get(key)),
      );
      return images.filter(Boolean).length;
    },
    photos.map(photo => photo.storageKey),
  );
}

async function openPeople(page) {
  await pressButton(page, 'Pay');
  await openTab(page, 'People');
}

function createCancellationFlow(name, buttonName): Flow {
  return {
    name,
    writeUrl: '**/cancelMovement',
    recovery: 'liveQuery',
    async seedServer({ customer, id }) {
      const caller = await signInAs(customer);
      await caller.call('submitOrder', {
        requestKey: randomUUID(),
        order: {
          type: 'transfer',
          fromAccountId: customer.checkingId,
          toAccountId: customer.savingsId,
          amount: getAmount(id),
          sendOn: getDateInDays(3),
          repeat: { frequency: 'weekly', endOn: null },
        },
      });
    },
    async openScreen({ page, id }) {
      await openScheduled(page);
      await pressButton(page, new RegExp(`\\$${id}\\.00.*Scheduled$`));
      await pressButton(page, buttonName);
    },
    submitWrite: ({ page }) => pressSheetButton(page, buttonName),
    expectSuccess: ({ page }) =>
      expect(getDetail(page, 'Status')).toContainText('Cancelled'),
    countWrites: ({ customer, id }) =>
      countDocuments('transfers', customer, {
        amount: getAmount(id),
        status: 'cancelled',
      }),
  };
}

export const MONEY_FLOWS: Flow[] = [
  {
    name: 'a transfer',
    writeUrl: '**/submitOrder',
    recovery: 'requestKey',
    async openScreen({ page, id }) {
      await pressButton(page, 'Transfer');
      await getField(page, 'Amount').fill(String(id));
      await reviewOrder(page);
    },
    submitWrite: ({ page }) => pressButton(page, 'Confirm transfer'),
    expectSuccess: ({ page }) =>
      expect(getHeading(page, 'Transfer complete')).toBeVisible(),
    countWrites: countDebits,
  },
  {
    name: 'a payment',
    writeUrl: '**/submitOrder',
    recovery: 'requestKey',
    seedServer: seedPayee,
    async openScreen({ page, id }) {
      await openPeople(page);
      await pressButton(page, new RegExp(`^${getPayeeName(id)}`));
      await getField(page, 'Amount').fill(String(id));
      await reviewOrder(page);
    },
    submitWrite: ({ page }) => pressButton(page, 'Confirm payment'),
    expectSuccess: ({ page }) =>
      expect(getHeading(page, 'Payment on its way')).toBeVisible(),
    countWrites: countDebits,
  },
  {
    name: 'a deposit',
    writeUrl: '**/submitDeposit',
    recovery: 'requestKey',
    async openScreen({ page, id }) {
      await openCheckCamera(page, String(id));
      await pressButton(page, 'Take photo');
      await pressButton(page, 'Photograph the back');
      await pressButton(page, 'Take photo');
    },
    submitWrite: ({ page }) => pressButton(page, 'Submit deposit'),
    async expectSuccess(scenario) {
      await expect(
        getHeading(scenario.page, 'Deposit submitted'),
      ).toBeVisible();
      // Each scenario so far has added a front and a back.
      expect(await countStoredPhotos(scenario)).toBe(2 * scenario.id);
    },
    countWrites: ({ customer, id }) =>
      countDocuments('deposits', customer, { amount: getAmount(id) }),
  },
  {
    name: 'saving a payee',
    writeUrl: '**/savePayee',
    recovery: 'manualRetry',
    async openScreen({ page, id }) {
      await fillPersonForm(page);
      await getField(page, 'Name').fill(getPayeeName(id));
    },
    submitWrite: ({ page }) => pressButton(page, 'Save payee'),
    expectSuccess: ({ page, id }) =>
      expect(getButton(page, `Edit ${getPayeeName(id)}`)).toBeVisible(),
    countWrites: countPayees,
  },
  {
    name: 'deleting a payee',
    writeUrl: '**/deletePayee',
    recovery: 'manualRetry',
    seedServer: seedPayee,
    async openScreen({ page, id }) {
      await openPeople(page);
      await pressButton(page, `Edit ${getPayeeName(id)}`);
      await pressButton(page, 'Delete payee');
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Delete'),
    async expectSuccess({ page, id }) {
      await expect(page.getByRole('tab', { name: 'People' })).toBeVisible();
      await expect(getButton(page, `Edit ${getPayeeName(id)}`)).toBeHidden();
    },
    countWrites: async scenario => 1 - (await countPayees(scenario)),
  },
  createCancellationFlow('skipping a scheduled transfer', 'Skip this transfer'),
  createCancellationFlow(
    'stopping a repeating transfer',
    'Stop all these transfers',
  ),
];
