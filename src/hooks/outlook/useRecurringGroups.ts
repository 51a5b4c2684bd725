import { useMemo } from 'react';
import { groupSeries } from '../../../domain/outlook/seriesGroups';
import { deriveLoadable } from '../../utils/loadable';
import { useRecurringSeries } from './useRecurringSeries';

export function useRecurringGroups() {
  const recurring = useRecurringSeries();
  const groups = useMemo(() => {
    if (!recurring.data) {
      return undefined;
    }
    const { accounts } = recurring.data;
    return { ...groupSeries(recurring.data, accounts), accounts };
  }, [recurring.data]);
  return deriveLoadable(groups, [recurring]);
}
