import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { toEpochDay } from '../../../../domain/calendar';
import { getMerchantKey, isSameMerchant } from '../../../../domain/merchant';
import type { StoredRow } from '../../history/digestParts';
import {
  canHaveSuccessor,
  isSuccessor,
  isSuccessorWithSameAmount,
  MAX_POSTING_DELAY_DAYS,
} from './successors';
import type { ReportedRow, RowContent } from './update';

export type Match = [StoredRow, ReportedRow];

/** Returns matches in which no row occurs twice. */
export type MatchRule = (
  storedRows: readonly StoredRow[],
  reportedRows: readonly ReportedRow[],
) => Match[];

/** Rows with equal keys are interchangeable, so they are paired in order. */
function createKeyRule(
  getKey: (row: StoredRow | ReportedRow) => string | null,
  getReportedKey: (row: ReportedRow) => string | null = getKey,
): MatchRule {
  return (storedRows, reportedRows) => {
    const reportedRowsByKey = new Map(
      Object.entries(groupBy(reportedRows, getReportedKey)),
    );
    return storedRows.flatMap((stored): Match[] => {
      const key = getKey(stored);
      const reported =
        key === null ? null : reportedRowsByKey.get(key)?.shift();
      return reported ? [[stored, reported]] : [];
    });
  };
}

/** Pairs two rows only if each is the other's only plausible match. */
function createUniqueRule(
  isCandidate: (row: StoredRow) => boolean,
  isPlausible: (stored: RowContent, reported: RowContent) => boolean,
): MatchRule {
  return (storedRows, reportedRows) => {
    const candidates = storedRows.filter(isCandidate);
    return candidates.flatMap((stored): Match[] => {
      const [reported, ...otherRows] = reportedRows.filter(row =>
        isPlausible(stored, row),
      );
      const isUnique =
        reported &&
        otherRows.length === 0 &&
        candidates.filter(row => isPlausible(row, reported)).length === 1;
      return isUnique ? [[stored, reported]] : [];
    });
  };
}

function isPosted(row: StoredRow): boolean {
  return row.status === 'posted';
}

function getContentKey(row: RowContent): string {
  return `${row.date} ${row.amount} ${row.description.toLowerCase()}`;
}

function getContentAndStatusKey(row: RowContent): string {
  return `${row.status} ${getContentKey(row)}`;
}

function getPurchaseKey(row: RowContent): string {
  return `${row.status} ${row.date} ${row.amount} ${getMerchantKey(row.description)}`;
}

function getWholeRowKey(row: StoredRow | ReportedRow): string {
  return `${row.alias} ${getContentAndStatusKey(row)}`;
}

function hasSameDateAndAmount(first: RowContent, second: RowContent): boolean {
  return first.amount === second.amount && first.date === second.date;
}

function hasSimilarContent([stored, reported]: Match): boolean {
  const dayCount = Math.abs(
    toEpochDay(reported.date) - toEpochDay(stored.date),
  );
  return (
    hasSameDateAndAmount(stored, reported) ||
    (dayCount <= MAX_POSTING_DELAY_DAYS &&
      isSameMerchant(stored.description, reported.description))
  );
}

function requireSimilarContent(findMatches: MatchRule): MatchRule {
  return (storedRows, reportedRows) =>
    findMatches(storedRows, reportedRows).filter(hasSimilarContent);
}

/** Returns no match unless every row gets a plausible partner. */
function pairInDateOrder(
  pendingRows: StoredRow[],
  postedRows: ReportedRow[],
): Match[] {
  const sortKeys = ['date', 'description'];
  const sortedPostedRows = sortBy(postedRows, sortKeys);
  const matches = sortBy(pendingRows, sortKeys).flatMap(
    (pending, index): Match[] => {
      const posted = sortedPostedRows[index];
      return posted && isSuccessor(pending, posted) ? [[pending, posted]] : [];
    },
  );
  const isComplete =
    matches.length === pendingRows.length &&
    matches.length === postedRows.length;
  return isComplete ? matches : [];
}

/** Purchases of one amount at one merchant, such as fares, post in order. */
const matchRepeatedPurchases: MatchRule = (storedRows, reportedRows) => {
  const listSuccessors = (pending: StoredRow) =>
    reportedRows.filter(row => isSuccessorWithSameAmount(pending, row));
  const pendingRows = storedRows.filter(
    row => canHaveSuccessor(row) && listSuccessors(row).length > 0,
  );
  const groups = groupBy(
    pendingRows,
    row => `${row.amount} ${getMerchantKey(row.description)}`,
  );
  return Object.values(groups).flatMap(group => {
    const successors = uniq(group.flatMap(listSuccessors));
    const hasOtherCandidate = difference(pendingRows, group).some(pending =>
      successors.some(row => isSuccessorWithSameAmount(pending, row)),
    );
    return hasOtherCandidate ? [] : pairInDateOrder(group, successors);
  });
};

/**
 * Skips a reported row that also fits an unmatched pending row: Monday's fare,
 * posted on Tuesday, has the content of Tuesday's pending fare.
 */
const matchEqualContent: MatchRule = (storedRows, reportedRows) => {
  const matches = createKeyRule(getContentKey)(storedRows, reportedRows);
  const unmatchedPendingRows = difference(
    storedRows.filter(canHaveSuccessor),
    matches.map(([stored]) => stored),
  );
  return matches.filter(
    ([, reported]) =>
      !unmatchedPendingRows.some(row =>
        isSuccessorWithSameAmount(row, reported),
      ),
  );
};

/** The provider's own evidence. */
const ID_RULES: MatchRule[] = [
  createKeyRule(row => row.alias),
  createKeyRule(
    row => row.alias,
    row => row.replacedAlias,
  ),
];

const POSTING_RULES: MatchRule[] = [
  createUniqueRule(canHaveSuccessor, isSuccessorWithSameAmount),
  matchRepeatedPurchases,
  matchEqualContent,
  createUniqueRule(canHaveSuccessor, isSuccessor),
];

/** Each list has the strongest evidence first. */
export interface RuleSet {
  forAllRows: MatchRule[];
  /** For the stored rows that the provider no longer lists under their alias. */
  forUnlistedRows: MatchRule[];
}

export const SAME_CONNECTION_RULES: RuleSet = {
  forAllRows: ID_RULES,
  forUnlistedRows: [createKeyRule(getContentAndStatusKey), ...POSTING_RULES],
};

/**
 * A new connection can keep an id, change it or give it to another row, so an
 * id counts only if the content supports it. It can also reword a description.
 */
export const NEW_CONNECTION_RULES: RuleSet = {
  forAllRows: [
    createKeyRule(getWholeRowKey),
    createKeyRule(getContentAndStatusKey),
    createKeyRule(getPurchaseKey),
    ...ID_RULES.map(requireSimilarContent),
  ],
  forUnlistedRows: [
    ...POSTING_RULES,
    createUniqueRule(isPosted, hasSameDateAndAmount),
  ],
};
