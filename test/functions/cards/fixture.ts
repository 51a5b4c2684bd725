import { listUserDocuments, readDocument } from '../../support/collections';
import { createIsolatedBank } from '../../support/isolatedBank';

/** An isolated bank with an active card on an account that holds $100. */
export async function createCardFixture() {
  const bank = createIsolatedBank();
  const userId = await bank.enrollCustomer();
  const accountId = await bank.openAccount(
    { userId, name: 'Everyday Checking', type: 'checking' },
    100_00,
  );
  const { cardId } = await bank.callAsBank('issueCard', {
    accountId,
    mask: '7310',
  });

  return {
    ...bank,
    userId,
    cardId,
    callOnCard: (name, fields = {}) =>
      bank.callAsCustomer(userId, name, { cardId, ...fields }),
    authorizePurchase: (fields = {}) =>
      bank.callAsBank('authorizePurchase', {
        cardId,
        amount: 40_00,
        description: 'Corner Cafe',
        ...fields,
      }),
    readDocument: (name, id) => readDocument(bank.collections[name], id),
    listDocuments: name => listUserDocuments(bank.collections[name], userId),
    async readBalances() {
      const account = await readDocument(bank.collections.accounts, accountId);
      return {
        available: account.availableBalance,
        current: account.currentBalance,
      };
    },
  };
}
