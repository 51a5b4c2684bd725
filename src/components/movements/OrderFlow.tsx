import { useState } from 'react';
import type { Order } from '../../../domain/movements/order';
import { useKeyedRequest } from '../../hooks/movements/useKeyedRequest';
import {
  type OrderPreset,
  useOrderForm,
} from '../../hooks/movements/useOrderForm';
import type { OrderOptions } from '../../hooks/movements/useOrderOptions';
import { OrderFormStep } from './OrderFormStep';
import { OrderReviewStep } from './OrderReviewStep';
import { ReceiptStep } from './ReceiptStep';

interface Props {
  preset: OrderPreset;
  options: OrderOptions;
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
