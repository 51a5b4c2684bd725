import { Provider as StoreProvider } from 'react-redux';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createClientStore } from '../../src/store';
import { CustomerScopeProvider } from '../../src/store/CustomerScopeProvider';
import { signIn } from '../../src/store/thunks/signIn';
import { startApp } from '../../src/store/thunks/startApp';

/** Returns a `wrapper` that renders one component or hook in a session. */
export async function createSessionWrapper(services) {
  const store = createClientStore(services);
  await store.dispatch(startApp());
  await store.dispatch(signIn({ username: 'jordan' }));
  return ({ children }) => (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <CustomerScopeProvider>{children}</CustomerScopeProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
