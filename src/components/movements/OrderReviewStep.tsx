import { formatMoney } from '../../../domain/money';
import type { Order } from '../../../domain/movements/order';
import type { OrderForm } from '../../hooks/movements/useOrderForm';
import type { KeyedRequest } from '../../hooks/requests/useKeyedRequest';
import { useReviewBack } from '../../hooks/requests/useReviewBack';
import { useServices } from '../../services/ServicesContext';
import { ScreenContent } from '../common/ScreenLayout';
import { StepHeader } from '../common/StepHeader';
import { SummaryBox } from '../common/SummaryBox';
import { OrderShortfall } from '../outlook/ShortfallWarnings';
import { ConfirmFooter } from '../requests/ConfirmFooter';
import { OrderDetails } from './OrderDetails';

interface Props {
  order: Order;
  form: OrderForm;
  request: KeyedRequest;
  onEdit(): void;
}

export function OrderReviewStep({ order, form, request, onEdit }: Props) {
  const { backend } = useServices();
  const handleBack = useReviewBack(request, onEdit);

  function handleConfirm() {
    request.submitRequest(
      `${formatMoney(order.amount)} ${order.type} to ${form.destinationName}`,
      requestKey => backend.call('submitOrder', { requestKey, order }),
    );
  }

  return (
    <>
      <StepHeader
        title={`Review ${order.type}`}
        step="review"
        onBack={handleBack}
      />
      <ScreenContent>
        <SummaryBox
          caption={`To ${form.destinationName}`}
          amount={order.amount}
        />
        {/* Once it is sent, the order would be counted a second time. */}
        {!request.mayHaveReachedBank && <OrderShortfall order={order} />}
        <OrderDetails
          order={order}
          payee={form.payee}
          expectedOn={form.expectedOn}
        />
      </ScreenContent>
      <ConfirmFooter
        request={request}
        label={`Confirm ${order.type}`}
        onPress={handleConfirm}
      />
    </>
  );
}
