import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { bankConfig } from '../../../domain/bankConfig';
import type { LimitKind } from '../../../domain/limits';
import type { MinorUnits } from '../../../domain/money';
import { Refusal } from '../../../domain/refusals';
import type { User } from '../../../domain/users';
import { getCollections } from '../collections';
import { getCredentialReference } from '../session/credentials';
import type { PasswordHash } from '../session/passwordHash';

export interface UserRecord extends User {
  /** The institution that holds the customer's accounts at this bank. */
  ownInstitutionId: string;
  /** Increments each time the bank sets the username or password. */
  credentialVersion: number;
  /** Overrides of the bank's daily limits. */
  dailyLimits: Partial<Record<LimitKind, MinorUnits>> | null;
}

export function createUnenrolledRefusal(): Refusal {
  return new Refusal(
    'notEnrolled',
    'You’re no longer enrolled in mobile banking.',
  );
}

export async function readCustomer(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<UserRecord> {
  const { users } = getCollections(firestore);
  const user = (await transaction.get(users.doc(userId))).data();
  if (!user) {
    throw new Refusal('notFound', `No customer has userId "${userId}".`);
  }
  return user;
}

export async function findCustomerByUsername(
  firestore: Firestore,
  username: string,
): Promise<UserRecord | undefined> {
  const { users } = getCollections(firestore);
  const { docs } = await users.where('username', '==', username).limit(1).get();
  return docs[0]?.data();
}

export async function assertUsernameAvailable(
  firestore: Firestore,
  transaction: Transaction,
  { userId, username }: Pick<User, 'userId' | 'username'>,
): Promise<void> {
  const reference = getCredentialReference(firestore, username);
  const credential = (await transaction.get(reference)).data();
  if (credential && credential.userId !== userId) {
    throw new Refusal(
      'conflict',
      `username "${username}" belongs to another customer.`,
    );
  }
}

/** Writes both together, so a new password never has the old `credentialVersion`. */
export function saveUserAndCredential(
  firestore: Firestore,
  transaction: Transaction,
  user: UserRecord,
  passwordHash: PasswordHash,
): void {
  const credential = getCredentialReference(firestore, user.username);
  transaction.set(getCollections(firestore).users.doc(user.id), user);
  transaction.set(credential, {
    id: credential.id,
    userId: user.id,
    passwordHash,
  });
}

/** Returns the new institution's id. */
export function createOwnInstitution(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  now: number,
): string {
  const reference = getCollections(firestore).institutions.doc();
  transaction.create(reference, {
    id: reference.id,
    userId,
    name: bankConfig.name,
    source: 'own',
    providerInstitutionId: null,
    linkStatus: 'active',
    syncFailure: null,
    needsAccountSelection: false,
    lastSyncAt: now,
    createdAt: now,
  });
  return reference.id;
}
