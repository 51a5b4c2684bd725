import { collapseWhitespace, foldForSearch } from './text';

/** Words for the payment method, legal form or billing month. */
const NOISE_WORDS = new Set(
  `the and of to from for on at inc llc ltd co corp corporation company com www
  ach ppd ccd web pos eft des id indn ref conf confirmation trace inv invoice
  txn no debit purchase checkcard authorized recurring pending online autopay
  bill billpay payment payments pmt pymt pymnt epay sq tst
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march
  april june july august september october november december`.split(/\s+/),
);
/** Words that many unrelated merchants share. */
const GENERIC_WORDS = new Set(
  `city county state national american united first bank credit card loan auto
  transfer deposit check gas`.split(/\s+/),
);
const MINIMUM_ABBREVIATION_LENGTH = 3;

/** Keeps the name in "SPOTIFY123" and "1PASSWORD"; drops a code like "P1A2B3". */
function stripReference(token: string): string {
  return /^(?:\d[a-z]{4,}$|[a-z]{5,}(?=\d+$))/i.exec(token)?.[0] ?? '';
}

/** Returns `description` without reference numbers and dates. */
export function getMerchantName(description: string): string {
  const name = description
    .replace(/(?:#|\b(?:ref|conf|id)\b[:# ]+)\w+/gi, ' ')
    .replace(/\b[a-z]*\d[a-z\d]*/gi, stripReference)
    .replace(/[#*]|(?:^|\s)[-/:.,$()]{2,}|\s[/:.](?=\s)/g, ' ')
    .replace(/^[-\s/:.,]+|[-\s/:,]+$/g, '');
  return collapseWhitespace(name || description);
}

function listWords(text: string): string[] {
  const words = foldForSearch(getMerchantName(text))
    .replace(/\b(\w{1,2})&(\w)\b/g, '$1$2')
    .replace(/\bdebit card\b/, 'debit')
    .split(/[^a-z\d\u00c0-\u1fff\u3040-\ud7ff]+/)
    .filter(word => word !== '');
  const significantWords = words.filter(word => !NOISE_WORDS.has(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Equal for descriptions that differ only in references and noise words. */
export function getMerchantKey(description: string): string {
  return listWords(description).join('');
}

/** Accepts a truncation ("ins") or a word without its vowels ("pwr"). */
function isAbbreviation(abbreviation: string, word: string): boolean {
  return (
    abbreviation.length >= MINIMUM_ABBREVIATION_LENGTH &&
    (word.startsWith(abbreviation) ||
      word.replace(/\B[aeiou]/g, '') === abbreviation)
  );
}

function isSameWord(first: string, second: string): boolean {
  return (
    first === second ||
    isAbbreviation(first, second) ||
    isAbbreviation(second, first)
  );
}

function containsName(words: string[], nameWords: string[]): boolean {
  if (nameWords.every(word => GENERIC_WORDS.has(word))) {
    return false;
  }
  // A one-word name must match in full: "Apple" is not "Applebees".
  return (
    words.includes(nameWords.join('')) ||
    (nameWords.length > 1 &&
      nameWords.every(nameWord =>
        words.some(word => isSameWord(word, nameWord)),
      ))
  );
}

/** Compares payee names or bank descriptions, in either order. */
export function isSameMerchant(firstText: string, secondText: string): boolean {
  const firstWords = listWords(firstText);
  const secondWords = listWords(secondText);
  return (
    firstWords.length > 0 &&
    (firstWords.join('') === secondWords.join('') ||
      containsName(firstWords, secondWords) ||
      containsName(secondWords, firstWords))
  );
}

/** Weaker than `isSameMerchant`: only the first two words must be equal. */
export function hasSameNamePrefix(
  firstText: string,
  secondText: string,
): boolean {
  const prefix = listWords(firstText).slice(0, 2);
  const secondWords = listWords(secondText);
  return (
    prefix.some(word => !GENERIC_WORDS.has(word)) &&
    prefix.every((word, index) => word === secondWords[index])
  );
}
