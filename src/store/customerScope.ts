import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import { isRefusal } from '../../domain/refusals';
import type { RecordStore } from '../services/storage/recordStore';
import { runInBackground } from '../utils/errors';
import { useRequiredContext } from '../utils/useRequiredContext';
import type { Thunk } from '.';
import { createListenerPool, type ListenerPool } from './listenerPool';
import { createQueryClient } from './queryClient';
import { selectSessionId } from './slices/session';
import { exitSession } from './thunks/exitSession';
import { getSecurity } from './thunks/security';

/** The data access of one session. Nothing in it outlives the session. */
export interface CustomerScope {
  userId: string;
  queryClient: QueryClient;
  listenerPool: ListenerPool;
  outbox: RecordStore;
  readCache: RecordStore['read'];
  writeCache(name: string, value: unknown): void;
}

export const CustomerScopeContext = createContext<CustomerScope | null>(null);

export function useCustomerScope(): CustomerScope {
  return useRequiredContext(CustomerScopeContext, 'CustomerScopeContext');
}

export function createCustomerScope(): Thunk<CustomerScope> {
  return (dispatch, getState, { storage }) => {
    const { userId, sessionId } = dispatch(getSecurity());
    const cache = storage.getCache(userId);
    const isSessionCurrent = () => selectSessionId(getState()) === sessionId;
    return {
      userId,
      queryClient: createQueryClient(error => {
        if (isRefusal(error, 'sessionEnded') && isSessionCurrent()) {
          dispatch(exitSession('sessionEnded'));
        }
      }),
      listenerPool: createListenerPool(),
      outbox: storage.getOutbox(userId),
      readCache: cache.read,
      writeCache(name, value) {
        // A response that arrives after sign-out must not refill the cache.
        if (isSessionCurrent()) {
          runInBackground('writeCache', cache.write(name, value));
        }
      },
    };
  };
}
