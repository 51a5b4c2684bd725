import { bankConfig } from '../../../../domain/bankConfig';
import {
  getFirstDayOfMonth,
  getLastDayOfMonth,
} from '../../../../domain/calendar';
import { formatDate, formatMonth } from '../../../../domain/calendarText';
import { formatMoney, formatSignedMoney } from '../../../../domain/money';
import type { StatementRecord } from '../records';
import { drawText, type Pdf } from './drawing';
import { COLORS, CONTENT_WIDTH, MARGIN, PAGE_WIDTH } from './theme';

const BANNER_HEIGHT = 96;
const SUMMARY_HEIGHT = 56;
const SUMMARY_PADDING = 12;
const SECTION_GAP = 24;
/** The same drawing as assets/mark.svg. */
const MARK_PATH =
  'M2.5 5.5C9 1.5 10 13.4 17 13.4M2.5 12C7.5 8.8 11.5 13.4 17 13.4Q19.5 13.4 21.5 12M2.5 18.5C9 22 10.5 13.4 17 13.4';

function drawBanner(pdf: Pdf, { month }: StatementRecord): void {
  pdf.rect(0, 0, PAGE_WIDTH, BANNER_HEIGHT).fill(COLORS.brand);
  pdf
    .save()
    .translate(MARGIN - 2, 34)
    .scale(1.3);
  pdf.path(MARK_PATH).lineWidth(2).lineCap('round').stroke(COLORS.brandAccent);
  pdf.restore();
  drawText(pdf, bankConfig.name, {
    style: 'bannerTitle',
    x: MARGIN + 38,
    y: 40,
    width: CONTENT_WIDTH / 2,
  });
  drawText(pdf, 'Account statement', {
    style: 'bannerDetail',
    y: 32,
    align: 'right',
  });
  drawText(pdf, formatMonth(month), {
    style: 'bannerTitle',
    y: 46,
    align: 'right',
  });
  pdf.y = BANNER_HEIGHT + SECTION_GAP;
}

function drawCustomerAndAccount(
  pdf: Pdf,
  { customer, account, month }: StatementRecord,
): void {
  const top = pdf.y;
  const width = (CONTENT_WIDTH - SECTION_GAP) / 2;
  const left = { width, lineGap: 3 };
  drawText(pdf, customer.fullName, { ...left, style: 'heading' });
  drawText(pdf, customer.mailingAddress, { ...left, style: 'body' });
  const leftBottom = pdf.y;

  const right = {
    ...left,
    x: MARGIN + width + SECTION_GAP,
    align: 'right',
  } as const;
  const firstDay = formatDate(getFirstDayOfMonth(month));
  const lastDay = formatDate(getLastDayOfMonth(month));
  drawText(pdf, account.name, { ...right, style: 'heading', y: top });
  drawText(pdf, `Account ending in ${account.mask}`, {
    ...right,
    style: 'body',
  });
  drawText(pdf, `${firstDay} – ${lastDay}`, { ...right, style: 'body' });
  pdf.y = Math.max(leftBottom, pdf.y) + SECTION_GAP;
}

function drawSummary(pdf: Pdf, statement: StatementRecord): void {
  const { currency } = statement.account;
  const figures = Object.entries({
    'Opening balance': formatMoney(statement.openingBalance, currency),
    'Money in': formatSignedMoney(statement.creditTotal, currency),
    'Money out': formatSignedMoney(statement.debitTotal, currency),
    'Closing balance': formatMoney(statement.closingBalance, currency),
  });
  const top = pdf.y;
  const width = (CONTENT_WIDTH - SUMMARY_PADDING) / figures.length;
  pdf
    .roundedRect(MARGIN, top, CONTENT_WIDTH, SUMMARY_HEIGHT, 8)
    .fill(COLORS.panel);
  figures.forEach(([label, value], index) => {
    const x = MARGIN + SUMMARY_PADDING + index * width;
    drawText(pdf, label, { style: 'label', x, y: top + 14, width, lineGap: 5 });
    drawText(pdf, value, { style: 'heading', x, width });
  });
  pdf.y = top + SUMMARY_HEIGHT + SECTION_GAP;
}

/** Draws everything on the first page above the transactions. */
export function drawOverview(pdf: Pdf, statement: StatementRecord): void {
  drawBanner(pdf, statement);
  drawCustomerAndAccount(pdf, statement);
  drawSummary(pdf, statement);
}
