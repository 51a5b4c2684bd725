import type {
  TransactionPage,
  TransactionPageRequest,
} from '../../../functions/src/aggregation/providerTransactions';
import { ProviderError } from '../../../functions/src/aggregation/provider';

// The fake institutions keep every row.
const HISTORY_START_DATE = '1970-01-01';

export interface FakeTransaction {
  id: string;
  date: string;
  description: string;
  /** In minor units. Negative is money out. */
  amount: number;
  isPending?: boolean;
  replacesId?: string;
}

interface HistoryEntry {
  transaction: FakeTransaction;
  /** The history's revision at this entry's last change. */
  revision: number;
  isRemoved: boolean;
}

/** One account's transactions, with the removals that a cursor reports. */
export interface FakeHistory {
  revision: number;
  entriesById: Record<string, HistoryEntry>;
}

interface PageOptions {
  /** Differs between connections, as the ids of real providers do. */
  idPrefix: string;
  pageSize: number;
}

export function saveEntry(
  history: FakeHistory,
  transaction: FakeTransaction,
  { isRemoved = false } = {},
): void {
  history.revision++;
  history.entriesById[transaction.id] = {
    transaction,
    revision: history.revision,
    isRemoved,
  };
}

export function createHistory(transactions: FakeTransaction[]): FakeHistory {
  const history = { revision: 0, entriesById: {} };
  transactions.forEach(transaction => saveEntry(history, transaction));
  return history;
}

function filterCurrentTransactions(entries: HistoryEntry[]): FakeTransaction[] {
  return entries
    .filter(entry => !entry.isRemoved)
    .map(entry => entry.transaction);
}

export function listCurrentTransactions(
  history: FakeHistory,
): FakeTransaction[] {
  return filterCurrentTransactions(Object.values(history.entriesById));
}

function toProviderTransaction(
  { id, replacesId, isPending = false, ...content }: FakeTransaction,
  idPrefix: string,
) {
  return {
    ...content,
    isPending,
    providerTransactionId: idPrefix + id,
    replacesId: replacesId && idPrefix + replacesId,
  };
}

/** The cursor is the last revision that the caller has seen. */
export function getCursorPage(
  history: FakeHistory,
  { cursor }: TransactionPageRequest,
  { idPrefix, pageSize }: PageOptions,
): TransactionPage {
  const changedEntries = Object.values(history.entriesById)
    .filter(({ revision }) => revision > Number(cursor ?? 0))
    .sort((left, right) => left.revision - right.revision);
  const entries = changedEntries.slice(0, pageSize);
  return {
    type: 'cursor',
    transactions: filterCurrentTransactions(entries).map(transaction =>
      toProviderTransaction(transaction, idPrefix),
    ),
    removedIds: entries
      .filter(entry => entry.isRemoved)
      .map(entry => idPrefix + entry.transaction.id),
    hasMore: changedEntries.length > pageSize,
    nextCursor: String(entries.at(-1)?.revision ?? history.revision),
    historyStartDate: HISTORY_START_DATE,
  };
}

/** The cursor is `revision:offset`. */
export function getWindowPage(
  history: FakeHistory,
  { cursor, startDate, endDate }: TransactionPageRequest,
  { idPrefix, pageSize }: PageOptions,
): TransactionPage {
  const [revision = history.revision, offset = 0] =
    cursor?.split(':').map(Number) ?? [];
  if (revision !== history.revision) {
    throw new ProviderError('outage');
  }
  const transactions = listCurrentTransactions(history).filter(
    ({ date }) => date >= startDate && date <= endDate,
  );
  const nextOffset = offset + pageSize;
  const hasMore = nextOffset < transactions.length;
  return {
    type: 'window',
    transactions: transactions
      .slice(offset, nextOffset)
      .map(transaction => toProviderTransaction(transaction, idPrefix)),
    hasMore,
    nextCursor: hasMore ? `${revision}:${nextOffset}` : null,
    historyStartDate: HISTORY_START_DATE,
  };
}
