import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createFakeServices } from '../fakes/services';
import { signInAndSetUp } from './steps';

let services, refreshInstitutions;

beforeEach(async () => {
  services = createFakeServices();
  refreshInstitutions = jest.fn(async () => ({}));
  services.backend.handlers.refreshInstitutions = refreshInstitutions;
  await signInAndSetUp(services);
});

async function pullToRefresh() {
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'),
  );
}

test('online, a pull syncs the institutions', async () => {
  await pullToRefresh();

  expect(refreshInstitutions).toHaveBeenCalledTimes(1);
});

describe('offline, a pull', () => {
  beforeEach(async () => {
    const [onChange] = services.network.watchConnection.mock.lastCall;
    await act(async () => onChange(false));
    await screen.findByText(/^Offline/);
  });

  test('sends no request', async () => {
    services.network.isConnected.mockResolvedValue(false);
    await pullToRefresh();

    expect(refreshInstitutions).not.toHaveBeenCalled();
  });

  test('detects a connection that has returned', async () => {
    await pullToRefresh();

    expect(screen.queryByText(/^Offline/)).not.toBeOnTheScreen();
  });
});
