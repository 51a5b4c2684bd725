import type { Movement } from '../../../domain/movements/movement';
import { usePayeesQuery } from '../../store/queries/payees';

/** Gives a scheduled payment the payee details that it will be sent with. */
export function useCurrentPayee(movement: Movement): Movement {
  const payees = usePayeesQuery().data;
  if (movement.type !== 'payment' || movement.status !== 'scheduled') {
    return movement;
  }
  return {
    ...movement,
    payee:
      payees?.find(payee => payee.id === movement.payeeId) ?? movement.payee,
  };
}
