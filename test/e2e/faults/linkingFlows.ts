import { expect } from '@playwright/test';
import { PROVIDER_URL } from '../../../dev/emulators/environment';
import { PROVIDER_LOGIN } from '../../../dev/logins';
import { createFakeProviderControls } from '../../fakes/provider/client';
import { signInAs } from '../../support/callers';
import { getDateInDays } from '../support/money';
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

const provider = createFakeProviderControls(PROVIDER_URL);
const providerInstitutionId = 'summit-card';

function getInstitution(page) {
  return page.getByRole('region', { name: 'Summit Card' });
}

/** Importing the default history in every scenario would be slow. */
function setProviderHistory({ customer, id }) {
  return provider.replaceTransactions({
    userId: customer.userId,
    providerInstitutionId,
    accountName: 'Rewards Card',
    transactions: [
      {
        id: `purchase-${id}`,
        date: getDateInDays(-1),
        description: `Purchase ${id}`,
        amount: -id * 1_00,
        isPending: false,
      },
    ],
  });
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

/** Links Summit Card as far as the choice of accounts, and returns its id. */
async function connectInstitution(scenario) {
  const caller = await signInAs(scenario.customer);
  await setProviderHistory(scenario);
  const { linkSessionId, url } = await caller.call('startLink', {
    mode: 'new',
    providerInstitutionId,
  });
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(PROVIDER_LOGIN),
  });
  return (await caller.call('completeLink', { linkSessionId })).institutionId;
}

async function linkAccount(scenario) {
  const institutionId = await connectInstitution(scenario);
  const caller = await signInAs(scenario.customer);
  const { accounts } = await caller.call('listLinkableAccounts', {
    institutionId,
  });
  const [{ providerAccountId }] = accounts;
  await caller.call('selectAccounts', {
    institutionId,
    selections: [{ providerAccountId, matchedAccountId: null }],
  });
}

/** Later scenarios reuse the first one's link. */
async function linkAccountOnce(scenario) {
  if (scenario.id === 1) {
    await linkAccount(scenario);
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
      await connectInstitution(scenario);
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
      await setProviderHistory({ customer, id: id + 1 });
    },
    openScreen: ({ page }) => expect(getInstitution(page)).toBeVisible(),
    submitWrite: ({ page }) => pressButton(page, 'Refresh'),
    expectSuccess: ({ page }) =>
      expect(getButton(page, 'Refresh')).toBeEnabled(),
    countWrites: ({ customer, id }) =>
      countDocuments('transactions', customer, {
        description: `Purchase ${id + 1}`,
      }),
  },
  {
    ...completionSteps,
    name: 'reconnecting an institution',
    recovery: 'manualRetry',
    async seedServer(scenario) {
      const caller = await signInAs(scenario.customer);
      await linkAccountOnce(scenario);
      await provider.setFailure({
        userId: caller.userId,
        providerInstitutionId,
        failure: 'loginRequired',
      });
      await caller.call('refreshInstitutions', {});
    },
    openScreen: ({ page }) => pressButton(page, 'Reconnect'),
    expectSuccess: ({ page }) =>
      expect(getInstitution(page)).toContainText('Updated'),
  },
  {
    name: 'removing an institution',
    writeUrl: '**/removeInstitution',
    recovery: 'manualRetry',
    seedServer: linkAccount,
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
