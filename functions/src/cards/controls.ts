import { canActivateCard, isCardInService } from '../../../domain/cards';
import { Refusal } from '../../../domain/refusals';
import type { CallableHandler } from '../context';
import { readCard, readOwnedCard, saveCard } from './records';

const CLOSED_MESSAGE = 'This card is closed and can’t be used again.';

export const switchCard: CallableHandler<'switchCard'> = (
  { firestore },
  { cardId, isOn },
  { userId },
) =>
  firestore.runTransaction(async transaction => {
    const card = await readOwnedCard(firestore, transaction, cardId, userId);
    if (card.lifecycle === 'closed') {
      throw new Refusal('conflict', CLOSED_MESSAGE);
    }
    if (card.lifecycle === 'ordered') {
      throw new Refusal('conflict', 'Activate this card first.');
    }
    saveCard(firestore, transaction, { ...card, isOn });
    return {};
  });

export const activateCard: CallableHandler<'activateCard'> = (
  { firestore },
  { cardId },
  { userId },
) =>
  firestore.runTransaction(async transaction => {
    const card = await readOwnedCard(firestore, transaction, cardId, userId);
    if (isCardInService(card)) {
      return {};
    }
    if (card.lifecycle === 'closed') {
      throw new Refusal('conflict', CLOSED_MESSAGE);
    }
    if (!card.order || !canActivateCard(card)) {
      throw new Refusal(
        'conflict',
        'This card hasn’t shipped yet. Activate it when it arrives.',
      );
    }
    const { replacesCardId } = card.order;
    const replacedCard = await readCard(firestore, transaction, replacesCardId);
    saveCard(firestore, transaction, { ...replacedCard, lifecycle: 'closed' });
    saveCard(firestore, transaction, { ...card, lifecycle: 'active' });
    return {};
  });
