import { getMedian } from '../../checkPhoto/statistics';
import {
  groupByMagnitude,
  isEvenlySpaced,
  listGapDays,
  type Posting,
} from './postings';
import { TOLERANCE_DAYS } from './schedules';

const AMOUNT_BAND_GAP_RATIO = 1.25;
const MAXIMUM_PRICE_CHANGE_RATIO = 1.6;
/** With more one-off amounts near a price, a match may be a purchase. */
const MAXIMUM_SIMILAR_AMOUNT_COUNT = 3;
/** Bounds the work at a busy merchant. */
const MAXIMUM_PRICE_COUNT = 12;
const RECENT_POSTING_COUNTS = [3, 5, 8];

/** The postings of one exact amount. */
type Price = Posting[];

function isSimilarAmount(first: Posting, second: Posting): boolean {
  const ratio = first.magnitude / second.magnitude;
  return (
    ratio < MAXIMUM_PRICE_CHANGE_RATIO && 1 / ratio < MAXIMUM_PRICE_CHANGE_RATIO
  );
}

/** Returns the one-off amounts near `posting`'s, unless they suggest shopping. */
function listSimilarOneOffs(posting: Posting, oneOffs: Price[]): Price[] {
  const similarPrices: Price[] = [];
  for (const price of oneOffs) {
    if (price[0] && isSimilarAmount(price[0], posting)) {
      similarPrices.push(price);
    }
    if (similarPrices.length > MAXIMUM_SIMILAR_AMOUNT_COUNT) {
      return [];
    }
  }
  return similarPrices;
}

/** Finds the price that starts when `chain` is next due, or a period later. */
function findNextPrice(
  chain: Posting[],
  repeatedPrices: Price[],
  oneOffs: Price[],
): Price | undefined {
  const last = chain[chain.length - 1];
  const gapDays = getMedian(listGapDays(chain));
  if (!last || gapDays <= TOLERANCE_DAYS) {
    return undefined;
  }
  const dueDays = [last.epochDay + gapDays, last.epochDay + 2 * gapDays];
  return [...repeatedPrices, ...listSimilarOneOffs(last, oneOffs)].find(
    ([first]) =>
      first &&
      isSimilarAmount(first, last) &&
      dueDays.some(
        dueDay => Math.abs(first.epochDay - dueDay) <= TOLERANCE_DAYS,
      ),
  );
}

/** Follows each repeated amount through its later price changes. */
function listPriceChains(postings: Posting[]): Posting[][] {
  const prices = groupByMagnitude(postings);
  const oneOffs = prices.filter(price => price.length === 1);
  const repeatedPrices = prices
    .filter(price => price.length > 1)
    .sort((left, right) => right.length - left.length)
    .slice(0, MAXIMUM_PRICE_COUNT);
  const extendChain = (chain: Posting[]): Posting[] => {
    const nextPrice = findNextPrice(chain, repeatedPrices, oneOffs);
    return nextPrice ? extendChain(chain.concat(nextPrice)) : chain;
  };
  return repeatedPrices.map(extendChain);
}

/** Splits `postings` wherever their sorted amounts leave a wide gap. */
function listAmountBands(postings: Posting[]): Posting[][] {
  const magnitudes = new Float64Array(
    postings.map(posting => posting.magnitude),
  ).sort();
  const bands: Posting[][] = [];
  let startIndex = 0;
  magnitudes.forEach((maximum, index) => {
    if (
      (magnitudes[index + 1] ?? Infinity) <=
      maximum * AMOUNT_BAND_GAP_RATIO
    ) {
      return;
    }
    const minimum = magnitudes[startIndex] ?? maximum;
    if (minimum < maximum) {
      bands.push(
        postings.filter(
          ({ magnitude }) => magnitude >= minimum && magnitude <= maximum,
        ),
      );
    }
    startIndex = index + 1;
  });
  return bands;
}

/** After a change of due date, only the latest postings fit one schedule. */
function listRecentRuns(postings: Posting[]): Posting[][] {
  return isEvenlySpaced(postings)
    ? RECENT_POSTING_COUNTS.map(count => postings.slice(-count))
    : [];
}

/** Returns the subsets of one merchant's `postings` that may be a series. */
export function listCandidates(postings: Posting[]): Posting[][] {
  const subsets = [
    ...listPriceChains(postings),
    ...listAmountBands(postings),
    ...listRecentRuns(postings),
  ];
  return [
    postings,
    ...subsets.filter(({ length }) => length > 1 && length < postings.length),
  ];
}
