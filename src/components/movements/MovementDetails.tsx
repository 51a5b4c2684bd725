import type { Movement } from '../../../domain/movements/movement';
import { usePortfolio } from '../../hooks/accounts/usePortfolio';
import { useCurrentPayee } from '../../hooks/movements/useCurrentPayee';
import {
  getDestinationName,
  MOVEMENT_STATUSES,
} from '../../utils/movementText';
import { Banner } from '../common/Banner';
import { DetailList } from '../common/DetailList';
import { SummaryBox } from '../common/SummaryBox';
import { OrderDetails } from './OrderDetails';

interface Props {
  movement: Movement;
}

export function MovementDetails({ movement: storedMovement }: Props) {
  const movement = useCurrentPayee(storedMovement);
  const accounts = usePortfolio().data?.accountsById;
  const isStopped =
    movement.status === 'failed' || movement.status === 'cancelled';
  return (
    <>
      <SummaryBox
        caption={`To ${getDestinationName(movement, accounts)}`}
        amount={movement.amount}
      />
      <Banner tone="error" message={movement.failureReason} />
      <DetailList
        valuesByLabel={{
          Status: MOVEMENT_STATUSES[movement.status].label,
          Confirmation: movement.confirmation,
        }}
      />
      {movement.type === 'payment' ? (
        <OrderDetails
          order={movement}
          payee={movement.payee}
          expectedOn={isStopped ? null : movement.expectedOn}
        />
      ) : (
        <OrderDetails order={movement} />
      )}
    </>
  );
}
