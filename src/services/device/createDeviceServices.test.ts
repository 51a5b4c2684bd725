import './fileSystem.test.mocks';
import { nativeNotifee } from './nativeModules.test.mocks';
import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { androidBiometrics } from './biometrics/androidBiometrics';
import { iosBiometrics } from './biometrics/iosBiometrics';
import { createDeviceServices } from './createDeviceServices';

jest.mock('react-native-nitro-image', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-pdf', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

beforeEach(() => {
  nativeNotifee.getInitialNotification.mockResolvedValue(null);
});

test('allows only HTTPS in the web view', () => {
  expect(createDeviceServices().webViewUrlPrefixes).toEqual(['https://']);
});

test.each([
  ['android', androidBiometrics],
  ['ios', iosBiometrics],
])('selects the biometrics adapter for %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createDeviceServices().biometrics).toBe(expected);
});

test.each([true, false])('reports camera access as %s', async isAllowed => {
  VisionCamera.requestCameraPermission.mockResolvedValue(isAllowed);

  expect(await createDeviceServices().requestCameraAccess()).toBe(isAllowed);
});

test('opens a URL in another app', async () => {
  await createDeviceServices().externalApps.openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
});

test('opens the settings of the app', async () => {
  await createDeviceServices().externalApps.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No handler'));

  await expect(
    createDeviceServices().externalApps.openUrl('bank://link'),
  ).rejects.toThrow('No handler');
});

test.each([
  ['android', 'geo:0,0?q=42.36,-71.06(A%26B%20%232%20%28Caf%C3%A9%29)'],
  [
    'ios',
    'https://maps.apple.com/?daddr=42.36,-71.06&q=A%26B%20%232%20(Caf%C3%A9)',
  ],
])(
  'opens directions with an encoded name on %s',
  async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await createDeviceServices().externalApps.openDirections({
      name: 'A&B #2 (Café)',
      lat: 42.36,
      lng: -71.06,
    });

    expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
  },
);
