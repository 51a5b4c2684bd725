import { accountSchema } from '../../../domain/accounts';
import { useLiveQuery } from './liveQuery';

export function useAccountsQuery() {
  return useLiveQuery({
    name: 'accounts',
    query: { collection: 'accounts' },
    schema: accountSchema,
  });
}
