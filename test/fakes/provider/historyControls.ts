import { randomUUID } from 'node:crypto';
import {
  createHistory,
  type FakeHistory,
  type FakeTransaction,
  findTransaction,
  listCurrentTransactions,
  saveEntry,
} from './history';
import type { AccountScope } from './state';

type TransactionFields = Omit<FakeTransaction, 'id'>;
type TransactionScope = AccountScope & { id: string };

/** None of these sends a webhook; call `sendWebhook` or refresh afterwards. */
export interface HistoryControls {
  getTransactions(request: AccountScope): Promise<FakeTransaction[]>;
  /** Returns the new row's id. */
  addTransaction(
    request: AccountScope & { transaction: TransactionFields },
  ): Promise<string>;
  /**
   * Replaces a pending row with a posted one, and returns the new id.
   * `hasPointer`, true by default, says whether that row names the pending one.
   */
  postTransaction(
    request: TransactionScope & {
      changes?: Partial<TransactionFields>;
      hasPointer?: boolean;
    },
  ): Promise<string>;
  editTransaction(
    request: TransactionScope & { changes: Partial<TransactionFields> },
  ): Promise<void>;
  removeTransaction(request: TransactionScope): Promise<void>;
  /** Replaces the whole history. A cursor reports even unchanged rows again. */
  replaceTransactions(
    request: AccountScope & { transactions: FakeTransaction[] },
  ): Promise<void>;
  /** Starts the history again at `startDate`. It invalidates every cursor. */
  restartHistory(
    request: AccountScope & {
      startDate: string;
      transactions: FakeTransaction[];
    },
  ): Promise<void>;
}

export function createHistoryControls(
  getHistory: (scope: AccountScope) => FakeHistory,
): HistoryControls {
  function getTransaction(scope: TransactionScope): FakeTransaction {
    const transaction = findTransaction(getHistory(scope), scope.id);
    if (!transaction) {
      throw new Error(
        `"${scope.accountName}" has no transaction with id "${scope.id}"`,
      );
    }
    return transaction;
  }

  return {
    async getTransactions(scope) {
      return listCurrentTransactions(getHistory(scope));
    },
    async addTransaction({ transaction, ...scope }) {
      const id = randomUUID();
      saveEntry(getHistory(scope), { ...transaction, id });
      return id;
    },
    async postTransaction({ changes, hasPointer = true, ...scope }) {
      const pending = getTransaction(scope);
      const id = randomUUID();
      saveEntry(getHistory(scope), pending, { isRemoved: true });
      saveEntry(getHistory(scope), {
        ...pending,
        ...changes,
        id,
        isPending: false,
        replacesId: hasPointer ? pending.id : undefined,
      });
      return id;
    },
    async editTransaction({ changes, ...scope }) {
      saveEntry(getHistory(scope), { ...getTransaction(scope), ...changes });
    },
    async removeTransaction(scope) {
      saveEntry(getHistory(scope), getTransaction(scope), { isRemoved: true });
    },
    async replaceTransactions({ transactions, ...scope }) {
      const history = getHistory(scope);
      for (const transaction of listCurrentTransactions(history)) {
        saveEntry(history, transaction, { isRemoved: true });
      }
      transactions.forEach(transaction => saveEntry(history, transaction));
    },
    async restartHistory({ startDate, transactions, ...scope }) {
      Object.assign(getHistory(scope), createHistory(transactions), {
        startDate,
      });
    },
  };
}
