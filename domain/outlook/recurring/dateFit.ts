import type { Posting } from './postings';
import {
  findOccurrenceIndex,
  isBankOpen,
  type Schedule,
  SHIFT_DIRECTIONS,
  type ShiftDirection,
  shiftDueDay,
  TOLERANCE_DAYS,
} from './schedules';

const MAXIMUM_CLOSED_DAY_FRACTION = 0.1;
const MAXIMUM_EARLY_DAYS = 12;
const MISS_PROBABILITY = 0.06;
const MAXIMUM_MISSES_PER_MATCH = 0.5;
const MINIMUM_MATCHED_FRACTION = 0.45;
/**
 * The log probability of posting 0, 1, 2... days to one side of the due date,
 * for a punctual, a nearly punctual and an irregular counterparty.
 */
const OFFSET_PROFILES = [
  [0.92, 0.02, 0.008, 0.006, 0.004, 0.002],
  [0.36, 0.22, 0.07, 0.02, 0.007, 0.003],
  [0.145, 0.14, 0.135, 0.12, 0.022, 0.01],
].map(profile => profile.map(Math.log));
const OUTLIER_LOG_PROBABILITY = Math.log(0.002);

interface Match {
  posting: Posting;
  occurrenceIndex: number;
  dueDay: number;
}

export interface DateFit {
  schedule: Schedule;
  shiftDirection: ShiftDirection;
  /** At most one for each due date. */
  postings: Posting[];
  lastOccurrenceIndex: number;
  /** The log odds of the schedule against postings on random days. */
  logOdds: number;
}

function matchOccurrences(postings: Posting[], schedule: Schedule): Match[] {
  const matches = new Map<number, Match>();
  for (const posting of postings) {
    const occurrenceIndex = findOccurrenceIndex(schedule, posting.epochDay);
    const dueDay = schedule.getDueDay(occurrenceIndex);
    const previous = matches.get(occurrenceIndex);
    const offsetDays = posting.epochDay - dueDay;
    const limitDays = previous
      ? Math.abs(previous.posting.epochDay - dueDay)
      : TOLERANCE_DAYS;
    // An early payment of the next bill must not leave it in the forecast.
    const isNextPaidEarly =
      !previous &&
      posting === postings[postings.length - 1] &&
      matches.has(occurrenceIndex - 1) &&
      offsetDays < 0 &&
      offsetDays >= -MAXIMUM_EARLY_DAYS;
    if (Math.abs(offsetDays) <= limitDays || isNextPaidEarly) {
      matches.set(occurrenceIndex, { posting, occurrenceIndex, dueDay });
    }
  }
  return [...matches.values()];
}

/** A counterparty that posts while banks are closed does not shift. */
function listShiftDirections(matches: Match[]): readonly ShiftDirection[] {
  const closedDayCount = matches.filter(
    ({ posting }) => !isBankOpen(posting.epochDay),
  ).length;
  return closedDayCount > matches.length * MAXIMUM_CLOSED_DAY_FRACTION
    ? [0]
    : SHIFT_DIRECTIONS;
}

/** Finds the shift direction and offset profile that best explain `matches`. */
function fitOffsets(matches: Match[]) {
  let best: { shiftDirection: ShiftDirection; logLikelihood: number } = {
    shiftDirection: 0,
    logLikelihood: -Infinity,
  };
  for (const shiftDirection of listShiftDirections(matches)) {
    const offsets = matches.map(({ posting, dueDay }) =>
      Math.abs(posting.epochDay - shiftDueDay(dueDay, shiftDirection)),
    );
    for (const profile of OFFSET_PROFILES) {
      const logLikelihood = offsets.reduce(
        (sum, offset) => sum + (profile[offset] ?? OUTLIER_LOG_PROBABILITY),
        0,
      );
      if (logLikelihood > best.logLikelihood) {
        best = { shiftDirection, logLikelihood };
      }
    }
    if (offsets.every(offset => offset === 0)) {
      break;
    }
  }
  return best;
}

function getPoissonLogLikelihood(count: number, spanDays: number): number {
  return count === 0 ? 0 : count * (Math.log(count / spanDays) - 1);
}

/**
 * A likelihood-ratio test of `schedule` against a Poisson process, which is
 * how shopping looks. Returns null when too few postings or due dates match.
 */
export function fitDates(
  postings: Posting[],
  schedule: Schedule,
): DateFit | null {
  const matches = matchOccurrences(postings, schedule);
  const first = matches[0];
  const last = matches[matches.length - 1];
  const minimumCount = Math.max(
    schedule.cadence === 'yearly' ? 2 : 3,
    postings.length * MINIMUM_MATCHED_FRACTION,
  );
  if (!first || !last || matches.length < minimumCount) {
    return null;
  }
  const dueCount = last.occurrenceIndex - first.occurrenceIndex + 1;
  const missCount = dueCount - matches.length;
  if (missCount > matches.length * MAXIMUM_MISSES_PER_MATCH) {
    return null;
  }
  const spanDays = dueCount * schedule.periodDays;
  const { shiftDirection, logLikelihood } = fitOffsets(matches);
  const scheduleLogLikelihood =
    logLikelihood +
    matches.length * Math.log(1 - MISS_PROBABILITY) +
    missCount * Math.log(MISS_PROBABILITY) +
    getPoissonLogLikelihood(postings.length - matches.length, spanDays);
  return {
    schedule,
    shiftDirection,
    postings: matches.map(match => match.posting),
    lastOccurrenceIndex: last.occurrenceIndex,
    logOdds:
      scheduleLogLikelihood -
      getPoissonLogLikelihood(postings.length, spanDays) -
      Math.log(schedule.priorOdds),
  };
}
