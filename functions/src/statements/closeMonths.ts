import type { Firestore } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import type { Account } from '../../../domain/accounts';
import {
  addMonths,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonth,
} from '../../../domain/calendar';
import { sumAmounts, toMinorUnits } from '../../../domain/money';
import type { Statement } from '../../../domain/statements';
import { HOUR_MS } from '../../../domain/time';
import { readCustomer } from '../bank/customers';
import { getBankDate } from '../clock';
import { getCollections } from '../collections';
import { getPartId, type StatementRecord, type StatementRow } from './records';

/**
 * A function reads the clock before it commits a posting. This delay is far
 * longer than any function's timeout, so no row can commit into a closed month.
 */
const CLOSING_DELAY_MS = HOUR_MS;
/** Keeps a part with the longest descriptions under Firestore's 1 MiB limit. */
const ROWS_PER_PART = 1000;
const PDF_URL = '/getStatementPdf';

type Period = Pick<Statement, 'month' | 'openingBalance'>;

export function getLatestClosableMonth(now: number): string {
  return addMonths(getMonth(getBankDate(now - CLOSING_DELAY_MS)), -1);
}

function getNextPeriod({ month, closingBalance }: Statement): Period {
  return { month: addMonths(month, 1), openingBalance: closingBalance };
}

async function readOpenPeriod(
  firestore: Firestore,
  account: Account,
): Promise<Period> {
  const { statements, transactions } = getCollections(firestore);
  const latestStatements = await statements
    .where('accountId', '==', account.id)
    .orderBy('month', 'desc')
    .limit(1)
    .get();
  const latestStatement = latestStatements.docs[0]?.data();
  if (latestStatement) {
    return getNextPeriod(latestStatement);
  }
  const firstRows = await transactions
    .where('accountId', '==', account.id)
    .where('postedOn', '!=', null)
    .orderBy('postedOn')
    .limit(1)
    .get();
  // An account with no rows still has the balance that it opened with.
  const startDate =
    firstRows.docs[0]?.data().postedOn ?? getBankDate(account.balanceUpdatedAt);
  return { month: getMonth(startDate), openingBalance: toMinorUnits(0) };
}

async function readPostedRows(
  firestore: Firestore,
  accountId: string,
  month: string,
): Promise<StatementRow[]> {
  const { docs } = await getCollections(firestore)
    .transactions.where('accountId', '==', accountId)
    .where('postedOn', '>=', getFirstDayOfMonth(month))
    .where('postedOn', '<=', getLastDayOfMonth(month))
    .get();
  // Among simultaneous rows credits come first, to show no false overdraft.
  return sortBy(
    docs.map(document => document.data()),
    ['date', 'createdAt', row => -row.amount],
  ).map(row => pick(row, 'date', 'description', 'amount'));
}

/** Returns the stored statement if another run has already closed `period`. */
async function closePeriod(
  firestore: Firestore,
  account: Account,
  period: Period,
  now: number,
): Promise<Statement> {
  const { statements, statementParts } = getCollections(firestore);
  const { userId } = account;
  const reference = statements.doc(`${account.id}_${period.month}`);
  const rows = await readPostedRows(firestore, account.id, period.month);
  const amounts = rows.map(row => row.amount);
  const parts = chunk(rows, ROWS_PER_PART);

  return firestore.runTransaction(async transaction => {
    const stored = (await transaction.get(reference)).data();
    if (stored) {
      return stored;
    }
    const customer = await readCustomer(firestore, transaction, userId);
    const statement: StatementRecord = {
      ...period,
      id: reference.id,
      userId,
      accountId: account.id,
      pdfUrl: PDF_URL,
      customer: pick(customer, 'fullName', 'mailingAddress'),
      account: pick(account, 'name', 'mask', 'currency'),
      creditTotal: sumAmounts(amounts.filter(amount => amount > 0)),
      debitTotal: sumAmounts(amounts.filter(amount => amount < 0)),
      closingBalance: sumAmounts([period.openingBalance, ...amounts]),
      partCount: parts.length,
      closedAt: now,
    };
    transaction.create(reference, statement);
    parts.forEach((partRows, partIndex) => {
      const id = getPartId(statement.id, partIndex);
      transaction.create(statementParts.doc(id), {
        id,
        userId,
        rows: partRows,
      });
    });
    return statement;
  });
}

/** Closes each finished month of `account` that is still open, oldest first. */
export async function closeMonths(
  firestore: Firestore,
  account: Account,
  now: number,
): Promise<void> {
  const lastMonth = getLatestClosableMonth(now);
  let period = await readOpenPeriod(firestore, account);
  while (period.month <= lastMonth) {
    period = getNextPeriod(await closePeriod(firestore, account, period, now));
  }
}
