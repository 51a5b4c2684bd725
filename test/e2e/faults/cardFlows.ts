import { expect } from '@playwright/test';
import { bank, signInAs } from '../../support/callers';
import { getDetail } from '../support/money';
import {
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
  return bank.call('issueCard', {
    accountId: customer.checkingId,
    mask: getCardMask(id),
  });
}

async function openCard(scenario) {
  await openTab(scenario.page, 'Cards');
  await expect(getCardFace(scenario, 'Active')).toBeVisible();
}

export const CARD_FLOWS: Flow[] = [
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
    name: 'activating a card',
    writeUrl: '**/activateCard',
    recovery: 'liveQuery',
    async seedServer({ customer, id }) {
      const { cardId } = await seedCard({ customer, id: 0 });
      const caller = await signInAs(customer);
      await caller.call('reorderCard', { cardId, reason: 'lost' });
      const cards = await listDocuments('cards', customer);
      await bank.call('advanceCardOrder', {
        cardId: cards.find(card => card.order).id,
        status: 'shipped',
        mask: getCardMask(id),
      });
    },
    async openScreen({ page }) {
      await openTab(page, 'Cards');
      await pressButton(page, 'Activate this card');
    },
    submitWrite: ({ page }) => pressSheetButton(page, 'Activate'),
    expectSuccess: scenario =>
      expect(getCardFace(scenario, 'Active')).toBeVisible(),
    countWrites: ({ customer }) =>
      countDocuments('cards', customer, { lifecycle: 'active' }),
  },
];
