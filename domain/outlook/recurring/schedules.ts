import mean from 'lodash/mean';
import memoize from 'lodash/memoize';
import { isBusinessDay } from '../../businessDays';
import { fromEpochDay, getDayOfMonth } from '../../calendar';
import { getMedian } from '../../checkPhoto/statistics';
import { DAY_MS } from '../../time';
import type { Cadence } from '../series';
import { getMeanGapDays, listGapDays, type Posting } from './postings';

/** How far a posting may be from its due date. */
export const TOLERANCE_DAYS = 5;
const YEAR_DAYS = 365.25;
const MONTH_DAYS = YEAR_DAYS / 12;
const LONGEST_MONTH_DAYS = 31;
const SMOOTHING_RUN_LENGTH = 5;

export interface Schedule {
  cadence: Cadence;
  periodDays: number;
  /** The odds against this schedule before any posting is seen. */
  priorOdds: number;
  /** Returns an epoch day. Occurrence 0 is the first one in 1970. */
  getDueDay: (occurrenceIndex: number) => number;
}

/** Where a due date moves when banks are closed: nowhere, earlier or later. */
export const SHIFT_DIRECTIONS = [0, -1, 1] as const;
export type ShiftDirection = (typeof SHIFT_DIRECTIONS)[number];

export const isBankOpen = memoize((epochDay: number) =>
  isBusinessDay(fromEpochDay(epochDay)),
);

export function shiftDueDay(
  epochDay: number,
  direction: ShiftDirection,
): number {
  return direction === 0 || isBankOpen(epochDay)
    ? epochDay
    : shiftDueDay(epochDay + direction, direction);
}

/** Returns the index of the occurrence that is due nearest to `epochDay`. */
export function findOccurrenceIndex(
  { periodDays, getDueDay }: Schedule,
  epochDay: number,
): number {
  return Math.round((epochDay - getDueDay(0)) / periodDays);
}

/** Returns the mode of cyclic `values` and the center of their densest cluster. */
function findPhases(values: number[], cycleLength: number): number[] {
  const counts = new Map<number, number>();
  values.forEach(value =>
    counts.set(value % cycleLength, (counts.get(value % cycleLength) ?? 0) + 1),
  );
  const findPeak = (radius: number) => {
    const density = Array<number>(cycleLength).fill(0);
    counts.forEach((count, phase) => {
      for (let offset = -radius; offset <= radius; offset++) {
        const index = (phase + offset + cycleLength) % cycleLength;
        density[index] =
          (density[index] ?? 0) + count * ((radius + 1) ** 2 - offset ** 2);
      }
    });
    return density.indexOf(Math.max(...density));
  };
  const clusterRadius = Math.min(TOLERANCE_DAYS, Math.floor(cycleLength / 2));
  return [...new Set([findPeak(clusterRadius), findPeak(0)])];
}

const getMonthStartDay = memoize(
  (monthIndex: number) => Date.UTC(1970, monthIndex) / DAY_MS,
);

/** Both indexes are zero-based. A `dayIndex` past the end gives the last day. */
function getDayInMonth(monthIndex: number, dayIndex: number): number {
  return Math.min(
    getMonthStartDay(monthIndex) + dayIndex,
    getMonthStartDay(monthIndex + 1) - 1,
  );
}

function listDayIndexes(postings: Posting[]): number[] {
  return postings.map(({ row }) => getDayOfMonth(row.date) - 1);
}

/**
 * Scattered weekly dates fill every weekday, so no phase stands out. Averaging
 * runs of consecutive postings narrows the scatter.
 */
function smoothEpochDays(epochDays: number[]): number[] {
  return epochDays
    .slice(SMOOTHING_RUN_LENGTH - 1)
    .map((_, index) =>
      Math.round(mean(epochDays.slice(index, index + SMOOTHING_RUN_LENGTH))),
    );
}

