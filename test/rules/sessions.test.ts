import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { SESSION_IDLE_TIMEOUT_MS } from '../../domain/session';
import { DAY_MS, SECOND_MS } from '../../domain/time';
import { collections } from '../support/collections';
import { connectWithSession, setUpRulesEnvironment } from './environment';

const HEARTBEAT = { lastActiveAt: serverTimestamp() };
const ALMOST_IDLE_MS = SESSION_IDLE_TIMEOUT_MS - 45 * SECOND_MS;

async function createSession(idleMs = 0) {
  const { firestore, userId, sessionId } = await connectWithSession(
    randomUUID(),
    idleMs,
  );
  return { userId, reference: doc(firestore, 'sessions', sessionId) };
}

setUpRulesEnvironment();

describe("the token's own session", () => {
  test('is readable just before SESSION_IDLE_TIMEOUT_MS', async () => {
    const { reference } = await createSession(ALMOST_IDLE_MS);
    await assertSucceeds(getDoc(reference));
  });

  test('is unreadable at SESSION_IDLE_TIMEOUT_MS', async () => {
    const { reference } = await createSession(SESSION_IDLE_TIMEOUT_MS);
    await assertFails(getDoc(reference));
  });

  test('cannot be deleted', async () => {
    const { reference } = await createSession();
    await assertFails(deleteDoc(reference));
  });

  test('cannot be recreated after the server deleted it', async () => {
    const { reference, userId } = await createSession();
    await collections.sessions.doc(reference.id).delete();
    await assertFails(
      setDoc(reference, { id: reference.id, userId, ...HEARTBEAT }),
    );
  });
});

describe('a heartbeat', () => {
  test('is accepted on a live session', async () => {
    const { reference } = await createSession(ALMOST_IDLE_MS);
    await assertSucceeds(updateDoc(reference, HEARTBEAT));
  });

  test('is denied on an idle session', async () => {
    const { reference } = await createSession(SESSION_IDLE_TIMEOUT_MS);
    await assertFails(updateDoc(reference, HEARTBEAT));
  });

  test("is denied on the same customer's other session", async () => {
    const { reference, userId } = await createSession();
    const { firestore } = await connectWithSession(userId);
    await assertFails(updateDoc(doc(firestore, reference.path), HEARTBEAT));
  });

  test("is denied on another customer's session", async () => {
    const { reference } = await createSession();
    const { firestore } = await connectWithSession();
    await assertFails(updateDoc(doc(firestore, reference.path), HEARTBEAT));
  });

  test.each([
    ['set a future time', { lastActiveAt: new Date(Date.now() + DAY_MS) }],
    ['change userId', { userId: randomUUID() }],
    ['change passwordVerifiedAt', { passwordVerifiedAt: Date.now() + DAY_MS }],
    ['remove a field', { passwordVerifiedAt: deleteField() }],
    ['add a field', { role: 'bank' }],
  ])('cannot %s', async (_description, changes) => {
    const { reference } = await createSession();
    await assertFails(updateDoc(reference, { ...HEARTBEAT, ...changes }));
  });
});
