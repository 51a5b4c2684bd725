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
import { AppRegistry } from 'react-native';

export const mockFirebaseConfig = {
  apiKey: 'api-key',
  appId: 'app-id',
  projectId: 'demo-tributary',
};

jest.mock('../../config/firebase.json', () => mockFirebaseConfig);
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {} } }));
jest.mock('react-native-nitro-image', () => ({}));
// On Android, a fresh install deletes react-native-sensitive-info's item.
jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => jest.fn(() => ({ deleteItem: jest.fn() })),
}));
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

/** Call outside the tests: a cold Babel cache can outlast their timeout. */
export function loadReleaseApp() {
  mockFreshInstall();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  return getRootComponent();
}

beforeEach(mockFreshInstall);
