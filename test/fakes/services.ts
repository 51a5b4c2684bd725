import { buildAccount, buildInstitution, USER_ID } from './documents';
import {
  createMemoryKeyValueStore,
  createMemoryMediaStore,
  createMemorySecretStore,
} from './memoryStores';

function createFakeBackend() {
  let sessionCount = 0;
  const documents = {
    institutions: [buildInstitution()],
    accounts: [buildAccount()],
  };
  const handlers = {
    signIn: jest.fn(async ({ username }) => ({
      customToken: 'token',
      userId: USER_ID,
      username,
      sessionId: `session-${++sessionCount}`,
    })),
    getBankDay: jest.fn(async () => ({
      today: '2027-01-08',
      remainingMs: 36_000_000,
    })),
    endSession: jest.fn(async () => ({})),
  };
  const transaction = {
    get: async (collection, id) =>
      documents[collection]?.find(document => document.id === id),
    delete(collection, id) {
      documents[collection] = (documents[collection] ?? []).filter(
        document => document.id !== id,
      );
    },
    set(collection, id, document) {
      transaction.delete(collection, id);
      documents[collection].push(document);
    },
  };
  const fetchDocuments = jest.fn(async ({ collection, limit }) =>
    (documents[collection] ?? []).slice(0, limit),
  );
  return {
    documents,
    handlers,
    call: async (name, request) => handlers[name](request),
    signInWithToken: jest.fn(async () => {}),
    deleteTokens: jest.fn(async () => {}),
    sendHeartbeat: jest.fn(async () => {}),
    watchSession: jest.fn(() => () => {}),
    fetchDocuments,
    fetchDocumentsInBulk: fetchDocuments,
    runTransaction: jest.fn(update => update(transaction)),
    watchDocuments: jest.fn(() => () => {}),
  };
}

/** In-memory services. Reusing one instance simulates restarting the app. */
export function createFakeServices() {
  const time = { epochMs: Date.parse('2027-01-08T15:00:00Z'), monotonicMs: 0 };
  return {
    time,
    backend: createFakeBackend(),
    secretStore: createMemorySecretStore(),
    keyValueStore: createMemoryKeyValueStore(),
    biometrics: {
      getEnrolledType: jest.fn(async () => null),
      enable: jest.fn(async () => true),
      verify: jest.fn(async () => 'verified'),
      disable: jest.fn(async () => {}),
    },
    lifecycle: { watchVisibility: jest.fn(() => () => {}) },
    network: {
      isConnected: jest.fn(async () => true),
      watchConnection: jest.fn(() => () => {}),
    },
    clock: {
      getEpochMs: () => time.epochMs,
      getMonotonicMs: () => time.monotonicMs,
    },
    externalApps: { openUrl: jest.fn(async () => {}) },
    mediaStore: createMemoryMediaStore(),
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        jpeg: Uint8Array.of(1, 2, 3),
      })),
    },
    fileSharer: {
      shareFile: jest.fn(async () => {}),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    notifier: {
      isAllowed: async () => true,
      watchTaps: () => () => {},
      clearNotifications: jest.fn(async () => {}),
    },
    DatePicker: () => null,
    ProviderWebView: () => null,
    webViewUrlPrefixes: ['https://'],
  };
}
