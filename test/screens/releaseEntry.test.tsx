import '../../src/services/device/fileSystem.test.mocks';
import {
  nativeAsyncStorage,
  nativeKeychain,
  nativeNetInfo,
  nativeNotifee,
  nativeRandomValues,
  nativeShare,
} from '../../src/services/device/nativeModules.test.mocks';
import { randomBytes } from 'node:crypto';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

const mockFirebaseConfig = {
  apiKey: 'api-key',
  appId: 'app-id',
  projectId: 'demo-tributary',
};

jest.mock('../../config/firebase.json', () => mockFirebaseConfig);
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

// Node defines these globals, but the app cannot rely on them on Hermes.
for (const name of ['crypto', 'structuredClone', 'TextDecoder']) {
  delete globalThis[name];
}
// Without this, react-native-get-random-values bypasses its native module.
globalThis.nativeCallSyncHook = jest.fn();
globalThis.fetch = jest.fn().mockRejectedValue(new Error('No network'));

function mockFreshInstall() {
  nativeAsyncStorage.getKeys.mockResolvedValue([]);
  nativeAsyncStorage.getValues.mockResolvedValue([]);
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({});
  nativeNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  nativeNotifee.getInitialNotification.mockResolvedValue(null);
  nativeRandomValues.getRandomBase64.mockImplementation(byteCount =>
    randomBytes(byteCount).toString('base64'),
  );
  nativeShare.getConstants.mockReturnValue({});
}

function loadEntry() {
  require('../../index');
}

// Outside the tests, because a cold Babel cache can outlast their timeout.
mockFreshInstall();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
loadEntry();

beforeEach(mockFreshInstall);

test('boots to the Sign-in screen on a fresh install', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const ReleaseApp = getRootComponent();

  render(<ReleaseApp />);

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
});

test('names a missing Firebase value', () => {
  jest.replaceProperty(mockFirebaseConfig, 'appId', '');

  expect(() => jest.isolateModules(loadEntry)).toThrow(
    'Missing or invalid in config/firebase.json: appId',
  );
});
