import { cardOrderStatusSchema } from '../../../domain/cards';
import { isFundingAccount } from '../../../domain/movements/orderRules';
import { Refusal } from '../../../domain/refusals';
import { readAccount } from '../bank/accounts';
import { runOperation } from '../bank/operation';
import { readListPage } from '../bank/readListPage';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { createNotice } from '../notices/createNotice';
import { createCard, readCard, saveCard } from './records';

const CARD_ORDER_STATUSES = cardOrderStatusSchema.options;

export const issueCard: CallableHandler<'issueCard'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { accountId, mask } = request;
  return runOperation(
    context,
    { name: 'issueCard', request, caller },
    async (transaction, now) => {
      const account = await readAccount(firestore, transaction, accountId);
      if (!isFundingAccount(account)) {
        throw new Refusal(
          'invalidAccount',
          'A debit card needs a checking or savings account at this bank.',
        );
      }
      const cardId = createCard(firestore, transaction, {
        userId: account.userId,
        accountId,
        mask,
        order: null,
        createdAt: now,
      });
      return { cardId };
    },
  );
};

export const listCardOrders: CallableHandler<'listCardOrders'> = async (
  { firestore },
  { status, cursor },
) => {
  const { documents, nextCursor } = await readListPage(
    getCollections(firestore).cards.where('order.status', '==', status),
    cursor,
  );
  return { cards: documents, nextCursor };
};

export const advanceCardOrder: CallableHandler<'advanceCardOrder'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { cardId, status } = request;
  return runOperation(
    context,
    { name: 'advanceCardOrder', request, caller },
    async (transaction, now) => {
      const card = await readCard(firestore, transaction, cardId);
      const { order } = card;
      if (!order) {
        throw new Refusal('conflict', `Card "${cardId}" has no order.`);
      }
      if (
        CARD_ORDER_STATUSES.indexOf(status) <=
        CARD_ORDER_STATUSES.indexOf(order.status)
      ) {
        throw new Refusal(
          'conflict',
          `The order of card "${cardId}" is already ${order.status}.`,
        );
      }
      const mask = request.mask ?? card.mask;
      if (mask === null) {
        throw new Refusal(
          'invalidRequest',
          `mask is required, because card "${cardId}" has none.`,
        );
      }
      saveCard(firestore, transaction, {
        ...card,
        mask,
        order: { ...order, status },
      });
      if (card.lifecycle !== 'ordered') {
        return {};
      }
      createNotice(firestore, transaction, {
        id: `card-${status}-${cardId}`,
        userId: card.userId,
        title: `Replacement card ${status}`,
        body: `Your new card ending in ${mask} was ${status}. Activate it in the app once you have it.`,
        target: { type: 'card', id: cardId },
        createdAt: now,
      });
      return {};
    },
  );
};
