import { bankConfig } from '../../../domain/bankConfig';
import { Refusal } from '../../../domain/refusals';
import type { Credentials } from '../../../domain/session';
import type { ServerContext } from '../context';
import { getAttemptsReference, reserveAttempt } from './attempts';

const LOCKED_MESSAGE = `Your account is locked after too many tries. Contact the bank at ${bankConfig.supportPhone}.`;

/**
 * Returns the `userId`, or null for wrong credentials, which count toward the
 * username's lock. Refuses with `accountLocked` once the lock applies.
 */
export async function checkPassword(
  context: ServerContext,
  credentials: Credentials,
): Promise<string | null> {
  const { firestore, credentialVerifier } = context;
  const attempt = await reserveAttempt(context, credentials.username);
  if (attempt === 'locked') {
    throw new Refusal('accountLocked', LOCKED_MESSAGE);
  }
  const userId = await credentialVerifier.verifyCredentials(credentials);
  if (userId) {
    await getAttemptsReference(firestore, credentials.username).delete();
  } else if (attempt === 'lastAllowed') {
    throw new Refusal('accountLocked', LOCKED_MESSAGE);
  }
  return userId;
}
