import { expect } from '@playwright/test';
import { collections } from '../../support/collections';
import {
  listDocuments,
  listSessionIds,
  getField,
  openSettings,
  pressSheetButton,
} from '../support/steps';
import {
  clearDocuments,
  countDocuments,
  FIRESTORE_COMMIT_URL,
  type Flow,
} from './flow';

function getEmailSwitch(page) {
  return page.getByRole('switch', { name: 'Email missed alerts' });
}

function getTwoStepSwitch(page) {
  return page.getByRole('switch', { name: 'Two-step sign-in' });
}

const twoStepSteps = {
  seedServer: ({ customer }) =>
    collections.users.doc(customer.userId).update({ twoStepSignIn: 'off' }),
  async openScreen({ page }) {
    await openSettings(page);
    await expect(getTwoStepSwitch(page)).not.toBeChecked();
  },
  async expectSuccess({ page }) {
    await expect(getTwoStepSwitch(page)).toBeEnabled();
    await expect(getTwoStepSwitch(page)).toBeChecked();
  },
};

export const SETTING_FLOWS: Flow[] = [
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
    ...twoStepSteps,
    name: 'turning two-step sign-in on',
    writeUrl: '**/setTwoStepSignIn',
    recovery: 'liveQuery',
    submitWrite: ({ page }) => getTwoStepSwitch(page).click(),
    async countWrites({ customer, id }) {
      const earlierNoticeCount = id - 1;
      const noticeCount = await countDocuments('notices', customer, {
        title: 'Two-step sign-in turned on',
      });
      return noticeCount - earlierNoticeCount;
    },
  },
  {
    ...twoStepSteps,
    name: 'confirming the password',
    writeUrl: '**/confirmPassword',
    recovery: 'manualRetry',
    async openScreen({ page, customer }) {
      await twoStepSteps.openScreen({ page });
      for (const sessionId of await listSessionIds(customer)) {
        await collections.sessions
          .doc(sessionId)
          .update({ passwordVerifiedAt: 0 });
      }
      await getTwoStepSwitch(page).click();
      await getField(page, 'Password').fill(customer.password);
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Continue'),
    async countWrites({ customer }) {
      const sessions = await listDocuments('sessions', customer);
      return sessions.filter(session => session.passwordVerifiedAt > 0).length;
    },
  },
];
