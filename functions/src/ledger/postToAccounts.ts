import type { Firestore, Transaction } from 'firebase-admin/firestore';
import uniqBy from 'lodash/uniqBy';
import type { Account } from '../../../domain/accounts';
import type { CalendarDate } from '../../../domain/calendar';
import type { HistoryRow } from '../../../domain/history/digest';
import {
  type MinorUnits,
  negateAmount,
  sumAmounts,
  toMinorUnits,
} from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import { getCollections } from '../collections';
import { type RowWrite, writeRows } from '../history/writeRows';

export interface Posting {
  /** As read in the same Firestore transaction. */
  account: Account;
  /** The date that the customer sees. Defaults to the date of posting. */
  date?: CalendarDate;
  description: string;
  amount: MinorUnits;
  /** Defaults to `other`. */
  kind?: HistoryRow['kind'];
  /** Defaults to `posted`. `pending` is a hold, which is always a debit. */
  status?: HistoryRow['status'];
  /** The hold that this posting replaces, as read in the same transaction. */
  previous?: HistoryRow;
}

interface PostingRequest {
  postings: readonly Posting[];
  postedAt: number;
}

function assertPostable(
  { account, date }: Posting,
  postedOn: CalendarDate,
): void {
  if (account.source !== 'own') {
    throw new Refusal('forbidden', 'Linked accounts are view-only.');
  }
  if (date && date > postedOn) {
    throw new Refusal(
      'invalidRequest',
      `A posting's date must not be later than ${postedOn}.`,
    );
  }
}

/** Returns `balance` after `writes`, counting only rows in `countedStatuses`. */
function applyWrites(
  balance: MinorUnits | null,
  writes: readonly RowWrite[],
  countedStatuses: readonly HistoryRow['status'][],
): MinorUnits | null {
  const getCountedAmount = (row: HistoryRow | null) =>
    row && countedStatuses.includes(row.status) ? row.amount : toMinorUnits(0);
  const amounts = writes.flatMap(({ row, previous }) => [
    getCountedAmount(row),
    negateAmount(getCountedAmount(previous)),
  ]);
  return balance === null ? null : sumAmounts([balance, ...amounts]);
}

function getBalanceUpdate(
  account: Account,
  allWrites: readonly RowWrite[],
  postedAt: number,
) {
  const { currentBalance, availableBalance } = account;
  const writes = allWrites.filter(({ row }) => row.accountId === account.id);
  return {
    currentBalance: applyWrites(currentBalance, writes, ['posted']),
    availableBalance: applyWrites(availableBalance, writes, [
      'posted',
      'pending',
    ]),
    balanceUpdatedAt: postedAt,
    balanceVersion: account.balanceVersion + 1,
  };
}

/**
 * The only code that changes the balance of an account at this bank. It writes
 * rows, digests and balances in the caller's `transaction`, and returns the row
 * ids in the order of `postings`. Call it once, after the caller's reads and
 * before the caller's writes. Checking funds and limits is the caller's job.
 */
export async function postToAccounts(
  firestore: Firestore,
  transaction: Transaction,
  request: PostingRequest,
): Promise<string[]> {
  const { accounts, transactions } = getCollections(firestore);
  const { postings, postedAt } = request;
  const postedOn = getBankDate(postedAt);
  postings.forEach(posting => assertPostable(posting, postedOn));

  const writes = postings.map((posting): RowWrite => ({
    userId: posting.account.userId,
    previous: posting.previous ? { ...posting.previous, alias: null } : null,
    row: {
      id: posting.previous?.id ?? transactions.doc().id,
      accountId: posting.account.id,
      date: posting.date ?? postedOn,
      description: posting.description,
      amount: posting.amount,
      status: posting.status ?? 'posted',
      kind: posting.kind ?? 'other',
      alias: null,
    },
  }));
  await writeRows(firestore, transaction, writes, postedAt);
  for (const { account } of uniqBy(postings, posting => posting.account.id)) {
    transaction.update(
      accounts.doc(account.id),
      getBalanceUpdate(account, writes, postedAt),
    );
  }
  return writes.map(({ row }) => row.id);
}
