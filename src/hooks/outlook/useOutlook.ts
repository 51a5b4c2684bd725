import { useMemo } from 'react';
import { buildForecasts } from '../../../domain/outlook/forecast';
import { findShortfalls } from '../../../domain/outlook/shortfall';
import { buildOutlookSources } from '../../../domain/outlook/sources';
import { useAlertsQuery } from '../../store/queries/alerts';
import { useScheduledMovementsQuery } from '../../store/queries/movements';
import { usePayeesQuery } from '../../store/queries/payees';
import { deriveLoadable } from '../../utils/loadable';
import { useToday } from '../useToday';
import { useOutlookHistory } from './useOutlookHistory';
import { useRecurringSeries } from './useRecurringSeries';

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
    const sources = buildOutlookSources(history.data, {
      today,
      accounts,
      series,
      orders: scheduled.data,
      payees: payees.data,
    });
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
