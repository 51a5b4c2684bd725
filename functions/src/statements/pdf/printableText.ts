import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';
import { collapseWhitespace } from '../../../../domain/text';
import { FONT_PATHS } from './theme';

const REPLACEMENT_CHARACTER = '\ufffd';
const INVISIBLE_CHARACTERS = /[\p{Control}\p{Default_Ignorable_Code_Point}]/gu;
/** A longer stack of accents would be drawn over the neighboring rows. */
const EXCESS_MARKS = /(?<=\p{Mark}{2})\p{Mark}+/gu;
/** PDFKit has no bidirectional layout, so it would reorder these words. */
const RIGHT_TO_LEFT_CHARACTER =
  /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;

const fonts = Object.values(FONT_PATHS).map(
  path => createFont(readFileSync(path)) as Font,
);

function isPrintable(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return (
    !RIGHT_TO_LEFT_CHARACTER.test(character) &&
    fonts.every(font => font.hasGlyphForCodePoint(codePoint))
  );
}

/** Returns one paragraph, with U+FFFD for each character that is not printable. */
export function toPrintableText(text: string): string {
  const visibleText = collapseWhitespace(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(EXCESS_MARKS, '');
  return Array.from(visibleText, character =>
    isPrintable(character) ? character : REPLACEMENT_CHARACTER,
  ).join('');
}
