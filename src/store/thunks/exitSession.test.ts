import { z } from 'zod';
import { createFakeServices } from '../../../test/fakes/services';
import { createClientStore } from '..';
import { createCustomerScope } from '../customerScope';
import { selectSecurity } from '../slices/session';
import { exitSession } from './exitSession';
import { savePasscode } from './passcode';
import { signIn } from './signIn';
import { startApp } from './startApp';

async function createSignedInStore() {
  const services = createFakeServices();
  const store = createClientStore(services);
  await store.dispatch(startApp());
  await store.dispatch(signIn({ username: 'jordan' }));
  await store.dispatch(savePasscode('2580'));
  const scope = store.dispatch(createCustomerScope());
  scope.writeCache('balance', 500);
  await scope.outbox.write('note', 'Unsent');
  return {
    services,
    store,
    scope,
    readBalance: () => scope.readCache('balance', z.int()),
  };
}

describe.each([
  { reason: 'sessionEnded', keepsPasscode: true, keepsCache: true },
  { reason: 'signedOut', keepsPasscode: true, keepsCache: false },
  {
    reason: 'passcodeAttemptsExceeded',
    keepsPasscode: false,
    keepsCache: false,
  },
  { reason: 'passcodeForgotten', keepsPasscode: false, keepsCache: false },
])('exitSession($reason)', ({ reason, keepsPasscode, keepsCache }) => {
  let context;

  beforeEach(async () => {
    context = await createSignedInStore();
    context.store.dispatch(exitSession(reason));
  });

  test('deletes the tokens', () => {
    // The first call was for the fresh install.
    expect(context.services.backend.deleteTokens).toHaveBeenCalledTimes(2);
  });

  test(`${keepsPasscode ? 'keeps' : 'clears'} the passcode`, () => {
    expect(selectSecurity(context.store.getState()).passcodeHash !== null).toBe(
      keepsPasscode,
    );
  });

  test('keeps the outbox', async () => {
    const store = createClientStore(context.services);
    await store.dispatch(startApp());
    await store.dispatch(signIn({ username: 'jordan' }));
    const { outbox } = store.dispatch(createCustomerScope());

    expect(await outbox.read('note', z.string())).toBe('Unsent');
  });

  test(`${keepsCache ? 'keeps' : 'clears'} the cache`, async () => {
    expect(await context.readBalance()).toBe(keepsCache ? 500 : null);
  });
});

test('a response that arrives after sign-out is not cached', async () => {
  const { store, scope, readBalance } = await createSignedInStore();
  store.dispatch(exitSession('signedOut'));
  scope.writeCache('balance', 600);

  expect(await readBalance()).toBeNull();
});

describe('another customer’s sign-in', () => {
  let context;

  beforeEach(async () => {
    context = await createSignedInStore();
    const { services, store } = context;
    store.dispatch(exitSession('sessionEnded'));
    const response = await services.backend.handlers.signIn({
      username: 'riley',
    });
    services.backend.handlers.signIn.mockResolvedValue({
      ...response,
      userId: 'customer-2',
    });
    await store.dispatch(signIn({ username: 'riley' }));
  });

  test('clears the previous cache', async () => {
    expect(await context.readBalance()).toBeNull();
  });

  test('opens a separate outbox', async () => {
    const { outbox } = context.store.dispatch(createCustomerScope());

    expect(await outbox.read('note', z.string())).toBeNull();
  });
});
