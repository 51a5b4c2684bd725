import { getCollections } from '../collections';
import type { CallableHandler } from '../context';
import { getAttemptsReference } from '../session/attempts';
import { getCredentialReference } from '../session/credentials';
import { hashPassword } from '../session/passwordHash';
import { deleteUserSessions } from '../session/sessions';
import {
  assertUsernameAvailable,
  createOwnInstitution,
  readCustomer,
  saveUserAndCredential,
  type UserRecord,
} from './customers';
import { runOperation } from './operation';

export const enrollCustomer: CallableHandler<'enrollCustomer'> = async (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { userId, username, fullName, email, mailingAddress } = request;
  const userReference = getCollections(firestore).users.doc(userId);
  const passwordHash = await hashPassword(
    request.password,
    context.passwordHashCost,
  );
  return runOperation(
    context,
    { name: 'enrollCustomer', request, caller, passwordHash },
    async (transaction, now) => {
      await assertUsernameAvailable(firestore, transaction, request);
      const previous = (await transaction.get(userReference)).data();
      if (previous) {
        await deleteUserSessions(firestore, transaction, userId);
      }
      if (previous && previous.username !== username) {
        transaction.delete(
          getCredentialReference(firestore, previous.username),
        );
      }
      const user: UserRecord = {
        ...previous,
        id: userId,
        userId,
        username,
        fullName,
        email,
        mailingAddress,
        enrolled: true,
        twoStepSignIn: previous?.twoStepSignIn ?? 'off',
        ownInstitutionId:
          previous?.ownInstitutionId ??
          createOwnInstitution(firestore, transaction, userId, now),
        credentialVersion: (previous?.credentialVersion ?? 0) + 1,
        dailyLimits: request.dailyLimits ?? previous?.dailyLimits ?? null,
      };
      saveUserAndCredential(firestore, transaction, user, passwordHash);
      // Attempts made before enrollment must not lock the new customer out.
      transaction.delete(getAttemptsReference(firestore, username));
      return {};
    },
  );
};

/** Keeps the credential, so that sign-in can answer "not enrolled". */
export const unenrollCustomer: CallableHandler<'unenrollCustomer'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const { users } = getCollections(firestore);
  return runOperation(
    context,
    { name: 'unenrollCustomer', request, caller },
    async transaction => {
      const user = await readCustomer(firestore, transaction, request.userId);
      await deleteUserSessions(firestore, transaction, user.id);
      transaction.update(users.doc(user.id), { enrolled: false });
      return {};
    },
  );
};

export const changePassword: CallableHandler<'changePassword'> = async (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  const passwordHash = await hashPassword(
    request.password,
    context.passwordHashCost,
  );
  return runOperation(
    context,
    { name: 'changePassword', request, caller, passwordHash },
    async transaction => {
      const user = await readCustomer(firestore, transaction, request.userId);
      await deleteUserSessions(firestore, transaction, user.id);
      saveUserAndCredential(
        firestore,
        transaction,
        { ...user, credentialVersion: user.credentialVersion + 1 },
        passwordHash,
      );
      return {};
    },
  );
};

export const unlockCustomer: CallableHandler<'unlockCustomer'> = (
  context,
  request,
  caller,
) => {
  const { firestore } = context;
  return runOperation(
    context,
    { name: 'unlockCustomer', request, caller },
    async transaction => {
      const user = await readCustomer(firestore, transaction, request.userId);
      transaction.delete(getAttemptsReference(firestore, user.username));
      transaction.delete(getCollections(firestore).signInCodes.doc(user.id));
      return {};
    },
  );
};
