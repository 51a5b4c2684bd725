import { createFakeServices } from '../../../test/fakes/services';
import { createStatementCopies } from '../../services/storage/statementCopies';
import { createClientStore } from '..';
import { createCustomerScope } from '../customerScope';
import { selectSecurity } from '../slices/session';
import { exitSession } from './exitSession';
import { signIn } from './signIn';
import { startApp } from './startApp';

describe('when the previous customer’s statement copy cannot be deleted', () => {
  let services, store, deleteMedia;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    services = createFakeServices();
    store = createClientStore(services);
    await store.dispatch(startApp());
    await store.dispatch(signIn({ username: 'jordan' }));
    const { outbox } = store.dispatch(createCustomerScope());
    const copies = createStatementCopies(services.mediaStore, outbox);
    await copies.saveCopy('november', Uint8Array.of(1));
    await copies.saveCopy('december', Uint8Array.of(2));
    store.dispatch(exitSession('sessionEnded'));
    services.backend.handlers.signIn.mockResolvedValue({
      userId: 'customer-2',
      username: 'riley',
      sessionId: 'session-2',
    });
    deleteMedia = jest.spyOn(services.mediaStore, 'delete');
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('EIO'))],
    ['never settles', () => new Promise(() => {})],
  ])(
    'another customer signs in although the deletion %s',
    async (_outcome, implementation) => {
      deleteMedia.mockImplementation(implementation);
      await store.dispatch(signIn({ username: 'riley' }));

      expect(selectSecurity(store.getState()).userId).toBe('customer-2');
    },
  );

  test('the other copy is deleted', async () => {
    deleteMedia.mockRejectedValueOnce(new Error('EIO'));
    await store.dispatch(signIn({ username: 'riley' }));
    await jest.runOnlyPendingTimersAsync();

    expect(services.mediaStore.values.size).toBe(1);
  });
});
