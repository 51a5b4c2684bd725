import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '../src/services/firebase/clients';
import { LOOPBACK_HOST, PROJECT_ID } from './emulators/addresses';

export function createEmulatorClients(
  ports: Record<'auth' | 'firestore' | 'functions', number>,
  persistence: Persistence,
): FirebaseClients {
  const clients = createFirebaseClients(
    { apiKey: 'emulator', appId: 'emulator', projectId: PROJECT_ID },
    persistence,
  );
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, ports.firestore);
  connectFirestoreLiteEmulator(
    clients.firestoreLite,
    LOOPBACK_HOST,
    ports.firestore,
  );
  connectFunctionsEmulator(clients.functions, LOOPBACK_HOST, ports.functions);
  return clients;
}
