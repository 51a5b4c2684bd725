import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { DeviceServices } from '../deviceServices';
import { appStateLifecycle } from './appStateLifecycle';
import { asyncStorageStore } from './asyncStorageStore';
import { androidBiometrics } from './biometrics/androidBiometrics';
import { iosBiometrics } from './biometrics/iosBiometrics';
import { CheckCamera } from './CheckCamera';
import { DatePicker } from './DatePicker';
import { keychainSecretStore } from './keychainSecretStore';
import { createNetInfoNetwork } from './netInfoNetwork';
import { ProviderWebView } from './ProviderWebView';
import { systemClock } from './systemClock';
import { systemFileSharer } from './systemFileSharer';
import { systemPhotoPicker } from './systemPhotoPicker';

export function createDeviceServices(): DeviceServices {
  return {
    secretStore: keychainSecretStore,
    keyValueStore: asyncStorageStore,
    biometrics: Platform.OS === 'ios' ? iosBiometrics : androidBiometrics,
    lifecycle: appStateLifecycle,
    network: createNetInfoNetwork(),
    clock: systemClock,
    externalApps: {
      openUrl: url => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
    },
    photoPicker: systemPhotoPicker,
    requestCameraAccess: () => VisionCamera.requestCameraPermission(),
    CheckCamera,
    fileSharer: systemFileSharer,
    DatePicker,
    ProviderWebView,
    webViewUrlPrefixes: ['https://'],
  };
}
