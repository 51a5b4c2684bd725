import type { Firestore } from 'firebase-admin/firestore';
import type { Credentials } from '../../../domain/session';
import { getCollections } from '../collections';
import { computeSha256 } from '../sha256';
import {
  type PasswordHash,
  UNMATCHABLE_HASH,
  verifyPassword,
} from './passwordHash';

export interface VerifiedCredential {
  userId: string;
  /** The user's `credentialVersion` before the password was checked. */
  credentialVersion: number;
}

export interface CredentialVerifier {
  /**
   * Returns the `userId` that the bank passed to `enrollCustomer`. Returns null,
   * in the same time, for a wrong password or username.
   */
  verifyCredentials(credentials: Credentials): Promise<string | null>;
}

export interface StoredCredential {
  id: string;
  userId: string;
  passwordHash: PasswordHash;
}

/** The id is a digest because a username may hold any character. */
export function getCredentialReference(firestore: Firestore, username: string) {
  return getCollections(firestore).credentials.doc(computeSha256(username));
}

/** Checks passwords against the hashes that enrollment stored. */
export function createStoredCredentialVerifier(
  firestore: Firestore,
): CredentialVerifier {
  return {
    async verifyCredentials({ username, password }) {
      const snapshot = await getCredentialReference(firestore, username).get();
      const stored = snapshot.data();
      const isMatch = await verifyPassword(
        password,
        stored?.passwordHash ?? UNMATCHABLE_HASH,
      );
      return stored && isMatch ? stored.userId : null;
    },
  };
}
