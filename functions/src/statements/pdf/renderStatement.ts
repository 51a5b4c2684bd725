import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { bankConfig } from '../../../../domain/bankConfig';
import { formatMonth } from '../../../../domain/calendarText';
import type { StatementRecord, StatementRow } from '../records';
import { drawText, hasSpaceFor, measureTextHeight, type Pdf } from './drawing';
import { drawOverview } from './overview';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  FONT_PATHS,
  MARGIN,
  PAGE_HEIGHT,
  PAGE_WIDTH,
} from './theme';
import { drawTransactionTable } from './transactionTable';

const FOOTER_TOP = CONTENT_BOTTOM + 20;
const NOTICE_GAP = 24;
const NOTICE_PADDING = 12;
const NOTICE_TITLE_HEIGHT = 16;
const ERROR_NOTICE =
  `Call ${bankConfig.name} at ${bankConfig.supportPhone} as soon as you can if something here looks wrong. ` +
  'We must hear from you within 60 days after we made available the first statement that shows the problem. ' +
  'Tell us your name and account, the date and amount, and why you think it is an error. ' +
  `To report a lost or stolen card, call ${bankConfig.lostCardPhone}.`;

function drawErrorNotice(pdf: Pdf): void {
  const box = {
    x: MARGIN + NOTICE_PADDING,
    width: CONTENT_WIDTH - 2 * NOTICE_PADDING,
  };
  const textHeight = measureTextHeight(pdf, ERROR_NOTICE, {
    ...box,
    style: 'detail',
  });
  const height = NOTICE_TITLE_HEIGHT + textHeight + 2 * NOTICE_PADDING;
  pdf.y += NOTICE_GAP;
  if (!hasSpaceFor(pdf, height)) {
    pdf.addPage();
  }
  const y = pdf.y + NOTICE_PADDING;
  pdf.roundedRect(MARGIN, pdf.y, CONTENT_WIDTH, height, 8).fill(COLORS.panel);
  drawText(pdf, 'Errors or questions?', { ...box, style: 'strong', y });
  drawText(pdf, ERROR_NOTICE, {
    ...box,
    style: 'detail',
    y: y + NOTICE_TITLE_HEIGHT,
  });
}

function drawFooters(pdf: Pdf, title: string): void {
  const pageCount = pdf.bufferedPageRange().count;
  const box = { style: 'detail', y: FOOTER_TOP } as const;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    drawText(pdf, title, box);
    drawText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, {
      ...box,
      align: 'right',
    });
  }
}

export function renderStatement(
  statement: StatementRecord,
  rows: readonly StatementRow[],
): Promise<Buffer> {
  const { month, account, closedAt } = statement;
  const title = `${bankConfig.name} · ${formatMonth(month)} · Account ending in ${account.mask}`;
  const pdf = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    // With a bottom margin, PDFKit would move each footer to a new page.
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 },
    font: FONT_PATHS.regular,
    bufferPages: true,
    lang: 'en-US',
    displayTitle: true,
    info: {
      Title: title,
      Author: bankConfig.name,
      CreationDate: new Date(closedAt),
    },
  });
  drawOverview(pdf, statement);
  drawTransactionTable(pdf, statement, rows);
  drawErrorNotice(pdf);
  drawFooters(pdf, title);
  pdf.end();
  return buffer(pdf);
}
