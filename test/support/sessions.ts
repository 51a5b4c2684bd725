import { Timestamp } from 'firebase-admin/firestore';
import { collections } from './collections';

/** Backdates the session's last activity; sessions ignore the test clock. */
export async function setSessionIdleTime(sessionId: string, idleMs: number) {
  await collections.sessions
    .doc(sessionId)
    .update({ lastActiveAt: Timestamp.fromMillis(Date.now() - idleMs) });
}

/** Backdates the time at which the session's password was last entered. */
export async function setPasswordAge(sessionId: string, ageMs: number) {
  await collections.sessions
    .doc(sessionId)
    .update({ passwordVerifiedAt: Date.now() - ageMs });
}
