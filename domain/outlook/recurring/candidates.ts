import { getMedian, getQuantile } from '../../checkPhoto/statistics';
import { groupByMagnitude, listGapDays, type Posting } from './postings';
import { TOLERANCE_DAYS } from './schedules';

const AMOUNT_BAND_GAP_RATIO = 1.25;
const MAXIMUM_PRICE_CHANGE_RATIO = 1.6;
/** With more one-off amounts near a price, a match may be a purchase. */
const MAXIMUM_SIMILAR_AMOUNT_COUNT = 3;
/** Bounds the work at a busy merchant. */
const MAXIMUM_PRICE_COUNT = 12;
const RECENT_POSTING_COUNTS = [3, 5, 8];
const MAXIMUM_GAP_QUARTILE_RATIO = 1.25;

/** The postings of one exact amount. */
interface Price {
  postings: Posting[];
  magnitude: number;
  firstEpochDay: number;
}

function findNextPrice(chain: Posting[], prices: Price[]): Price | undefined {
  const last = chain[chain.length - 1];
  const gapDays = getMedian(listGapDays(chain));
  if (!last || gapDays <= TOLERANCE_DAYS) {
    return undefined;
  }
  const similarPrices = prices.filter(
    ({ magnitude }) =>
      magnitude < last.magnitude * MAXIMUM_PRICE_CHANGE_RATIO &&
      magnitude > last.magnitude / MAXIMUM_PRICE_CHANGE_RATIO,
  );
  const repeatedPrices = similarPrices.filter(
    price => price.postings.length > 1,
  );
  const hasPurchases =
    similarPrices.length - repeatedPrices.length > MAXIMUM_SIMILAR_AMOUNT_COUNT;
  const dueDays = [last.epochDay + gapDays, last.epochDay + 2 * gapDays];
  return (hasPurchases ? repeatedPrices : similarPrices).find(price =>
    dueDays.some(
      dueDay => Math.abs(price.firstEpochDay - dueDay) <= TOLERANCE_DAYS,
    ),
  );
}

/** Follows each repeated amount through its later price changes. */
function listPriceChains(prices: Price[]): Posting[][] {
  return prices
    .slice(0, MAXIMUM_PRICE_COUNT)
    .filter(price => price.postings.length > 1)
    .map(price => {
      let chain = price.postings;
      for (let index = 0; index < MAXIMUM_PRICE_COUNT; index++) {
        const nextPrice = findNextPrice(chain, prices);
        if (!nextPrice) {
          break;
        }
        chain = chain.concat(nextPrice.postings);
      }
      return chain;
    });
}

/** Splits `postings` wherever their sorted amounts leave a wide gap. */
function listAmountBands(postings: Posting[]): Posting[][] {
  const lowerBounds = new Float64Array(
    postings.map(posting => posting.magnitude),
  )
    .sort()
    .filter(
      (magnitude, index, sorted) =>
        magnitude > (sorted[index - 1] ?? 0) * AMOUNT_BAND_GAP_RATIO,
    );
  return Array.from(lowerBounds, (lowerBound, index) => {
    const upperBound = lowerBounds[index + 1] ?? Infinity;
    return postings.filter(
      ({ magnitude }) => magnitude >= lowerBound && magnitude < upperBound,
    );
  });
}

/** After a change of due date, only the latest postings fit one schedule. */
function listRecentRuns(postings: Posting[]): Posting[][] {
  const gapDays = listGapDays(postings);
  const isEvenlySpaced =
    getQuantile(gapDays, 0.75) <
    getQuantile(gapDays, 0.25) * MAXIMUM_GAP_QUARTILE_RATIO;
  return isEvenlySpaced
    ? RECENT_POSTING_COUNTS.map(count => postings.slice(-count))
    : [];
}

/** Returns the subsets of one merchant's `postings` that may be a series. */
export function listCandidates(postings: Posting[]): Posting[][] {
  const prices = groupByMagnitude(postings)
    .sort((left, right) => right.length - left.length)
    .map(group => ({
      postings: group,
      magnitude: group[0]?.magnitude ?? 0,
      firstEpochDay: group[0]?.epochDay ?? 0,
    }));
  const subsets = [
    ...listPriceChains(prices),
    ...listAmountBands(postings),
    ...listRecentRuns(postings),
  ];
  return [
    postings,
    ...subsets.filter(({ length }) => length > 1 && length < postings.length),
  ];
}
