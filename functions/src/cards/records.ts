import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  type Card,
  type CardStatus,
  getCardStatus,
} from '../../../domain/cards';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';

export interface CardRecord extends Card {
  /** Derived from `lifecycle` and `isOn`. */
  status: CardStatus;
}

export async function readCard(
  firestore: Firestore,
  transaction: Transaction,
  cardId: string,
): Promise<Card> {
  const { cards } = getCollections(firestore);
  const card = (await transaction.get(cards.doc(cardId))).data();
  if (!card) {
    throw new Refusal('notFound', `No card has id "${cardId}".`);
  }
  return card;
}

/** Refuses another customer's card exactly as it refuses a missing one. */
export async function readOwnedCard(
  firestore: Firestore,
  transaction: Transaction,
  cardId: string,
  userId: string,
): Promise<Card> {
  const { cards } = getCollections(firestore);
  const card = (await transaction.get(cards.doc(cardId))).data();
  if (card?.userId !== userId) {
    throw new Refusal('notFound', 'We couldn’t find that card.');
  }
  return card;
}

/** The only code that writes cards, so `status` is always current. */
export function saveCard(
  firestore: Firestore,
  transaction: Transaction,
  card: Card,
): void {
  transaction.set(getCollections(firestore).cards.doc(card.id), {
    ...card,
    status: getCardStatus(card),
  });
}

/** Returns the new card's id. A card with an `order` needs activation. */
export function createCard(
  firestore: Firestore,
  transaction: Transaction,
  fields: Pick<Card, 'userId' | 'accountId' | 'mask' | 'order' | 'createdAt'>,
): string {
  const { id } = getCollections(firestore).cards.doc();
  saveCard(firestore, transaction, {
    ...fields,
    id,
    lifecycle: fields.order ? 'ordered' : 'active',
    isOn: true,
    reorderReason: null,
    reorderedAt: null,
  });
  return id;
}
