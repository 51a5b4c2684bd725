import type { Firestore } from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import { Refusal } from '../../../domain/refusals';
import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { checkPassword } from './checkPassword';
import type { VerifiedCredential } from './credentials';
import { createSession } from './sessions';

const REFUSAL_MESSAGES = {
  incorrectCredentials: 'Incorrect username or password',
  notEnrolled: `You’re not enrolled in digital banking. Call ${bankConfig.supportPhone} to enroll.`,
};

function createRefusal(code: keyof typeof REFUSAL_MESSAGES): Refusal {
  return new Refusal(code, REFUSAL_MESSAGES[code]);
}

/**
 * Reads the user in the session's transaction, so a password change or
 * un-enrollment during the slow password check leaves no session behind.
 */
function startSession(
  firestore: Firestore,
  { userId, credentialVersion }: VerifiedCredential,
): Promise<string> {
  const { users } = getCollections(firestore);
  return firestore.runTransaction(async transaction => {
    const user = (await transaction.get(users.doc(userId))).data();
    if (!user?.enrolled) {
      throw createRefusal('notEnrolled');
    }
    if (user.credentialVersion !== credentialVersion) {
      throw createRefusal('incorrectCredentials');
    }
    return createSession(firestore, transaction, userId);
  });
}

export const signIn: CallableHandler<'signIn'> = async (
  context,
  credentials,
) => {
  const { firestore, auth } = context;
  const { username } = credentials;

  const verified = await checkPassword(context, credentials);
  if (!verified) {
    throw createRefusal('incorrectCredentials');
  }

  const { userId } = verified;
  const sessionId = await startSession(firestore, verified);
  const customToken = await auth.createCustomToken(userId, { sessionId });
  return { customToken, userId, username, sessionId };
};
