import { OrderFlow } from '../../components/movements/OrderFlow';
import { MoneyFlowLayout } from '../../components/requests/MoneyFlowLayout';
import type { RouteProps } from '../../types/routes';

export function TransferScreen({ navigation, route }: RouteProps<'Transfer'>) {
  return (
    <MoneyFlowLayout title="Transfer" needsTwoAccounts>
      {options => (
        <OrderFlow
          preset={{ type: 'transfer', ...route.params }}
          options={options}
          onDone={navigation.goBack}
        />
      )}
    </MoneyFlowLayout>
  );
}
