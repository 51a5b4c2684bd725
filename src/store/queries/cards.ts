import { cardSchema } from '../../../domain/cards';
import { useLiveQuery } from './liveQuery';

export function useCardsQuery() {
  return useLiveQuery({
    name: 'cards',
    query: { collection: 'cards' },
    schema: cardSchema,
  });
}
