import { toPrintableText } from './printableText';
import {
  COLORS,
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  FONT_PATHS,
  MARGIN,
  TEXT_STYLES,
  type TextStyle,
} from './theme';

export type Pdf = PDFKit.PDFDocument;

interface TextBox extends PDFKit.Mixins.TextOptions {
  style: TextStyle;
  /** Defaults to the left margin. */
  x?: number;
  /** Defaults to just below the previous text. */
  y?: number;
}

function applyStyle(pdf: Pdf, style: TextStyle): Pdf {
  const { font, size } = TEXT_STYLES[style];
  return pdf.font(FONT_PATHS[font]).fontSize(size);
}

export function drawText(
  pdf: Pdf,
  text: string,
  { style, x = MARGIN, y = pdf.y, ...options }: TextBox,
): void {
  applyStyle(pdf, style)
    .fillColor(TEXT_STYLES[style].color)
    .text(toPrintableText(text), x, y, { width: CONTENT_WIDTH, ...options });
}

export function measureTextHeight(
  pdf: Pdf,
  text: string,
  { style, width = CONTENT_WIDTH }: TextBox,
): number {
  return applyStyle(pdf, style).heightOfString(toPrintableText(text), {
    width,
  });
}

export function drawRule(pdf: Pdf, y: number): void {
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + CONTENT_WIDTH, y)
    .lineWidth(0.5)
    .stroke(COLORS.rule);
}

export function hasSpaceFor(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= CONTENT_BOTTOM;
}
