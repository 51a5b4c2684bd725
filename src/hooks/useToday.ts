import { format } from 'date-fns/format';
import { type CalendarDate, calendarDateSchema } from '../../domain/calendar';
import { useServices } from '../services/ServicesContext';
import { useBankDayQuery } from '../store/queries/bankDay';

/** For display only: it is the phone's date until the bank's is known. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return (
    useBankDayQuery().data ??
    calendarDateSchema.parse(format(clock.getEpochMs(), 'yyyy-MM-dd'))
  );
}
