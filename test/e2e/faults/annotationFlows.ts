import { expect } from '@playwright/test';
import { bank } from '../../support/callers';
import { collections, readDocument } from '../../support/collections';
import { attachPhoto } from '../support/photos';
import {
  addTag,
  getButton,
  getField,
  getText,
  listDocuments,
  openTransaction,
  pressButton,
  pressSheetButton,
  saveNote,
} from '../support/steps';
import { countDocuments, FIRESTORE_COMMIT_URL, type Flow } from './flow';

const NOTE = 'Weekly shop';

const sharedSteps = {
  writeUrl: FIRESTORE_COMMIT_URL,
  async seedServer({ customer, id }) {
    await bank.call('postTransactions', {
      accountId: customer.checkingId,
      postings: [{ description: `Purchase ${id}`, amount: -1_00 }],
    });
  },
  openScreen: ({ page, id }) => openTransaction(page, `Purchase ${id}`),
};

async function getTransactionId({ customer, id }) {
  const transactions = await listDocuments('transactions', customer);
  return transactions.find(row => row.description === `Purchase ${id}`).id;
}

async function countEdits(scenario) {
  const annotation = await readDocument(
    collections.annotations,
    await getTransactionId(scenario),
  );
  return annotation?.editIds.length ?? 0;
}

async function countPhotos(scenario) {
  return countDocuments('photos', scenario.customer, {
    transactionId: await getTransactionId(scenario),
  });
}

export const ANNOTATION_FLOWS: Flow[] = [
  {
    ...sharedSteps,
    name: 'saving a note',
    recovery: 'editQueue',
    submitWrite: ({ page }) => saveNote(page, NOTE),
    async expectSuccess({ page }) {
      await expect(getField(page, 'Note')).toHaveValue(NOTE);
      await expect(page.getByTestId('note-status')).toHaveText('Saved');
    },
    countWrites: countEdits,
  },
  {
    ...sharedSteps,
    name: 'adding a tag',
    recovery: 'editQueue',
    submitWrite: ({ page }) => addTag(page, 'groceries'),
    async expectSuccess({ page }) {
      await expect(getButton(page, 'Remove groceries')).toBeVisible();
      await expect(getText(page, 'Saved on this phone')).toBeHidden();
    },
    countWrites: countEdits,
  },
  {
    ...sharedSteps,
    name: 'attaching a photo',
    recovery: 'manualRetry',
    submitWrite: ({ page }) => attachPhoto(page),
    retryWrite: ({ page }) => pressButton(page, 'Try again'),
    async expectSuccess({ page, id }) {
      await expect(getButton(page, 'Choose photo')).toBeEnabled();
      // Reopening reads the image from the MediaStore again.
      await pressButton(page, 'Back');
      await pressButton(page, new RegExp(`^Purchase ${id}`));
      await expect(page.getByTestId('stored-photo')).toBeVisible();
    },
    countWrites: countPhotos,
  },
  {
    ...sharedSteps,
    name: 'deleting a photo',
    recovery: 'manualRetry',
    async seedServer(scenario) {
      const { page } = scenario;
      await sharedSteps.seedServer(scenario);
      await sharedSteps.openScreen(scenario);
      await attachPhoto(page);
      await expect(page.getByTestId('stored-photo')).toBeVisible();
      await expect(getButton(page, 'Choose photo')).toBeEnabled();
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');
    },
    async openScreen(scenario) {
      await sharedSteps.openScreen(scenario);
      await pressButton(scenario.page, 'Photo 1');
      await pressButton(scenario.page, 'Delete photo');
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Delete'),
    expectSuccess: ({ page }) =>
      expect(getText(page, /^0 of 5$/)).toBeVisible(),
    countWrites: async scenario => 1 - (await countPhotos(scenario)),
  },
];
