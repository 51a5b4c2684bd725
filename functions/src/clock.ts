import { TZDate } from '@date-fns/tz';
import { formatISO } from 'date-fns/formatISO';
import { bankConfig } from '../../domain/bankConfig';
import { type CalendarDate, calendarDateSchema } from '../../domain/calendar';

/** Business time. Sessions use real time, because the security rules do. */
export interface Clock {
  getEpochMs(): Promise<number>;
}

export const systemClock: Clock = { getEpochMs: async () => Date.now() };

/** Returns the calendar date of `epochMs` in the bank's time zone. */
export function getBankDate(epochMs: number): CalendarDate {
  const bankTime = new TZDate(epochMs, bankConfig.timeZone);
  return calendarDateSchema.parse(
    formatISO(bankTime, { representation: 'date' }),
  );
}
