import Bell from 'lucide-react-native/icons/bell';
import { AlertEditor } from '../../components/alerts/AlertEditor';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import type { RouteProps } from '../../types/routes';

export function AlertFormScreen({
  navigation,
  route,
}: RouteProps<'AlertForm'>) {
  const { alert, accountId = alert?.accountId } = route.params;
  const portfolio = usePortfolio();
  const accounts =
    portfolio.data?.accounts.filter(
      account =>
        account.availableBalance !== null || account.id === alert?.accountId,
    ) ?? [];
  const initialAccount =
    accounts.find(account => account.id === accountId) ?? accounts[0];
  return (
    <ScreenLayout>
      <ScreenHeader
        title={alert ? 'Edit alert' : 'New low-balance alert'}
        onBack={navigation.goBack}
      />
      <LoadableContent source={portfolio} subject="your accounts">
        {() =>
          initialAccount ? (
            <AlertEditor
              accounts={accounts}
              initialAccount={initialAccount}
              alert={alert}
            />
          ) : (
            <EmptyState
              icon={Bell}
              title="No account to watch"
              message="Open or link an account that reports an available balance."
            />
          )
        }
      </LoadableContent>
    </ScreenLayout>
  );
}
