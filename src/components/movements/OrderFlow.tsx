import { useState } from 'react';
import type { Order } from '../../../domain/movements/order';
import {
  type OrderPreset,
  useOrderForm,
} from '../../hooks/movements/useOrderForm';
import { useKeyedRequest } from '../../hooks/requests/useKeyedRequest';
import type { RequestOptions } from '../../hooks/requests/useRequestOptions';
import { ReceiptStep } from '../requests/ReceiptStep';
import { OrderFormStep } from './OrderFormStep';
import { OrderReviewStep } from './OrderReviewStep';

interface Props {
  preset: OrderPreset;
  options: RequestOptions;
  onDone(): void;
}

/** One route holds all three steps, so Back from a receipt cannot reach Confirm. */
export function OrderFlow({ preset, options, onDone }: Props) {
  const [order, setOrder] = useState<Order | null>(null);
  const form = useOrderForm(preset, options, setOrder);
  const request = useKeyedRequest();

  if (request.receipt) {
    return <ReceiptStep receipt={request.receipt} onDone={onDone} />;
  }
  return order ? (
    <OrderReviewStep
      order={order}
      form={form}
      request={request}
      onEdit={() => setOrder(null)}
    />
  ) : (
    <OrderFormStep form={form} options={options} />
  );
}
