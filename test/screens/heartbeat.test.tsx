import { act } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/services';
import {
  enterPasscode,
  restartApp,
  setVisibility,
  signInAndSetUp,
} from './steps';

let services;

beforeEach(async () => {
  services = createFakeServices();
  await signInAndSetUp(services);
  services.backend.sendHeartbeat.mockClear();
});

async function setConnected(isConnected) {
  const [onChange] = services.network.watchConnection.mock.lastCall;
  await act(async () => onChange(isConnected));
}

async function unlockOffline() {
  await restartApp(services);
  await setConnected(false);
  await enterPasscode();
}

test('a heartbeat that was skipped offline is sent on reconnecting', async () => {
  await unlockOffline();
  await setConnected(true);

  expect(services.backend.sendHeartbeat).toHaveBeenCalledTimes(1);
});

test('reconnecting in the background sends no heartbeat', async () => {
  await unlockOffline();
  await setVisibility(services, 'background');
  await setConnected(true);

  expect(services.backend.sendHeartbeat).not.toHaveBeenCalled();
});

test('reconnecting after no activity sends no heartbeat', async () => {
  await setConnected(false);
  await setConnected(true);

  expect(services.backend.sendHeartbeat).not.toHaveBeenCalled();
});
