import { bankConfig } from '../../../domain/bankConfig';
import { Refusal } from '../../../domain/refusals';
import { findCustomerByUsername, type UserRecord } from '../bank/customers';
import { getCollections } from '../collections';
import type { CallableHandler, ServerContext } from '../context';
import { checkPassword } from './checkPassword';
import type { VerifiedCredential } from './credentials';
import {
  type DeviceCredential,
  isDeviceKnown,
  registerNewDevice,
} from './knownDevices';
import { createSession } from './sessions';
import { consumeSignInCode, requestSignInCode } from './signInCodes';

const REFUSAL_MESSAGES = {
  incorrectCredentials: 'Incorrect username or password',
  notEnrolled: `You’re not enrolled in digital banking. Call ${bankConfig.supportPhone} to enroll.`,
};

function createRefusal(code: keyof typeof REFUSAL_MESSAGES): Refusal {
  return new Refusal(code, REFUSAL_MESSAGES[code]);
}

function assertCanSignIn(
  user: UserRecord | undefined,
  { credentialVersion }: VerifiedCredential,
): asserts user is UserRecord {
  if (!user?.enrolled) {
    throw createRefusal('notEnrolled');
  }
  if (user.credentialVersion !== credentialVersion) {
    throw createRefusal('incorrectCredentials');
  }
}

/** Refuses unless two-step sign-in is off or `code` is correct. */
async function verifyNewDevice(
  context: ServerContext,
  credential: VerifiedCredential,
  code: string | undefined,
): Promise<void> {
  const { users } = getCollections(context.firestore);
  const user = (await users.doc(credential.userId).get()).data();
  assertCanSignIn(user, credential);
  if (user.twoStepSignIn === 'off') {
    return;
  }
  if (code === undefined) {
    throw await requestSignInCode(context, user);
  }
  await consumeSignInCode(context, user, code);
}

/**
 * Reads the user in the session's transaction, so a password change or
 * un-enrollment during the slow password check leaves no session behind.
 */
async function startSession(
  { firestore, clock }: ServerContext,
  credential: DeviceCredential,
  isNewDevice: boolean,
): Promise<string> {
  const { userId } = credential;
  const { users } = getCollections(firestore);
  const now = await clock.getEpochMs();
  return firestore.runTransaction(async transaction => {
    const user = (await transaction.get(users.doc(userId))).data();
    assertCanSignIn(user, credential);
    if (isNewDevice) {
      registerNewDevice(firestore, transaction, credential, now);
    }
    return createSession(firestore, transaction, userId);
  });
}

export const signIn: CallableHandler<'signIn'> = async (
  context,
  { username, password, deviceSecret, code },
) => {
  const { firestore, auth } = context;

  // Read first, so that a password change during the check outdates its version.
  const user = await findCustomerByUsername(firestore, username);
  const userId = await checkPassword(context, { username, password });
  if (!userId) {
    throw createRefusal('incorrectCredentials');
  }
  if (user?.id !== userId) {
    throw createRefusal('notEnrolled');
  }

  const { credentialVersion } = user;
  const credential = { userId, credentialVersion, deviceSecret };
  const isNewDevice = !(await isDeviceKnown(firestore, credential));
  if (isNewDevice) {
    await verifyNewDevice(context, credential, code);
  }

  const sessionId = await startSession(context, credential, isNewDevice);
  const customToken = await auth.createCustomToken(userId, { sessionId });
  return { customToken, userId, username, sessionId };
};
