import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import {
  canActivateCard,
  type Card,
  type ReorderReason,
} from '../../../domain/cards';
import { Refusal } from '../../../domain/refusals';
import { readCustomer } from '../bank/customers';
import type { CallableHandler } from '../context';
import { createNotice } from '../notices/createNotice';
import { createCard, readOwnedCard, saveCard } from './records';

const FRAUD_WARNING = `If this wasn’t you, call ${bankConfig.lostCardPhone} right away.`;

interface CardReport {
  card: Card;
  reason: ReorderReason;
  now: number;
}

async function orderReplacement(
  firestore: Firestore,
  transaction: Transaction,
  { card, reason, now }: CardReport,
): Promise<void> {
  const { userId, accountId } = card;
  const { mailingAddress } = await readCustomer(firestore, transaction, userId);
  const isActivated = card.lifecycle === 'active';
  const staysOpen = reason === 'damaged' && isActivated;
  // A card lost in the mail passes on the card that it was meant to replace.
  const replacesCardId =
    !isActivated && card.order ? card.order.replacesCardId : card.id;
  saveCard(firestore, transaction, {
    ...card,
    lifecycle: staysOpen ? 'reordered' : 'closed',
    reorderReason: reason,
    reorderedAt: now,
  });
  const replacementId = createCard(firestore, transaction, {
    userId,
    accountId,
    mask: null,
    order: { replacesCardId, status: 'received', mailingAddress },
    createdAt: now,
  });
  const outcome = staysOpen
    ? 'stays open until you activate the new one'
    : 'is closed';
  createNotice(firestore, transaction, {
    id: `card-ordered-${replacementId}`,
    userId,
    title: 'Replacement card ordered',
    body: `We’ll mail a new card to your address on file. Your card ending in ${card.mask} ${outcome}. ${FRAUD_WARNING}`,
    target: { type: 'card', id: replacementId },
    createdAt: now,
  });
}

function closeReorderedCard(
  firestore: Firestore,
  transaction: Transaction,
  { card, reason, now }: CardReport,
): void {
  saveCard(firestore, transaction, {
    ...card,
    lifecycle: 'closed',
    reorderReason: reason,
  });
  createNotice(firestore, transaction, {
    id: `card-closed-${card.id}`,
    userId: card.userId,
    title: 'Card closed',
    body: `Your card ending in ${card.mask} was reported ${reason} and is closed. Its replacement is already ordered. ${FRAUD_WARNING}`,
    target: { type: 'card', id: card.id },
    createdAt: now,
  });
}

export const reorderCard: CallableHandler<'reorderCard'> = async (
  { firestore, clock },
  { cardId, reason },
  { userId },
) => {
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const card = await readOwnedCard(firestore, transaction, cardId, userId);
    if (card.lifecycle === 'ordered' && !canActivateCard(card)) {
      throw new Refusal('conflict', 'This card hasn’t been mailed yet.');
    }
    if (card.lifecycle === 'active' || card.lifecycle === 'ordered') {
      await orderReplacement(firestore, transaction, { card, reason, now });
    } else if (card.lifecycle === 'reordered' && reason !== 'damaged') {
      closeReorderedCard(firestore, transaction, { card, reason, now });
    }
    return {};
  });
};
