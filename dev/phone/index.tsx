// Must be first: it defines `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Services } from '../../src/services';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { keychainAuthPersistence } from '../../src/services/device/keychainAuthPersistence';
import { createFirebaseBackend } from '../../src/services/firebase/firebaseBackend';
import { createEmulatorClients } from '../emulatorClients';
import { DEV_PORT_BASE, getPorts, LOOPBACK_HOST } from '../emulators/addresses';
import { fileMediaStore } from './fileMediaStore';

const ports = getPorts(DEV_PORT_BASE);
const clients = createEmulatorClients(ports, keychainAuthPersistence);
const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  backend: createFirebaseBackend(clients),
  mediaStore: fileMediaStore,
  webViewUrlPrefixes: [
    ...deviceServices.webViewUrlPrefixes,
    `http://${LOOPBACK_HOST}:${ports.provider}/`,
  ],
};

function DebugApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
