import {
  getFirstDayOfMonth,
  getLastDayOfMonth,
} from '../../../../domain/calendar';
import { formatDate } from '../../../../domain/calendarText';
import {
  formatMoney,
  formatSignedMoney,
  sumAmounts,
} from '../../../../domain/money';
import type { StatementRecord, StatementRow } from '../records';
import {
  drawRule,
  drawText,
  hasSpaceFor,
  measureTextHeight,
  type Pdf,
} from './drawing';
import { MARGIN, type TextStyle } from './theme';

const ROW_PADDING = 4.5;
const COLUMNS = {
  date: { x: MARGIN, width: 64 },
  description: { x: MARGIN + 66, width: 250 },
  amount: { x: MARGIN + 318, width: 96, align: 'right' },
  balance: { x: MARGIN + 416, width: 100, align: 'right' },
} as const;

interface TableRow extends Record<keyof typeof COLUMNS, string> {
  style: TextStyle;
  /** Defaults to `style`. */
  amountStyle?: TextStyle;
}

const HEADER_ROW: TableRow = {
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  balance: 'Balance',
  style: 'label',
};
const NO_TRANSACTIONS_ROW: TableRow = {
  date: '',
  description: 'No transactions this month',
  amount: '',
  balance: '',
  style: 'body',
};

function listTableRows(
  {
    account: { currency },
    month,
    openingBalance,
    closingBalance,
  }: StatementRecord,
  rows: readonly StatementRow[],
): TableRow[] {
  const lastDay = getLastDayOfMonth(month);
  let balance = openingBalance;
  const transactionRows = rows.map(
    ({ date, description, amount }): TableRow => {
      balance = sumAmounts([balance, amount]);
      return {
        date: formatDate(date, lastDay),
        description,
        amount: formatSignedMoney(amount, currency),
        balance: formatMoney(balance, currency),
        style: 'body',
        amountStyle: amount > 0 ? 'credit' : 'body',
      };
    },
  );
  return [
    {
      date: formatDate(getFirstDayOfMonth(month), lastDay),
      description: 'Opening balance',
      amount: '',
      balance: formatMoney(openingBalance, currency),
      style: 'strong',
    },
    ...(rows.length > 0 ? transactionRows : [NO_TRANSACTIONS_ROW]),
    {
      date: formatDate(lastDay, lastDay),
      description: 'Closing balance',
      amount: '',
      balance: formatMoney(closingBalance, currency),
      style: 'strong',
    },
  ];
}

function measureRowHeight(pdf: Pdf, { description, style }: TableRow): number {
  const box = { ...COLUMNS.description, style };
  const textHeight = measureTextHeight(pdf, description, box);
  // A description of only invisible characters has no height.
  return Math.max(textHeight, pdf.currentLineHeight()) + 2 * ROW_PADDING;
}

function drawRow(pdf: Pdf, row: TableRow, height: number): void {
  const { style, amountStyle = style } = row;
  const bottom = pdf.y + height;
  const y = pdf.y + ROW_PADDING;
  drawText(pdf, row.date, { ...COLUMNS.date, style, y });
  drawText(pdf, row.description, { ...COLUMNS.description, style, y });
  drawText(pdf, row.amount, { ...COLUMNS.amount, style: amountStyle, y });
  drawText(pdf, row.balance, { ...COLUMNS.balance, style, y });
  drawRule(pdf, bottom);
  pdf.y = bottom;
}

function drawTableHeader(pdf: Pdf, title: string): void {
  drawText(pdf, title, { style: 'heading', lineGap: 6 });
  drawRow(pdf, HEADER_ROW, measureRowHeight(pdf, HEADER_ROW));
}

/** Adds pages as needed. A row is never split, and each page repeats the header. */
export function drawTransactionTable(
  pdf: Pdf,
  statement: StatementRecord,
  rows: readonly StatementRow[],
): void {
  drawTableHeader(pdf, 'Transactions');
  for (const row of listTableRows(statement, rows)) {
    const height = measureRowHeight(pdf, row);
    if (!hasSpaceFor(pdf, height)) {
      pdf.addPage();
      drawTableHeader(pdf, 'Transactions (continued)');
    }
    drawRow(pdf, row, height);
  }
}
