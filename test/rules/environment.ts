import { randomUUID } from 'node:crypto';
import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/emulators/addresses';
import { getAdminFirestore } from '../../dev/emulators/controls';
import { ports } from '../../dev/ports';

let environment: RulesTestEnvironment;

/** Registers the hooks that connect to the emulator, which has the rules. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    // The SDK logs each denied write, and most writes here are meant to fail.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: PROJECT_ID,
      firestore: { host: LOOPBACK_HOST, port: ports.firestore },
    });
  });
  afterAll(() => environment.cleanup());
}

/** Writes a document as the server does, and returns its id. */
export async function seedDocument(
  collectionName: string,
  fields: object,
  id: string = randomUUID(),
) {
  await getAdminFirestore()
    .collection(collectionName)
    .doc(id)
    .set({ id, ...fields });
  return id;
}

export function connectAsVisitor() {
  return environment.unauthenticatedContext().firestore();
}

export function connectWithClaims(userId: string, claims: object) {
  return environment.authenticatedContext(userId, { ...claims }).firestore();
}

export async function connectWithSession(
  userId: string = randomUUID(),
  idleMs = 0,
) {
  const sessionId = await seedDocument('sessions', {
    userId,
    lastActiveAt: Timestamp.fromMillis(Date.now() - idleMs),
    passwordVerifiedAt: Date.now() - idleMs,
  });
  return {
    userId,
    sessionId,
    firestore: connectWithClaims(userId, { sessionId }),
  };
}
