import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { type Backend, NoResponseError } from '../../../src/services/backend';
import type { FirebaseClients } from '../../../src/services/firebase/clients';
import { createFirebaseBackend } from '../../../src/services/firebase/firebaseBackend';
import { getDeviceState, watchDeviceField } from '../deviceState';

function assertOnline(operationName: string): void {
  if (getDeviceState().isOffline) {
    throw new NoResponseError(operationName);
  }
}

/** Going offline while the request is in flight loses its response. */
async function sendIfOnline<Result>(
  operationName: string,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  assertOnline(operationName);
  return sendRequest().finally(() => assertOnline(operationName));
}

/** The real Firebase backend, disconnected while the device is offline. */
export function createDisconnectableBackend(clients: FirebaseClients): Backend {
  const backend = createFirebaseBackend(clients);

  if (getDeviceState().isOffline) {
    disableNetwork(clients.firestore);
  }
  // The emulator queues updates for a stream that was never closed, and stalls.
  window.addEventListener('pagehide', () => disableNetwork(clients.firestore));
  watchDeviceField('isOffline', isOffline =>
    isOffline
      ? disableNetwork(clients.firestore)
      : enableNetwork(clients.firestore),
  );

  return {
    ...backend,
    call: (name, request) =>
      sendIfOnline(name, () => backend.call(name, request)),
    fetchDocumentsInBulk: query =>
      sendIfOnline(query.collection, () => backend.fetchDocumentsInBulk(query)),
    runTransaction: update =>
      sendIfOnline('runTransaction', () => backend.runTransaction(update)),
    signInWithToken: customToken =>
      sendIfOnline('signInWithToken', () =>
        backend.signInWithToken(customToken),
      ),
  };
}
