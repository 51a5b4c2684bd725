import type { Firestore, Transaction } from 'firebase-admin/firestore';
import uniqBy from 'lodash/uniqBy';
import type { Account } from '../../../domain/accounts';
import type { CalendarDate } from '../../../domain/calendar';
import type { HistoryRow } from '../../../domain/history/digest';
import { type MinorUnits, sumAmounts } from '../../../domain/money';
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

function getBalanceUpdate(
  account: Account,
  { postings, postedAt }: PostingRequest,
) {
  const amounts = postings
    .filter(posting => posting.account.id === account.id)
    .map(posting => posting.amount);
  const addAmounts = (balance: MinorUnits | null) =>
    balance === null ? null : sumAmounts([balance, ...amounts]);
  return {
    currentBalance: addAmounts(account.currentBalance),
    availableBalance: addAmounts(account.availableBalance),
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
    previous: null,
    row: {
      id: transactions.doc().id,
      accountId: posting.account.id,
      date: posting.date ?? postedOn,
      description: posting.description,
      amount: posting.amount,
      status: 'posted',
      kind: posting.kind ?? 'other',
      alias: null,
    },
  }));
  await writeRows(firestore, transaction, writes, postedAt);
  for (const { account } of uniqBy(postings, posting => posting.account.id)) {
    transaction.update(
      accounts.doc(account.id),
      getBalanceUpdate(account, request),
    );
  }
  return writes.map(({ row }) => row.id);
}
