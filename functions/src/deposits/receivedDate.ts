import { TZDate } from '@date-fns/tz';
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
