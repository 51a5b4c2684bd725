import { getQuantile } from '../../checkPhoto/statistics';
import { toMinorUnits } from '../../money';
import type { RecurringSeries } from '../series';
import { groupByMagnitude, isEvenlySpaced, type Posting } from './postings';

const MINIMUM_REPEAT_PROBABILITY = 0.02;
const SIMILAR_AMOUNT_RATIO = 1.35;
const SIMILAR_AMOUNT_LOG_ODDS = 0.6;
const DISSIMILAR_AMOUNT_LOG_ODDS = -0.7;
const SHOPPING_SPREAD_RATIO = 1.5;
const RECENT_POSTING_COUNT = 6;
const PRICE_RISE_NOTICE_DAYS = 100;

/** Returns the fraction of amounts that equal the one `lag` postings earlier. */
function getRepeatFraction(postings: Posting[], lag = 1): number {
  const repeats = postings
    .slice(lag)
    .filter(({ magnitude }, index) => magnitude === postings[index]?.magnitude);
  return repeats.length / Math.max(1, postings.length - lag);
}

export function hasFixedAmount(postings: Posting[]): boolean {
  return getRepeatFraction(postings) >= 0.5;
}

/** Two plans that are billed in turn resemble one of twice the frequency. */
export function hasAlternatingAmounts(postings: Posting[]): boolean {
  return getRepeatFraction(postings, 2) - getRepeatFraction(postings) > 0.5;
}

export function hasShoppingSpread(postings: Posting[]): boolean {
  const magnitudes = postings.map(posting => posting.magnitude);
  return (
    !hasFixedAmount(postings) &&
    getQuantile(magnitudes, 0.95) >
      getQuantile(magnitudes, 0.05) * SHOPPING_SPREAD_RATIO
  );
}

/** How often `postings` repeat an amount by chance, as at a cafe with a menu. */
function estimateRepeatProbability(postings: Posting[]): number {
  const repeats = groupByMagnitude(postings)
    .filter(group => group.length > 1 && !isEvenlySpaced(group))
    .flat();
  return Math.max(
    MINIMUM_REPEAT_PROBABILITY,
    repeats.length / (postings.length + 1),
  );
}

/**
 * Returns the log odds that the amounts of `postings` belong to a series,
 * given the merchant's `otherPostings`.
 */
export function scoreAmounts(
  postings: Posting[],
  otherPostings: Posting[],
): number {
  const repeatLogOdds = -Math.log(estimateRepeatProbability(otherPostings));
  // Similarity is no evidence in a minority that was selected for it.
  const similarLogOdds =
    otherPostings.length > postings.length ? 0 : SIMILAR_AMOUNT_LOG_ODDS;
  return postings.slice(1).reduce((sum, { magnitude }, index) => {
    const ratio = magnitude / (postings[index]?.magnitude ?? magnitude);
    if (ratio === 1) {
      return sum + repeatLogOdds;
    }
    const isSimilar = Math.max(ratio, 1 / ratio) <= SIMILAR_AMOUNT_RATIO;
    return sum + (isSimilar ? similarLogOdds : DISSIMILAR_AMOUNT_LOG_ODDS);
  }, 0);
}

/** Returns a fixed charge's latest amount, or else the recent median. */
export function estimateNextAmount(
  postings: Posting[],
): RecurringSeries['usualAmount'] {
  const amounts = postings
    .slice(-RECENT_POSTING_COUNT)
    .map(({ row }) => row.amount)
    .reverse();
  const [latest = 0, previous] = amounts;
  // One unusual credit is more often a bonus than a raise.
  const isLatestLasting =
    hasFixedAmount(postings) && (latest < 0 || latest === previous);
  if (isLatestLasting || amounts.length < 3) {
    return toMinorUnits(latest);
  }
  amounts.sort((left, right) => left - right);
  const middleIndex = (amounts.length - 1) / 2;
  const lower = amounts[Math.floor(middleIndex)] ?? latest;
  const upper = amounts[Math.ceil(middleIndex)] ?? latest;
  return toMinorUnits(Math.round((lower + upper) / 2));
}

export function findPriceRise(
  postings: Posting[],
  todayEpochDay: number,
): RecurringSeries['priceRise'] {
  const currentMagnitude = postings[postings.length - 1]?.magnitude;
  const beforeIndex = postings
    .map(({ magnitude }) => magnitude === currentMagnitude)
    .lastIndexOf(false);
  const before = postings[beforeIndex];
  const after = postings[beforeIndex + 1];
  if (!before || !after) {
    return null;
  }
  const wasFixed = postings.length === 2 || hasFixedAmount(postings);
  const isHigherCharge =
    after.row.amount < 0 && after.magnitude > before.magnitude;
  const isRecent = todayEpochDay - after.epochDay <= PRICE_RISE_NOTICE_DAYS;
  return wasFixed && isHigherCharge && isRecent
    ? {
        from: toMinorUnits(before.magnitude),
        to: toMinorUnits(after.magnitude),
        date: after.row.date,
      }
    : null;
}
