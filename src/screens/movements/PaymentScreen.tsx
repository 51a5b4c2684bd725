import { OrderFlow } from '../../components/movements/OrderFlow';
import { MoneyFlowLayout } from '../../components/requests/MoneyFlowLayout';
import type { RouteProps } from '../../types/routes';

export function PaymentScreen({ navigation, route }: RouteProps<'Payment'>) {
  return (
    <MoneyFlowLayout title="Payment" needsPayees>
      {options => (
        <OrderFlow
          preset={{ type: 'payment', destinationId: route.params.payeeId }}
          options={options}
          onDone={() => navigation.popTo('Tabs')}
        />
      )}
    </MoneyFlowLayout>
  );
}
