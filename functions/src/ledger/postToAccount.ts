import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { Account } from '../../../domain/accounts';
import type { CalendarDate } from '../../../domain/calendar';
import { type MinorUnits, sumAmounts } from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import { getBankDate } from '../clock';
import { getCollections } from '../collections';

interface Posting {
  /** The date that the customer sees. Defaults to the date of posting. */
  date?: CalendarDate;
  description: string;
  amount: MinorUnits;
}

interface PostingRequest {
  /** As read in the same Firestore transaction. */
  account: Account;
  postings: readonly Posting[];
  postedAt: number;
}

interface PostingResult {
  /** Pass this to any further posting in the same Firestore transaction. */
  account: Account;
  /** In the order of `postings`. */
  transactionIds: string[];
}

function assertPostable(
  { account, postings }: PostingRequest,
  postedOn: CalendarDate,
): void {
  if (account.source !== 'own') {
    throw new Refusal('forbidden', 'Linked accounts are view-only.');
  }
  if (postings.some(({ date }) => date && date > postedOn)) {
    throw new Refusal(
      'invalidRequest',
      `A posting's date must not be later than ${postedOn}.`,
    );
  }
}

function getBalanceUpdate({ account, postings, postedAt }: PostingRequest) {
  const total = sumAmounts(postings.map(posting => posting.amount));
  const addTotal = (balance: MinorUnits | null) =>
    balance === null ? null : sumAmounts([balance, total]);
  return {
    currentBalance: addTotal(account.currentBalance),
    availableBalance: addTotal(account.availableBalance),
    balanceUpdatedAt: postedAt,
    balanceVersion: account.balanceVersion + 1,
  };
}

/**
 * The only code that changes the balance of an account at this bank. It writes
 * the rows and the balance in the caller's `transaction`, and reads nothing.
 * Checking funds and limits is the caller's job.
 */
export function postToAccount(
  firestore: Firestore,
  transaction: Transaction,
  request: PostingRequest,
): PostingResult {
  const { accounts, transactions } = getCollections(firestore);
  const { account, postings, postedAt } = request;
  const postedOn = getBankDate(postedAt);
  assertPostable(request, postedOn);

  const transactionIds: string[] = [];
  for (const { date = postedOn, description, amount } of postings) {
    const reference = transactions.doc();
    transaction.create(reference, {
      id: reference.id,
      userId: account.userId,
      accountId: account.id,
      date,
      description,
      amount,
      status: 'posted',
      postedOn,
      createdAt: postedAt,
    });
    transactionIds.push(reference.id);
  }
  const balanceUpdate = getBalanceUpdate(request);
  transaction.update(accounts.doc(account.id), balanceUpdate);
  return { account: { ...account, ...balanceUpdate }, transactionIds };
}
