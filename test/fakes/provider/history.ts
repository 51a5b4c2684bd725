import type {
  TransactionPage,
  TransactionPageRequest,
} from '../../../functions/src/aggregation/providerTransactions';
import { ProviderError } from '../../../functions/src/aggregation/provider';

const DEFAULT_START_DATE = '1970-01-01';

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
  isRemoved: boolean;
}

/** One account's transactions. */
export interface FakeHistory {
  /** Every change, oldest first. */
  entries: HistoryEntry[];
  /** The index of each transaction's latest entry. */
  entryIndexesById: Record<string, number>;
  /** Absent if the institution keeps every row. */
  startDate?: string;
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
  history.entryIndexesById[transaction.id] = history.entries.length;
  history.entries.push({ transaction, isRemoved });
}

export function createHistory(transactions: FakeTransaction[]): FakeHistory {
  const history = { entries: [], entryIndexesById: {} };
  transactions.forEach(transaction => saveEntry(history, transaction));
  return history;
}

export function findTransaction(
  history: FakeHistory,
  id: string,
): FakeTransaction | undefined {
  const entry = history.entries[history.entryIndexesById[id] ?? -1];
  return entry?.isRemoved ? undefined : entry?.transaction;
}

/** Returns the entries from `startIndex` on that no later entry overrides. */
function listLatestEntries(
  { entries, entryIndexesById }: FakeHistory,
  startIndex: number,
): HistoryEntry[] {
  return entries
    .slice(startIndex)
    .filter(
      ({ transaction }, offset) =>
        entryIndexesById[transaction.id] === startIndex + offset,
    );
}

function filterCurrentTransactions(entries: HistoryEntry[]): FakeTransaction[] {
  return entries
    .filter(entry => !entry.isRemoved)
    .map(entry => entry.transaction);
}

export function listCurrentTransactions(
  history: FakeHistory,
): FakeTransaction[] {
  return filterCurrentTransactions(listLatestEntries(history, 0));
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

/** The cursor is the index of the first entry that the caller has not seen. */
export function getCursorPage(
  history: FakeHistory,
  { cursor }: TransactionPageRequest,
  { idPrefix, pageSize }: PageOptions,
): TransactionPage {
  const changedEntries = listLatestEntries(history, Number(cursor ?? 0));
  const nextEntry = changedEntries[pageSize];
  const entries = changedEntries.slice(0, pageSize);
  return {
    type: 'cursor',
    transactions: filterCurrentTransactions(entries).map(transaction =>
      toProviderTransaction(transaction, idPrefix),
    ),
    removedIds: entries
      .filter(entry => entry.isRemoved)
      .map(entry => idPrefix + entry.transaction.id),
    hasMore: nextEntry !== undefined,
    nextCursor: String(
      nextEntry
        ? history.entryIndexesById[nextEntry.transaction.id]
        : history.entries.length,
    ),
    historyStartDate: history.startDate ?? DEFAULT_START_DATE,
  };
}

/** The cursor is `revision:offset`. */
export function getWindowPage(
  history: FakeHistory,
  { cursor, startDate, endDate }: TransactionPageRequest,
  { idPrefix, pageSize }: PageOptions,
): TransactionPage {
  const [revision = history.entries.length, offset = 0] =
    cursor?.split(':').map(Number) ?? [];
  if (revision !== history.entries.length) {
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
    historyStartDate: history.startDate ?? DEFAULT_START_DATE,
  };
}
