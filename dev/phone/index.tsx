// Must be first: it defines `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import type { Services } from '../../src/services';
import { createDeviceServices } from '../../src/services/device/createDeviceServices';
import { keychainAuthPersistence } from '../../src/services/device/keychainAuthPersistence';
import { createFirebaseClients } from '../../src/services/firebase/clients';
import { createFirebaseBackend } from '../../src/services/firebase/firebaseBackend';
import {
  DEV_PORT_BASE,
  getPorts,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '../emulators/addresses';

const ports = getPorts(DEV_PORT_BASE);

const clients = createFirebaseClients(
  { apiKey: 'emulator', appId: 'emulator', projectId: PROJECT_ID },
  keychainAuthPersistence,
);
connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
  disableWarnings: true,
});
connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, ports.firestore);
connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, ports.functions);

const deviceServices = createDeviceServices();
const services: Services = {
  ...deviceServices,
  backend: createFirebaseBackend(clients),
  webViewUrlPrefixes: [
    ...deviceServices.webViewUrlPrefixes,
    `http://${LOOPBACK_HOST}:${ports.provider}/`,
  ],
};

function DebugApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugApp);
