import { useMemo } from 'react';
import {
  addMonths,
  type CalendarDate,
  getMonth,
} from '../../../domain/calendar';
import type { Digest } from '../../../domain/history/digest';
import { listCountedRows } from '../../../domain/history/rows';
import { buildForecasts } from '../../../domain/outlook/forecast';
import type { RecurringSeries } from '../../../domain/outlook/series';
import { findShortfalls } from '../../../domain/outlook/shortfall';
import type { OutlookSources } from '../../../domain/outlook/upcomingItems';
import { useAlertsQuery } from '../../store/queries/alerts';
import { useScheduledMovementsQuery } from '../../store/queries/movements';
import { usePayeesQuery } from '../../store/queries/payees';
import { deriveLoadable } from '../../utils/loadable';
import { useToday } from '../useToday';
import { useOutlookHistory } from './useOutlookHistory';
import { useRecurringSeries } from './useRecurringSeries';

function listUnmatchedRows(
  digests: Digest[],
  series: RecurringSeries[],
  today: CalendarDate,
) {
  const previousMonth = addMonths(getMonth(today), -1);
  const matchedIds = new Set(
    series.flatMap(({ rows }) => rows.map(row => row.id)),
  );
  return listCountedRows(
    digests.filter(digest => digest.month >= previousMonth),
  ).filter(
    row =>
      (row.status === 'pending' || row.kind === 'payment') &&
      !matchedIds.has(row.id),
  );
}

export function useOutlook() {
  const today = useToday();
  const history = useOutlookHistory();
  const recurring = useRecurringSeries();
  const scheduled = useScheduledMovementsQuery();
  const payees = usePayeesQuery();
  const alerts = useAlertsQuery();

  const outlook = useMemo(() => {
    if (
      !history.data ||
      !recurring.data ||
      !scheduled.data ||
      !payees.data ||
      !alerts.data
    ) {
      return undefined;
    }
    const { active: series, accounts } = recurring.data;
    const unmatchedRows = listUnmatchedRows(history.data, series, today);
    const sources: OutlookSources = {
      today,
      accounts,
      series,
      unmatchedRows,
      orders: scheduled.data,
      payees: payees.data,
    };
    const forecasts = buildForecasts(sources);
    return {
      sources,
      forecasts,
      alerts: alerts.data,
      shortfalls: findShortfalls(forecasts, alerts.data),
    };
  }, [
    today,
    history.data,
    recurring.data,
    scheduled.data,
    payees.data,
    alerts.data,
  ]);

  return deriveLoadable(outlook, [recurring, scheduled, payees, alerts]);
}
