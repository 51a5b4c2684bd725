import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { isRefusal, Refusal } from '../../../domain/refusals';
import { MINUTE_MS } from '../../../domain/time';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { checkPassword } from './checkPassword';
import { createSessionEndedRefusal } from './sessions';

const RECENT_PASSWORD_WINDOW_MS = 5 * MINUTE_MS;

/** Refuses unless the password was entered recently in this session. */
export async function assertRecentPassword(
  firestore: Firestore,
  transaction: Transaction,
  sessionId: string,
): Promise<void> {
  const { sessions } = getCollections(firestore);
  const session = (await transaction.get(sessions.doc(sessionId))).data();
  if (!session) {
    throw createSessionEndedRefusal();
  }
  if (Date.now() - session.passwordVerifiedAt >= RECENT_PASSWORD_WINDOW_MS) {
    throw new Refusal('passwordRequired', 'Enter your password to continue.');
  }
}

/** The bank may have ended the session during the slow password check. */
function markPasswordVerified(
  firestore: Firestore,
  sessionId: string,
): Promise<void> {
  const reference = getCollections(firestore).sessions.doc(sessionId);
  return firestore.runTransaction(async transaction => {
    if (!(await transaction.get(reference)).exists) {
      throw createSessionEndedRefusal();
    }
    transaction.update(reference, { passwordVerifiedAt: Date.now() });
  });
}

export const confirmPassword: CallableHandler<'confirmPassword'> = async (
  context,
  { password },
  { userId, sessionId },
) => {
  const { users, sessions } = getCollections(context.firestore);
  const username = (await users.doc(userId).get()).data()?.username;
  if (!username) {
    throw createSessionEndedRefusal();
  }
  try {
    const verifiedUserId = await checkPassword(context, { username, password });
    if (verifiedUserId !== userId) {
      throw new Refusal('incorrectCredentials', 'Incorrect password');
    }
  } catch (error) {
    if (isRefusal(error, 'accountLocked')) {
      await sessions.doc(sessionId).delete();
    }
    throw error;
  }
  await markPasswordVerified(context.firestore, sessionId);
  return {};
};
