import { randomBytes } from 'node:crypto';
import {
  FieldValue,
  type Firestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/refusals';
import { SESSION_IDLE_TIMEOUT_MS } from '../../../domain/session';
import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import { deleteDocuments } from '../deleteDocuments';

const SESSION_ID_BYTES = 24;

/** Both instants are real time, because the rules compare `request.time`. */
export interface Session {
  id: string;
  userId: string;
  /** Only the app's heartbeat advances this; calls and reads do not. */
  lastActiveAt: Timestamp;
  passwordVerifiedAt: number;
}

export function createSessionEndedRefusal(): Refusal {
  return new Refusal('sessionEnded', 'Your session has ended. Sign in again.');
}

function getIdleCutoff(): Timestamp {
  return Timestamp.fromMillis(Date.now() - SESSION_IDLE_TIMEOUT_MS);
}

/** Returns the new session's id. */
export function createSession(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): string {
  const id = randomBytes(SESSION_ID_BYTES).toString('hex');
  transaction.create(getCollections(firestore).sessions.doc(id), {
    id,
    userId,
    lastActiveAt: FieldValue.serverTimestamp(),
    passwordVerifiedAt: Date.now(),
  });
  return id;
}

export async function hasLiveSession(
  firestore: Firestore,
  userId: string,
): Promise<boolean> {
  const { empty } = await getCollections(firestore)
    .sessions.where('userId', '==', userId)
    .where('lastActiveAt', '>', getIdleCutoff())
    .limit(1)
    .get();
  return !empty;
}

export async function isSessionLive(
  firestore: Firestore,
  sessionId: string,
  userId: string,
): Promise<boolean> {
  const { sessions } = getCollections(firestore);
  const session = (await sessions.doc(sessionId).get()).data();
  return (
    session?.userId === userId &&
    session.lastActiveAt.toMillis() > getIdleCutoff().toMillis()
  );
}

/** Reads, then writes: call it between a transaction's reads and writes. */
export async function deleteUserSessions(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const { docs } = await transaction.get(
    getCollections(firestore).sessions.where('userId', '==', userId),
  );
  docs.forEach(session => transaction.delete(session.ref));
}

export const endSession: CallableHandler<'endSession'> = async (
  { firestore },
  { sessionId },
) => {
  await getCollections(firestore).sessions.doc(sessionId).delete();
  return {};
};

/** An open listener keeps reading until its session document changes. */
export async function deleteIdleSessions({
  firestore,
}: ServerContext): Promise<void> {
  const { sessions } = getCollections(firestore);
  await deleteDocuments(sessions.where('lastActiveAt', '<=', getIdleCutoff()));
}
