import { toEpochDay } from '../../calendar';
import type { HistoryRow } from '../../history/digest';
import { getMerchantKey } from './merchant';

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
  const keysByTemplate = new Map<string, string>();
  let previous: Posting | undefined;
  for (const row of [...rows].reverse()) {
    if (row.status === 'removed' || row.amount === 0) {
      continue;
    }
    // Masking digits lets rows with unique references share a cache entry.
    const template = row.description.replace(/\d/g, '0');
    let merchantKey = keysByTemplate.get(template);
    if (merchantKey === undefined) {
      merchantKey = getMerchantKey(template);
      keysByTemplate.set(template, merchantKey);
    }
    const epochDay =
      previous?.row.date === row.date
        ? previous.epochDay
        : toEpochDay(row.date);
    previous = { row, epochDay, magnitude: Math.abs(row.amount) };
    appendToGroup(
      groups,
      `${row.amount > 0 ? '+' : '-'}${merchantKey}`,
      previous,
    );
  }
  return groups;
}

export function groupByMagnitude(postings: Posting[]): Posting[][] {
  const groups = new Map<number, Posting[]>();
  postings.forEach(posting =>
    appendToGroup(groups, posting.magnitude, posting),
  );
  return [...groups.values()];
}

function appendToGroup<Key>(
  groups: Map<Key, Posting[]>,
  key: Key,
  posting: Posting,
): void {
  const group = groups.get(key);
  if (group) {
    group.push(posting);
  } else {
    groups.set(key, [posting]);
  }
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
