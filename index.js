// Must be first: it defines `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import firebaseConfig from './config/firebase.json';
import { createDeviceServices } from './src/services/device/createDeviceServices';
import { keychainAuthPersistence } from './src/services/device/keychainAuthPersistence';
import { createFirebaseClients } from './src/services/firebase/clients';
import { createFirebaseBackend } from './src/services/firebase/firebaseBackend';

const clients = createFirebaseClients(firebaseConfig, keychainAuthPersistence);
const services = {
  ...createDeviceServices(),
  backend: createFirebaseBackend(clients),
  // The bank's MediaStore (src/services/mediaStore.ts) goes here. While this
  // is null, the features that store files say that they are unavailable.
  mediaStore: null,
};

function ReleaseApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
