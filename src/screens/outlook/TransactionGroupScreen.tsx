import { OfflineNotice } from '../../components/common/OfflineNotice';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { FixedTransactionList } from '../../components/history/FixedTransactionList';
import type { RouteProps } from '../../types/routes';

export function TransactionGroupScreen({
  navigation,
  route,
}: RouteProps<'TransactionGroup'>) {
  return (
    <ScreenLayout>
      <ScreenHeader title={route.params.title} onBack={navigation.goBack} />
      <OfflineNotice />
      <FixedTransactionList rows={route.params.rows} />
    </ScreenLayout>
  );
}
