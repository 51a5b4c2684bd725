import {
  hasAlternatingAmounts,
  hasShoppingSpread,
  scoreAmounts,
} from './amounts';
import { listCandidates } from './candidates';
import { type DateFit, fitDates } from './dateFit';
import { excludePostings, type Posting } from './postings';
import { proposeSchedules } from './schedules';

/** A series must be about 250 times as likely as coincidence. */
const MINIMUM_LOG_ODDS = 5.5;
const MINIMUM_EXPLAINED_FRACTION = 0.75;
const MINIMUM_BILLING_PERIOD_DAYS = 28;
/** Bounds the work at a busy merchant. */
const MAXIMUM_SERIES_COUNT = 12;

function findBestFit(fits: (DateFit | null)[]): DateFit | null {
  return fits.reduce(
    (best, fit) => (fit && (!best || fit.logOdds > best.logOdds) ? fit : best),
    null,
  );
}

/** A weekly grocery trip is as punctual as a bill, so amounts must decide. */
function allowsShortPeriod(postings: Posting[]): boolean {
  const isIncome = postings.every(({ row }) => row.amount > 0);
  return (
    isIncome ||
    !(hasShoppingSpread(postings) || hasAlternatingAmounts(postings))
  );
}

function fitBestSchedule(postings: Posting[]): DateFit | null {
  return findBestFit(
    proposeSchedules(postings)
      .filter(
        ({ periodDays }) =>
          periodDays >= MINIMUM_BILLING_PERIOD_DAYS ||
          allowsShortPeriod(postings),
      )
      .map(schedule => fitDates(postings, schedule)),
  );
}

/** Most of `candidate` must belong to `fit`, or to it and a second plan. */
function explainsCandidate(fit: DateFit, candidate: Posting[]): boolean {
  const missingCount =
    candidate.length * MINIMUM_EXPLAINED_FRACTION - fit.postings.length;
  if (missingCount <= 0) {
    return true;
  }
  const secondFit = fitBestSchedule(excludePostings(candidate, fit.postings));
  return (
    secondFit !== null &&
    secondFit.logOdds >= MINIMUM_LOG_ODDS &&
    secondFit.postings.length >= missingCount
  );
}

function scoreCandidate(
  candidate: Posting[],
  merchantPostings: Posting[],
): DateFit | null {
  const fit = fitBestSchedule(candidate);
  if (!fit || fit.logOdds <= 0 || !explainsCandidate(fit, candidate)) {
    return null;
  }
  const amountLogOdds = scoreAmounts(
    fit.postings,
    excludePostings(merchantPostings, fit.postings),
  );
  // The more subsets a merchant offers, the likelier that one fits by chance.
  const selectionPenalty =
    1.5 * Math.log(merchantPostings.length / fit.postings.length);
  return { ...fit, logOdds: fit.logOdds + amountLogOdds - selectionPenalty };
}

/** Returns one merchant's series, stopped ones included, strongest first. */
export function selectFits(merchantPostings: Posting[]): DateFit[] {
  const fits: DateFit[] = [];
  let remaining = merchantPostings;
  while (remaining.length > 1 && fits.length < MAXIMUM_SERIES_COUNT) {
    const best = findBestFit(
      listCandidates(remaining).map(candidate =>
        scoreCandidate(candidate, remaining),
      ),
    );
    if (!best || best.logOdds < MINIMUM_LOG_ODDS) {
      break;
    }
    fits.push(best);
    remaining = excludePostings(remaining, best.postings);
  }
  return fits;
}
