import { fromEpochDay } from '../../calendar';
import {
  type Cadence,
  FORECAST_DAY_COUNT,
  type RecurringSeries,
} from '../series';
import type { DateFit } from './dateFit';
import { findOccurrenceIndex, shiftDueDay, TOLERANCE_DAYS } from './schedules';

/** Consecutive misses after which a series has stopped. */
const STOPPING_MISS_COUNTS: Record<Cadence, number> = {
  weekly: 3,
  everyTwoWeeks: 2,
  twiceMonthly: 2,
  monthly: 2,
  yearly: 1,
};

const DRIFT_POSTING_COUNT = 3;

/** Returns the offset from the due date that the latest postings all share. */
function getDriftDays({ schedule, shiftDirection, postings }: DateFit): number {
  const [first = 0, ...others] = postings
    .slice(-DRIFT_POSTING_COUNT)
    .map(({ epochDay }) => {
      const dueDay = schedule.getDueDay(
        findOccurrenceIndex(schedule, epochDay),
      );
      return epochDay - shiftDueDay(dueDay, shiftDirection);
    });
  return others.every(offsetDays => offsetDays === first) ? first : 0;
}

/** Returns null when the series has stopped. */
export function listExpectedDates(
  fit: DateFit,
  todayEpochDay: number,
): RecurringSeries['expectedDates'] | null {
  const { schedule, shiftDirection, lastOccurrenceIndex } = fit;
  const driftDays = getDriftDays(fit);
  const getExpectedDay = (index: number) =>
    shiftDueDay(
      schedule.getDueDay(lastOccurrenceIndex + 1 + index) + driftDays,
      shiftDirection,
    );
  const graceDays = Math.min(TOLERANCE_DAYS, schedule.periodDays / 2);
  let missCount = 0;
  while (getExpectedDay(missCount) + graceDays < todayEpochDay) {
    missCount++;
    if (missCount === STOPPING_MISS_COUNTS[schedule.cadence]) {
      return null;
    }
  }
  const dates: RecurringSeries['expectedDates'] = [
    fromEpochDay(Math.max(getExpectedDay(missCount), todayEpochDay)),
  ];
  const endEpochDay = todayEpochDay + FORECAST_DAY_COUNT;
  for (
    let index = missCount + 1;
    getExpectedDay(index) < endEpochDay;
    index++
  ) {
    dates.push(fromEpochDay(getExpectedDay(index)));
  }
  return dates;
}
