import {
  hasAlternatingAmounts,
  hasFixedAmount,
  hasShoppingSpread,
  scoreAmounts,
} from './amounts';
import { listCandidates } from './candidates';
import { type DateFit, fitDates } from './dateFit';
import { excludePostings, isTooFrequent, type Posting } from './postings';
import { proposeSchedules, type Schedule } from './schedules';

/** A series must be about 250 times as likely as coincidence. */
const MINIMUM_LOG_ODDS = 5.5;
const SELECTION_PENALTY_WEIGHT = 1.5;
const SMALL_SELECTION_COUNT = 4;
const MINIMUM_EXPLAINED_FRACTION = 0.75;
const MINIMUM_BILLING_PERIOD_DAYS = 28;
/** Few bills are charged more often than monthly. */
const FREQUENT_CHARGE_PENALTY = 2.5;
/** Bounds the work at a busy merchant. */
const MAXIMUM_SERIES_COUNT = 12;

function findBestFit(fits: (DateFit | null)[]): DateFit | null {
  return fits.reduce(
    (best, fit) => (fit && (!best || fit.logOdds > best.logOdds) ? fit : best),
    null,
  );
}

function isFrequentCharge(schedule: Schedule, postings: Posting[]): boolean {
  return (
    schedule.periodDays < MINIMUM_BILLING_PERIOD_DAYS &&
    postings.some(({ row }) => row.amount < 0)
  );
}

/** A weekly grocery trip is as punctual as a bill, so amounts must decide. */
function allowsShortPeriod(
  candidate: Posting[],
  merchantPostings: Posting[],
): boolean {
  return (
    candidate.every(({ row }) => row.amount > 0) ||
    hasFixedAmount(candidate) ||
    !(hasShoppingSpread(merchantPostings) || hasAlternatingAmounts(candidate))
  );
}

function fitBestSchedule(
  candidate: Posting[],
  merchantPostings = candidate,
): DateFit | null {
  if (isTooFrequent(candidate)) {
    return null;
  }
  const includesShortPeriods =
    candidate.length > 2 && allowsShortPeriod(candidate, merchantPostings);
  return findBestFit(
    proposeSchedules(candidate, { includesShortPeriods }).map(schedule =>
      fitDates(candidate, schedule),
    ),
  );
}

/** Any shop offers a few similar amounts that are evenly spaced by chance. */
function isSmallSelection(
  candidate: Posting[],
  merchantPostings: Posting[],
): boolean {
  return (
    candidate.length <= SMALL_SELECTION_COUNT &&
    merchantPostings.length > 2 * candidate.length + 1 &&
    !hasFixedAmount(candidate)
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
  if (isSmallSelection(candidate, merchantPostings)) {
    return null;
  }
  const fit = fitBestSchedule(candidate, merchantPostings);
  if (!fit || fit.logOdds <= 0 || !explainsCandidate(fit, candidate)) {
    return null;
  }
  const isFrequent = isFrequentCharge(fit.schedule, candidate);
  const amountLogOdds = scoreAmounts(
    fit.postings,
    excludePostings(merchantPostings, fit.postings),
  );
  // The more subsets a merchant offers, the likelier that one fits by chance.
  const selectionPenalty =
    SELECTION_PENALTY_WEIGHT *
    Math.log(merchantPostings.length / fit.postings.length);
  const penalty = selectionPenalty + (isFrequent ? FREQUENT_CHARGE_PENALTY : 0);
  return { ...fit, logOdds: fit.logOdds + amountLogOdds - penalty };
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
