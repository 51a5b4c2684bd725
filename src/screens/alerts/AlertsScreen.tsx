import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { AlertRow } from '../../components/alerts/AlertRow';
import { NotificationAccessBanner } from '../../components/alerts/NotificationAccessBanner';
import { ActionButton } from '../../components/common/ActionButton';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAlertsQuery } from '../../store/queries/alerts';
import type { RouteProps } from '../../types/routes';
import { addDependency } from '../../utils/loadable';

export function AlertsScreen({ navigation, route }: RouteProps<'Alerts'>) {
  const portfolio = usePortfolio();
  const accounts = portfolio.data?.accounts ?? [];
  const alertsQuery = addDependency(useAlertsQuery(), portfolio);
  const isDisabled = !useIsOnline();
  const addAction = {
    label: 'Add an alert',
    isDisabled,
    onPress: () =>
      navigation.navigate('AlertForm', { accountId: route.params?.accountId }),
  };
  const rows = accounts.flatMap(account =>
    (alertsQuery.data ?? [])
      .filter(alert => alert.accountId === account.id)
      .map(alert => (
        <AlertRow key={alert.id} alert={alert} account={account} />
      )),
  );

  return (
    <ScreenLayout>
      <ScreenHeader title="Alerts" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        <NotificationAccessBanner />
        <LoadableContent source={alertsQuery} subject="your alerts">
          {() =>
            rows.length === 0 ? (
              <EmptyState
                icon={Bell}
                title="No alerts yet"
                message="We can tell you when a balance drops below an amount you choose."
                action={addAction}
              />
            ) : (
              <>
                <RowGroup
                  title="Low balance"
                  footnote="An alert is sent when the balance drops below its amount, at most once in 24 hours."
                >
                  {rows}
                </RowGroup>
                <ActionButton variant="secondary" icon={Plus} {...addAction} />
              </>
            )
          }
        </LoadableContent>
      </ScreenContent>
    </ScreenLayout>
  );
}
