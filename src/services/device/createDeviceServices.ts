import { Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { DeviceServices } from '../deviceServices';
import { appStateLifecycle } from './appStateLifecycle';
import { asyncStorageStore } from './asyncStorageStore';
import { androidBiometrics } from './biometrics/androidBiometrics';
import { iosBiometrics } from './biometrics/iosBiometrics';
import { CheckCamera } from './CheckCamera';
import { DatePicker } from './DatePicker';
import { buildAppleMapsUrl, buildGeoUrl } from './directionsUrl';
import { createGeolocationLocator } from './geolocationLocator';
import { keychainSecretStore } from './keychainSecretStore';
import { createNetInfoNetwork } from './netInfoNetwork';
import { createNotifeeNotifier } from './notifeeNotifier';
import { PdfView } from './PdfView';
import { ProviderWebView } from './ProviderWebView';
import { systemClock } from './systemClock';
import { systemFileSharer } from './systemFileSharer';
import { systemPhotoPicker } from './systemPhotoPicker';

export function createDeviceServices(): DeviceServices {
  const buildDirectionsUrl =
    Platform.OS === 'ios' ? buildAppleMapsUrl : buildGeoUrl;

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
      openDirections: destination =>
        Linking.openURL(buildDirectionsUrl(destination)),
    },
    photoPicker: systemPhotoPicker,
    requestCameraAccess: () => VisionCamera.requestCameraPermission(),
    CheckCamera,
    fileSharer: systemFileSharer,
    locator: createGeolocationLocator(),
    notifier: createNotifeeNotifier(),
    PdfView,
    DatePicker,
    ProviderWebView,
    webViewUrlPrefixes: ['https://'],
  };
}
