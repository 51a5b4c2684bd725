import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';
import { collapseWhitespace } from '../../../../domain/text';
import { FONT_PATHS } from './theme';

const REPLACEMENT_CHARACTER = '\ufffd';
const INVISIBLE_CHARACTERS = /[\p{Control}\p{Default_Ignorable_Code_Point}]/gu;

const fonts = Object.values(FONT_PATHS).map(
  path => createFont(readFileSync(path)) as Font,
);

function hasGlyph(character: string): boolean {
  const codePoint = character.codePointAt(0) ?? 0;
  return fonts.every(font => font.hasGlyphForCodePoint(codePoint));
}

/** Returns one paragraph, with U+FFFD for each character that the fonts lack. */
export function toPrintableText(text: string): string {
  const visibleText = collapseWhitespace(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC');
  return Array.from(visibleText, character =>
    hasGlyph(character) ? character : REPLACEMENT_CHARACTER,
  ).join('');
}
