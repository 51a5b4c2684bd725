import { formatDate } from '../../../domain/calendarText';
import { formatMoney, formatSignedMoney } from '../../../domain/money';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { HeaderTotal } from '../../components/common/HeaderTotal';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenFooter,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { FixedTransactionList } from '../../components/history/FixedTransactionList';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useDismissal } from '../../hooks/outlook/useDismissal';
import { useToday } from '../../hooks/useToday';
import type { RouteProps } from '../../types/routes';
import { joinDetails } from '../../utils/detailText';
import { CADENCE_LABELS } from '../../utils/seriesText';

export function SeriesDetailScreen({
  navigation,
  route,
}: RouteProps<'SeriesDetail'>) {
  const {
    id,
    accountId,
    name,
    cadence,
    usualAmount,
    priceRise,
    expectedDates,
    rows,
  } = route.params.series;
  const currency = usePortfolio().data?.accountsById.get(accountId)?.currency;
  const today = useToday();
  const { isDismissed, buttonProps } = useDismissal({
    kind: 'series',
    targetId: id,
    accountId,
  });
  return (
    <ScreenLayout>
      <ScreenHeader title={name} onBack={navigation.goBack}>
        <HeaderTotal text={formatSignedMoney(usualAmount, currency)} />
        <AppText variant="detail" color="headerTextSecondary">
          {joinDetails([
            CADENCE_LABELS[cadence],
            isDismissed
              ? 'Left out of your outlook'
              : `Next around ${formatDate(expectedDates[0], today)}`,
            priceRise &&
              `Up from ${formatMoney(priceRise.from, currency)} since ${formatDate(priceRise.date, today)}`,
          ])}
        </AppText>
      </ScreenHeader>
      <OfflineNotice />
      <FixedTransactionList rows={rows} />
      <ScreenFooter>
        <ActionButton
          variant="secondary"
          label={isDismissed ? 'Restore this series' : 'Dismiss this series'}
          {...buttonProps}
        />
      </ScreenFooter>
    </ScreenLayout>
  );
}
