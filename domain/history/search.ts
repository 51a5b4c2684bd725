import memoize from 'lodash/memoize';
import { type CalendarDate, getMonth } from '../calendar';
import { getCurrencySymbol, getDecimalCount } from '../money';
import { parseAmount } from '../parseAmount';
import { foldForSearch } from '../text';
import {
  type AnnotationContent,
  type AnnotationIndex,
  hasAnnotationContent,
} from './annotations';
import type { Digest, HistoryRow } from './digest';
import { getDigestRows, getFoldedDescriptions } from './digestCache';
import type { AccountIndex } from './rows';

/** Both ends are inclusive; null leaves an end open. */
export interface DateRange {
  from: CalendarDate | null;
  to: CalendarDate | null;
}

export interface HistoryFilter extends DateRange {
  text: string;
  tag: string | null;
}

export const EMPTY_FILTER: HistoryFilter = {
  text: '',
  tag: null,
  from: null,
  to: null,
};

interface SearchTerm {
  text: string;
  /** The unsigned amounts that begin with the typed digits. */
  amountRange: { min: number; max: number } | null;
}

/** In dollars, "48" covers 48.00 to 48.99 and "48.5" covers 48.50 to 48.59. */
function parseAmountRange(
  text: string,
  currency: string,
): SearchTerm['amountRange'] {
  const symbol = foldForSearch(getCurrencySymbol(currency));
  const numberText = text.replace(/^[-−+]/, '').replace(symbol, '');
  const parsed = parseAmount(numberText, currency);
  if (!parsed.ok) {
    return null;
  }
  const missingDecimalCount =
    getDecimalCount(currency) - (text.split('.')[1]?.length ?? 0);
  return {
    min: parsed.amount,
    max: parsed.amount + 10 ** missingDecimalCount - 1,
  };
}

function parseSearchTerms(searchText: string, currency: string): SearchTerm[] {
  return foldForSearch(searchText)
    .split(/\s+/)
    .filter(text => !/^[-−+]?\$?$/.test(text))
    .map(text => ({ text, amountRange: parseAmountRange(text, currency) }));
}

export function isFilterActive({
  text,
  tag,
  from,
  to,
}: HistoryFilter): boolean {
  return text.trim() !== '' || tag !== null || from !== null || to !== null;
}

function matchesTagAndDates(
  row: HistoryRow,
  annotation: AnnotationContent | undefined,
  { tag, from, to }: HistoryFilter,
): boolean {
  return (
    (from === null || row.date >= from) &&
    (to === null || row.date <= to) &&
    (tag === null || annotation?.tags.includes(tag) === true)
  );
}

function matchesTerms(
  row: HistoryRow,
  foldedDescription: string,
  annotation: AnnotationContent | undefined,
  terms: readonly SearchTerm[],
): boolean {
  const amount = Math.abs(row.amount);
  const searchedText = annotation
    ? `${foldedDescription} ${foldForSearch([annotation.note, ...annotation.tags].join(' '))}`
    : foldedDescription;
  return terms.every(
    ({ text, amountRange }) =>
      searchedText.includes(text) ||
      (amountRange !== null &&
        amount >= amountRange.min &&
        amount <= amountRange.max),
  );
}

function isListed(
  row: HistoryRow,
  annotation: AnnotationContent | undefined,
): boolean {
  return (
    row.status !== 'removed' ||
    (annotation !== undefined && hasAnnotationContent(annotation))
  );
}

function overlapsRange({ month }: Digest, { from, to }: DateRange): boolean {
  return (
    (from === null || month >= getMonth(from)) &&
    (to === null || month <= getMonth(to))
  );
}

/**
 * Returns the matching rows in the order of `digests`. Each word of the text
 * must match the description, the note, a tag or the amount. An account that
 * is absent from `accounts` is not searched.
 */
export function searchHistory(
  digests: readonly Digest[],
  annotations: AnnotationIndex,
  filter: HistoryFilter,
  accounts: AccountIndex,
): HistoryRow[] {
  const getTerms = memoize((currency: string) =>
    parseSearchTerms(filter.text, currency),
  );
  const matches: HistoryRow[] = [];
  for (const digest of digests) {
    const account = accounts.get(digest.accountId);
    if (!account || !overlapsRange(digest, filter)) {
      continue;
    }
    const terms = getTerms(account.currency);
    const descriptions =
      terms.length > 0 ? getFoldedDescriptions(digest) : null;
    getDigestRows(digest).forEach((row, index) => {
      const annotation = annotations.get(row.id);
      if (
        isListed(row, annotation) &&
        matchesTagAndDates(row, annotation, filter) &&
        (!descriptions ||
          matchesTerms(row, descriptions[index] ?? '', annotation, terms))
      ) {
        matches.push(row);
      }
    });
  }
  return matches;
}
