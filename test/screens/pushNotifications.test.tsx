import { waitFor } from '@testing-library/react-native';
import { buildNotice } from '../fakes/documents';
import { createFakeServices } from '../fakes/services';
import { advanceTimers, signInAndSetUp } from './steps';

describe('two notices that are due before the permission is granted', () => {
  let notifier;

  beforeEach(async () => {
    const services = createFakeServices();
    ({ notifier } = services);
    notifier.showNotification = jest.fn();
    let resolveLastRequest;
    notifier.requestAccess = jest.fn(
      () => new Promise(resolve => (resolveLastRequest = resolve)),
    );
    services.backend.documents.notices = [
      buildNotice({ id: 'first' }),
      buildNotice({ id: 'second' }),
    ];
    await signInAndSetUp(services);
    await waitFor(() => expect(notifier.requestAccess).toHaveBeenCalled());
    resolveLastRequest(true);
    await advanceTimers(0);
  });

  test('share one prompt', () => {
    expect(notifier.requestAccess).toHaveBeenCalledTimes(1);
  });

  test('are both shown', () => {
    expect(notifier.showNotification.mock.calls).toMatchObject([
      [{ id: 'first' }],
      [{ id: 'second' }],
    ]);
  });
});
