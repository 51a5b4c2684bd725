import { addMonths, getMonth } from '../../../domain/calendar';
import { HISTORY_MONTH_COUNT } from '../../../domain/outlook/series';
import { useOutlookDigestsQuery } from '../../store/queries/digests';
import { useToday } from '../useToday';

export function useOutlookHistory() {
  return useOutlookDigestsQuery(
    addMonths(getMonth(useToday()), -HISTORY_MONTH_COUNT),
  );
}
