import groupBy from 'lodash/groupBy';
import { toEpochDay } from '../../../../domain/calendar';
import { hasSameNamePrefix, isSameMerchant } from '../../../../domain/merchant';
import type { StoredRow } from '../../history/digestParts';
import type { ReportedRow, RowContent } from './update';

export const MAX_POSTING_DELAY_DAYS = 10;
// Time zones can date a posted row one day before its authorization.
const MIN_POSTING_DELAY_DAYS = -1;
// Allows for a tip or a currency conversion.
const MAX_AMOUNT_CHANGE_PERCENT = 35;

type Match = [StoredRow, ReportedRow];

/** Returns matches in which no row occurs twice. */
export type MatchRule = (
  storedRows: readonly StoredRow[],
  reportedRows: readonly ReportedRow[],
) => Match[];

/** Rows with equal keys are interchangeable, so they are paired in order. */
function createKeyRule(
  getStoredKey: (row: StoredRow) => string | null,
  getReportedKey: (row: ReportedRow) => string | null,
): MatchRule {
  return (storedRows, reportedRows) => {
    const reportedRowsByKey = new Map(
      Object.entries(groupBy(reportedRows, getReportedKey)),
    );
    return storedRows.flatMap((stored): Match[] => {
      const key = getStoredKey(stored);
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

function isPending(row: StoredRow): boolean {
  return row.status === 'pending';
}

function isPosted(row: StoredRow): boolean {
  return row.status === 'posted';
}

function isPendingTombstone(row: StoredRow): boolean {
  return row.status === 'removed' && row.wasPending === true;
}

function getContentKey(row: RowContent): string {
  return `${row.date} ${row.amount} ${row.description.toLowerCase()}`;
}

function getContentAndStatusKey(row: RowContent): string {
  return `${row.status} ${getContentKey(row)}`;
}

function isSuccessor(pending: RowContent, posted: RowContent): boolean {
  const delayDays = toEpochDay(posted.date) - toEpochDay(pending.date);
  const amountChange = Math.abs(posted.amount - pending.amount);
  return (
    posted.status === 'posted' &&
    delayDays >= MIN_POSTING_DELAY_DAYS &&
    delayDays <= MAX_POSTING_DELAY_DAYS &&
    amountChange * 100 <=
      Math.abs(pending.amount) * MAX_AMOUNT_CHANGE_PERCENT &&
    (isSameMerchant(pending.description, posted.description) ||
      (amountChange === 0 &&
        hasSameNamePrefix(pending.description, posted.description)))
  );
}

function isSuccessorWithSameAmount(
  pending: RowContent,
  posted: RowContent,
): boolean {
  return pending.amount === posted.amount && isSuccessor(pending, posted);
}

function hasSameDateAndAmount(first: RowContent, second: RowContent): boolean {
  return first.amount === second.amount && first.date === second.date;
}

/** The provider's own evidence, which applies to any stored row. */
export const ID_RULES: MatchRule[] = [
  createKeyRule(
    row => row.alias,
    row => row.alias,
  ),
  createKeyRule(
    row => row.alias,
    row => row.replacedAlias,
  ),
];

/** For rows that the provider no longer lists, strongest evidence first. */
export const CONTENT_RULES: MatchRule[] = [
  createKeyRule(getContentAndStatusKey, getContentAndStatusKey),
  createUniqueRule(isPending, isSuccessorWithSameAmount),
  createKeyRule(getContentKey, getContentKey),
  createUniqueRule(isPending, isSuccessor),
  // A pending row can disappear one update before its successor arrives.
  createUniqueRule(isPendingTombstone, isSuccessorWithSameAmount),
];

/** A new connection can change both the id and the description of a row. */
export const NEW_CONNECTION_RULES: MatchRule[] = [
  ...CONTENT_RULES,
  createUniqueRule(isPosted, hasSameDateAndAmount),
];
