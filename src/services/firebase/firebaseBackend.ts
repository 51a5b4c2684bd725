import { signInWithCustomToken, signOut } from 'firebase/auth';
import {
  doc,
  onSnapshot,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import {
  type CallableName,
  type CallableResult,
  callables,
} from '../../../domain/callables';
import { MINUTE_MS } from '../../../domain/time';
import type { Backend } from '../backend';
import type { FirebaseClients } from './clients';
import { createDocumentAccess } from './documents';
import { awaitResponse, isPermissionDenied } from './errors';
import { fetchDocumentsInBulk } from './fetchDocumentsInBulk';
import { listenWithRetry } from './listenWithRetry';

const CALLABLE_TIMEOUT_MS = MINUTE_MS;

export function createFirebaseBackend({
  auth,
  firestore,
  firestoreLite,
  functions,
}: FirebaseClients): Backend {
  async function sendRequest(name: CallableName, request: unknown) {
    if (callables[name].caller === 'customer') {
      // If a token refresh fails, the SDK sends no token, which ends the session.
      await auth.currentUser?.getIdToken();
    }
    const response = await httpsCallable(functions, name)(request);
    return callables[name].result.parse(response.data);
  }

  return {
    async call(name, request) {
      const result = await awaitResponse(
        name,
        sendRequest(name, request),
        CALLABLE_TIMEOUT_MS,
      );
      return result as CallableResult<typeof name>;
    },

    async signInWithToken(customToken) {
      await awaitResponse(
        'signInWithToken',
        signInWithCustomToken(auth, customToken),
      );
    },

    deleteTokens: () => signOut(auth),

    sendHeartbeat: sessionId =>
      awaitResponse(
        'sendHeartbeat',
        updateDoc(doc(firestore, 'sessions', sessionId), {
          lastActiveAt: serverTimestamp(),
        }),
      ),

    watchSession: (sessionId, onStatus) =>
      listenWithRetry(
        handleError =>
          onSnapshot(
            doc(firestore, 'sessions', sessionId),
            { includeMetadataChanges: true },
            // The rules deny reading an ended session. `exists()` is no signal: it
            // is false when a heartbeat is acknowledged before the first snapshot.
            snapshot =>
              onStatus(snapshot.metadata.fromCache ? 'unreachable' : 'live'),
            handleError,
          ),
        error => onStatus(isPermissionDenied(error) ? 'ended' : 'unreachable'),
      ),

    ...createDocumentAccess(firestore),
    fetchDocumentsInBulk: query => fetchDocumentsInBulk(firestoreLite, query),
  };
}
