import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { DateFit } from './dateFit';

const ID_LENGTH = 32;

/**
 * Numbers a merchant's plans of one cadence by age. Stopped plans count, so
 * that starting or ending a plan does not renumber the others. Plans that may
 * predate the history have no known age, and are ordered by first amount.
 */
export function getPlanIndex(
  fit: DateFit,
  merchantFits: DateFit[],
  historyStartEpochDay: number,
): number {
  const { cadence, periodDays } = fit.schedule;
  const getStartDay = ({ postings }: DateFit) =>
    Math.max(postings[0]?.epochDay ?? 0, historyStartEpochDay + 2 * periodDays);
  const getFirstMagnitude = ({ postings }: DateFit) =>
    postings[0]?.magnitude ?? 0;
  return merchantFits
    .filter(({ schedule }) => schedule.cadence === cadence)
    .sort(
      (left, right) =>
        getStartDay(left) - getStartDay(right) ||
        getFirstMagnitude(left) - getFirstMagnitude(right),
    )
    .indexOf(fit);
}

export function createSeriesId(keyParts: (string | number)[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(keyParts)))).slice(
    0,
    ID_LENGTH,
  );
}
