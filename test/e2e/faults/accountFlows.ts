import { expect } from '@playwright/test';
import { PROVIDER_URL } from '../../../dev/emulators/environment';
import { PROVIDER_LOGIN } from '../../../dev/logins';
import { createFakeProviderControls } from '../../fakes/provider/client';
import { bank, signInAs } from '../../support/callers';
import { getDateInDays, getDetail } from '../support/money';
import {
  getButton,
  listDocuments,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/steps';
import { clearDocuments, countDocuments, type Flow } from './flow';

const getCardMask = id => String(6000 + id);

function getCardFace({ page, id }, status) {
  return page.getByRole('img', {
    name: `ending in ${getCardMask(id)}, ${status}`,
  });
}

async function seedCard({ customer, id }) {
  await clearDocuments('cards', customer);
  await bank.call('issueCard', {
    accountId: customer.checkingId,
    mask: getCardMask(id),
  });
}

async function openCard(scenario) {
  await openTab(scenario.page, 'Cards');
  await expect(getCardFace(scenario, 'Active')).toBeVisible();
}

/** Links Summit Card as far as the choice of accounts, and returns its id. */
async function connectInstitution(caller) {
  // Importing the default history in every scenario would be slow.
  await createFakeProviderControls(PROVIDER_URL).replaceTransactions({
    userId: caller.userId,
    providerInstitutionId: 'summit-card',
    accountName: 'Rewards Card',
    transactions: [
      {
        id: 'purchase',
        date: getDateInDays(-1),
        description: 'Corner Bistro',
        amount: -12_00,
        isPending: false,
      },
    ],
  });
  const { linkSessionId, url } = await caller.call('startLink', {
    mode: 'new',
    providerInstitutionId: 'summit-card',
  });
  await fetch(url, {
    method: 'POST',
    body: new URLSearchParams(PROVIDER_LOGIN),
  });
  return (await caller.call('completeLink', { linkSessionId })).institutionId;
}

function countLinkedAccounts({ customer }) {
  return countDocuments('accounts', customer, { source: 'external' });
}

export const ACCOUNT_FLOWS: Flow[] = [
  {
    name: 'turning a card off',
    writeUrl: '**/switchCard',
    recovery: 'liveQuery',
    seedServer: seedCard,
    async openScreen(scenario) {
      await openCard(scenario);
      await scenario.page.getByRole('switch', { name: 'Card on' }).click();
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Turn card off'),
    expectSuccess: scenario =>
      expect(getCardFace(scenario, 'Off')).toBeVisible(),
    countWrites: ({ customer }) =>
      countDocuments('cards', customer, { isOn: false }),
  },
  {
    name: 'reordering a card',
    writeUrl: '**/reorderCard',
    recovery: 'liveQuery',
    seedServer: seedCard,
    async openScreen(scenario) {
      await openCard(scenario);
      await pressButton(scenario.page, /^Reorder card/);
      await scenario.page.getByRole('radio', { name: 'Lost' }).click();
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Order a new card'),
    expectSuccess: ({ page }) =>
      expect(getDetail(page, 'Order status')).toContainText('Order received'),
    countWrites: ({ customer }) =>
      countDocuments('cards', customer, { lifecycle: 'ordered' }),
  },
  {
    name: 'choosing accounts to link',
    writeUrl: '**/selectAccounts',
    recovery: 'manualRetry',
    async seedServer({ page, customer }) {
      const caller = await signInAs(customer);
      const institutions = await listDocuments('institutions', customer);
      for (const { id } of institutions.filter(
        ({ source }) => source !== 'own',
      )) {
        await caller.call('removeInstitution', { institutionId: id });
      }
      await expect(getButton(page, 'Link an account')).toBeVisible();
      await connectInstitution(caller);
    },
    openScreen: ({ page }) => pressButton(page, 'Choose accounts'),
    submitWrite: ({ page }) => pressButton(page, 'Done'),
    expectSuccess: ({ page }) =>
      expect(page.getByRole('region', { name: 'Summit Card' })).toContainText(
        'Rewards Card',
      ),
    countWrites: countLinkedAccounts,
  },
  {
    name: 'removing an institution',
    writeUrl: '**/removeInstitution',
    recovery: 'manualRetry',
    async seedServer({ customer }) {
      const caller = await signInAs(customer);
      const institutionId = await connectInstitution(caller);
      const { accounts } = await caller.call('listLinkableAccounts', {
        institutionId,
      });
      const [{ providerAccountId }] = accounts;
      await caller.call('selectAccounts', {
        institutionId,
        selections: [{ providerAccountId, matchedAccountId: null }],
      });
    },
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
