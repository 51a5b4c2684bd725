import { randomUUID } from 'node:crypto';
import { generateLinkedHistory } from '../../../dev/seed/linkedHistories';
import { describeAggregationProvider } from '../../contracts/aggregationProvider';
import { FakeProvider } from '../../fakes/provider/fakeProvider';
import { FAKE_INSTITUTIONS } from '../../fakes/provider/institutions';
import { TRANSACTION_FORMS } from './historyFixture';

const LOGIN = { username: 'sandbox', password: randomUUID() };

async function createSandbox(userId, form) {
  const { providerInstitutionId, name, accounts } = FAKE_INSTITUTIONS.find(
    ({ transactionForm }) => transactionForm === form,
  );
  const scope = {
    userId,
    providerInstitutionId,
    accountName: accounts[0].name,
  };
  const deliverWebhook = jest.fn();
  const provider = new FakeProvider({
    logins: [LOGIN],
    transactionPageSize: 2,
    generateHistory: generateLinkedHistory,
    deliverWebhook,
  });
  const { controls } = provider;
  // The two forms also cover providers with and without pointers.
  const hasReplacesId = form === 'cursor';

  async function getTransactionScope(description) {
    const transactions = await controls.getTransactions(scope);
    const { id } = transactions.find(row => row.description === description);
    return { ...scope, id };
  }

  return {
    provider,
    institutionName: name,
    hasReplacesId,
    signIn: async url =>
      provider.submitLogin(provider.findLinkPage(url.split('/').at(-1)), LOGIN),
    addTransaction: transaction =>
      controls.addTransaction({ ...scope, transaction }),
    postTransaction: async description =>
      controls.postTransaction({
        ...(await getTransactionScope(description)),
        hasPointer: hasReplacesId,
      }),
    removeTransaction: async description =>
      controls.removeTransaction(await getTransactionScope(description)),
    expireLogin: () =>
      controls.setFailure({ ...scope, failure: 'loginRequired' }),
    async captureWebhook() {
      await controls.sendWebhook(scope);
      return deliverWebhook.mock.lastCall[0];
    },
  };
}

for (const form of TRANSACTION_FORMS) {
  describeAggregationProvider(`The fake in ${form} form`, userId =>
    createSandbox(userId, form),
  );
}
