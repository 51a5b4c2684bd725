import { type User, userSchema } from '../../../domain/users';
import type { Loadable } from '../../types/loadable';
import { deriveLoadable } from '../../utils/loadable';
import { useLiveQuery } from './liveQuery';

export function useProfileQuery(): Loadable<User> {
  const users = useLiveQuery({
    name: 'profile',
    query: { collection: 'users' },
    schema: userSchema,
  });
  return deriveLoadable(users.data?.[0], [users]);
}
