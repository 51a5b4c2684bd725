import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash/groupBy';
import Repeat from 'lucide-react-native/icons/repeat';
import { formatDate } from '../../../domain/calendarText';
import type { AccountIndex } from '../../../domain/history/rows';
import {
  formatMoney,
  formatSignedMoney,
  sumAmounts,
} from '../../../domain/money';
import {
  getMonthlyAmount,
  type RecurringSeries,
} from '../../../domain/outlook/series';
import { useRecurringGroups } from '../../hooks/outlook/useRecurringGroups';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../utils/detailText';
import { CADENCE_LABELS } from '../../utils/seriesText';
import { Badge } from '../common/Badge';
import { EmptyState } from '../common/EmptyState';
import { LoadableContent } from '../common/LoadableContent';
import { MoneyRow } from '../common/MoneyRow';
import { RowGroup } from '../common/RowGroup';

interface SeriesGroupProps {
  title: string;
  seriesList: RecurringSeries[];
  accounts: AccountIndex;
  showsTotal?: boolean;
}

function describeMonthlyTotals(
  seriesList: RecurringSeries[],
  accounts: AccountIndex,
): string {
  const seriesByCurrency = groupBy(
    seriesList,
    series => accounts.get(series.accountId)?.currency,
  );
  const totals = Object.entries(seriesByCurrency).map(([currency, list]) =>
    formatSignedMoney(sumAmounts(list.map(getMonthlyAmount)), currency),
  );
  return `${joinDetails(totals)} a month`;
}

function SeriesGroup({
  title,
  seriesList,
  accounts,
  showsTotal,
}: SeriesGroupProps) {
  const navigation = useNavigation();
  const today = useToday();

  function renderSeries(series: RecurringSeries) {
    const account = accounts.get(series.accountId);
    const currency = account?.currency;
    const riseLabel = series.priceRise
      ? `Up from ${formatMoney(series.priceRise.from, currency)}`
      : undefined;
    return (
      <MoneyRow
        key={series.id}
        icon={Repeat}
        title={series.name}
        detail={joinDetails([
          CADENCE_LABELS[series.cadence],
          `Next ${formatDate(series.expectedDates[0], today)}`,
        ])}
        amount={formatSignedMoney(series.usualAmount, currency)}
        amountColor={series.usualAmount > 0 ? 'success' : 'text'}
        marksLabel={joinDetails([account?.name, riseLabel])}
        onPress={() => navigation.navigate('SeriesDetail', { series })}
      >
        {account && <Badge label={account.name} />}
        {riseLabel && <Badge tone="warning" label={riseLabel} />}
      </MoneyRow>
    );
  }

  return (
    seriesList.length > 0 && (
      <RowGroup
        title={title}
        trailingText={
          showsTotal ? describeMonthlyTotals(seriesList, accounts) : undefined
        }
      >
        {seriesList.map(renderSeries)}
      </RowGroup>
    )
  );
}

export function RecurringPane() {
  return (
    <LoadableContent
      source={useRecurringGroups()}
      subject="your recurring items"
    >
      {({ bills, income, transfers, dismissed, accounts }) => (
        <>
          {bills.length + income.length + transfers.length === 0 && (
            <EmptyState
              icon={Repeat}
              title="Nothing recurring yet"
              message="Pay, bills and subscriptions appear here once they have repeated a few times."
            />
          )}
          <SeriesGroup
            title="Bills"
            seriesList={bills}
            accounts={accounts}
            showsTotal
          />
          <SeriesGroup
            title="Income"
            seriesList={income}
            accounts={accounts}
            showsTotal
          />
          <SeriesGroup
            title="Between your accounts"
            seriesList={transfers}
            accounts={accounts}
          />
          <SeriesGroup
            title="Dismissed"
            seriesList={dismissed}
            accounts={accounts}
          />
        </>
      )}
    </LoadableContent>
  );
}
