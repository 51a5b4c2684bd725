// Import this before the adapter: each library looks up its module on load.
import { NativeModules } from 'react-native';

export const nativeKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
  getSupportedBiometryType: jest.fn(),
};

export const nativeEnrollmentKey = {
  createKey: jest.fn(),
  isKeyValid: jest.fn(),
  deleteKey: jest.fn(),
};

export const nativeNetInfo = {
  configure: jest.fn(),
  getCurrentState: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const nativeAsyncStorage = {
  getKeys: jest.fn(),
  getValues: jest.fn(),
  setValues: jest.fn(),
};

export const nativeRandomValues = { getRandomBase64: jest.fn() };

export const nativeWebView = { shouldStartLoadWithLockIdentifier: jest.fn() };

export const nativeImagePicker = {
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
};

export const nativeShare = {
  getConstants: jest.fn(() => ({})),
  open: jest.fn(),
};

export const nativeGeolocation = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const nativeNotifee = {
  cancelDisplayedNotifications: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
  requestPermission: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

const modules = {
  RNKeychainManager: nativeKeychain,
  EnrollmentKeyAndroid: nativeEnrollmentKey,
  RNCNetInfo: nativeNetInfo,
  RNAsyncStorage: nativeAsyncStorage,
  RNGetRandomValues: nativeRandomValues,
  RNCWebViewModule: nativeWebView,
  ImagePicker: nativeImagePicker,
  RNShare: nativeShare,
  RNCGeolocation: nativeGeolocation,
  NotifeeApiModule: nativeNotifee,
};
Object.assign(NativeModules, modules);

beforeEach(() => {
  Object.values(modules)
    .flatMap(Object.values)
    .forEach(method => method.mockReset());
});
