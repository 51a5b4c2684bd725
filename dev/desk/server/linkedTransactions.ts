import { createFakeProviderControls } from '../../../test/fakes/provider/client';
import { PROVIDER_URL } from '../../emulators/environment';
import type { LinkedTransactionOperations } from '../contract';

const provider = createFakeProviderControls(PROVIDER_URL);

export const linkedTransactionOperations: LinkedTransactionOperations = {
  async listPendingPurchases(scope) {
    const transactions = await provider.getTransactions(scope);
    return transactions.filter(({ isPending }) => isPending);
  },
  async addLinkedTransaction(request) {
    await provider.addTransaction(request);
    await provider.sendWebhook(request);
  },
  async postLinkedTransaction(request) {
    await provider.postTransaction(request);
    await provider.sendWebhook(request);
  },
  async removeLinkedTransaction(request) {
    await provider.removeTransaction(request);
    await provider.sendWebhook(request);
  },
};
