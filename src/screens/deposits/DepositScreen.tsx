import ScanLine from 'lucide-react-native/icons/scan-line';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { DepositFlow } from '../../components/deposits/DepositFlow';
import { MoneyFlowLayout } from '../../components/requests/MoneyFlowLayout';
import { useServices } from '../../services/ServicesContext';
import type { RouteProps } from '../../types/routes';

const TITLE = 'Deposit a check';

export function DepositScreen({ navigation }: RouteProps<'Deposit'>) {
  const { mediaStore } = useServices();
  return mediaStore ? (
    <MoneyFlowLayout title={TITLE}>
      {options => <DepositFlow options={options} />}
    </MoneyFlowLayout>
  ) : (
    <ScreenLayout>
      <ScreenHeader title={TITLE} onBack={navigation.goBack} />
      <EmptyState
        icon={ScanLine}
        title="Not available"
        message="This version of the app can’t deposit checks. Take yours to a branch or ATM."
      />
    </ScreenLayout>
  );
}
