import { toEpochDay } from '../../calendar';
import { getQuantile } from '../../checkPhoto/statistics';
import type { HistoryRow } from '../../history/digest';
import { getMerchantKey } from '../../merchant';

const NUMBER_PATTERN = /\d+/g;
const MAXIMUM_GAP_QUARTILE_RATIO = 1.35;
const MINIMUM_MEAN_GAP_DAYS = 5;

/** Lists of postings are always oldest first. */
export interface Posting {
  row: HistoryRow;
  epochDay: number;
  /** The unsigned amount, in minor units. */
  magnitude: number;
}

/** Groups `rows` (newest first) by merchant, with credits apart from debits. */
export function groupByMerchant(
  rows: readonly HistoryRow[],
): Map<string, Posting[]> {
  const groups = new Map<string, Posting[]>();
  const getGroup = (key: string) => {
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    return group;
  };
  const creditGroupsByTemplate = new Map<string, Posting[]>();
  const debitGroupsByTemplate = new Map<string, Posting[]>();
  let previous: Posting | undefined;
  for (const row of [...rows].reverse()) {
    if (row.status === 'removed' || row.amount === 0) {
      continue;
    }
    // Masking numbers lets rows with unique references share a cache entry.
    const template = row.description.replace(NUMBER_PATTERN, '0');
    const cache =
      row.amount > 0 ? creditGroupsByTemplate : debitGroupsByTemplate;
    let group = cache.get(template);
    if (!group) {
      group = getGroup(`${Math.sign(row.amount)} ${getMerchantKey(template)}`);
      cache.set(template, group);
    }
    const epochDay =
      previous?.row.date === row.date
        ? previous.epochDay
        : toEpochDay(row.date);
    previous = { row, epochDay, magnitude: Math.abs(row.amount) };
    group.push(previous);
  }
  return groups;
}

export function groupByMagnitude(postings: Posting[]): Posting[][] {
  const groups = new Map<number, Posting[]>();
  for (const posting of postings) {
    const group = groups.get(posting.magnitude);
    if (group) {
      group.push(posting);
    } else {
      groups.set(posting.magnitude, [posting]);
    }
  }
  return [...groups.values()];
}

export function excludePostings(
  postings: Posting[],
  excluded: Posting[],
): Posting[] {
  const excludedSet = new Set(excluded);
  return postings.filter(posting => !excludedSet.has(posting));
}

/** Returns the number of days between each posting and the next. */
export function listGapDays(postings: Posting[]): number[] {
  return postings
    .slice(1)
    .map(
      ({ epochDay }, index) =>
        epochDay - (postings[index]?.epochDay ?? epochDay),
    );
}

export function getMeanGapDays(postings: Posting[]): number {
  const spanDays =
    (postings[postings.length - 1]?.epochDay ?? 0) -
    (postings[0]?.epochDay ?? 0);
  return spanDays / (postings.length - 1);
}

/** A constant-time check that spares a busy merchant the other tests. */
export function isTooFrequent(postings: Posting[]): boolean {
  return getMeanGapDays(postings) < MINIMUM_MEAN_GAP_DAYS;
}

export function isEvenlySpaced(postings: Posting[]): boolean {
  if (postings.length < 3 || isTooFrequent(postings)) {
    return false;
  }
  const gapDays = listGapDays(postings);
  return (
    getQuantile(gapDays, 0.75) <
    getQuantile(gapDays, 0.25) * MAXIMUM_GAP_QUARTILE_RATIO
  );
}
