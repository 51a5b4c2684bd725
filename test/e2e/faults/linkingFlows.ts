import { expect } from '@playwright/test';
import { signInAs } from '../../support/callers';
import {
  connectInstitution,
  expireProviderLogin,
  linkAccount,
  setOnlyPurchase,
} from '../support/linking';
import {
  getButton,
  getField,
  getProviderPage,
  listDocuments,
  openProviderPage,
  pressButton,
  pressSheetButton,
  signInAtProvider,
} from '../support/steps';
import { clearDocuments, countDocuments, type Flow } from './flow';

function getInstitution(page) {
  return page.getByRole('region', { name: 'Summit Card' });
}

async function removeInstitutions({ page, customer }) {
  const caller = await signInAs(customer);
  for (const { id, source } of await listDocuments('institutions', customer)) {
    if (source === 'external') {
      await caller.call('removeInstitution', { institutionId: id });
    }
  }
  await expect(getButton(page, 'Link an account')).toBeVisible();
}

/** Later scenarios reuse the first one's link. */
async function linkAccountOnce({ customer, id }) {
  if (id === 1) {
    await linkAccount(customer);
  }
}

function countLinkedAccounts({ customer }) {
  return countDocuments('accounts', customer, { source: 'external' });
}

const completionSteps = {
  writeUrl: '**/completeLink',
  submitWrite: ({ page }) => signInAtProvider(page),
  retryWrite: ({ page }) => pressButton(page, 'Try again'),
  countWrites: ({ customer }) =>
    countDocuments('institutions', customer, {
      source: 'external',
      linkStatus: 'active',
    }),
};

export const LINKING_FLOWS: Flow[] = [
  {
    name: 'starting a link',
    writeUrl: '**/startLink',
    recovery: 'manualRetry',
    seedServer: ({ customer }) => clearDocuments('linkSessions', customer),
    async openScreen({ page }) {
      await pressButton(page, 'Link account');
      await getField(page, 'Search institutions').fill('Summit Card');
    },
    submitWrite: ({ page }) => pressButton(page, 'Summit Card'),
    retryWrite: ({ page }) => pressButton(page, 'Try again'),
    expectSuccess: ({ page }) =>
      expect(getField(getProviderPage(page), 'Username')).toBeVisible(),
    // A retry starts another link session, and the unused one expires.
    countWrites: async ({ customer }) =>
      Math.min(1, await countDocuments('linkSessions', customer)),
  },
  {
    ...completionSteps,
    name: 'completing a link',
    recovery: 'manualRetry',
    seedServer: removeInstitutions,
    openScreen: ({ page }) => openProviderPage(page, 'Summit Card'),
    expectSuccess: ({ page }) =>
      expect(
        page.getByRole('checkbox', { name: 'Rewards Card' }),
      ).toBeVisible(),
  },
  {
    name: 'choosing accounts to link',
    writeUrl: '**/selectAccounts',
    recovery: 'manualRetry',
    async seedServer(scenario) {
      await removeInstitutions(scenario);
      await connectInstitution(scenario.customer);
    },
    openScreen: ({ page }) => pressButton(page, 'Choose accounts'),
    submitWrite: ({ page }) => pressButton(page, 'Done'),
    expectSuccess: ({ page }) =>
      expect(getInstitution(page)).toContainText('Rewards Card'),
    countWrites: countLinkedAccounts,
  },
  {
    name: 'refreshing linked accounts',
    writeUrl: '**/refreshInstitutions',
    recovery: 'liveQuery',
    async seedServer({ customer, id }) {
      await linkAccountOnce({ customer, id });
      await setOnlyPurchase(customer, -id * 1_00);
    },
    openScreen: ({ page }) => expect(getInstitution(page)).toBeVisible(),
    submitWrite: ({ page }) => pressButton(page, 'Refresh'),
    expectSuccess: ({ page }) =>
      expect(getButton(page, 'Refresh')).toBeEnabled(),
    countWrites: ({ customer, id }) =>
      countDocuments('transactions', customer, { amount: -id * 1_00 }),
  },
  {
    ...completionSteps,
    name: 'reconnecting an institution',
    recovery: 'manualRetry',
    async seedServer(scenario) {
      await linkAccountOnce(scenario);
      await expireProviderLogin(scenario.customer);
    },
    openScreen: ({ page }) => pressButton(page, 'Reconnect'),
    expectSuccess: ({ page }) =>
      expect(getInstitution(page)).toContainText('Updated'),
  },
  {
    name: 'removing an institution',
    writeUrl: '**/removeInstitution',
    recovery: 'manualRetry',
    seedServer: ({ customer }) => linkAccount(customer),
    async openScreen({ page }) {
      await pressButton(page, /^Summit Card/);
      await pressButton(page, 'Remove institution');
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Remove'),
    expectSuccess: ({ page }) =>
      expect(getButton(page, 'Link an account')).toBeVisible(),
    countWrites: async scenario => 1 - (await countLinkedAccounts(scenario)),
  },
];
