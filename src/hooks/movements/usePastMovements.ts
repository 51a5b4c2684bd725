import { useState } from 'react';
import type { Movement } from '../../../domain/movements/movement';
import { useLatestMovementsQuery } from '../../store/queries/movements';

const PAGE_SIZE = 50;

export function usePastMovements() {
  const [limit, setLimit] = useState(PAGE_SIZE);
  // Keeps the list on screen while the next, larger query loads.
  const [previousMovements, setPreviousMovements] = useState<Movement[]>([]);
  const query = useLatestMovementsQuery(limit);
  const movements = query.data ?? previousMovements;

  return {
    query,
    movements: movements.filter(movement => movement.status !== 'scheduled'),
    hasMore: movements.length === limit,
    loadMore() {
      setPreviousMovements(movements);
      setLimit(limit + PAGE_SIZE);
    },
  };
}
