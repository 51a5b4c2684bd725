import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';
import type { Account } from '../accounts';
import { toEpochDay } from '../calendar';
import type { HistoryRow } from '../history/digest';
import type { AccountIndex } from '../history/rows';
import { isDebtAccount } from '../netTotal';

/** An ACH transfer over a holiday weekend takes this long. */
const MAX_DAYS_APART = 5;
const TRANSFER_WORDS =
  /\b(transfer|xfer|trnsfr|tfr|contribution)\b|^(to|from) /i;
const PAYMENT_WORDS = /pay|pmt|pymt/i;
const REFUND_WORDS = /refund|return|reversal|reward|cash ?back|interest/i;

/** The two sides of money moved between the customer's own accounts. */
export interface Pairing {
  outgoing: HistoryRow;
  incoming: HistoryRow;
}

function isTransferRow(row: HistoryRow): boolean {
  return row.kind === 'transfer' || TRANSFER_WORDS.test(row.description);
}

function isPaymentRow(row: HistoryRow): boolean {
  return row.kind === 'payment' || PAYMENT_WORDS.test(row.description);
}

/** Equal amounts on nearby dates are common, so the wording must agree too. */
function hasPairingEvidence(
  { outgoing, incoming }: Pairing,
  fromAccount: Account,
  toAccount: Account,
): boolean {
  // A transfer's wording can name an account such as "Interest Checking".
  const isRefund =
    !isTransferRow(incoming) && REFUND_WORDS.test(incoming.description);
  if (outgoing.kind === 'cardPurchase' || isRefund) {
    return false;
  }
  if (
    outgoing.kind === 'transfer' ||
    incoming.kind === 'transfer' ||
    isDebtAccount(fromAccount)
  ) {
    return isTransferRow(outgoing) && isTransferRow(incoming);
  }
  const isDebtPayment =
    isDebtAccount(toAccount) &&
    (isPaymentRow(outgoing) || isPaymentRow(incoming));
  return isDebtPayment || isTransferRow(outgoing) || isTransferRow(incoming);
}

function getDaysApart({ outgoing, incoming }: Pairing): number {
  return Math.abs(toEpochDay(outgoing.date) - toEpochDay(incoming.date));
}

function isPlausiblePairing(pairing: Pairing, accounts: AccountIndex): boolean {
  const fromAccount = accounts.get(pairing.outgoing.accountId);
  const toAccount = accounts.get(pairing.incoming.accountId);
  return (
    fromAccount !== undefined &&
    fromAccount !== toAccount &&
    fromAccount.currency === toAccount?.currency &&
    getDaysApart(pairing) <= MAX_DAYS_APART &&
    hasPairingEvidence(pairing, fromAccount, toAccount)
  );
}

/** Lower is better: wording on the outgoing side outranks a nearer date. */
function rankPairing(pairing: Pairing): number {
  const hasWording =
    isTransferRow(pairing.outgoing) || isPaymentRow(pairing.outgoing);
  return getDaysApart(pairing) + (hasWording ? 0 : MAX_DAYS_APART + 1);
}

/** Finds transfers and card payments, across banks. A row pairs at most once. */
export function findPairings(
  rows: readonly HistoryRow[],
  accounts: AccountIndex,
): Pairing[] {
  const incomingRows = rows.filter(row => row.amount > 0);
  const incomingAmounts = new Set<number>(incomingRows.map(row => row.amount));
  const outgoingByAmount = groupBy(
    rows.filter(row => incomingAmounts.has(-row.amount)),
    row => -row.amount,
  );
  const pairedRows = new Set<HistoryRow>();
  const pairings: Pairing[] = [];
  for (const incoming of incomingRows) {
    const candidates = (outgoingByAmount[incoming.amount] ?? [])
      .map(outgoing => ({ outgoing, incoming }))
      .filter(
        candidate =>
          !pairedRows.has(candidate.outgoing) &&
          isPlausiblePairing(candidate, accounts),
      );
    const pairing = minBy(candidates, rankPairing);
    if (pairing) {
      pairedRows.add(pairing.outgoing);
      pairings.push(pairing);
    }
  }
  return pairings;
}
