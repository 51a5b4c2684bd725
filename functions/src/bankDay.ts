import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { bankConfig } from '../../domain/bankConfig';
import { getBankDate } from './clock';
import type { CallableHandler } from './context';

export const getBankDay: CallableHandler<'getBankDay'> = async ({ clock }) => {
  const now = await clock.getEpochMs();
  const bankTime = new TZDate(now, bankConfig.timeZone);
  const nextMidnight = startOfDay(addDays(bankTime, 1));
  return { today: getBankDate(now), remainingMs: nextMidnight.getTime() - now };
};
