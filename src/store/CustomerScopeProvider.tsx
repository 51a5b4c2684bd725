import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { useStoreDispatch } from '.';
import { createCustomerScope, CustomerScopeContext } from './customerScope';
import { persistLiveQueries } from './queries/persistLiveQueries';

export function CustomerScopeProvider({ children }: PropsWithChildren) {
  const dispatch = useStoreDispatch();
  const [scope] = useState(() => dispatch(createCustomerScope()));

  useEffect(() => persistLiveQueries(scope), [scope]);
  useEffect(() => () => scope.queryClient.clear(), [scope]);

  return (
    <CustomerScopeContext value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        {children}
      </QueryClientProvider>
    </CustomerScopeContext>
  );
}
