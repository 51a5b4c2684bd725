import { Linking, Platform } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import { appStateLifecycle } from './appStateLifecycle';
import { asyncStorageStore } from './asyncStorageStore';
import { androidBiometrics } from './biometrics/androidBiometrics';
import { iosBiometrics } from './biometrics/iosBiometrics';
import { keychainSecretStore } from './keychainSecretStore';
import { createNetInfoNetwork } from './netInfoNetwork';
import { ProviderWebView } from './ProviderWebView';
import { systemClock } from './systemClock';

export function createDeviceServices(): DeviceServices {
  return {
    secretStore: keychainSecretStore,
    keyValueStore: asyncStorageStore,
    biometrics: Platform.OS === 'ios' ? iosBiometrics : androidBiometrics,
    lifecycle: appStateLifecycle,
    network: createNetInfoNetwork(),
    clock: systemClock,
    externalApps: { openUrl: url => Linking.openURL(url) },
    ProviderWebView,
    webViewUrlPrefixes: ['https://'],
  };
}
