/** Formats as "1 account" or "1,200 accounts". `noun` has a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Counts code points, so an emoji outside the BMP is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** Removes case, accents and apostrophes, which iOS keyboards type curly. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase();
}