function proposeInterval(
  postings: Posting[],
  cadence: Cadence,
  periodDays: number,
  priorOdds = periodDays,
): Schedule[] {
  const epochDays = postings.map(posting => posting.epochDay);
  const phases = new Set([
    ...findPhases(epochDays, periodDays),
    ...(cadence === 'weekly'
      ? findPhases(smoothEpochDays(epochDays), periodDays)
      : []),
  ]);
  return [...phases].map(phase => ({
    cadence,
    periodDays,
    priorOdds,
    getDueDay: index => phase + index * periodDays,
  }));
}

function proposeMonthly(postings: Posting[]): Schedule[] {
  return findPhases(listDayIndexes(postings), LONGEST_MONTH_DAYS).map(
    dayIndex => ({
      cadence: 'monthly',
      periodDays: MONTH_DAYS,
      priorOdds: 15,
      getDueDay: index => getDayInMonth(index, dayIndex),
    }),
  );
}

function proposeTwiceMonthly(postings: Posting[]): Schedule[] {
  const dayIndexes = listDayIndexes(postings);
  return findPhases(dayIndexes, LONGEST_MONTH_DAYS).flatMap(first => {
    const getDistanceFromOpposite = (dayIndex: number) =>
      Math.abs(Math.abs(dayIndex - first) - LONGEST_MONTH_DAYS / 2);
    const oppositeDayIndexes = dayIndexes.filter(
      dayIndex => getDistanceFromOpposite(dayIndex) < LONGEST_MONTH_DAYS / 4,
    );
    return findPhases(oppositeDayIndexes, LONGEST_MONTH_DAYS)
      .filter(second => getDistanceFromOpposite(second) < TOLERANCE_DAYS)
      .map((second): Schedule => ({
        cadence: 'twiceMonthly',
        periodDays: MONTH_DAYS / 2,
        priorOdds: 30,
        getDueDay: index =>
          getDayInMonth(
            Math.floor(index / 2),
            index % 2 === 0 ? Math.min(first, second) : Math.max(first, second),
          ),
      }));
  });
}

function proposeYearly(postings: Posting[]): Schedule[] {
  const [previousDay = 0, lastDay = 0] = postings
    .slice(-2)
    .map(posting => posting.epochDay);
  const meanDay = Math.round((previousDay + YEAR_DAYS + lastDay) / 2);
  return [lastDay, previousDay, meanDay].map(epochDay => {
    const date = new Date(epochDay * DAY_MS);
    return {
      cadence: 'yearly',
      periodDays: YEAR_DAYS,
      priorOdds: 100,
      getDueDay: index =>
        getDayInMonth(index * 12 + date.getUTCMonth(), date.getUTCDate() - 1),
    };
  });
}

/** Returns the schedules that the typical gap between `postings` allows. */
export function proposeSchedules(
  postings: Posting[],
  { includesShortPeriods }: { includesShortPeriods: boolean },
): Schedule[] {
  const gapDays = getMedian(listGapDays(postings));
  const meanGapDays = getMeanGapDays(postings);
  const schedules: Schedule[] = [];
  if (Math.abs(gapDays - YEAR_DAYS) < 2 * TOLERANCE_DAYS) {
    return proposeYearly(postings);
  }
  if (postings.length < 3) {
    return schedules;
  }
  if (includesShortPeriods && gapDays >= 5 && gapDays <= 10) {
    schedules.push(...proposeInterval(postings, 'weekly', 7));
  }
  if (
    includesShortPeriods &&
    meanGapDays >= 10 &&
    gapDays >= 11 &&
    gapDays <= 20
  ) {
    schedules.push(
      ...proposeInterval(postings, 'everyTwoWeeks', 14),
      ...proposeTwiceMonthly(postings),
    );
  }
  // Two monthly plans at one price halve the gap.
  if (meanGapDays >= 12 && gapDays <= 65) {
    schedules.push(...proposeMonthly(postings));
  }
  // A few monthly plans renew after a fixed number of days.
  if (gapDays === 28 || gapDays === 30) {
    schedules.push(...proposeInterval(postings, 'monthly', gapDays, 600));
  }
  return schedules;
}
