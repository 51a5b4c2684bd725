import type { Account } from '../../../domain/accounts';
import type { CallableResult } from '../../../domain/callables';
import { type Card, getCardStatus } from '../../../domain/cards';
import { type MinorUnits, negateAmount } from '../../../domain/money';
import { readAccount } from '../bank/accounts';
import { runOperation } from '../bank/operation';
import type { CallableHandler } from '../context';
import { postToAccounts } from '../ledger/postToAccounts';
import { readCard } from './records';

type Authorization = CallableResult<'authorizePurchase'>;

function getDeclineReason(
  card: Card,
  { availableBalance }: Account,
  amount: MinorUnits,
): Authorization['declineReason'] {
  switch (getCardStatus(card)) {
    case 'off':
      return 'cardOff';
    case 'closed':
      return 'cardClosed';
    case 'ordered':
      return 'cardNotActivated';
    case 'active':
    case 'reordered':
      return amount > (availableBalance ?? 0) ? 'insufficientFunds' : null;
  }
}

export const authorizePurchase: CallableHandler<'authorizePurchase'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { cardId, amount, description } = request;
  return runOperation<Authorization>(
    context,
    { name: 'authorizePurchase', request, caller },
    async (transaction, now) => {
      const card = await readCard(firestore, transaction, cardId);
      const account = await readAccount(firestore, transaction, card.accountId);
      const declineReason = getDeclineReason(card, account, amount);
      if (declineReason) {
        return { isApproved: false, declineReason, transactionId: null };
      }
      const [transactionId = null] = await postToAccounts(
        firestore,
        transaction,
        {
          postings: [
            {
              account,
              description,
              amount: negateAmount(amount),
              kind: 'cardPurchase',
              status: 'pending',
            },
          ],
          postedAt: now,
        },
      );
      return { isApproved: true, declineReason: null, transactionId };
    },
  );
};
