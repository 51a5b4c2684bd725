import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { bankConfig } from '../../../domain/bankConfig';
import type { CalendarDate } from '../../../domain/calendar';
import { addBusinessDays, isBusinessDay } from '../../../domain/businessDays';
import { getBankDate } from '../clock';

/** Returns the business day on which a deposit at `submittedAt` is received. */
export function getReceivedDate(submittedAt: number): CalendarDate {
  const date = getBankDate(submittedAt);
  const hour = new TZDate(submittedAt, bankConfig.timeZone).getHours();
  return isBusinessDay(date) && hour < bankConfig.depositCutOffHour
    ? date
    : addBusinessDays(date, 1);
}

/** Returns the next cut-off or midnight at the bank, in epoch milliseconds. */
export function getTermsExpiryTime(now: number): number {
  const { timeZone, depositCutOffHour } = bankConfig;
  const bankTime = new TZDate(now, timeZone);
  const expiryTime =
    bankTime.getHours() < depositCutOffHour
      ? setHours(startOfDay(bankTime), depositCutOffHour)
      : startOfDay(addDays(bankTime, 1));
  return expiryTime.getTime();
}
